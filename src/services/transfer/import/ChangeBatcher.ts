import { delay } from 'es-toolkit';
import { throwIfAborted } from '../../../domain/async/abortSignals';
import type { RecordChange } from '../../../domain/records/recordChanges';
import type { RecordStore } from '../../../storage/RecordStore';

const BATCH_SIZE = 200;

/** Commits changes in the order added, in batches that bound memory and the time that the screen waits. */
export class ChangeBatcher {
  private readonly changes: RecordChange[] = [];

  constructor(
    private readonly store: RecordStore,
    private readonly signal?: AbortSignal,
  ) {}

  async addChanges(changes: readonly RecordChange[]): Promise<void> {
    for (const change of changes) {
      if (this.changes.push(change) < BATCH_SIZE) continue;
      await delay(0);
      await this.commitBatch();
    }
  }

  async commitBatch(): Promise<void> {
    throwIfAborted(this.signal);
    await this.store.commitAction('import.add', this.changes.splice(0));
  }
}
