import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { ApiError, ServerUnreachableError } from '../../api/apiErrors';
import { MAX_SYNC_ATTEMPTS } from '../../constants/limits';
import { coalesceRuns } from '../../domain/async/coalesceRuns';
import { getUserMessage, logUnexpectedError } from '../../domain/errors';
import { deleteRecord } from '../../domain/records/recordChanges';
import {
  listUploadEntries,
  resetFailedUploads,
  saveDeliveryState,
  type DeliveryState,
  type UploadEntry,
} from '../../storage/media/mediaFileRepository';
import { BackoffTimer } from '../sync/BackoffTimer';
import { defineWorkspaceService, type Workspace } from '../workspace/Workspace';
import { deleteStoredFiles, evictCachedFiles } from './mediaCache';
import { sendMediaFile } from './sendMediaFile';

/** Sends files one at a time, independently of the action queue. `startMedia` decides when. */
class UploadQueue {
  readonly entries = createStore<readonly UploadEntry[]>(() => []);
  private readonly mutex = new Mutex();
  private readonly backoff = new BackoffTimer(() => this.workspace.runInBackground('Retry uploads', this.sendFiles));

  /** Tries each file that has not failed once, in a pass that starts after this call. */
  readonly sendFiles = coalesceRuns(() => this.runPass(), this.mutex);

  constructor(private readonly workspace: Workspace) {
    workspace.onClose(async () => {
      await this.mutex.waitForUnlock();
      this.backoff.cancelRetry();
    });
  }

  /** Updates `entries`, then sends files unless a retry is already scheduled. */
  async requestPass(): Promise<void> {
    await this.loadEntries();
    if (!this.backoff.isRetryScheduled()) await this.sendFiles();
  }

  /** Resets the attempts of the failed upload of `mediaId`, by default of all failed ones, and sends files. */
  async retryUploads(mediaId: string | null = null): Promise<void> {
    await resetFailedUploads(this.workspace.database, mediaId);
    await this.loadEntries();
    await this.sendFiles();
  }

  /** Deletes an unsent file. Its blocks then show that it was removed. */
  async discardUpload(mediaId: string): Promise<void> {
    const entry = this.entries.getState().find(candidate => candidate.mediaId === mediaId);
    if (!entry) return;
    await deleteStoredFiles(this.workspace, [entry]);
    await this.workspace.store.commitAction('media.discard', [deleteRecord('media', mediaId)]);
    await this.loadEntries();
  }

  private async loadEntries(): Promise<void> {
    this.entries.setState(await listUploadEntries(this.workspace.database), true);
  }

  private getWaitingEntries(): UploadEntry[] {
    return this.entries.getState().filter(entry => entry.failureMessage === null);
  }

  private async runPass(): Promise<void> {
    const { closeSignal, platform } = this.workspace;
    this.backoff.cancelRetry();
    if (closeSignal.aborted) return;
    await this.loadEntries();
    const passEntries = this.getWaitingEntries();
    if (passEntries.length === 0 || !platform.network.getState().isConnected) return;

    let sentCount = 0;
    for (const entry of passEntries) {
      const outcome = await this.sendEntry(entry);
      if (outcome === 'unreachable') break;
      if (outcome === 'sent') sentCount += 1;
    }

    if (sentCount === passEntries.length) this.backoff.resetFailures();
    else this.backoff.scheduleRetry();
    await evictCachedFiles(this.workspace);
  }

  /** An error response costs an attempt. No response and an expired session cost none. */
  private async sendEntry(entry: UploadEntry): Promise<'sent' | 'failed' | 'unreachable'> {
    const { closeSignal, platform } = this.workspace;
    try {
      await sendMediaFile(this.workspace, entry);
      await this.updateEntry(entry.mediaId, { uploadState: 'sent', attempts: 0, failureMessage: null });
      return 'sent';
    } catch (error) {
      const isSessionOver = closeSignal.aborted || (error instanceof ApiError && error.status === 401);
      if (isSessionOver || error instanceof ServerUnreachableError) return 'unreachable';
      logUnexpectedError(platform, 'Upload failed', error);

      const attempts = entry.attempts + 1;
      const failureMessage = attempts >= MAX_SYNC_ATTEMPTS ? getUserMessage(error) : null;
      await this.updateEntry(entry.mediaId, { uploadState: entry.uploadState, attempts, failureMessage });
      return 'failed';
    }
  }

  /** Changes `entries` in memory, because reloading it after each file would be quadratic. */
  private async updateEntry(mediaId: string, state: DeliveryState): Promise<void> {
    await saveDeliveryState(this.workspace.database, mediaId, state);
    const entries = this.entries.getState().map(entry => (entry.mediaId === mediaId ? { ...entry, ...state } : entry));
    this.entries.setState(
      entries.filter(entry => entry.uploadState !== 'sent'),
      true,
    );
  }
}

export const getUploadQueue = defineWorkspaceService(workspace => new UploadQueue(workspace));
