import { useQueries, useQuery } from '@tanstack/react-query';
import { union, uniqBy } from 'es-toolkit';
import { useWorkspace } from '../../context/WorkspaceContext';
import { checkSource, searchForClaim, type Evidence } from '../../services/research/groundClaim';

export interface Grounding {
  evidence: Evidence[];
  isSearching: boolean;
  isSearchUnavailable: boolean;
  sourceCount: number;
  /** The sources that are still being read. */
  pendingCount: number;
  unreadableCount: number;
  suggestionsHtml: string | null;
  error: Error | null;
  retryFailures(): void;
}

/** Each answer is paid for, so it is never refreshed, and it is dropped when the sheet closes. */
const cacheOptions = { staleTime: Infinity, gcTime: 0 };

/** Searches for `claim`, and checks each result and each of `pastedUrls`. Unmounting aborts the requests. */
export function useGrounding(claim: string, pastedUrls: readonly string[], isEnabled: boolean): Grounding {
  const workspace = useWorkspace();
  const search = useQuery({
    ...cacheOptions,
    queryKey: ['claimSearch', claim],
    queryFn: ({ signal }) => searchForClaim(workspace, claim, signal),
    enabled: isEnabled,
  });
  const urls = union(pastedUrls, search.data?.links.map(({ url }) => url) ?? []);
  const checks = useQueries({
    queries: urls.map(url => ({
      ...cacheOptions,
      queryKey: ['claimCheck', claim, url],
      queryFn: ({ signal }: { signal: AbortSignal }) => checkSource(workspace, claim, url, signal),
    })),
  });
  const failures = [search, ...checks].filter(({ isError }) => isError);

  return {
    evidence: uniqBy(
      checks.flatMap(({ data }) => data?.evidence ?? []),
      ({ url }) => url,
    ),
    isSearching: search.isPending,
    isSearchUnavailable: search.data === null,
    sourceCount: urls.length,
    pendingCount: checks.filter(({ isPending }) => isPending).length,
    unreadableCount: checks.filter(({ data }) => data?.isUnreadable).length,
    suggestionsHtml: search.data?.suggestionsHtml ?? null,
    error: failures[0]?.error ?? null,
    retryFailures: () => failures.forEach(query => void query.refetch()),
  };
}
