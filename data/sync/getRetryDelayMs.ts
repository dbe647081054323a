const FIRST_DELAY_MS = 2000;
const MAXIMUM_DELAY_MS = 300_000;

/** Doubles with each failure. `failureCount` starts at 1. */
export function getRetryDelayMs(failureCount: number): number {
  return Math.min(FIRST_DELAY_MS * 2 ** (failureCount - 1), MAXIMUM_DELAY_MS);
}
