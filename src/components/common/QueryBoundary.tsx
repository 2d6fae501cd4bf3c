import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ErrorState } from './ErrorState';
import { ListSkeleton } from './Skeleton';

interface QueryBoundaryProps<Data> {
  query: UseQueryResult<Data>;
  /** Shown when the data is an empty array. */
  emptyState?: ReactNode;
  loadingState?: ReactNode;
  children(data: Data): ReactNode;
}

/** Renders the loading, error, empty or filled state of `query`. */
export function QueryBoundary<Data>({
  query,
  emptyState,
  loadingState = <ListSkeleton />,
  children,
}: QueryBoundaryProps<Data>): ReactNode {
  const { data } = query;
  if (data === undefined)
    return query.isError ? <ErrorState error={query.error} onRetry={() => void query.refetch()} /> : loadingState;
  if (emptyState !== undefined && Array.isArray(data) && data.length === 0) return emptyState;
  return children(data);
}
