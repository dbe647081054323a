import { sumBy } from '../../utils/arithmetic';
import { MS_PER_MINUTE } from '../../utils/duration';
import type { Interval, TimeEntry } from '../../models/records/timeEntry';

export function countMinutes({ startMs, endMs }: Interval): number {
  return Math.floor((endMs - startMs) / MS_PER_MINUTE);
}

/** The elapsed span, rounded to the nearest step with ties up. */
export function getRoundedSpanMinutes({
  shift,
  roundingMinutes,
}: Pick<TimeEntry, 'shift' | 'roundingMinutes'>): number {
  const step = Math.max(roundingMinutes, 1);
  return Math.round(countMinutes(shift) / step) * step;
}

export function getPaidMinutes(
  entry: Pick<TimeEntry, 'shift' | 'roundingMinutes'>,
): number {
  const breakMinutes = sumBy(entry.shift.breaks, countMinutes);
  return Math.max(getRoundedSpanMinutes(entry) - breakMinutes, 0);
}

/** Whether `entry` takes part in pay rules. */
export function isPayable(entry: TimeEntry): boolean {
  return (
    entry.isBillable &&
    !entry.needsReview &&
    entry.imported === null &&
    getPaidMinutes(entry) > 0
  );
}
