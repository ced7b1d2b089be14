const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

/** Returns an exponential delay with jitter, so that clients do not all retry at once. */
export function getBackoffDelayMs(failureCount: number): number {
  const ceilingMs = Math.min(MAX_DELAY_MS, INITIAL_DELAY_MS * 2 ** failureCount);
  return (ceilingMs * (1 + Math.random())) / 2;
}
