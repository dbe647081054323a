import { MINUTES_PER_HOUR, MS_PER_MINUTE } from '../../utils/duration';
import { floorToMinute } from '../../utils/wallClock';
import { createTimeEntry } from '../time/createTimeEntry';
import { MAXIMUM_SHIFT_MS } from '../time/findShiftProblem';
import { findRunningBreak, getLastRecordedMs } from './timerDurations';
import type { ActiveTimer } from '../../models/activeTimer';
import type { Interval, TimeEntry } from '../../models/records/timeEntry';
import type { GetUtcOffset } from '../../models/time';

/** The span from which a missed clock-out is more likely than continuous work. */
const FORGOTTEN_TIMER_MS = 18 * MINUTES_PER_HOUR * MS_PER_MINUTE;

export function isLikelyForgotten({ startMs, endMs }: Interval): boolean {
  return endMs - startMs >= FORGOTTEN_TIMER_MS;
}

/** Whether the user should check the end of a stopped timer's `entry`. */
export function isEndUncertain(entry: TimeEntry): boolean {
  return entry.needsReview || isLikelyForgotten(entry.shift);
}

/** Why the end of a stopped timer is unreliable. */
export type ReviewReason = 'over24Hours' | 'clockSetBack';

/** Clips the breaks to whole minutes inside `shift`, and drops those left empty. */
function clipBreaks(timer: ActiveTimer, shift: Interval): Interval[] {
  return timer.breaks
    .map(({ startMs, endMs }) => ({
      startMs: Math.max(floorToMinute(startMs), shift.startMs),
      endMs: Math.min(floorToMinute(endMs ?? shift.endMs), shift.endMs),
    }))
    .filter(({ startMs, endMs }) => endMs > startMs);
}

/** The unrounded entry of `timer` at `timeMs`: between 0 and 24 hours long. */
export function toRunningEntry(
  timer: ActiveTimer,
  timeMs: number,
  getUtcOffset: GetUtcOffset,
): TimeEntry {
  const startMs = floorToMinute(timer.start);
  const endMs = Math.min(
    Math.max(floorToMinute(timeMs), startMs),
    startMs + MAXIMUM_SHIFT_MS,
  );
  return createTimeEntry({
    id: timer.id,
    projectId: timer.projectId,
    shift: {
      startMs,
      endMs,
      startOffsetMinutes: timer.startOffsetMinutes,
      endOffsetMinutes: getUtcOffset(endMs),
      breaks: clipBreaks(timer, { startMs, endMs }),
      workDate: timer.workDate,
    },
    roundingMinutes: 0,
    notes: timer.notes,
    source: timer.source,
  });
}

export function findReviewReason(
  timer: ActiveTimer,
  timeMs: number,
): ReviewReason | null {
  if (timeMs < getLastRecordedMs(timer)) {
    return 'clockSetBack';
  }
  const spanMs = floorToMinute(timeMs) - floorToMinute(timer.start);
  return spanMs > MAXIMUM_SHIFT_MS ? 'over24Hours' : null;
}

/**
 * The unrounded entry that stopping `timer` at `timeMs` leaves. A timer that ran
 * under a minute leaves none, since a mistaken tap would bill a whole day rate.
 */
export function toStoppedEntry(
  timer: ActiveTimer,
  timeMs: number,
  getUtcOffset: GetUtcOffset,
): TimeEntry | null {
  const needsReview = findReviewReason(timer, timeMs) !== null;
  const earliestEndMs = timer.start + MS_PER_MINUTE;
  if (timeMs < earliestEndMs && !needsReview) {
    return null;
  }
  // A trailing break would count toward the rounded span and shorten the rest before the next date.
  const workEndMs = findRunningBreak(timer)?.startMs ?? timeMs;
  const endMs = Math.max(
    needsReview ? timeMs : workEndMs,
    earliestEndMs,
    getLastRecordedMs(timer),
  );
  const entry = { ...toRunningEntry(timer, endMs, getUtcOffset), needsReview };
  // The user corrects a forgotten timer's end in the time zone of the work.
  const isZoneChanged = getUtcOffset(timer.start) !== timer.startOffsetMinutes;
  const endOffsetMinutes = timer.startOffsetMinutes;
  return isZoneChanged && isLikelyForgotten(entry.shift)
    ? { ...entry, shift: { ...entry.shift, endOffsetMinutes } }
    : entry;
}
