import { INBOX_PAGE_ID } from '../../domain/pages/inbox';
import { openDetail } from '../../navigation/navigator';
import { createInbox } from '../../services/pages/createInbox';
import { countFilledBlocks } from '../../storage/pages/blockRepository';
import { useReplicaQuery } from '../core/useReplicaQuery';
import { useRunOperation } from '../core/useRunOperation';

export function useInboxCount(): number {
  const { data = 0 } = useReplicaQuery({
    queryKey: ['inboxCount'],
    read: ({ database }) => countFilledBlocks(database, INBOX_PAGE_ID),
    dependsOn: ['block'],
  });
  return data;
}

export function useOpenInbox(): () => void {
  const runOperation = useRunOperation();
  return () =>
    runOperation(async workspace => {
      await createInbox(workspace);
      openDetail('Page', { pageId: INBOX_PAGE_ID });
    });
}
