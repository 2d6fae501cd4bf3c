import { sumBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../constants/theme';
import { formatCount } from '../../../domain/text/formatCount';
import { formatMarketDate } from '../../../domain/trackers/formatMarketDates';
import { formatSigned, getDirection } from '../../../domain/trackers/formatNumbers';
import type { SentimentTrend } from '../../../domain/trackers/marketTypes';
import type { MarketData } from '../../../hooks/trackers/useMarketData';
import { AppText, Badge, Card, ListGroup, ListRow, Sheet, useSheet } from '../../common';
import { ChartFrame } from '../charts/ChartFrame';
import { SentimentBars } from '../charts/SentimentBars';
import { directionTones } from '../directionTones';

interface SentimentSheetProps {
  trendData: MarketData<SentimentTrend>;
  onClose(): void;
}

export function SentimentSheet({ trendData, onClose }: SentimentSheetProps): ReactElement {
  const sheet = useSheet(onClose);
  const { days = [], average = null } = trendData.data ?? {};
  const itemCount = sumBy(days, day => day.itemCount);

  return (
    <Sheet sheet={sheet} title="Sentiment trend">
      <Card>
        {average !== null && (
          <AppText variant="rowTitle">
            {formatSigned(average)} on average, from {formatCount(itemCount, 'story', 'stories')}
          </AppText>
        )}
        <ChartFrame
          marketData={trendData}
          height={120}
          emptyMessage={average === null ? 'No news in this period.' : null}
        >
          {(trend, size) => <SentimentBars days={trend.days} {...size} />}
        </ChartFrame>
        <View style={styles.axis}>
          {[...days.slice(0, 1), ...days.slice(-1)].map(({ date }) => (
            <AppText key={date} variant="caption" color="textSecondary">
              {formatMarketDate(date, 'MMM D')}
            </AppText>
          ))}
        </View>
      </Card>
      <AppText variant="caption" color="textSecondary">
        Each story is scored from −1 to +1 by its wording. A day without news has no bar.
      </AppText>
      <ListGroup dividerInset={spacing.lg}>
        {[...days].reverse().map(day => (
          <ListRow
            key={day.date}
            title={formatMarketDate(day.date, 'ddd, MMM D')}
            value={day.score === null ? 'No news' : formatCount(day.itemCount, 'story', 'stories')}
            trailing={
              day.score !== null && (
                <Badge tone={directionTones[getDirection(day.score)]} label={formatSigned(day.score)} />
              )
            }
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
});
