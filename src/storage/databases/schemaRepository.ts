import { groupBy } from 'es-toolkit';
import type { DatabaseSchema, PropertyDefinition } from '../../domain/databases/databaseTypes';
import type { DatabaseView } from '../../domain/records/recordTypes';
import type { SqlDatabase } from '../../platform/storage';
import { queryRecords } from '../replica/recordQueries';

export async function listProperties(database: SqlDatabase, databaseId: string): Promise<PropertyDefinition[]> {
  const [properties, options] = await Promise.all([
    queryRecords(
      database,
      'property',
      'SELECT * FROM properties WHERE database_id = ? AND deleted_at IS NULL ORDER BY "order", id',
      [databaseId],
    ),
    queryRecords(
      database,
      'propertyOption',
      `SELECT * FROM property_options
       WHERE property_id IN (SELECT id FROM properties WHERE database_id = ?) AND deleted_at IS NULL
       ORDER BY "order", id`,
      [databaseId],
    ),
  ]);
  const optionsByProperty = groupBy(options, option => option.propertyId);
  return properties.map(({ id, name, type, order }) => ({
    id,
    name,
    type,
    order,
    options: optionsByProperty[id] ?? [],
  }));
}

export function listViews(database: SqlDatabase, databaseId: string): Promise<DatabaseView[]> {
  return queryRecords(
    database,
    'view',
    'SELECT * FROM views WHERE database_id = ? AND deleted_at IS NULL ORDER BY "order", id',
    [databaseId],
  );
}

export async function readSchema(database: SqlDatabase, databaseId: string): Promise<DatabaseSchema> {
  const [properties, views] = await Promise.all([
    listProperties(database, databaseId),
    listViews(database, databaseId),
  ]);
  return { databaseId, properties, views };
}
