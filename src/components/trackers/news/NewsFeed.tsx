import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../constants/theme';
import type { NewsItem, NewsList, SecurityReference } from '../../../domain/trackers/marketTypes';
import { useCurrentTime } from '../../../hooks/core/useCurrentTime';
import { Banner, EmptyState } from '../../common';
import { ShowMore } from '../ShowMore';
import { NewsRow } from './NewsRow';
import { useNewsItemSheet } from './useNewsItemSheet';

interface NewsFeedProps {
  news: NewsList;
  emptyMessage: string;
  emptyAction?: ComponentProps<typeof EmptyState>['action'];
  security?: SecurityReference;
  /** Turns on the unread marks. */
  unreadItems?: readonly NewsItem[];
  onOpenItem?(item: NewsItem): void;
}

export function NewsFeed({
  news,
  emptyMessage,
  emptyAction,
  security,
  unreadItems,
  onOpenItem,
}: NewsFeedProps): ReactElement {
  const nowMs = useCurrentTime();
  const { openItem, sheets } = useNewsItemSheet(security);

  function handlePress(item: NewsItem): void {
    openItem(item);
    onOpenItem?.(item);
  }

  return (
    <>
      {!news.isStale && news.failedSources.length > 0 && (
        <Banner message={`Not up to date: ${news.failedSources.join(', ')}`} />
      )}
      {news.items.length === 0 ? (
        <EmptyState
          icon="newspaper-variant-outline"
          tone="amber"
          title="No news yet"
          message={emptyMessage}
          action={emptyAction}
        />
      ) : (
        <ShowMore items={news.items}>
          {items => (
            <View style={styles.list}>
              {items.map(item => (
                <NewsRow
                  key={item.id}
                  item={item}
                  nowMs={nowMs}
                  isUnread={unreadItems?.includes(item)}
                  onPress={() => handlePress(item)}
                />
              ))}
            </View>
          )}
        </ShowMore>
      )}
      {sheets}
    </>
  );
}

const styles = StyleSheet.create({
  list: { marginTop: -spacing.md },
});
