import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { ServerUnreachableError } from '../../api/apiErrors';
import type { StreamMessage } from '../../api/replicationApi';
import { coalesceRuns } from '../../domain/async/coalesceRuns';
import { getUserMessage, logUnexpectedError } from '../../domain/errors';
import type { SyncStatus } from '../../domain/sync/summarizeSync';
import { BackoffTimer } from './BackoffTimer';
import { pullChanges } from './pullChanges';
import { pushActions } from './pushActions';
import type { SyncDependencies } from './syncTypes';

/** Runs one serial loop: push the queue, then pull the change feed. `startAutomaticSync` decides when. */
export class SyncEngine {
  readonly status: StoreApi<SyncStatus>;
  private readonly mutex = new Mutex();
  private readonly backoff = new BackoffTimer(() => void this.synchronize());
  private isStopped = false;
  /** True after a complete cycle. Otherwise the replica may hold acknowledged edits that are ahead of its cursor. */
  private isUpToDate = false;

  /** Runs a cycle that starts after this call. It never rejects: a failure is reported through `status`. */
  readonly synchronize = coalesceRuns(() => this.runCycle(), this.mutex);

  constructor(private readonly dependencies: SyncDependencies) {
    const hasPulled = dependencies.store.getCursor() !== null;
    this.status = createStore<SyncStatus>(() => ({ phase: 'idle', progress: null, errorMessage: null, hasPulled }));
  }

  /** Starts a cycle unless a retry is already scheduled. */
  requestSync(): void {
    if (!this.backoff.isRetryScheduled()) void this.synchronize();
  }

  /** Stores the changes that the server pushed, which saves a request. A cycle pulls whatever is still missing. */
  async receiveMessage({ since, feed }: StreamMessage): Promise<void> {
    const { store } = this.dependencies;
    let needsPull = true;
    try {
      await this.mutex.runExclusive(async () => {
        if (this.isStopped || !this.isUpToDate || since !== store.getCursor()) return;
        await store.applyPulledPage(feed);
        needsPull = feed.hasMore;
      });
    } finally {
      if (needsPull) this.requestSync();
    }
  }

  /** Resets the attempts of the actions with `counters`, by default all failed ones, and runs a cycle. */
  async retryActions(counters: readonly number[] = this.dependencies.queue.getFailedCounters()): Promise<void> {
    if (this.isStopped) return;
    await this.dependencies.queue.updateDeliveryState(counters, () => ({ attempts: 0, failureMessage: null }));
    await this.synchronize();
  }

  /** Drops an action and rebuilds the replica. It rejects, and drops nothing, when the server is unreachable. */
  async discardAction(counter: number): Promise<void> {
    await this.mutex.runExclusive(async () => {
      // The pull proves that the server still holds this device's records, or queues them again.
      await pullChanges(this.dependencies, progress => this.status.setState({ progress }));
      await this.dependencies.store.discardAction(counter);
      this.status.setState({ hasPulled: false });
    });
    await this.synchronize();
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    this.backoff.cancelRetry();
    await this.mutex.waitForUnlock();
  }

  private async runCycle(): Promise<void> {
    const { platform, queue, store } = this.dependencies;
    if (this.isStopped) return;
    this.backoff.cancelRetry();
    if (!platform.network.getState().isConnected) return this.setPhase('offline');

    try {
      this.isUpToDate = false;
      // Without a cursor, a device could not detect that a restore lost what it pushed.
      if (store.getCursor() === null) await this.pull();
      do {
        await this.push();
        await this.pull();
      } while (!this.isStopped && queue.entries.getState().some(entry => entry.failureMessage === null));
      this.isUpToDate = true;
      this.backoff.resetFailures();
      this.setPhase('idle');
    } catch (error) {
      if (!this.isStopped) this.handleFailure(error);
    }
  }

  private async push(): Promise<void> {
    // During retries the status keeps showing the failure, so that banners do not flicker.
    if (!this.backoff.hasFailed()) this.setPhase('pushing');
    await pushActions(this.dependencies, progress => this.status.setState({ phase: 'pushing', progress }));
  }

  private async pull(): Promise<void> {
    if (!this.backoff.hasFailed()) this.setPhase('pulling');
    await pullChanges(this.dependencies, progress => this.status.setState({ phase: 'pulling', progress }));
    this.status.setState({ hasPulled: true });
  }

  private handleFailure(error: unknown): void {
    if (error instanceof ServerUnreachableError) this.setPhase('unreachable');
    else this.setPhase('error', getUserMessage(error));
    logUnexpectedError(this.dependencies.platform, 'Sync cycle failed', error);

    this.backoff.scheduleRetry();
  }

  private setPhase(phase: SyncStatus['phase'], errorMessage: string | null = null): void {
    this.status.setState({ phase, progress: null, errorMessage });
  }
}
