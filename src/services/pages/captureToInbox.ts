import { ensureInbox, INBOX_PAGE_ID } from '../../domain/pages/inbox';
import { ORDER_STEP } from '../../domain/records/orderKeys';
import { createRecord } from '../../domain/records/recordChanges';
import { splitLongText } from '../../domain/text/splitLongText';
import { getLastBlockOrder } from '../../storage/pages/blockRepository';
import type { Workspace } from '../workspace/Workspace';

/** Appends `text` to the Inbox in one action. */
export async function captureToInbox({ database, store }: Workspace, text: string): Promise<void> {
  const lastOrder = await getLastBlockOrder(database, INBOX_PAGE_ID);
  const blocks = splitLongText(text).map((part, index) =>
    createRecord('block', {
      pageId: INBOX_PAGE_ID,
      order: lastOrder + ORDER_STEP * (index + 1),
      type: 'text',
      content: { text: part },
    }),
  );
  await store.commitAction('inbox.capture', [ensureInbox(), ...blocks]);
}
