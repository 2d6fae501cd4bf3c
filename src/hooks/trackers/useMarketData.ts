import { useQueries } from '@tanstack/react-query';
import type { MarketRequest } from '../../api/marketApi';
import { useWorkspace } from '../../context/WorkspaceContext';
import { fetchMarketData, readCachedMarketData } from '../../services/trackers/marketData';

export interface MarketData<Data> {
  /** The server's latest response, or else the copy on this device. */
  data: Data | undefined;
  /** Why the latest request failed. `data` can be defined as well. */
  error: Error | null;
  /** True until the server has answered. */
  isFromDevice: boolean;
  refetch(): void;
}

export const MARKET_QUERY_KEY = 'market';

const STALE_TIME_MS = 60_000;

/** Shows the copy on this device at once, and replaces it when the server answers. */
export function useMarketDataList<Data>(
  requests: readonly MarketRequest<Data>[],
  refetchIntervalMs?: number,
): MarketData<Data>[] {
  const workspace = useWorkspace();
  const deviceQueries = useQueries({
    queries: requests.map(request => ({
      queryKey: ['marketCache', request.path],
      queryFn: () => readCachedMarketData(workspace, request),
      staleTime: Infinity,
    })),
  });
  const serverQueries = useQueries({
    queries: requests.map(request => ({
      queryKey: [MARKET_QUERY_KEY, request.path],
      queryFn: () => fetchMarketData(workspace, request),
      staleTime: STALE_TIME_MS,
      refetchInterval: refetchIntervalMs,
    })),
  });
  return serverQueries.map((serverQuery, index) => ({
    data: serverQuery.data ?? deviceQueries[index]?.data ?? undefined,
    // An offline request can fail before the device's copy has been read.
    error: deviceQueries[index]?.isPending ? null : serverQuery.error,
    isFromDevice: serverQuery.data === undefined,
    refetch: () => void serverQuery.refetch(),
  }));
}

export function useMarketData<Data>(request: MarketRequest<Data>, refetchIntervalMs?: number): MarketData<Data> {
  const [marketData] = useMarketDataList([request], refetchIntervalMs);
  if (!marketData) throw new Error(`useQueries returned no result for ${request.path}`);
  return marketData;
}
