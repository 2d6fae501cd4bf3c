import type { UseQueryResult } from '@tanstack/react-query';
import type { AiRole } from '../../domain/roles/builtInRoles';
import { listRoles } from '../../storage/roles/roleRepository';
import { useReplicaQuery } from '../core/useReplicaQuery';

export function useRoles(): UseQueryResult<AiRole[]> {
  return useReplicaQuery({ queryKey: ['roles'], read: ({ database }) => listRoles(database), dependsOn: ['role'] });
}

/** Returns null while roles load, when `roleId` is null, or when the role was deleted. */
export function useRole(roleId: string | null): AiRole | null {
  return useRoles().data?.find(({ id }) => id === roleId) ?? null;
}
