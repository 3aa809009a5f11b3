import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 10;

/** Resolves once `isDone` returns a truthy value. */
export async function waitUntil(isDone: () => unknown, timeoutMs = 20_000) {
  const deadline = performance.now() + timeoutMs;
  while (!(await isDone())) {
    if (performance.now() > deadline) throw new Error(`condition ${isDone} was not met within ${timeoutMs} ms`);
    await sleep(POLL_INTERVAL_MS);
  }
}
