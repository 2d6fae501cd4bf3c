import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { buildHistoryRequest } from '../../../api/marketApi';
import { spacing } from '../../../constants/theme';
import { formatMarketTime } from '../../../domain/trackers/formatMarketDates';
import { formatPrice, getDisplayCurrency } from '../../../domain/trackers/formatNumbers';
import type { SecurityReference } from '../../../domain/trackers/marketTypes';
import { describeRange, priceRanges, selectRangePoints, type PriceRange } from '../../../domain/trackers/priceRanges';
import { useCurrentTime } from '../../../hooks/core/useCurrentTime';
import { useMarketData } from '../../../hooks/trackers/useMarketData';
import { PRICE_REFETCH_INTERVAL_MS, useQuote } from '../../../hooks/trackers/useTrackerQueries';
import { AppText, Badge, SegmentedControl } from '../../common';
import { AsOfBadge } from '../AsOfBadge';
import { ChartFrame } from './ChartFrame';
import { PriceHeadline, PriceHeadlineSkeleton } from './PriceHeadline';
import { ScrubbableChart } from './ScrubbableChart';

const CHART_HEIGHT = 156;
const MAX_LIVE_QUOTE_AGE_MS = 5 * 60_000;
const rangeOptions = priceRanges.map(range => ({ value: range, label: range }));

/** The price and its chart. While the user scrubs, the headline shows that point and its change since the range began. */
export function PriceSection({ security }: { security: SecurityReference }): ReactElement {
  const { data: quote, error: quoteError } = useQuote(security);
  const history = useMarketData(buildHistoryRequest(security), PRICE_REFETCH_INTERVAL_MS);
  const nowMs = useCurrentTime();
  const [range, setRange] = useState<PriceRange>('3M');
  const [scrubbedIndex, setScrubbedIndex] = useState<number | null>(null);

  const points = useMemo(() => selectRangePoints(history.data?.points ?? [], range), [history.data, range]);
  const closes = useMemo(() => points.map(point => point.close), [points]);
  const currency = quote ? getDisplayCurrency(quote) : '';
  const currentPoint = points.at(scrubbedIndex ?? -1);
  const pointTime = currentPoint
    ? formatMarketTime({ asOf: currentPoint.time, isDateOnly: history.data?.isDateOnly })
    : '';

  function renderHeadline(): ReactNode {
    if (scrubbedIndex !== null && currentPoint) {
      const timeLabel = <Badge tone="neutral" label={pointTime} />;
      return (
        <PriceHeadline
          price={currentPoint.close}
          basePrice={closes[0] ?? null}
          currency={currency}
          timeLabel={timeLabel}
        />
      );
    }
    if (!quote) return !quoteError && <PriceHeadlineSkeleton />;
    const isLive = !quote.isStale && !quoteError && nowMs - Date.parse(quote.asOf) < MAX_LIVE_QUOTE_AGE_MS;
    const timeLabel = !isLive && <AsOfBadge time={quote} />;
    return (
      <PriceHeadline price={quote.price} basePrice={quote.previousClose} currency={currency} timeLabel={timeLabel} />
    );
  }

  return (
    <View style={styles.section}>
      {renderHeadline()}
      <ChartFrame
        marketData={history}
        height={CHART_HEIGHT}
        emptyMessage={closes.length < 2 ? 'Not enough prices for a chart yet.' : null}
      >
        {(_, size) => (
          <ScrubbableChart
            {...size}
            values={closes}
            scrubbedIndex={scrubbedIndex}
            valueText={`${formatPrice(currentPoint?.close ?? 0, currency)} on ${pointTime}`}
            onScrub={setScrubbedIndex}
          />
        )}
      </ChartFrame>
      <SegmentedControl<PriceRange> options={rangeOptions} value={range} onChange={setRange} />
      <AppText variant="caption" color="textSecondary" isCentered isNumeric style={styles.rangeSummary}>
        {describeRange(points)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  rangeSummary: { minHeight: 18, marginBottom: -spacing.md },
});
