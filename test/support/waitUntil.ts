import { delay } from 'es-toolkit';

const POLL_INTERVAL_MS = 10;

export async function waitUntil(condition: () => unknown, timeoutMs = 20_000) {
  const deadline = Date.now() + timeoutMs;
  while (!(await condition())) {
    if (Date.now() > deadline) throw new Error(`Condition was still false after ${timeoutMs} ms: ${String(condition)}`);
    await delay(POLL_INTERVAL_MS);
  }
}
