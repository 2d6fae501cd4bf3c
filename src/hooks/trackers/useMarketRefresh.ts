import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { RefreshControlProps } from 'react-native';
import { usePlatform } from '../../context/ServicesContext';
import { useColors } from '../../context/ThemeContext';
import { MARKET_QUERY_KEY } from './useMarketData';

const MARKET_QUERIES = { queryKey: [MARKET_QUERY_KEY] };

/** Reloads the visible market data on reconnection and in the foreground, and returns the props for pull to refresh. */
export function useMarketRefresh(): RefreshControlProps {
  const queryClient = useQueryClient();
  const { network, lifecycle } = usePlatform();
  const colors = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);

  useEffect(() => {
    function refreshWhenActive(): void {
      if (network.getState().isConnected && lifecycle.getState().isForeground)
        void queryClient.invalidateQueries(MARKET_QUERIES, { cancelRefetch: false });
    }
    const unsubscribers = [network.subscribe(refreshWhenActive), lifecycle.subscribe(refreshWhenActive)];
    return () => unsubscribers.forEach(unsubscribe => unsubscribe());
  }, [lifecycle, network, queryClient]);

  return {
    refreshing: isRefreshing,
    tintColor: colors.textSecondary,
    colors: [colors.primary],
    progressBackgroundColor: colors.surface,
    onRefresh() {
      setIsRefreshing(true);
      void queryClient.invalidateQueries(MARKET_QUERIES).finally(() => setIsRefreshing(false));
    },
  };
}
