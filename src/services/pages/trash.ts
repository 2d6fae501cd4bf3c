import { requestPagePurge } from '../../api/replicationApi';
import { UserFacingError } from '../../domain/errors';
import { INBOX_PAGE_ID } from '../../domain/pages/inbox';
import { deleteRecord, updateRecord } from '../../domain/records/recordChanges';
import { listPagePath } from '../../storage/pages/pageRepository';
import { findRecord } from '../../storage/replica/recordQueries';
import type { UndoOperation } from '../workspace/commitUndoable';
import type { Workspace } from '../workspace/Workspace';

export async function trashPage(workspace: Workspace, pageId: string): Promise<UndoOperation> {
  if (pageId === INBOX_PAGE_ID) throw new UserFacingError('The Inbox can’t be deleted.');
  await workspace.store.commitAction('page.trash', [deleteRecord('page', pageId)]);
  return () => restorePage(workspace, pageId);
}

/** Takes the page out of the trash. When an ancestor is still trashed, the page moves to the root. */
export async function restorePage({ database, store }: Workspace, pageId: string): Promise<void> {
  const ancestors = (await listPagePath(database, pageId)).slice(0, -1);
  const hasTrashedAncestor = ancestors.some(page => page.deletedAt !== null);
  await store.commitAction('page.restore', [
    updateRecord('page', pageId, { deletedAt: null, ...(hasTrashedAncestor && { parentId: null }) }),
  ]);
}

/** Erases trashed pages on the server and on every device. It needs a connection. */
export async function purgePages({ api, database, sync }: Workspace, pageIds: readonly string[]): Promise<void> {
  // The server must receive the deletion before it accepts the purge.
  await sync.synchronize();
  for (const pageId of pageIds) {
    // A page is already gone when an ancestor was purged before it.
    if (!(await findRecord(database, 'page', pageId))) continue;
    await requestPagePurge(api, pageId);
    await sync.synchronize();
  }
}
