import { hashKey, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { usePlatform } from '../../context/ServicesContext';
import { useReplicaQuery } from './useReplicaQuery';

/** A query of state that changes outside the app. It also reads again on each mount and each foreground. */
export function useDeviceQuery<Data>(options: Parameters<typeof useReplicaQuery<Data>>[0]): UseQueryResult<Data> {
  const { lifecycle } = usePlatform();
  const queryClient = useQueryClient();
  const query = useReplicaQuery(options);
  const queryHash = hashKey(options.queryKey);

  useEffect(() => {
    const readAgain = (): void =>
      void queryClient.refetchQueries({ predicate: candidate => candidate.queryHash === queryHash });
    readAgain();
    return lifecycle.subscribe(({ isForeground }) => isForeground && readAgain());
  }, [lifecycle, queryClient, queryHash]);

  return query;
}
