import { sumBy } from '../../utils/arithmetic';
import type { ActiveTimer, TimerBreak } from '../../models/activeTimer';

export function findRunningBreak(timer: ActiveTimer): TimerBreak | null {
  return timer.breaks.find(({ endMs }) => endMs === null) ?? null;
}

/** Counts only the parts of the breaks between the start and `nowMs`. */
function getTimerBreakMs(timer: ActiveTimer, nowMs: number): number {
  return sumBy(timer.breaks, ({ startMs, endMs }) =>
    Math.max(
      0,
      Math.min(endMs ?? nowMs, nowMs) - Math.max(startMs, timer.start),
    ),
  );
}

/** The time since the start, less breaks. It is constant during a break. */
export function getTimerWorkedMs(timer: ActiveTimer, nowMs: number): number {
  return Math.max(0, nowMs - timer.start - getTimerBreakMs(timer, nowMs));
}

/** The latest instant that the timer has recorded. A clock before it was set back. */
export function getLastRecordedMs(timer: ActiveTimer): number {
  return Math.max(
    timer.start,
    ...timer.breaks.map(({ startMs, endMs }) => endMs ?? startMs),
  );
}
