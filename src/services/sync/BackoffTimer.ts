const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

/** Returns an exponential delay with jitter, so that devices do not return to a restarted server all at once. */
function getBackoffDelayMs(failureCount: number): number {
  const delayMs = Math.min(INITIAL_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  return delayMs * (0.75 + Math.random() / 4);
}

/** Calls `retry` after a delay that grows with each consecutive failure. */
export class BackoffTimer {
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;

  constructor(private readonly retry: () => void) {}

  hasFailed(): boolean {
    return this.failureCount > 0;
  }

  /** True from `scheduleRetry` until `cancelRetry`, which every attempt calls first. */
  isRetryScheduled(): boolean {
    return this.timer !== undefined;
  }

  scheduleRetry(): void {
    this.failureCount += 1;
    this.timer = setTimeout(this.retry, getBackoffDelayMs(this.failureCount));
  }

  cancelRetry(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
  }

  resetFailures(): void {
    this.failureCount = 0;
  }
}
