import { isPlainObject, keyBy } from 'es-toolkit';
import { recordDefaults } from '../../domain/records/recordDefaults';
import type { EntityName, FieldValues, SyncedRecord } from '../../domain/records/recordTypes';
import type { SqlDatabase } from '../../platform/storage';
import { recordTables, type RecordColumn } from './recordTables';

interface FieldRule {
  field: string;
  isNullable: boolean;
  hasExpectedType(value: unknown): boolean;
}

/** Every replica has the same schema once it is migrated. */
const rulesByEntity = new Map<EntityName, FieldRule[]>();

function getTypeCheck(column: RecordColumn, sqlType: unknown, defaultValue: unknown): FieldRule['hasExpectedType'] {
  if (column.encoding === 'boolean') return value => typeof value === 'boolean';
  if (column.encoding === 'scalar') return sqlType === 'TEXT' ? value => typeof value === 'string' : Number.isFinite;
  if (column.field === 'content') return isPlainObject;
  return Array.isArray(defaultValue) ? Array.isArray : () => true;
}

async function readFieldRules(database: SqlDatabase, entity: EntityName): Promise<FieldRule[]> {
  const { name, columns } = recordTables[entity];
  const defaults: FieldValues = recordDefaults[entity];
  const rows = await database.query('SELECT name, type, "notnull" FROM pragma_table_info(?)', [name]);
  const rowsByName = keyBy(rows, row => String(row.name));
  return columns.map(column => ({
    field: column.field,
    isNullable: rowsByName[column.name]?.notnull === 0,
    hasExpectedType: getTypeCheck(column, rowsByName[column.name]?.type, defaults[column.field]),
  }));
}

/** Returns the name of a field whose value in one of `records` does not fit its column, or null. */
export async function findInvalidField(
  database: SqlDatabase,
  entity: EntityName,
  records: readonly SyncedRecord[],
): Promise<string | null> {
  const rules = rulesByEntity.get(entity) ?? (await readFieldRules(database, entity));
  rulesByEntity.set(entity, rules);
  const brokenRule = rules.find(({ field, isNullable, hasExpectedType }) =>
    records.some(({ [field]: value = null }) => !(isNullable && value === null) && !hasExpectedType(value)),
  );
  return brokenRule?.field ?? null;
}
