import type { ReactElement, ReactNode } from 'react';
import { hasErrorCode, ServerUnreachableError } from '../../api/apiErrors';
import { useCurrentTime } from '../../hooks/core/useCurrentTime';
import type { MarketData } from '../../hooks/trackers/useMarketData';
import { AppText, EmptyState, ErrorState, ListSkeleton } from '../common';
import { AsOfBadge } from './AsOfBadge';
import { BadgeRow } from './BadgeRow';

/** A newer copy from the device is not labelled while the server's answer is on its way. */
const MAX_UNLABELLED_AGE_MS = 6 * 60 * 60_000;

export function MarketNotConfiguredState(): ReactElement {
  return (
    <EmptyState
      icon="server-off"
      tone="neutral"
      title="Market data isn’t set up on this server"
      message="Ask whoever runs your Sheaf server to add price, news and filing sources."
    />
  );
}

export function MarketErrorState({ error, onRetry }: { error: Error; onRetry(): void }): ReactElement {
  if (hasErrorCode(error, 'market_not_configured')) return <MarketNotConfiguredState />;
  if (!(error instanceof ServerUnreachableError)) return <ErrorState error={error} onRetry={onRetry} />;
  return (
    <EmptyState
      icon="cloud-off-outline"
      tone="amber"
      title="This needs a connection"
      message={error.message}
      action={{ label: 'Try again', variant: 'secondary', onPress: onRetry }}
    />
  );
}

interface MarketBoundaryProps<Data> {
  marketData: MarketData<Data>;
  loadingState?: ReactElement;
  children(data: Data): ReactNode;
}

/** Renders the loading, error or filled state of `marketData`, and says how old it is when it could not be refreshed. */
export function MarketBoundary<Data extends { asOf: string; isStale: boolean }>({
  marketData,
  loadingState = <ListSkeleton />,
  children,
}: MarketBoundaryProps<Data>): ReactElement {
  const { data, error, isFromDevice, refetch } = marketData;
  const nowMs = useCurrentTime();
  if (!data) return error ? <MarketErrorState error={error} onRetry={refetch} /> : loadingState;

  const isUpdating = isFromDevice && !error;
  const isOutdated = isUpdating
    ? nowMs - Date.parse(data.asOf) > MAX_UNLABELLED_AGE_MS
    : data.isStale || error !== null;
  return (
    <>
      {isOutdated && (
        <BadgeRow>
          <AsOfBadge time={data} />
          <AppText variant="caption" color="textSecondary">
            {isUpdating ? 'Updating…' : 'Couldn’t be updated'}
          </AppText>
        </BadgeRow>
      )}
      {children(data)}
    </>
  );
}
