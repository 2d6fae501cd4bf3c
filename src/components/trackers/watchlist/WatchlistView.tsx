import { minBy } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../constants/theme';
import type { Tracked } from '../../../domain/records/recordTypes';
import { formatAsOf } from '../../../domain/trackers/formatMarketDates';
import type { AssetClass } from '../../../domain/trackers/marketTypes';
import { assetClasses, assetClassLabels } from '../../../domain/trackers/securities';
import { useCurrentTime } from '../../../hooks/core/useCurrentTime';
import { useQuotes } from '../../../hooks/trackers/useTrackerQueries';
import { AppText, Chip, ChipRow, EmptyState } from '../../common';
import { NewDocumentsSection } from '../documents/NewDocumentsSection';
import { WatchlistCard } from './WatchlistCard';

function WatchlistFootnote({ watchlist }: { watchlist: readonly Tracked[] }): ReactElement {
  const nowMs = useCurrentTime();
  const quotes = useQuotes(watchlist).flatMap(({ data }) => data ?? []);
  const oldestQuote = minBy(quotes, quote => Date.parse(quote.asOf));
  return (
    <AppText variant="caption" color="textSecondary" style={styles.footnote}>
      {oldestQuote && `Prices ${formatAsOf(oldestQuote, nowMs)}. `}Lines show the last 30 closes. Hold a row to move or
      remove it.
    </AppText>
  );
}

export function WatchlistView({ watchlist }: { watchlist: readonly Tracked[] }): ReactElement {
  const [selectedClass, setSelectedClass] = useState<AssetClass | null>(null);
  const visibleWatchlist = watchlist.filter(({ assetClass }) => !selectedClass || assetClass === selectedClass);

  return (
    <View style={styles.view}>
      <ChipRow>
        {[null, ...assetClasses].map(assetClass => (
          <Chip
            key={assetClass}
            label={assetClass ? assetClassLabels[assetClass].plural : 'All'}
            isSelected={assetClass === selectedClass}
            onPress={() => setSelectedClass(assetClass)}
          />
        ))}
      </ChipRow>
      {visibleWatchlist.length > 0 ? (
        <>
          <WatchlistCard watchlist={visibleWatchlist} />
          <WatchlistFootnote watchlist={visibleWatchlist} />
          <NewDocumentsSection watchlist={visibleWatchlist} />
        </>
      ) : (
        <EmptyState
          icon="filter-outline"
          tone="neutral"
          title="None of this kind"
          message="Nothing on your watchlist matches this filter."
          action={{ label: 'Show all', variant: 'secondary', onPress: () => setSelectedClass(null) }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flexGrow: 1, gap: spacing.sm, marginTop: -spacing.sm },
  footnote: { paddingHorizontal: spacing.xs },
});
