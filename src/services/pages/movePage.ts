import { UserFacingError } from '../../domain/errors';
import { INBOX_PAGE_ID } from '../../domain/pages/inbox';
import { buildReorderChanges } from '../../domain/records/buildReorderChanges';
import { ORDER_STEP } from '../../domain/records/orderKeys';
import { updateRecord } from '../../domain/records/recordChanges';
import type { Page } from '../../domain/records/recordTypes';
import { getLastPageOrder, getSubtreeHeight, listPagePath } from '../../storage/pages/pageRepository';
import { listChildPages, listRootPages } from '../../storage/pages/pageTreeRepository';
import type { Workspace } from '../workspace/Workspace';
import { assertPageDepth } from './createPage';

/** Makes the page the last child of `parentId`, or the last root page when `parentId` is null. */
export async function movePage({ database, store }: Workspace, pageId: string, parentId: string | null): Promise<void> {
  if (pageId === INBOX_PAGE_ID) throw new UserFacingError('The Inbox can’t be moved.');
  if (parentId) {
    const parentPath = await listPagePath(database, parentId);
    if (parentPath.some(page => page.id === pageId))
      throw new UserFacingError('A page can’t be moved into one of its own sub-pages.');
    assertPageDepth(parentPath.length + (await getSubtreeHeight(database, pageId)));
  }
  const order = (await getLastPageOrder(database, parentId)) + ORDER_STEP;
  await store.commitAction('page.move', [updateRecord('page', pageId, { parentId, order })]);
}

/** Moves the page by `offset` positions among its siblings. */
export async function reorderPage(
  { database, store }: Workspace,
  { id, parentId }: Pick<Page, 'id' | 'parentId'>,
  offset: number,
): Promise<void> {
  const siblings = await (parentId ? listChildPages(database, [parentId]) : listRootPages(database));
  const targetIndex = siblings.findIndex(page => page.id === id) + offset;
  if (targetIndex < 0 || targetIndex >= siblings.length) return;

  await store.commitAction('page.reorder', buildReorderChanges('page', siblings, id, targetIndex));
}
