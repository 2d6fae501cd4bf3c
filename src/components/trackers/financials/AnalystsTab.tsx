import type { ReactElement } from 'react';
import { buildRatingsRequest } from '../../../api/marketApi';
import { spacing } from '../../../constants/theme';
import { formatMarketDate } from '../../../domain/trackers/formatMarketDates';
import { formatPrice } from '../../../domain/trackers/formatNumbers';
import type { AnalystRating, SecurityReference } from '../../../domain/trackers/marketTypes';
import { useOpenUrl } from '../../../hooks/core/useOpenUrl';
import { useMarketData } from '../../../hooks/trackers/useMarketData';
import { useQuote } from '../../../hooks/trackers/useTrackerQueries';
import { Badge, EmptyState, ListGroup, ListRow } from '../../common';
import { MarketBoundary } from '../MarketBoundary';
import { ConsensusCard } from './ConsensusCard';
import { PriceTargetsCard } from './PriceTargetsCard';
import { ratingAppearances } from './ratingAppearances';

export function AnalystsTab({ security }: { security: SecurityReference }): ReactElement {
  const ratingsData = useMarketData(buildRatingsRequest(security));
  const quote = useQuote(security).data;
  const openUrl = useOpenUrl();

  function renderRating({ firm, date, rating, target, currency, url }: AnalystRating): ReactElement {
    return (
      <ListRow
        key={firm}
        title={firm}
        subtitle={`${target === null ? 'No target' : `Target ${formatPrice(target, currency)}`} · ${formatMarketDate(date)}`}
        trailing={<Badge {...ratingAppearances[rating]} />}
        onPress={url ? () => openUrl(url) : undefined}
      />
    );
  }

  return (
    <MarketBoundary marketData={ratingsData}>
      {({ consensus, targets, ratings }) =>
        consensus ? (
          <>
            <ConsensusCard consensus={consensus} ratings={ratings} />
            {targets && <PriceTargetsCard targets={targets} quote={quote} />}
            <ListGroup label="Latest from each firm" dividerInset={spacing.lg}>
              {ratings.map(renderRating)}
            </ListGroup>
          </>
        ) : (
          <EmptyState
            icon="account-search-outline"
            tone="neutral"
            title="No analyst ratings"
            message={`Sheaf found no rating of ${security.symbol} from the past 12 months.`}
          />
        )
      }
    </MarketBoundary>
  );
}
