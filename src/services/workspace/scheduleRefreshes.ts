import { debounce } from 'es-toolkit';
import type { EntityRecord } from '../../domain/records/recordTypes';
import type { Workspace } from './Workspace';

interface RefreshOptions {
  /** Names the refresh in the error log. */
  operation: string;
  refresh(): Promise<unknown>;
  isAffectedBy?(change: EntityRecord): boolean;
  /** How long changes must pause before a refresh. Without it, each change refreshes at once. */
  debounceMs?: number;
}

/**
 * Runs `refresh` now, at each foreground and after each change that affects it, until the workspace closes.
 * Returns a function that requests another run.
 */
export function scheduleRefreshes(
  workspace: Workspace,
  { operation, refresh, isAffectedBy, debounceMs = 0 }: RefreshOptions,
): () => void {
  const { platform, store, closeSignal } = workspace;
  const runRefresh = (): void => workspace.runInBackground(operation, refresh);
  const debouncedRefresh = debounce(runRefresh, debounceMs, { signal: closeSignal });

  workspace.onClose(
    platform.lifecycle.subscribe(({ isForeground }) => (isForeground ? runRefresh() : debouncedRefresh.flush())),
  );
  workspace.onClose(
    store.subscribe(({ records, hasErasedRecords }) => {
      if (!isAffectedBy || !(hasErasedRecords || records.some(isAffectedBy))) return;
      // The system suspends timers in the background.
      if (debounceMs > 0 && platform.lifecycle.getState().isForeground) debouncedRefresh();
      else runRefresh();
    }),
  );
  runRefresh();
  return runRefresh;
}
