import { Mutex } from 'async-mutex';
import { buildBlockChanges, type BlockDraft } from '../../domain/blocks/blockDrafts';
import { updateRecord, type RecordChange } from '../../domain/records/recordChanges';
import type { NewRecordFields } from '../../domain/records/recordDefaults';
import type { SecurityReference } from '../../domain/trackers/marketTypes';
import { findNotesPageId, findTracked } from '../../storage/trackers/trackerRepository';
import { buildNewPage } from '../pages/createPage';
import { defineWorkspaceService, type Workspace } from '../workspace/Workspace';

/** Keeps a double tap from creating two notes pages. */
const getNotesMutex = defineWorkspaceService(() => new Mutex());

/** Returns the id of the security's notes page, after creating the page if it is missing or trashed. */
export function ensureNotesPage(workspace: Workspace, security: SecurityReference): Promise<string> {
  const { database, store } = workspace;
  return getNotesMutex(workspace).runExclusive(async () => {
    const existingPageId = await findNotesPageId(database, security);
    if (existingPageId) return existingPageId;

    const page = await buildNewPage(workspace, { title: `${security.symbol} notes`, icon: 'chart-line' });
    const tracked = await findTracked(database, security);
    const linkChanges = tracked ? [updateRecord('tracked', tracked.id, { notesPageId: page.id })] : [];
    await store.commitAction('page.create', [page, ...linkChanges]);
    return page.id;
  });
}

/** Returns the changes that create page `pageId` under the security's notes. */
export async function buildNotesSubpage(
  workspace: Workspace,
  security: SecurityReference,
  { pageId, blocks, ...fields }: NewRecordFields<'page'> & { pageId: string; blocks: readonly BlockDraft[] },
): Promise<RecordChange[]> {
  const page = await buildNewPage(
    workspace,
    { ...fields, parentId: await ensureNotesPage(workspace, security) },
    pageId,
  );
  return [page, ...buildBlockChanges(pageId, blocks, { idSeed: pageId })];
}
