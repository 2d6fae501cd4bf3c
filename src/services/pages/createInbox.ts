import { ensureInbox } from '../../domain/pages/inbox';
import type { Workspace } from '../workspace/Workspace';

/** Does nothing when the Inbox exists. */
export function createInbox({ store }: Workspace): Promise<void> {
  return store.commitAction('inbox.create', [ensureInbox()]);
}
