import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useWorkspace } from '../../context/WorkspaceContext';
import { expandQuery } from '../../services/ai/expandQuery';
import { findRelatedPages } from '../../services/search/findRelatedPages';
import { getIndexScheduler } from '../../services/search/IndexScheduler';
import { searchPages, type SearchFilter, type SearchHit } from '../../services/search/searchPages';
import { useDebouncedValue } from '../core/useDebouncedValue';
import { usePreference } from '../core/usePreference';
import { useIndexQuery } from './useIndexQuery';
import { queryExpansionPreference } from './useSearchSettings';

export type SwitcherFilter = SearchFilter | 'actions';

const MIN_RELATED_QUERY_LENGTH = 2;
const RELATED_DELAY_MS = 200;
const EXPANSION_DELAY_MS = 900;

interface SearchResults {
  hitsQuery: UseQueryResult<SearchHit[]>;
  relatedHits: SearchHit[];
  /** True until the keyword and related results are those of the current query. */
  isSearching: boolean;
}

/** Returns the AI source's other phrasings of `query`. A failed expansion leaves the local results as they are. */
function useQueryExpansions(query: string, isEnabled: boolean): string[] {
  const workspace = useWorkspace();
  const preference = usePreference(queryExpansionPreference);
  const isSettled = useDebouncedValue(query, EXPANSION_DELAY_MS) === query;
  const { data: expansions = [] } = useQuery({
    queryKey: ['queryExpansions', query],
    queryFn: ({ signal }) => expandQuery(workspace, query, signal),
    enabled: isEnabled && isSettled && preference.isLoaded && preference.value,
    staleTime: Infinity,
  });
  return expansions;
}

/** Keyword hits follow every keystroke. Related pages follow a pause in typing, and again when expansions arrive. */
export function useSearchResults(query: string, filter: SwitcherFilter, limit: number): SearchResults {
  const scheduler = getIndexScheduler(useWorkspace());
  useEffect(() => scheduler.recordActivity(), [scheduler, query]);

  const hitsQuery = useIndexQuery({
    stage: 'text',
    queryKey: ['search', filter, query, limit],
    read: async workspace => (filter === 'actions' ? [] : searchPages(workspace, query, { filter, limit })),
  });

  const hasRelated = filter === 'all' && query.length >= MIN_RELATED_QUERY_LENGTH;
  const isSettled = useDebouncedValue(query, RELATED_DELAY_MS) === query;
  const expansions = useQueryExpansions(query, hasRelated);
  const matchedPageIds = hitsQuery.data?.map(hit => hit.page.id) ?? [];
  const relatedQuery = useIndexQuery({
    stage: 'similarity',
    queryKey: ['related', hasRelated && { query, expansions, matchedPageIds }],
    read: async (workspace, signal) => ({
      query,
      hits: hasRelated ? await findRelatedPages(workspace, { query, expansions, matchedPageIds, signal }) : [],
    }),
    enabled: !hasRelated || (isSettled && !isLoadingKey(hitsQuery)),
  });

  // Earlier hits stay only while the user extends the same query.
  const related = relatedQuery.data;
  const relatedHits = hasRelated && related && query.startsWith(related.query) ? related.hits : [];
  return {
    hitsQuery,
    relatedHits: relatedHits.filter(hit => !matchedPageIds.includes(hit.page.id)),
    isSearching: isLoadingKey(hitsQuery) || isLoadingKey(relatedQuery),
  };
}

function isLoadingKey({ isPending, isPlaceholderData }: UseQueryResult): boolean {
  return isPending || isPlaceholderData;
}
