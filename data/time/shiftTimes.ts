import { sumBy } from '../../utils/arithmetic';
import { MINUTES_PER_DAY } from '../../utils/duration';
import { toWallClock } from '../../utils/wallClock';
import { countMinutes } from '../pay/getPaidMinutes';
import type { ShiftTimes } from './createShift';
import type { Shift } from '../../models/records/timeEntry';
import type { GetUtcOffset } from '../../models/time';

export function getBreakMinutes(shift: Shift): number {
  return sumBy(shift.breaks, countMinutes);
}

/** Wraps `minutes` into the range 0 to 1439. */
export function toMinuteOfDay(minutes: number): number {
  return ((minutes % MINUTES_PER_DAY) + MINUTES_PER_DAY) % MINUTES_PER_DAY;
}

/** Whether the device's time zone shows the clock times at which `shift` was worked. */
export function isInDeviceZone(
  shift: Shift,
  getUtcOffset: GetUtcOffset,
): boolean {
  return (
    getUtcOffset(shift.startMs) === shift.startOffsetMinutes &&
    getUtcOffset(shift.endMs) === shift.endOffsetMinutes
  );
}

/** Returns the clock times at which `shift` was worked, wherever the device is now. */
export function toShiftTimes(
  shift: Shift,
  getUtcOffset: GetUtcOffset,
): ShiftTimes {
  // A break stores no offset. Outside the device's zone it takes the start's.
  const getBreakOffset = isInDeviceZone(shift, getUtcOffset)
    ? getUtcOffset
    : () => shift.startOffsetMinutes;
  const getBreakMinute = (timeMs: number) =>
    toWallClock(timeMs, getBreakOffset(timeMs)).minuteOfDay;
  const start = toWallClock(shift.startMs, shift.startOffsetMinutes);
  return {
    date: start.date,
    startMinuteOfDay: start.minuteOfDay,
    endMinuteOfDay: toWallClock(shift.endMs, shift.endOffsetMinutes)
      .minuteOfDay,
    breaks: shift.breaks.map(({ startMs, endMs }) => ({
      startMinuteOfDay: getBreakMinute(startMs),
      endMinuteOfDay: getBreakMinute(endMs),
    })),
  };
}
