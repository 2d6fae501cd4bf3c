import { builtInRoles, type AiRole } from '../../domain/roles/builtInRoles';
import type { SqlDatabase } from '../../platform/storage';
import { queryRecords } from '../replica/recordQueries';

/** Returns the user's roles by name, then the built-in ones. */
export async function listRoles(database: SqlDatabase): Promise<AiRole[]> {
  const sql = 'SELECT * FROM roles WHERE deleted_at IS NULL ORDER BY name COLLATE NOCASE';
  return [...(await queryRecords(database, 'role', sql)), ...builtInRoles];
}

/** Returns null when `roleId` is null or the role was deleted. */
export async function findRole(database: SqlDatabase, roleId: string | null): Promise<AiRole | null> {
  return (await listRoles(database)).find(({ id }) => id === roleId) ?? null;
}
