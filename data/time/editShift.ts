import { addDays } from '../../utils/calendarDate';
import { MS_PER_MINUTE } from '../../utils/duration';
import { toTimeMs, toWallClock } from '../../utils/wallClock';
import { createShift } from './createShift';
import { MAXIMUM_SHIFT_MS } from './findShiftProblem';
import { isInDeviceZone, toMinuteOfDay, toShiftTimes } from './shiftTimes';
import type { ClockInterval, ShiftTimes } from './createShift';
import type { Shift } from '../../models/records/timeEntry';
import type { GetUtcOffset } from '../../models/time';

/** Moves `timeMs` to the second occurrence of a repeated hour if `storedMs` is in that one. */
function keepOccurrence(
  timeMs: number,
  storedMs: number,
  getUtcOffset: GetUtcOffset,
): number {
  const storedWallClock = toWallClock(storedMs, getUtcOffset(storedMs));
  const repeatMs = storedMs - toTimeMs(storedWallClock, getUtcOffset);
  const isRepeated = getUtcOffset(timeMs + repeatMs) < getUtcOffset(timeMs);
  return isRepeated ? timeMs + repeatMs : timeMs;
}

/**
 * When clocks go forward, an end up to an hour after the start on the clock fits
 * on both dates. Returns the instant that changes the length of `original` less.
 */
function resolveEndMs(
  shift: Shift,
  times: ShiftTimes,
  original: Shift,
  getUtcOffset: GetUtcOffset,
): number {
  const nextDateMs = toTimeMs(
    { date: addDays(times.date, 1), minuteOfDay: times.endMinuteOfDay },
    getUtcOffset,
  );
  const isAmbiguous =
    getUtcOffset(nextDateMs) > shift.startOffsetMinutes &&
    nextDateMs - shift.startMs <= MAXIMUM_SHIFT_MS;
  const getLengthChangeMs = (endMs: number) =>
    Math.abs(endMs - shift.startMs - (original.endMs - original.startMs));
  const isNearer =
    getLengthChangeMs(nextDateMs) < getLengthChangeMs(shift.endMs);
  return isAmbiguous && isNearer ? nextDateMs : shift.endMs;
}

/** Reads `times` in the device's time zone, in which `original` was worked. */
function createShiftInZone(
  times: ShiftTimes,
  original: Shift,
  getUtcOffset: GetUtcOffset,
): Shift {
  const shift = createShift(times, getUtcOffset);
  const startMs = keepOccurrence(shift.startMs, original.startMs, getUtcOffset);
  const endMs = keepOccurrence(
    resolveEndMs(shift, times, original, getUtcOffset),
    original.endMs,
    getUtcOffset,
  );
  return {
    ...shift,
    startMs,
    endMs,
    startOffsetMinutes: getUtcOffset(startMs),
    endOffsetMinutes: getUtcOffset(endMs),
  };
}

/** Reads `times` in the offsets of `original`, whose time zone the device has left. */
function createShiftInOffsets(times: ShiftTimes, original: Shift): Shift {
  const { startOffsetMinutes, endOffsetMinutes } = original;
  const shift = createShift(times, () => startOffsetMinutes);
  const spanMinutes = toMinuteOfDay(
    times.endMinuteOfDay -
      endOffsetMinutes -
      (times.startMinuteOfDay - startOffsetMinutes),
  );
  const endMs = shift.startMs + spanMinutes * MS_PER_MINUTE;
  return { ...shift, endMs, endOffsetMinutes };
}

/**
 * Applies edited clock times in the time zone of `original`. An unchanged time
 * keeps its instant, because one clock time can name two when clocks go back.
 */
export function editShift(
  original: Shift,
  times: ShiftTimes,
  getUtcOffset: GetUtcOffset,
): Shift {
  const edited = isInDeviceZone(original, getUtcOffset)
    ? createShiftInZone(times, original, getUtcOffset)
    : createShiftInOffsets(times, original);
  const stored = toShiftTimes(original, getUtcOffset);
  if (times.date !== stored.date) {
    return edited;
  }

  // A time that the new start has pushed across midnight has moved too.
  const isUnmoved = (minute: number | undefined, storedMinute: number) =>
    minute === storedMinute &&
    minute < times.startMinuteOfDay === minute < stored.startMinuteOfDay;
  const findStoredBreak = (interval: ClockInterval | undefined) =>
    original.breaks[
      stored.breaks.findIndex(
        ({ startMinuteOfDay, endMinuteOfDay }) =>
          isUnmoved(interval?.startMinuteOfDay, startMinuteOfDay) &&
          isUnmoved(interval?.endMinuteOfDay, endMinuteOfDay),
      )
    ];
  const start =
    times.startMinuteOfDay === stored.startMinuteOfDay ? original : edited;
  const end = isUnmoved(times.endMinuteOfDay, stored.endMinuteOfDay)
    ? original
    : edited;
  return {
    startMs: start.startMs,
    endMs: end.endMs,
    startOffsetMinutes: start.startOffsetMinutes,
    endOffsetMinutes: end.endOffsetMinutes,
    breaks: edited.breaks.map(
      (interval, index) => findStoredBreak(times.breaks[index]) ?? interval,
    ),
    workDate: edited.workDate,
  };
}
