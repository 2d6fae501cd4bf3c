import { ensureInbox, INBOX_FIELDS, INBOX_PAGE_ID } from '../../domain/pages/inbox';
import { updateRecord } from '../../domain/records/recordChanges';
import type { Workspace } from '../workspace/Workspace';

/** Creates the Inbox, or renames the server's placeholder, which remains when the first capture is discarded. */
export function createInbox({ store }: Workspace): Promise<void> {
  return store.commitAction('inbox.create', [ensureInbox(), updateRecord('page', INBOX_PAGE_ID, INBOX_FIELDS)]);
}
