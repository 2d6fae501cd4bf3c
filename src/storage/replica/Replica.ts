import { partition, pick } from 'es-toolkit';
import { getRecordKey } from '../../domain/records/recordIds';
import type { EntityName, SyncedRecord } from '../../domain/records/recordTypes';
import type { PulledChange, QueuedAction } from '../../domain/sync/actionTypes';
import { overlayPendingFields } from '../../domain/sync/overlayPendingFields';
import type { SqlDatabase, SqlStatement } from '../../platform/storage';
import { findInvalidField } from './findInvalidField';
import {
  buildPendingDeleteStatement,
  buildPendingInsertStatements,
  findPendingMutations,
  type AppliedMutation,
} from './pendingMutations';
import { findRecords, queryRecords } from './recordQueries';
import { buildDeleteStatements, buildUpsertStatements, groupByEntity, type RecordEntry } from './recordStatements';
import { recordTables } from './recordTables';

export interface SyncState {
  cursor: string | null;
  /** The counter of the last queued action that was applied to the replica. */
  appliedCounter: number;
  /** Server time minus device time. */
  clockOffsetMs: number;
}

/** Records by `getRecordKey`. */
export type RecordMap = Map<string, SyncedRecord>;

/** Writes to the SQLite copy of an account's records. Each method is one transaction; the caller serializes calls. */
export class Replica {
  private constructor(
    private readonly database: SqlDatabase,
    private state: SyncState,
  ) {}

  static async open(database: SqlDatabase): Promise<Replica> {
    const [state] = await database.query<SyncState>(
      'SELECT cursor, applied_counter AS appliedCounter, clock_offset_ms AS clockOffsetMs FROM sync_state',
    );
    if (!state) throw new Error('Table sync_state has no row');
    return new Replica(database, state);
  }

  getSyncState(): SyncState {
    return this.state;
  }

  async loadRecords(references: readonly { entity: EntityName; id: string }[]): Promise<RecordMap> {
    const records: RecordMap = new Map();
    for (const [entity, entityReferences] of groupByEntity(references)) {
      const ids = entityReferences.map(({ id }) => id);
      for (const record of await findRecords(this.database, entity, ids))
        records.set(getRecordKey(entity, record.id), record);
    }
    return records;
  }

  /** Returns up to `limit` records whose id follows `afterId`, tombstones included. */
  listRecords(entity: EntityName, afterId: string, limit: number): Promise<SyncedRecord[]> {
    const sql = `SELECT * FROM ${recordTables[entity].name} WHERE id > ? ORDER BY id LIMIT ?`;
    return queryRecords(this.database, entity, sql, [afterId, limit]);
  }

  async assertStorable(entries: readonly RecordEntry[]): Promise<void> {
    for (const [entity, entityEntries] of groupByEntity(entries)) {
      const records = entityEntries.map(({ record }) => record);
      const field = await findInvalidField(this.database, entity, records);
      if (field !== null) throw new Error(`Field "${field}" of entity "${entity}" has a value of the wrong type`);
    }
  }

  /** Applies the changed fields of `actions` on top of `storedRecords`, and returns the resulting records. */
  async applyActions(actions: readonly QueuedAction[], storedRecords: RecordMap): Promise<RecordEntry[]> {
    const entries = new Map<string, RecordEntry>();
    const appliedMutations: AppliedMutation[] = [];
    let { appliedCounter } = this.state;

    for (const action of actions) {
      for (const mutation of action.payload.mutations) {
        const { entity, record, changedFields } = mutation;
        const key = getRecordKey(entity, record.id);
        const previousRecord = entries.get(key)?.record ?? storedRecords.get(key);
        entries.set(key, {
          entity,
          record: previousRecord && changedFields ? applyFields(previousRecord, record, changedFields) : record,
        });
        // A merged or reapplied action already has its pending rows.
        if (action.counter > appliedCounter)
          appliedMutations.push({ actionCounter: action.counter, mutation, previousRecord });
      }
      appliedCounter = Math.max(appliedCounter, action.counter);
    }

    const records = [...entries.values()];
    await this.write([...buildUpsertStatements(records), ...buildPendingInsertStatements(appliedMutations)], {
      appliedCounter,
    });
    return records;
  }

  /** Stores pulled `changes` and their `cursor`, keeping the fields of queued mutations. Returns the upserted records. */
  async applyPulledChanges(
    changes: readonly PulledChange[],
    position: Pick<SyncState, 'cursor' | 'clockOffsetMs'>,
    failedCounters: ReadonlySet<number>,
  ): Promise<RecordEntry[]> {
    const pendingMutations = await findPendingMutations(
      this.database,
      changes.map(({ record }) => record.id),
      failedCounters,
    );
    const [contestedChanges, uncontestedChanges] = partition(
      changes,
      ({ entity, record }) => getRecordKey(entity, record.id) in pendingMutations,
    );
    const [purgedEntries, upsertedEntries] = partition(uncontestedChanges, change => change.isPurged === true);

    const localRecords = await this.loadRecords(
      contestedChanges.map(({ entity, record }) => ({ entity, id: record.id })),
    );
    // A purged record with a queued mutation stays: the server restores it or sends the tombstone again.
    for (const { entity, record } of contestedChanges.filter(change => !change.isPurged)) {
      const key = getRecordKey(entity, record.id);
      upsertedEntries.push({
        entity,
        record: overlayPendingFields(record, localRecords.get(key) ?? record, pendingMutations[key] ?? []),
      });
    }

    await this.write([...buildDeleteStatements(purgedEntries), ...buildUpsertStatements(upsertedEntries)], position);
    return upsertedEntries;
  }

  removePendingMutations(actionCounters: readonly number[]): Promise<void> {
    return this.database.executeBatch([buildPendingDeleteStatement(actionCounters)]);
  }

  resetCursor(): Promise<void> {
    return this.write([], { cursor: null });
  }

  /** Deletes every record, so that the replica can be rebuilt from the queue and the change feed. */
  clear(): Promise<void> {
    const tableNames = [...Object.values(recordTables).map(table => table.name), 'pending_mutations'];
    return this.write(
      tableNames.map(name => ({ sql: `DELETE FROM ${name}` })),
      { cursor: null, appliedCounter: 0 },
    );
  }

  private async write(statements: SqlStatement[], stateChange: Partial<SyncState>): Promise<void> {
    const state = { ...this.state, ...stateChange };
    await this.database.executeBatch([
      ...statements,
      {
        sql: 'UPDATE sync_state SET cursor = ?, applied_counter = ?, clock_offset_ms = ?',
        parameters: [state.cursor, state.appliedCounter, state.clockOffsetMs],
      },
    ]);
    this.state = state;
  }
}

function applyFields(target: SyncedRecord, source: SyncedRecord, fields: string[]): SyncedRecord {
  const updatedAt = source.updatedAt > target.updatedAt ? source.updatedAt : target.updatedAt;
  return { ...target, ...pick(source, fields), updatedAt };
}
