import type { ReactElement } from 'react';
import { DestinationScreen, EmptyState, IconButton, QueryBoundary } from '../../components/common';
import { PageTree } from '../../components/pages/PageTree';
import { SyncBanner } from '../../components/sync/SyncBanner';
import { useCreatePage } from '../../hooks/pages/useCreatePage';
import { usePageTree } from '../../hooks/pages/usePageTree';
import { openDetail } from '../../navigation/navigator';

export function PagesScreen(): ReactElement {
  const treeQuery = usePageTree();
  const createPage = useCreatePage();
  const emptyState = (
    <EmptyState
      title="No pages yet"
      message="Pages hold your notes, and can hold other pages too."
      action={{ label: 'Write your first page', onPress: createPage }}
    />
  );

  return (
    <DestinationScreen
      title="Pages"
      isScrollable={false}
      actions={<IconButton icon="trash-can-outline" label="Trash" onPress={() => openDetail('Trash')} />}
      floatingButton={{ label: 'New page', onPress: createPage }}
    >
      <SyncBanner />
      <QueryBoundary query={treeQuery}>
        {rows => <PageTree rows={rows} footer={rows.length === 0 ? emptyState : undefined} />}
      </QueryBoundary>
    </DestinationScreen>
  );
}
