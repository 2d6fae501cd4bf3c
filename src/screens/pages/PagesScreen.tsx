import { useContext, useEffect, type ReactElement } from 'react';
import { DestinationScreen, EmptyState, IconButton, QueryBoundary } from '../../components/common';
import { PageTree } from '../../components/pages/PageTree';
import { SearchButton } from '../../components/search/SearchButton';
import { TagFilterChips } from '../../components/search/TagFilterChips';
import { TaggedPageList } from '../../components/search/TaggedPageList';
import { SyncBanner } from '../../components/sync/SyncBanner';
import { IsInListPaneContext } from '../../context/ListPaneContext';
import { useWorkspace } from '../../context/WorkspaceContext';
import { useObservable } from '../../hooks/core/useObservable';
import { useCreatePage } from '../../hooks/pages/useCreatePage';
import { usePageTree } from '../../hooks/pages/usePageTree';
import { openDetail } from '../../navigation/navigator';
import { pageTagFilter, setPageTagFilter } from '../../navigation/openTag';

function clearTagFilter(): void {
  setPageTagFilter(null);
}

export function PagesScreen(): ReactElement {
  const treeQuery = usePageTree();
  const createPage = useCreatePage();
  const isInListPane = useContext(IsInListPaneContext);
  const selectedTag = useObservable(pageTagFilter, ({ tag }) => tag);
  // The filter must not outlive the account's session.
  const workspace = useWorkspace();
  useEffect(() => void workspace.onClose(clearTagFilter), [workspace]);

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
      background={isInListPane ? 'surface' : 'background'}
      actions={
        <>
          <IconButton icon="trash-can-outline" label="Trash" onPress={() => openDetail('Trash')} />
          {!isInListPane && <SearchButton />}
        </>
      }
      floatingButton={{ label: 'New page', icon: isInListPane ? 'square-edit-outline' : 'plus', onPress: createPage }}
    >
      <SyncBanner />
      <TagFilterChips selectedTag={selectedTag} onSelect={setPageTagFilter} />
      {selectedTag === null ? (
        <QueryBoundary query={treeQuery}>
          {rows => <PageTree rows={rows} footer={rows.length === 0 ? emptyState : undefined} />}
        </QueryBoundary>
      ) : (
        <TaggedPageList tag={selectedTag} onClear={clearTagFilter} />
      )}
    </DestinationScreen>
  );
}
