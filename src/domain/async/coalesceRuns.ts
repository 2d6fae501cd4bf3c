import { Mutex } from 'async-mutex';

/**
 * Returns a function that runs `task` under `mutex`. Calls made during a run share one further run, so each call
 * resolves after a run that started later than the call.
 */
export function coalesceRuns(task: () => Promise<void>, mutex: Mutex = new Mutex()): () => Promise<void> {
  let waitingRun: Promise<void> | null = null;
  return () =>
    (waitingRun ??= mutex.runExclusive(() => {
      waitingRun = null;
      return task();
    }));
}
