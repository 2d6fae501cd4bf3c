// React Native's AbortSignal has no `throwIfAborted`, `reason` or `any`.

export function throwIfAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw Object.assign(new Error('The operation was aborted'), { name: 'AbortError' });
}

/** Runs `operation`, and calls `onAbort` if `signal` aborts meanwhile. */
export async function runWithAbortListener<Result>(
  signal: AbortSignal | undefined,
  onAbort: () => void,
  operation: () => Promise<Result>,
): Promise<Result> {
  throwIfAborted(signal);
  signal?.addEventListener('abort', onAbort);
  try {
    return await operation();
  } finally {
    signal?.removeEventListener('abort', onAbort);
  }
}
