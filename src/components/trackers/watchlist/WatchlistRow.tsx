import type { ReactElement } from 'react';
import { View } from 'react-native';
import { hasErrorCode } from '../../../api/apiErrors';
import { usePlatform } from '../../../context/ServicesContext';
import { createThemedStyles } from '../../../context/ThemeContext';
import { formatAsOf } from '../../../domain/trackers/formatMarketDates';
import { formatPercent, formatPrice, getDirection } from '../../../domain/trackers/formatNumbers';
import type { SecurityReference } from '../../../domain/trackers/marketTypes';
import { isSameSecurity } from '../../../domain/trackers/securities';
import { useDetailRoute } from '../../../hooks/core/useDetailRoute';
import { useQuote } from '../../../hooks/trackers/useTrackerQueries';
import { openDetail } from '../../../navigation/navigator';
import { AppText, Badge, Skeleton, Touchable } from '../../common';
import { PriceLine } from '../charts/PriceLine';
import { directionTones } from '../directionTones';
import { LetterTile } from '../LetterTile';
import { LIFT_DELAY_MS } from './ReorderableRow';

interface WatchlistRowProps {
  security: SecurityReference;
  /** Omits the letter tile, to leave room for the name. */
  isNarrow: boolean;
  onOpenMenu(): void;
}

/** The long press precedes the lift, so that releasing the row is not also a tap. */
const LONG_PRESS_DELAY_MS = LIFT_DELAY_MS - 80;

export function WatchlistRow({ security, isNarrow, onOpenMenu }: WatchlistRowProps): ReactElement {
  const styles = useStyles();
  const { playHaptic, getTime } = usePlatform();
  const { data: quote, error } = useQuote(security);
  const detailRoute = useDetailRoute();
  const isHighlighted = detailRoute?.name === 'Security' && isSameSecurity(detailRoute.params, security);
  const isOutdated = quote && (quote.isStale || error !== null);

  return (
    <Touchable
      onPress={() => openDetail('Security', security)}
      onLongPress={() => playHaptic('lift')}
      delayLongPress={LONG_PRESS_DELAY_MS}
      accessibilityActions={[{ name: 'showActions', label: 'Move or remove' }]}
      onAccessibilityAction={onOpenMenu}
      style={[styles.row, isHighlighted && styles.highlighted]}
    >
      {!isNarrow && <LetterTile text={security.symbol} />}
      <View style={styles.names}>
        <AppText variant="rowTitle" numberOfLines={1}>
          {security.symbol}
        </AppText>
        <AppText variant="caption" color={isOutdated ? 'amber' : 'textSecondary'} numberOfLines={1} style={styles.name}>
          {isOutdated ? formatAsOf(quote, getTime()) : security.name}
        </AppText>
      </View>
      {quote && (
        <>
          <PriceLine isSparkline values={quote.sparkline} width={52} height={26} />
          <View style={styles.figures}>
            <AppText variant="rowTitle" isNumeric>
              {formatPrice(quote.price)}
            </AppText>
            {quote.changePercent !== null && (
              <Badge
                tone={directionTones[getDirection(quote.changePercent)]}
                label={formatPercent(quote.changePercent)}
              />
            )}
          </View>
        </>
      )}
      {!quote && !error && <Skeleton width={120} height={26} />}
      {!quote && error && (
        <Badge tone="neutral" label={hasErrorCode(error, 'symbol_not_found') ? error.message : 'No price'} />
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10, paddingHorizontal: 14 },
  highlighted: { backgroundColor: colors.primaryTint },
  names: { flex: 1 },
  // A right-to-left name stays under its symbol.
  name: { alignSelf: 'flex-start', maxWidth: '100%' },
  figures: { minWidth: 84, alignItems: 'flex-end' },
}));
