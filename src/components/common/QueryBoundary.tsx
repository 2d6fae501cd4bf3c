import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ErrorState } from './ErrorState';
import { ListSkeleton } from './Skeleton';

interface QueryBoundaryProps<Data> {
  query: UseQueryResult<Data>;
  /** Shown when the data is an empty array. */
  emptyState?: ReactNode;
  loadingState?: ReactNode;
  /** Replaces the full-size error, for a query that fills only a part of its screen. */
  errorState?: ReactNode;
  children(data: Data): ReactNode;
}

/** Renders the loading, error, empty or filled state of `query`. */
export function QueryBoundary<Data>({
  query,
  emptyState,
  loadingState = <ListSkeleton />,
  errorState,
  children,
}: QueryBoundaryProps<Data>): ReactNode {
  const queryClient = useQueryClient();
  const { data } = query;

  // One fault usually fails several queries, and the others have no button of their own.
  function refetchFailedQueries(): void {
    void query.refetch();
    void queryClient.refetchQueries({ type: 'active', predicate: ({ state }) => state.status === 'error' });
  }

  if (data === undefined) {
    if (!query.isError) return loadingState;
    return errorState ?? <ErrorState error={query.error} onRetry={refetchFailedQueries} />;
  }
  if (emptyState !== undefined && Array.isArray(data) && data.length === 0) return emptyState;
  return children(data);
}
