import { QueryCache, QueryClient, type Query } from '@tanstack/react-query';
import { logUnexpectedError } from '../../domain/errors';
import type { EntityRecord } from '../../domain/records/recordTypes';
import type { CorePlatform } from '../../platform/corePlatform';
import { defineWorkspaceService } from './Workspace';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { isAffectedBy?: (change: EntityRecord) => boolean };
  }
}

/** Queries run regardless of connectivity, because most of them read SQLite. */
export function createQueryClient(platform: Pick<CorePlatform, 'logError'>): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
    queryCache: new QueryCache({
      onError(error, { queryKey }) {
        logUnexpectedError(platform, `Query ${String(queryKey[0])} failed`, error);
      },
    }),
  });
}

/** Returns the workspace's query client, which refreshes each query that a store event affects. */
export const getWorkspaceQueryClient = defineWorkspaceService(workspace => {
  const queryClient = createQueryClient(workspace.platform);
  const waitingQueries = new Set<Query>();

  // A read that is in flight may predate the write. It finishes first, so a stream of writes cannot starve the screen.
  async function refreshQuery(query: Query): Promise<void> {
    if (waitingQueries.has(query)) return;
    if (query.state.fetchStatus === 'fetching') {
      waitingQueries.add(query);
      await Promise.allSettled([query.promise]);
      waitingQueries.delete(query);
    }
    await queryClient.invalidateQueries({ predicate: candidate => candidate === query });
  }

  const unsubscribe = workspace.store.subscribe(({ records, hasErasedRecords }) => {
    for (const query of queryClient.getQueryCache().getAll()) {
      const isAffectedBy = query.meta?.isAffectedBy;
      if (isAffectedBy && (hasErasedRecords || records.some(isAffectedBy))) void refreshQuery(query);
    }
  });
  workspace.onClose(() => {
    unsubscribe();
    queryClient.clear();
  });
  return queryClient;
});
