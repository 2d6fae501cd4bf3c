import { indexStages, type IndexStage } from '../../storage/search/indexQueue';
import { defineWorkspaceService, type Workspace } from '../workspace/Workspace';
import { getIndexer } from './Indexer';

/** `idleMs` is the time without user activity before a stage may run, and `pauseMs` is the gap between its slices. */
const stageTimings: Record<IndexStage, { idleMs: number; pauseMs: number }> = {
  text: { idleMs: 700, pauseMs: 4 },
  vectors: { idleMs: 1200, pauseMs: 12 },
  similarity: { idleMs: 1200, pauseMs: 12 },
  extraction: { idleMs: 4000, pauseMs: 80 },
};

/** Runs the indexer one slice at a time while the user is not typing. An earlier stage always goes first. */
class IndexScheduler {
  private timer: ReturnType<typeof setTimeout> | undefined;
  private isRunning = false;
  private hasNewWork = false;
  private lastActivityTime = Date.now();

  constructor(private readonly workspace: Workspace) {
    workspace.onClose(() => clearTimeout(this.timer));
  }

  /** Postpones background slices. */
  recordActivity(): void {
    this.lastActivityTime = Date.now();
  }

  /** Reports that the queue may have new pages. After a failed slice, this is also what resumes indexing. */
  requestRun(): void {
    this.hasNewWork = true;
    if (!this.isRunning) this.scheduleSlice(0);
  }

  private scheduleSlice(delayMs: number): void {
    clearTimeout(this.timer);
    if (this.workspace.closeSignal.aborted) return;
    this.timer = setTimeout(() => this.workspace.runInBackground('Index pages', () => this.handleTimer()), delayMs);
  }

  private async handleTimer(): Promise<void> {
    this.isRunning = true;
    this.hasNewWork = false;
    const delayMs = await this.runNextSlice().finally(() => (this.isRunning = false));
    if (this.hasNewWork) this.scheduleSlice(0);
    else if (delayMs !== null) this.scheduleSlice(delayMs);
  }

  /** Returns the delay before the next slice, or null when the queue is empty. */
  private async runNextSlice(): Promise<number | null> {
    for (const stage of indexStages) {
      const { idleMs, pauseMs } = stageTimings[stage];
      // The absolute value keeps a clock that was set back from stalling the queue.
      const remainingMs = idleMs - Math.abs(Date.now() - this.lastActivityTime);
      if (remainingMs > 0) return remainingMs;
      if (await getIndexer(this.workspace).runSlice(stage)) return pauseMs;
    }
    return null;
  }
}

export const getIndexScheduler = defineWorkspaceService(workspace => new IndexScheduler(workspace));
