import { getBlockText } from '../../src/domain/pages/pageText';
import { createRecord, updateRecord } from '../../src/domain/records/recordChanges';
import type { NewRecordFields } from '../../src/domain/records/recordDefaults';
import type { Block, EntityName, RecordOf } from '../../src/domain/records/recordTypes';
import type { Workspace } from '../../src/services/workspace/Workspace';
import { listPageBlocks } from '../../src/storage/pages/blockRepository';

/** Returns a complete record without storing it. */
export function buildRecord<Entity extends EntityName>(
  entity: Entity,
  fields: NewRecordFields<Entity> & { id?: string },
) {
  const change = createRecord(entity, fields);
  return { id: change.id, updatedAt: '2027-01-01T00:00:00.000Z', ...change.fields } as RecordOf<Entity>;
}

/** Returns the changes that create a page with `blocks`. A string stands for a text block. */
export function buildPageChanges(pageFields: NewRecordFields<'page'>, blocks: (string | Partial<Block>)[] = []) {
  const page = createRecord('page', pageFields);
  const blockChanges = blocks.map((block, index) => {
    const fields = typeof block === 'string' ? { content: { text: block } } : block;
    return createRecord('block', { pageId: page.id, order: index + 1, type: 'text', content: { text: '' }, ...fields });
  });
  return { pageId: page.id, blockIds: blockChanges.map(change => change.id), changes: [page, ...blockChanges] };
}

export async function addPage(workspace: Workspace, ...page: Parameters<typeof buildPageChanges>) {
  const { changes, ...ids } = buildPageChanges(...page);
  await workspace.store.commitAction('page.create', changes);
  return ids;
}

export function editBlockText(workspace: Workspace, blockId: string, text: string) {
  return workspace.store.commitAction('block.edit', [updateRecord('block', blockId, { content: { text } })]);
}

export async function readBlockTexts(workspace: Workspace, pageId: string) {
  return (await listPageBlocks(workspace.database, pageId)).map(getBlockText);
}
