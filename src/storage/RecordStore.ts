import { Mutex } from 'async-mutex';
import { MAX_ACTION_MUTATIONS } from '../constants/limits';
import type { RecordChange } from '../domain/records/recordChanges';
import { entityNames } from '../domain/records/recordDefaults';
import { getRecordKey } from '../domain/records/recordIds';
import type { EntityRecord } from '../domain/records/recordTypes';
import type { Mutation, PulledChange } from '../domain/sync/actionTypes';
import { buildActions } from '../domain/sync/buildActions';
import { buildMutation } from '../domain/sync/buildMutation';
import type { CorePlatform } from '../platform/corePlatform';
import type { ActionQueue } from './queue/ActionQueue';
import type { RecordEntry } from './replica/recordStatements';
import type { RecordMap, Replica } from './replica/Replica';

export interface StoreEvent {
  origin: 'local' | 'remote';
  /** The new state of each written record, tombstones included. A pull also returns this device's own edits. */
  records: readonly EntityRecord[];
  /** True when rows were erased by a purge or a rebuild. `records` does not list them, so any read may be stale. */
  hasErasedRecords: boolean;
}

export interface PulledPage {
  changes: readonly PulledChange[];
  cursor: string;
  /** Omitted for a stream message, whose delay is unknown. */
  clockOffsetMs?: number;
}

/** The single write path: appends to the queue, then applies to the replica, then notifies subscribers. */
export class RecordStore {
  private readonly mutex = new Mutex();
  private readonly listeners = new Set<(event: StoreEvent) => void>();
  /** True at start-up and after a failed replica write, when the queue may be ahead of the replica. */
  private mayHaveUnappliedActions = true;

  constructor(
    private readonly replica: Replica,
    private readonly queue: ActionQueue,
    private readonly platform: Pick<CorePlatform, 'getTime' | 'logError'>,
  ) {}

  subscribe(listener: (event: StoreEvent) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Returns the device clock corrected by the last known server time, in milliseconds. */
  getTime(): number {
    return this.platform.getTime() + this.replica.getSyncState().clockOffsetMs;
  }

  /** Returns `getTime` as an ISO instant, for a record's time fields. */
  getTimestamp(): string {
    return new Date(this.getTime()).toISOString();
  }

  getCursor(): string | null {
    return this.replica.getSyncState().cursor;
  }

  /**
   * Durably commits the `changes` of one user operation, in call order. `kind` names the operation, such as
   * `page.rename`. Changes beyond one action's limits are split, so list parents first.
   */
  commitAction(kind: string, changes: readonly RecordChange[]): Promise<void> {
    return this.runWrite(async () => {
      const storedRecords = await this.replica.loadRecords(changes);
      const currentRecords = new Map(storedRecords);
      const mutations: Mutation[] = [];
      const nowMs = this.getTime();
      for (const change of changes) {
        const key = getRecordKey(change.entity, change.id);
        const mutation = buildMutation(change, currentRecords.get(key), nowMs);
        if (!mutation) continue;
        mutations.push(mutation);
        currentRecords.set(key, mutation.record);
      }
      if (mutations.length > 0) this.notify('local', await this.enqueueAndApply(kind, mutations, storedRecords));
    });
  }

  /** Commits complete records with their own timestamps. None of them may exist on this device. */
  commitRecords(kind: string, entries: RecordEntry[]): Promise<void> {
    return this.runWrite(async () => {
      if (entries.length > 0) this.notify('local', await this.enqueueAndApply(kind, entries, new Map()));
    });
  }

  /** Resolves when earlier writes have ended and the replica holds every queued action. */
  flush(): Promise<void> {
    return this.runWrite(() => Promise.resolve());
  }

  applyPulledPage({ changes, cursor, clockOffsetMs }: PulledPage): Promise<void> {
    return this.runWrite(async () => {
      const failedCounters = new Set(this.queue.getFailedCounters());
      const position = { cursor, clockOffsetMs: clockOffsetMs ?? this.replica.getSyncState().clockOffsetMs };
      const records = await this.replica.applyPulledChanges(changes, position, failedCounters);
      if (changes.length > 0)
        this.notify(
          'remote',
          records,
          changes.some(change => change.isPurged),
        );
    });
  }

  /** Removes actions that the server applied. After a crash between the two steps, they are sent again. */
  acknowledgeActions(counters: readonly number[]): Promise<void> {
    return this.runWrite(async () => {
      await this.replica.removePendingMutations(counters);
      await this.queue.remove(counters);
    });
  }

  /** Removes an action and empties the replica. The next pull rebuilds it from the beginning of the feed. */
  discardAction(counter: number): Promise<void> {
    return this.runWrite(async () => {
      await this.replica.clear();
      this.mayHaveUnappliedActions = true;
      await this.queue.remove([counter]);
      await this.applyUnappliedActions();
      this.notify('remote', [], true);
    });
  }

  /** Queues every record again and resets the cursor, for a server that was restored from a backup. */
  requeueAllRecords(): Promise<void> {
    return this.runWrite(async () => {
      for (const entity of entityNames) {
        let records = await this.replica.listRecords(entity, '', MAX_ACTION_MUTATIONS);
        for (let lastRecord = records.at(-1); lastRecord; lastRecord = records.at(-1)) {
          await this.enqueueAndApply(
            'sync.requeue',
            records.map(record => ({ entity, record })),
            new Map(),
          );
          records = await this.replica.listRecords(entity, lastRecord.id, MAX_ACTION_MUTATIONS);
        }
      }
      await this.replica.resetCursor();
    });
  }

  private runWrite(write: () => Promise<void>): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (this.mayHaveUnappliedActions) await this.applyUnappliedActions();
      await write();
    });
  }

  private async enqueueAndApply(kind: string, mutations: Mutation[], storedRecords: RecordMap): Promise<RecordEntry[]> {
    // A queued action that the replica refuses would block every later write.
    await this.replica.assertStorable(mutations);
    const actions = await this.queue.append(buildActions(kind, mutations, this.getTime()));
    this.mayHaveUnappliedActions = true;
    const records = await this.replica.applyActions(actions, storedRecords);
    this.mayHaveUnappliedActions = false;
    return records;
  }

  /** The action at `appliedCounter` is applied again, because a merged edit may have replaced it. */
  private async applyUnappliedActions(): Promise<void> {
    const { appliedCounter } = this.replica.getSyncState();
    for (const { counter, failureMessage } of this.queue.entries.getState()) {
      if (counter < appliedCounter || (counter === appliedCounter && failureMessage !== null)) continue;
      const actions = await this.queue.read([counter]);
      const references = actions.flatMap(({ payload }) =>
        payload.mutations.map(({ entity, record }) => ({ entity, id: record.id })),
      );
      this.notify('local', await this.replica.applyActions(actions, await this.replica.loadRecords(references)));
    }
    this.mayHaveUnappliedActions = false;
  }

  private notify(origin: StoreEvent['origin'], entries: RecordEntry[], hasErasedRecords: boolean = false): void {
    const event: StoreEvent = { origin, records: entries as EntityRecord[], hasErasedRecords };
    for (const listener of this.listeners) {
      try {
        listener(event);
      } catch (error) {
        // The write is already durable, so a listener's error must not fail it.
        this.platform.logError('RecordStore listener failed', error);
      }
    }
  }
}
