/** iOS rounds a trigger down to the second, and both systems refuse one that is not in the future. */
const MINIMUM_TRIGGER_DELAY_MS = 2000;

/** The earliest time from `timeMs` on for which a notification can be scheduled. */
export function toTriggerTimeMs(timeMs: number): number {
  return Math.max(timeMs, Date.now() + MINIMUM_TRIGGER_DELAY_MS);
}
