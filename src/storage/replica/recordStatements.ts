import { groupBy } from 'es-toolkit';
import { entityNames, recordDefaults } from '../../domain/records/recordDefaults';
import type { EntityName, FieldValues, SyncedRecord } from '../../domain/records/recordTypes';
import type { SqlStatement, SqlValue } from '../../platform/storage';
import { buildInsertStatements } from '../buildInsertStatements';
import { recordTables } from './recordTables';

export interface RecordEntry {
  entity: EntityName;
  record: SyncedRecord;
}

function encodeRecord({ entity, record }: RecordEntry): SqlValue[] {
  const defaults: FieldValues = recordDefaults[entity];
  return recordTables[entity].columns.map(({ field, encoding }) => {
    const value = record[field] === undefined ? (defaults[field] ?? null) : record[field];
    if (encoding === 'json') return JSON.stringify(value);
    return typeof value === 'boolean' ? Number(value) : (value as SqlValue);
  });
}

/** Groups `items` by entity, parent entities first. */
export function groupByEntity<Item extends { entity: EntityName }>(items: readonly Item[]): [EntityName, Item[]][] {
  const groups = groupBy(items, item => item.entity);
  return entityNames.filter(entity => entity in groups).map(entity => [entity, groups[entity]]);
}

/** An upsert keeps the rowid of an existing row and fires its UPDATE triggers, which derived tables rely on. */
export function buildUpsertStatements(entries: readonly RecordEntry[]): SqlStatement[] {
  return groupByEntity(entries).flatMap(([entity, entityEntries]) => {
    const { name, columns } = recordTables[entity];
    const columnNames = columns.map(column => `"${column.name}"`);
    const assignments = columnNames.filter(column => column !== '"id"').map(column => `${column} = excluded.${column}`);
    return buildInsertStatements(
      `INSERT INTO ${name} (${columnNames.join()})`,
      entityEntries.map(encodeRecord),
      `ON CONFLICT (id) DO UPDATE SET ${assignments.join()}`,
    );
  });
}

export function buildDeleteStatements(entries: readonly RecordEntry[]): SqlStatement[] {
  return groupByEntity(entries).map(([entity, entityEntries]) => ({
    sql: `DELETE FROM ${recordTables[entity].name} WHERE id IN (SELECT value FROM json_each(?))`,
    parameters: [JSON.stringify(entityEntries.map(({ record }) => record.id))],
  }));
}
