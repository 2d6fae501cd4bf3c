import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner, EmptyState, ListSkeleton, MenuSheet, Screen } from '../../components/common';
import { RevisionCard } from '../../components/editor/page/RevisionCard';
import { getPageTitle } from '../../domain/pages/pageText';
import type { Block } from '../../domain/records/recordTypes';
import { showToast } from '../../hooks/core/toasts';
import { useRunOperation } from '../../hooks/core/useRunOperation';
import { useRunUndoable } from '../../hooks/core/useRunUndoable';
import { useDeletedBlocks, useRevisions } from '../../hooks/editor/useEditorQueries';
import { usePage } from '../../hooks/pages/usePageQueries';
import type { RouteProps } from '../../navigation/routeTypes';
import { mergeHistory, restoreVersion, type Revision } from '../../services/editor/blockVersions';

export function PageHistoryScreen({ route }: RouteProps<'PageHistory'>): ReactElement {
  const { pageId } = route.params;
  const insets = useSafeAreaInsets();
  const runOperation = useRunOperation();
  const runUndoable = useRunUndoable();
  const { data: page } = usePage(pageId);
  const revisionsQuery = useRevisions(pageId);
  const { data: deletedBlocks = [] } = useDeletedBlocks(pageId);
  const [choice, setChoice] = useState<{ revision: Revision; block: Block } | null>(null);
  const revisions = mergeHistory(revisionsQuery.data?.pages.flatMap(page => page.revisions) ?? [], deletedBlocks);

  function addToPage(revision: Revision): void {
    runOperation(async workspace => {
      await restoreVersion(workspace, pageId, revision, 'copy');
      showToast('Restored to the page', { kind: 'success' });
    });
  }

  function replaceContent(revision: Revision, block: Block): void {
    runUndoable('Earlier version restored', async workspace => {
      await restoreVersion(workspace, pageId, revision, 'replace');
      return () => restoreVersion(workspace, pageId, { ...block, blockId: block.id }, 'replace');
    });
  }

  function loadMoreRevisions(): void {
    if (revisionsQuery.hasNextPage && !revisionsQuery.isFetching) void revisionsQuery.fetchNextPage();
  }

  return (
    <Screen title="Page history" subtitle={page ? getPageTitle(page) : undefined} isScrollable={false}>
      {revisionsQuery.isError && (
        <Banner
          icon="cloud-off-outline"
          message="Earlier versions couldn’t be loaded from the server. Deleted blocks on this device are listed."
          action={{ label: 'Retry', onPress: () => void revisionsQuery.refetch() }}
        />
      )}
      {revisions.length === 0 && !revisionsQuery.isPending && !revisionsQuery.hasNextPage ? (
        <EmptyState
          icon="history"
          title="Nothing to restore"
          message="Text that you change or delete on this page is kept here."
        />
      ) : (
        <FlashList
          data={revisions}
          keyExtractor={revision => revision.id}
          showsVerticalScrollIndicator={false}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingBottom: insets.bottom }}
          onEndReached={loadMoreRevisions}
          ListFooterComponent={revisionsQuery.isFetching ? <ListSkeleton rowCount={3} /> : null}
          renderItem={({ item: revision }) => (
            <RevisionCard
              revision={revision}
              onRestore={block => (block ? setChoice({ revision, block }) : addToPage(revision))}
            />
          )}
        />
      )}
      {choice && (
        <MenuSheet
          title="Restore this version"
          onClose={() => setChoice(null)}
          items={[
            {
              title: 'Replace the current text',
              icon: 'restore',
              onPress: () => replaceContent(choice.revision, choice.block),
            },
            { title: 'Add below the current text', icon: 'playlist-plus', onPress: () => addToPage(choice.revision) },
          ]}
        />
      )}
    </Screen>
  );
}
