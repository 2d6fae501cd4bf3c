import { MAX_PAGE_DEPTH } from '../../constants/limits';
import { UserFacingError } from '../../domain/errors';
import { ORDER_STEP } from '../../domain/records/orderKeys';
import { createRecord, type RecordChange } from '../../domain/records/recordChanges';
import type { NewRecordFields } from '../../domain/records/recordDefaults';
import { getLastPageOrder, listPagePath } from '../../storage/pages/pageRepository';
import type { Workspace } from '../workspace/Workspace';

export function assertPageDepth(depth: number): void {
  if (depth > MAX_PAGE_DEPTH) throw new UserFacingError(`Pages can be nested up to ${MAX_PAGE_DEPTH} levels deep.`);
}

/** Returns the change that creates a page after its siblings, for a caller that commits it with the page's content. */
export async function buildNewPage(
  { database, store }: Workspace,
  fields: NewRecordFields<'page'>,
  pageId?: string,
): Promise<RecordChange> {
  const parentId = fields.parentId ?? null;
  if (parentId) assertPageDepth((await listPagePath(database, parentId)).length + 1);
  const order = (await getLastPageOrder(database, parentId)) + ORDER_STEP;
  return createRecord('page', { order, createdAt: store.getTimestamp(), ...fields, parentId }, pageId);
}

/** Creates an empty page and returns its id. */
export async function createPage(workspace: Workspace, fields: NewRecordFields<'page'> = {}): Promise<string> {
  const change = await buildNewPage(workspace, fields);
  await workspace.store.commitAction('page.create', [change]);
  return change.id;
}
