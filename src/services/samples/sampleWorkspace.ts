import { formatCalendarDay } from '../../domain/dates/formatDates';
import { ORDER_STEP } from '../../domain/records/orderKeys';
import { deleteRecord, updateRecord, type RecordChange } from '../../domain/records/recordChanges';
import { sampleParts } from '../../domain/samples/sampleParts';
import { getLastPageOrder } from '../../storage/pages/pageRepository';
import { listChildPages } from '../../storage/pages/pageTreeRepository';
import { listSamplePages } from '../../storage/samples/sampleRepository';
import { commitUndoable, type UndoOperation } from '../workspace/commitUndoable';
import type { Workspace } from '../workspace/Workspace';

export interface SampleRemoval {
  /** The number of the user's own pages that were moved to the top level. */
  keptPageCount: number;
  undoRemoval: UndoOperation;
}

/**
 * Turns a creation into an upsert, so that it never overwrites the user's edits, here or on another device. A page
 * is also dated now and taken out of the trash.
 */
function convertToUpsert({ entity, id, fields }: RecordChange, createdAt: string): RecordChange {
  // The server would give an unversioned block a version of its own, and an offline edit would conflict with that.
  const initialFields = entity === 'block' ? { ...fields, contentVersion: id } : fields;
  return { entity, id, initialFields, fields: entity === 'page' ? { createdAt, deletedAt: null } : {} };
}

/** Adds each sample that is missing. Samples in the trash return as the user left them. */
export async function addSampleWorkspace({ database, store, platform }: Workspace): Promise<void> {
  const presentIds = new Set((await listSamplePages(database)).map(page => page.id));
  const today = formatCalendarDay(platform.getTime());
  const createdAt = store.getTimestamp();
  for (const part of sampleParts.filter(({ rootPageId }) => !presentIds.has(rootPageId))) {
    const changes = part.buildChanges(today).map(change => convertToUpsert(change, createdAt));
    await store.commitAction('samples.add', changes);
  }
}

/** Moves the samples to the trash, after moving the pages that the user made under them to the top level. */
export async function removeSampleWorkspace(workspace: Workspace): Promise<SampleRemoval> {
  const { database } = workspace;
  const samplePages = await listSamplePages(database);
  const sampleIds = samplePages.map(page => page.id);
  const userPages = (await listChildPages(database, sampleIds)).filter(page => !sampleIds.includes(page.id));
  const topSamplePages = samplePages.filter(page => page.parentId === null || !sampleIds.includes(page.parentId));
  const lastOrder = await getLastPageOrder(database, null);

  const undoRemoval = await commitUndoable(workspace, 'samples.remove', [
    ...userPages.map((page, index) =>
      updateRecord('page', page.id, { parentId: null, order: lastOrder + ORDER_STEP * (index + 1) }),
    ),
    ...topSamplePages.map(page => deleteRecord('page', page.id)),
  ]);
  return { keptPageCount: userPages.length, undoRemoval };
}
