import { MS_PER_MINUTE } from '../../utils/duration';
import { MAXIMUM_SHIFT_MS } from '../time/findShiftProblem';
import { findRunningBreak, getTimerWorkedMs } from '../timer/timerDurations';
import type { PayTier } from '../../models/payLine';
import type { TimerStatus } from '../timer/timerStatus';

// These extend a status to a later `timeMs`, on the assumption that the timer is not edited.

/** When the timer has run for the longest time that an entry can hold. */
export function getLimitMs({ entry }: TimerStatus): number {
  return entry.shift.startMs + MAXIMUM_SHIFT_MS;
}

export function getWorkedMsAt(status: TimerStatus, timeMs: number): number {
  return getTimerWorkedMs(status.timer, Math.min(timeMs, getLimitMs(status)));
}

/** None during a break, because its length moves them. */
export function listTierChanges(
  status: TimerStatus,
): TimerStatus['tierChanges'] {
  return findRunningBreak(status.timer)
    ? []
    : status.tierChanges.filter(({ timeMs }) => timeMs < getLimitMs(status));
}

export function getTierAt(status: TimerStatus, timeMs: number): PayTier {
  const change = listTierChanges(status).findLast(it => it.timeMs <= timeMs);
  return change?.tier ?? status.tier;
}

/** When `tier` resumes or begins; `null` when no more time goes into it. */
export function findTierStartMs(
  status: TimerStatus,
  tier: PayTier,
): number | null {
  if (findRunningBreak(status.timer)) {
    return null;
  }
  return tier === status.tier
    ? status.entry.shift.endMs
    : (listTierChanges(status).find(it => it.tier === tier)?.timeMs ?? null);
}

/** The minutes that go into `tier` between the status and `timeMs`. */
export function countAddedMinutes(
  status: TimerStatus,
  tier: PayTier,
  timeMs: number,
): number {
  const startMs = findTierStartMs(status, tier);
  if (startMs === null) {
    return 0;
  }
  const next = listTierChanges(status).find(it => it.timeMs > startMs);
  const endMs = Math.min(timeMs, next?.timeMs ?? getLimitMs(status));
  return Math.max(0, Math.floor((endMs - startMs) / MS_PER_MINUTE));
}

/** `null` without a meal rule, and during a break. */
export function findMealDeadlineMs(status: TimerStatus): number | null {
  return findRunningBreak(status.timer) ? null : status.mealDeadlineMs;
}
