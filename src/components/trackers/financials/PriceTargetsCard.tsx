import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../constants/theme';
import { formatCount } from '../../../domain/text/formatCount';
import { formatPercent, formatPrice, getDirection, getPercentChange } from '../../../domain/trackers/formatNumbers';
import type { PriceTargets, Quote } from '../../../domain/trackers/marketTypes';
import { AppText, Badge, Card, Divider } from '../../common';
import { BadgeRow } from '../BadgeRow';
import { directionTones } from '../directionTones';

export function PriceTargetsCard({ targets, quote }: { targets: PriceTargets; quote?: Quote }): ReactElement {
  const { currency, count, low, mean, median, high } = targets;
  const upsidePercent = quote?.currency === currency ? getPercentChange(quote.price, mean) : null;
  return (
    <Card>
      <View>
        <AppText variant="caption" color="textSecondary">
          Average of {formatCount(count, 'price target')}
        </AppText>
        <BadgeRow>
          <AppText variant="sheetTitle" isNumeric>
            {formatPrice(mean, currency)}
          </AppText>
          {upsidePercent !== null && (
            <Badge
              tone={directionTones[getDirection(upsidePercent)]}
              label={`${formatPercent(upsidePercent)} from last price`}
            />
          )}
        </BadgeRow>
      </View>
      <Divider inset={0} />
      <View style={styles.statistics}>
        {Object.entries({ Low: low, Median: median, High: high }).map(([label, target]) => (
          <View key={label} accessible style={styles.statistic}>
            <AppText variant="caption" color="textSecondary">
              {label}
            </AppText>
            <AppText variant="secondaryStrong" isNumeric>
              {formatPrice(target, currency)}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  statistics: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  statistic: { flexGrow: 1 },
});
