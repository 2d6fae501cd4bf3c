import { useState, type ReactElement } from 'react';
import { RefreshControl } from 'react-native';
import { buildTopicFeedRequest } from '../../api/marketApi';
import { Badge, EmptyState, IconButton, MenuSheet, QueryBoundary, Screen } from '../../components/common';
import { BadgeRow } from '../../components/trackers/BadgeRow';
import { MarketBoundary } from '../../components/trackers/MarketBoundary';
import { NewsFeed } from '../../components/trackers/news/NewsFeed';
import { SampleDataBadge } from '../../components/trackers/SampleDataBadge';
import { TextSkeleton } from '../../components/trackers/TextSkeleton';
import type { Topic } from '../../domain/records/recordTypes';
import { formatCount } from '../../domain/text/formatCount';
import type { NewsItem } from '../../domain/trackers/marketTypes';
import { getTopicTitle, listUnreadItems } from '../../domain/trackers/topics';
import { useRunOperation } from '../../hooks/core/useRunOperation';
import { useRunUndoable } from '../../hooks/core/useRunUndoable';
import { useMarketData } from '../../hooks/trackers/useMarketData';
import { useMarketRefresh } from '../../hooks/trackers/useMarketRefresh';
import { useTopic } from '../../hooks/trackers/useTrackerQueries';
import { goBack, openScreen } from '../../navigation/navigator';
import type { RouteProps } from '../../navigation/routeTypes';
import { deleteTopic, markItemsRead } from '../../services/trackers/topics';

function TopicFeedScreen({ topic }: { topic: Topic }): ReactElement {
  const feedData = useMarketData(buildTopicFeedRequest(topic));
  const refreshProps = useMarketRefresh();
  const runOperation = useRunOperation();
  const runUndoable = useRunUndoable();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const items = feedData.data?.items ?? [];
  const unreadItems = listUnreadItems(topic, items);
  const openForm = (): void => openScreen('TopicForm', { topic });

  function markRead(readItems: readonly NewsItem[]): void {
    const itemIds = readItems.map(item => item.id);
    runOperation(workspace => markItemsRead(workspace, topic.id, itemIds));
  }

  function deleteWithUndo(): void {
    goBack();
    runUndoable('Topic deleted', workspace => deleteTopic(workspace, topic.id));
  }

  return (
    <Screen
      title={getTopicTitle(topic)}
      subtitle={topic.name ? topic.keywords.join(', ') : undefined}
      refreshControl={<RefreshControl {...refreshProps} />}
      actions={
        <>
          <IconButton
            icon="check-all"
            label="Mark all as read"
            disabled={unreadItems.length === 0}
            onPress={() => markRead(items)}
          />
          <IconButton icon="dots-horizontal" label="More actions" onPress={() => setIsMenuOpen(true)} />
        </>
      }
    >
      <BadgeRow>
        <Badge
          tone="neutral"
          label={topic.sources.length > 0 ? formatCount(topic.sources.length, 'source') : 'All sources'}
        />
        <SampleDataBadge />
        {unreadItems.length > 0 && <Badge label={`${unreadItems.length} unread`} />}
      </BadgeRow>
      <MarketBoundary marketData={feedData} loadingState={<TextSkeleton />}>
        {news => (
          <NewsFeed
            news={news}
            unreadItems={unreadItems}
            emptyMessage="Nothing matches so far. Try broader keywords or more sources."
            emptyAction={{ label: 'Edit topic', variant: 'secondary', onPress: openForm }}
            onOpenItem={item => markRead([item])}
          />
        )}
      </MarketBoundary>
      {isMenuOpen && (
        <MenuSheet
          title={getTopicTitle(topic)}
          items={[
            { title: 'Edit topic', icon: 'pencil-outline', onPress: openForm },
            { title: 'Delete topic', icon: 'trash-can-outline', isDestructive: true, onPress: deleteWithUndo },
          ]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </Screen>
  );
}

export function TopicScreen({ route }: RouteProps<'Topic'>): ReactElement {
  const topicQuery = useTopic(route.params.topicId);
  if (topicQuery.data?.deletedAt === null) return <TopicFeedScreen topic={topicQuery.data} />;
  return (
    <Screen>
      <QueryBoundary query={topicQuery} loadingState={<TextSkeleton />}>
        {() => (
          <EmptyState
            icon="newspaper-variant-outline"
            tone="neutral"
            title="This topic was deleted"
            message="Stories that you saved from it are still in your pages."
            action={{ label: 'Go back', variant: 'secondary', onPress: goBack }}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
