import { Mutex } from 'async-mutex';
import { chunk } from 'es-toolkit';
import sortedIndexBy from 'es-toolkit/compat/sortedIndexBy';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { QueueWriteError } from '../../domain/errors';
import type { Action, QueuedAction } from '../../domain/sync/actionTypes';
import { describeAction, type ActionDescription } from '../../domain/sync/describeAction';
import { getBlockEditKey, mergeBlockEdits } from '../../domain/sync/mergeBlockEdits';
import type { KeyValueStore } from '../../platform/storage';

/** A queued action without its payload. Start-up reads only these, so a large queue opens quickly. */
export interface QueueEntry extends Omit<QueuedAction, 'payload'>, ActionDescription {
  /** The length of the payload's JSON in UTF-16 code units. */
  jsonLength: number;
  blockEditKey: string | null;
}

export type DeliveryState = Pick<QueuedAction, 'attempts' | 'failureMessage'>;

const MAX_BATCH_ACTIONS = 200;
/** A code unit is at most 3 bytes of UTF-8, which keeps a batch under the server's 10 MB limit. */
const MAX_BATCH_JSON_LENGTH = 2_000_000;
const ENTRIES_PER_BATCH = 900;
const ENTRY_KEY_PREFIX = 'entry:';

const getEntryKey = (counter: number): string => `${ENTRY_KEY_PREFIX}${counter}`;
const getPayloadKey = (counter: number): string => `payload:${counter}`;

function buildEntry(action: QueuedAction, jsonLength: number): QueueEntry {
  const { payload: _payload, ...fields } = action;
  return { ...fields, ...describeAction(action), jsonLength, blockEditKey: getBlockEditKey(action) };
}

/** The durable queue of unsent actions: an entry and a payload for each, which are written in one transaction. */
export class ActionQueue {
  /** Entries in counter order. */
  readonly entries: StoreApi<readonly QueueEntry[]>;
  private readonly mutex = new Mutex();
  /** The counter of the last action if it was appended by this process and never read for sending. */
  private mergeableCounter: number | null = null;

  private constructor(
    private readonly storage: KeyValueStore,
    entries: readonly QueueEntry[],
    private lastCounter: number,
  ) {
    this.entries = createStore(() => entries);
  }

  /** `appliedCounter` is the last counter that the replica has seen; new counters follow it. */
  static async open(storage: KeyValueStore, appliedCounter: number): Promise<ActionQueue> {
    const entries: QueueEntry[] = [];
    const entryKeys = (await storage.getAllKeys()).filter(key => key.startsWith(ENTRY_KEY_PREFIX));
    for (const keys of chunk(entryKeys, ENTRIES_PER_BATCH)) {
      for (const json of Object.values(await storage.getMany(keys))) {
        if (json !== null) entries.push(JSON.parse(json) as QueueEntry);
      }
    }
    entries.sort((left, right) => left.counter - right.counter);
    return new ActionQueue(storage, entries, Math.max(appliedCounter, entries.at(-1)?.counter ?? 0));
  }

  getFailedCounters(): number[] {
    return this.entries
      .getState()
      .filter(entry => entry.failureMessage !== null)
      .map(entry => entry.counter);
  }

  /** Appends `actions` in one transaction. A block edit replaces the unsent edit of that block before it. */
  append(actions: readonly Action[]): Promise<QueuedAction[]> {
    return this.mutex.runExclusive(async () => {
      const mergedAction = actions.length === 1 && actions[0] ? await this.mergeWithLastAction(actions[0]) : null;
      const firstCounter = mergedAction ? this.lastCounter : this.lastCounter + 1;
      const queuedActions = (mergedAction ? [mergedAction] : actions).map((action, index): QueuedAction => ({
        ...action,
        counter: firstCounter + index,
        attempts: 0,
        failureMessage: null,
      }));
      const payloads: Record<string, string> = {};
      const entries = queuedActions.map(action => {
        const json = JSON.stringify(action.payload);
        payloads[getPayloadKey(action.counter)] = json;
        return buildEntry(action, json.length);
      });
      await this.write(entries, payloads).catch((cause: unknown) => {
        throw new QueueWriteError(cause);
      });
      this.lastCounter = firstCounter + queuedActions.length - 1;
      this.mergeableCounter = this.lastCounter;
      return queuedActions;
    });
  }

  /** Returns the next actions to send. An action that is being retried goes alone, so that it cannot fail others. */
  readNextBatch(): Promise<QueuedAction[]> {
    return this.mutex.runExclusive(() => {
      const counters: number[] = [];
      let jsonLength = 0;
      for (const entry of this.entries.getState()) {
        if (entry.failureMessage !== null) continue;
        jsonLength += entry.jsonLength;
        if (counters.length > 0 && (entry.attempts > 0 || jsonLength > MAX_BATCH_JSON_LENGTH)) break;
        counters.push(entry.counter);
        if (entry.attempts > 0 || counters.length === MAX_BATCH_ACTIONS) break;
      }
      if (counters.at(-1) === this.mergeableCounter) this.mergeableCounter = null;
      return this.read(counters);
    });
  }

  async read(counters: readonly number[]): Promise<QueuedAction[]> {
    if (counters.length === 0) return [];
    const payloads = await this.storage.getMany(counters.map(getPayloadKey));
    return this.findEntries(counters).flatMap(({ id, kind, createdAt, counter, attempts, failureMessage }) => {
      const json = payloads[getPayloadKey(counter)];
      if (!json) return [];
      return { id, kind, createdAt, counter, attempts, failureMessage, payload: JSON.parse(json) as Action['payload'] };
    });
  }

  updateDeliveryState(counters: readonly number[], getState: (entry: QueueEntry) => DeliveryState): Promise<void> {
    return this.mutex.runExclusive(async () => {
      for (const entries of chunk(this.findEntries(counters), ENTRIES_PER_BATCH))
        await this.write(entries.map(entry => ({ ...entry, ...getState(entry) })));
    });
  }

  remove(counters: readonly number[]): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await this.storage.removeMany([...counters.map(getEntryKey), ...counters.map(getPayloadKey)]);
      const removedCounters = new Set(counters);
      this.entries.setState(entries => entries.filter(entry => !removedCounters.has(entry.counter)), true);
    });
  }

  private findEntries(counters: readonly number[]): QueueEntry[] {
    const entries = this.entries.getState();
    return counters.flatMap(counter => {
      const entry = entries[sortedIndexBy<{ counter: number }>(entries, { counter }, 'counter')];
      return entry?.counter === counter ? [entry] : [];
    });
  }

  private async mergeWithLastAction(action: Action): Promise<Action | null> {
    const lastEntry = this.entries.getState().at(-1);
    if (!lastEntry?.blockEditKey || lastEntry.counter !== this.mergeableCounter) return null;
    if (lastEntry.blockEditKey !== getBlockEditKey(action)) return null;
    const [lastAction] = await this.read([lastEntry.counter]);
    return lastAction ? mergeBlockEdits(lastAction, action) : null;
  }

  /** `changedEntries` are in counter order. Each replaces the entry with its counter, or follows all entries. */
  private async write(changedEntries: readonly QueueEntry[], payloads: Record<string, string> = {}): Promise<void> {
    const values = { ...payloads };
    const entries = this.entries.getState().slice();
    for (const entry of changedEntries) {
      values[getEntryKey(entry.counter)] = JSON.stringify(entry);
      entries[sortedIndexBy(entries, entry, 'counter')] = entry;
    }
    await this.storage.setMany(values);
    this.entries.setState(entries, true);
  }
}
