const FIRST_DELAY_MS = 1_000;
const MAX_DELAY_MS = 60_000;

/** Returns a random delay between half of and the whole exponential delay, so that devices do not retry in step. */
export function getRetryDelayMs(failureCount: number): number {
  const delayMs = Math.min(MAX_DELAY_MS, FIRST_DELAY_MS * 2 ** (failureCount - 1));
  return delayMs * (0.5 + Math.random() / 2);
}
