import type { ReactElement } from 'react';
import { buildTopicFeedRequest } from '../../../api/marketApi';
import type { Topic } from '../../../domain/records/recordTypes';
import { getTopicTitle, listUnreadItems } from '../../../domain/trackers/topics';
import { useDetailRoute } from '../../../hooks/core/useDetailRoute';
import { useMarketData } from '../../../hooks/trackers/useMarketData';
import { openDetail } from '../../../navigation/navigator';
import { Badge, ListRow } from '../../common';

export function TopicRow({ topic }: { topic: Topic }): ReactElement {
  const items = useMarketData(buildTopicFeedRequest(topic)).data?.items;
  const unreadCount = listUnreadItems(topic, items ?? []).length;
  const detailRoute = useDetailRoute();
  return (
    <ListRow
      icon="newspaper-variant-outline"
      tone="amber"
      title={getTopicTitle(topic)}
      subtitle={items && (items[0]?.title ?? 'No news yet')}
      lineCount={1}
      trailing={unreadCount > 0 && <Badge label={`${unreadCount} unread`} />}
      isHighlighted={detailRoute?.name === 'Topic' && detailRoute.params.topicId === topic.id}
      hasChevron={unreadCount === 0}
      onPress={() => openDetail('Topic', { topicId: topic.id })}
    />
  );
}
