import { groupBy, pick } from 'es-toolkit';
import { getRecordKey } from '../../domain/records/recordIds';
import type { EntityName, FieldValues, SyncedRecord } from '../../domain/records/recordTypes';
import type { Mutation } from '../../domain/sync/actionTypes';
import type { PendingMutation } from '../../domain/sync/overlayPendingFields';
import type { SqlDatabase, SqlStatement } from '../../platform/storage';
import { buildInsertStatements } from '../buildInsertStatements';

// `pending_mutations` indexes the queue by record, so that a pull never loads queued payloads.

export interface AppliedMutation {
  actionCounter: number;
  mutation: Mutation;
  previousRecord: SyncedRecord | undefined;
}

interface PendingMutationRow {
  action_counter: number;
  entity: EntityName;
  record_id: string;
  updated_at: string;
  previous_values: string;
}

export function buildPendingInsertStatements(appliedMutations: readonly AppliedMutation[]): SqlStatement[] {
  const rows = appliedMutations.map(
    ({ actionCounter, mutation: { entity, record, changedFields }, previousRecord }) => {
      const previousValues = changedFields ? pick(previousRecord ?? record, changedFields) : null;
      return [actionCounter, entity, record.id, record.updatedAt, JSON.stringify(previousValues)];
    },
  );
  return buildInsertStatements('INSERT INTO pending_mutations', rows);
}

export function buildPendingDeleteStatement(actionCounters: readonly number[]): SqlStatement {
  return {
    sql: 'DELETE FROM pending_mutations WHERE action_counter IN (SELECT value FROM json_each(?))',
    parameters: [JSON.stringify(actionCounters)],
  };
}

/** Returns the pending mutations of `recordIds`, grouped by record key. */
export async function findPendingMutations(
  database: SqlDatabase,
  recordIds: readonly string[],
  failedCounters: ReadonlySet<number>,
): Promise<Partial<Record<string, PendingMutation[]>>> {
  const rows = await database.query<PendingMutationRow>(
    'SELECT * FROM pending_mutations WHERE record_id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(recordIds)],
  );
  const mutations = rows.map(row => ({
    recordKey: getRecordKey(row.entity, row.record_id),
    updatedAt: row.updated_at,
    previousValues: JSON.parse(row.previous_values) as FieldValues | null,
    isFailed: failedCounters.has(row.action_counter),
  }));
  return groupBy(mutations, mutation => mutation.recordKey);
}
