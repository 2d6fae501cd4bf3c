import { keepPreviousData, useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { useWorkspace } from '../../context/WorkspaceContext';
import type { EntityName, EntityRecord } from '../../domain/records/recordTypes';
import type { Workspace } from '../../services/workspace/Workspace';

interface ReplicaQueryOptions<Data> {
  queryKey: QueryKey;
  read(workspace: Workspace): Promise<Data>;
  /** The entities whose changes refresh the query, or a predicate on each changed record. */
  dependsOn: readonly EntityName[] | ((change: EntityRecord) => boolean);
  enabled?: boolean;
  /** Shows the previous key's data while a new key loads. */
  keepsPreviousData?: boolean;
}

/** Reads from the replica, and reads again after each local or pulled change that the query depends on. */
export function useReplicaQuery<Data>({
  queryKey,
  read,
  dependsOn,
  enabled,
  keepsPreviousData,
}: ReplicaQueryOptions<Data>): UseQueryResult<Data> {
  const workspace = useWorkspace();
  return useQuery<Data>({
    queryKey,
    queryFn: () => read(workspace),
    enabled,
    staleTime: Infinity,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
    meta: { isAffectedBy: typeof dependsOn === 'function' ? dependsOn : ({ entity }) => dependsOn.includes(entity) },
  });
}
