import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import type { Workspace } from '../workspace/Workspace';

/** Counted from the first unsaved keystroke, so continuous typing cannot postpone a save. */
const SAVE_DELAY_MS = 250;
const RETRY_DELAY_MS = 2000;

/** Calls `save` soon after each change, on backgrounding and when the workspace closes, and retries it until it succeeds. */
export class Autosave {
  readonly status = createStore(() => ({ hasFailed: false }));
  private readonly mutex = new Mutex();
  private readonly unsubscribers: (() => void)[];
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly workspace: Workspace,
    private readonly save: () => Promise<void>,
  ) {
    this.unsubscribers = [
      workspace.onClose(() => this.flush()),
      workspace.platform.lifecycle.subscribe(({ isForeground }) => {
        if (!isForeground) void this.flush();
      }),
    ];
  }

  schedule(delayMs: number = SAVE_DELAY_MS): void {
    if (!this.workspace.closeSignal.aborted) this.timer ??= setTimeout(() => void this.flush(), delayMs);
  }

  /** Saves now, after any save in progress. It never rejects: `status` reports a failure. */
  flush(): Promise<void> {
    clearTimeout(this.timer);
    this.timer = undefined;
    return this.mutex.runExclusive(async () => {
      const hadFailed = this.status.getState().hasFailed;
      try {
        await this.save();
        if (hadFailed) this.status.setState({ hasFailed: false });
      } catch (error) {
        if (!hadFailed) this.workspace.platform.logError('Autosave failed', error);
        this.status.setState({ hasFailed: true });
        this.schedule(RETRY_DELAY_MS);
      }
    });
  }

  stop(): void {
    this.unsubscribers.forEach(unsubscribe => unsubscribe());
  }
}
