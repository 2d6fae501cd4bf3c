import type { EntityName, FieldValues, RecordOf } from '../../domain/records/recordTypes';
import type { SqlDatabase, SqlRow, SqlValue } from '../../platform/storage';
import { recordTables } from './recordTables';

/** Converts a row that has all the columns of `entity`'s table into a record. */
export function decodeRecord<Entity extends EntityName>(entity: Entity, row: SqlRow): RecordOf<Entity> {
  const record: FieldValues = {};
  for (const { field, name, encoding } of recordTables[entity].columns) {
    const value = row[name];
    if (encoding === 'scalar' || value === null) record[field] = value;
    else record[field] = encoding === 'boolean' ? value === 1 : JSON.parse(String(value));
  }
  return record as RecordOf<Entity>;
}

/** Runs `sql`, which selects all the columns of `entity`'s table, and returns the rows as records. */
export async function queryRecords<Entity extends EntityName>(
  database: SqlDatabase,
  entity: Entity,
  sql: string,
  parameters: SqlValue[] = [],
): Promise<RecordOf<Entity>[]> {
  const rows = await database.query(sql, parameters);
  return rows.map(row => decodeRecord(entity, row));
}

/** Returns the records with `ids`, tombstones included, in no particular order. */
export function findRecords<Entity extends EntityName>(
  database: SqlDatabase,
  entity: Entity,
  ids: readonly string[],
): Promise<RecordOf<Entity>[]> {
  const sql = `SELECT * FROM ${recordTables[entity].name} WHERE id IN (SELECT value FROM json_each(?))`;
  return queryRecords(database, entity, sql, [JSON.stringify(ids)]);
}

/** Returns the record with `id`, which may be a tombstone, or null. */
export async function findRecord<Entity extends EntityName>(
  database: SqlDatabase,
  entity: Entity,
  id: string,
): Promise<RecordOf<Entity> | null> {
  const [record] = await findRecords(database, entity, [id]);
  return record ?? null;
}
