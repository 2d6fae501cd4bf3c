import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { buildSentimentRequest } from '../../../api/marketApi';
import { spacing } from '../../../constants/theme';
import type { SecurityReference } from '../../../domain/trackers/marketTypes';
import { describeAverageSentiment } from '../../../domain/trackers/sentiment';
import { useMarketData } from '../../../hooks/trackers/useMarketData';
import { AppText, Card, Skeleton, Touchable } from '../../common';
import { SentimentBars } from '../charts/SentimentBars';
import { SentimentSheet } from './SentimentSheet';

/** Renders nothing after a failure, which the news list below it reports. */
export function SentimentCard({ security }: { security: SecurityReference }): ReactElement | null {
  const trendData = useMarketData(buildSentimentRequest(security));
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const trend = trendData.data;
  if (!trend) return trendData.error ? null : <Skeleton height={68} />;

  return (
    <Card isPadded={false}>
      <Touchable onPress={() => setIsSheetOpen(true)} style={styles.content}>
        <View style={styles.texts}>
          <AppText variant="caption" color="textSecondary">
            Sentiment, {trend.days.length} days
          </AppText>
          <AppText variant="button">
            {trend.average === null ? 'No recent news' : describeAverageSentiment(trend.average)}
          </AppText>
        </View>
        <SentimentBars days={trend.days} width={112} height={40} />
      </Touchable>
      {isSheetOpen && <SentimentSheet trendData={trendData} onClose={() => setIsSheetOpen(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingHorizontal: 14, paddingVertical: 13 },
  texts: { flex: 1 },
});
