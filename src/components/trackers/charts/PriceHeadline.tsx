import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../constants/theme';
import { formatPrice, formatPriceChange, getPriceDirection } from '../../../domain/trackers/formatNumbers';
import { AppText, Skeleton } from '../../common';
import { BadgeRow } from '../BadgeRow';
import { directionTones } from '../directionTones';
import { SampleDataBadge } from '../SampleDataBadge';

interface PriceHeadlineProps {
  price: number;
  /** The price that the change is measured from. */
  basePrice: number | null;
  currency: string;
  timeLabel: ReactNode;
}

export function PriceHeadline({ price, basePrice, currency, timeLabel }: PriceHeadlineProps): ReactElement {
  return (
    <View style={styles.headline}>
      <View style={styles.priceRow}>
        <AppText variant="screenTitle" isNumeric style={styles.price}>
          {formatPrice(price, currency)}
        </AppText>
        <SampleDataBadge />
      </View>
      <BadgeRow>
        {basePrice !== null && (
          <AppText variant="secondaryStrong" isNumeric color={directionTones[getPriceDirection(basePrice, price)]}>
            {formatPriceChange(basePrice, price)}
          </AppText>
        )}
        {timeLabel}
      </BadgeRow>
    </View>
  );
}

export function PriceHeadlineSkeleton(): ReactElement {
  return (
    <View style={[styles.headline, styles.skeleton]}>
      <Skeleton width={150} height={36} />
      <Skeleton width={210} height={18} />
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { minHeight: 66 },
  skeleton: { gap: spacing.sm },
  priceRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  price: { fontSize: 36, lineHeight: 44, letterSpacing: -1 },
});
