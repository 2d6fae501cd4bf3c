import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { RefreshControlProps } from 'react-native';
import { usePlatform } from '../../context/ServicesContext';
import { useColors } from '../../context/ThemeContext';
import { isOnlineInForeground, subscribeToAvailability } from '../../services/workspace/availability';
import { MARKET_QUERY_KEY } from './useMarketData';

const MARKET_QUERIES = { queryKey: [MARKET_QUERY_KEY] };

/** Reloads the visible market data on reconnection and in the foreground, and returns the props for pull to refresh. */
export function useMarketRefresh(): RefreshControlProps {
  const queryClient = useQueryClient();
  const platform = usePlatform();
  const colors = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);

  useEffect(
    () =>
      subscribeToAvailability(platform, () => {
        if (isOnlineInForeground(platform))
          void queryClient.invalidateQueries(MARKET_QUERIES, { cancelRefetch: false });
      }),
    [platform, queryClient],
  );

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
