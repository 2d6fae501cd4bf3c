import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { useWorkspace } from '../../context/WorkspaceContext';
import { getIndexer } from '../../services/search/Indexer';
import { getIndexQueryKey } from '../../services/search/indexQueryKeys';
import type { Workspace } from '../../services/workspace/Workspace';
import type { IndexStage } from '../../storage/search/indexQueue';

interface IndexQueryOptions<Data> {
  /** The last indexing stage whose output the query reads. */
  stage: IndexStage;
  queryKey: QueryKey;
  read(workspace: Workspace, signal: AbortSignal): Promise<Data>;
  enabled?: boolean;
}

/**
 * Reads derived data while the calling screen is focused. It reads again when the screen regains focus, after `stage`
 * has written, and at once when a page is trashed, moved or renamed. A new key shows the previous data while it loads.
 */
export function useIndexQuery<Data>({ stage, queryKey, read, enabled }: IndexQueryOptions<Data>): UseQueryResult<Data> {
  const workspace = useWorkspace();
  const isFocused = useIsFocused();
  return useQuery<Data>({
    queryKey: [...getIndexQueryKey(stage), ...queryKey],
    async queryFn({ signal }) {
      await getIndexer(workspace).flushText();
      return read(workspace, signal);
    },
    enabled: isFocused && enabled,
    // Cached results could show a page that has since been trashed.
    gcTime: 0,
    placeholderData: keepPreviousData,
    meta: { isAffectedBy: ({ entity }) => entity === 'page' },
  });
}
