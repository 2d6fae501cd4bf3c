import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../constants/theme';
import type { NewsItem } from '../../../domain/trackers/marketTypes';
import { describeItemSentiment } from '../../../domain/trackers/sentiment';
import { AppText, Badge, Icon } from '../../common';
import { directionTones } from '../directionTones';

export function NewsByline({ item, timeText }: { item: NewsItem; timeText: string }): ReactElement {
  const { label, direction } = describeItemSentiment(item.sentiment);
  return (
    <View style={styles.byline}>
      {item.kind === 'social' && <Icon name="forum-outline" size={15} />}
      <AppText variant="caption" color="textSecondary" numberOfLines={2} style={styles.source}>
        {item.source} · {timeText}
      </AppText>
      <Badge label={label} tone={directionTones[direction]} />
    </View>
  );
}

const styles = StyleSheet.create({
  byline: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  source: { flex: 1 },
});
