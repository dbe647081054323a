import type { Interval } from '../../models/records/timeEntry';

/** Intervals that only touch do not overlap. */
export function isOverlapping(first: Interval, second: Interval): boolean {
  return first.startMs < second.endMs && second.startMs < first.endMs;
}
