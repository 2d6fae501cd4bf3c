import { upsertRecord, type RecordChange } from '../records/recordChanges';
import { deriveId } from '../records/recordIds';

export const INBOX_PAGE_ID = deriveId('page', 'inbox');
export const INBOX_FIELDS = { title: 'Inbox', icon: 'inbox-outline' } as const;

/** Returns the change that creates the Inbox unless it exists. It precedes any change that writes to the Inbox. */
export function ensureInbox(): RecordChange {
  return upsertRecord('page', INBOX_PAGE_ID, INBOX_FIELDS);
}
