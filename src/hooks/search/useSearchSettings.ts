import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { z } from 'zod';
import { useWorkspace } from '../../context/WorkspaceContext';
import { readIndexProgress, readProviderProgress, type IndexProgress } from '../../services/search/indexStatus';
import { getProviderEmbedder } from '../../services/search/ProviderEmbedder';
import type { Workspace } from '../../services/workspace/Workspace';
import type { Preference } from '../../storage/preferences';
import { useObservable } from '../core/useObservable';
import { useRunOperation } from '../core/useRunOperation';

const PROGRESS_POLL_INTERVAL_MS = 1000;

export const queryExpansionPreference: Preference<boolean> = {
  key: 'isQueryExpansionEnabled',
  schema: z.boolean(),
  defaultValue: true,
};

interface ProviderEmbeddings {
  /** The embedded fraction of the notebook, or null when provider embeddings are off. */
  fraction: number | null;
  error: unknown;
  setEnabled(isEnabled: boolean): void;
  retryEmbedding(): void;
}

function useProgressQuery<Data>(name: string, read: (workspace: Workspace) => Promise<Data>): UseQueryResult<Data> {
  const workspace = useWorkspace();
  return useQuery({
    queryKey: [name],
    queryFn: () => read(workspace),
    enabled: useIsFocused(),
    gcTime: 0,
    refetchInterval: PROGRESS_POLL_INTERVAL_MS,
  });
}

export function useIndexProgress(): UseQueryResult<IndexProgress> {
  return useProgressQuery('indexProgress', readIndexProgress);
}

export function useProviderEmbeddings(): ProviderEmbeddings {
  const embedder = getProviderEmbedder(useWorkspace());
  const runOperation = useRunOperation();
  const { data: fraction = null, refetch } = useProgressQuery('providerProgress', readProviderProgress);
  return {
    fraction,
    error: useObservable(embedder.state, ({ error }) => error),
    setEnabled: isEnabled =>
      runOperation(async () => {
        await embedder.setEnabled(isEnabled);
        await refetch();
        await embedder.embedPendingPassages();
      }),
    retryEmbedding: () => runOperation(() => embedder.embedPendingPassages()),
  };
}
