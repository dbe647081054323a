import { MS_PER_DAY } from '../../utils/duration';

export const FREE_PERIOD_DAYS = 30;

export type PurchaseStatus =
  | { state: 'notForSale' | 'unlocked' | 'locked' }
  | { state: 'free'; remainingDays: number };

/** A started day counts as a whole one. `startMs` is `null` before the period begins. */
export function countRemainingFreeDays(
  startMs: number | null,
  nowMs: number,
): number {
  const elapsedMs = Math.max(nowMs - (startMs ?? nowMs), 0);
  return Math.max(FREE_PERIOD_DAYS - Math.floor(elapsedMs / MS_PER_DAY), 0);
}
