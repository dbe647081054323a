import { getUtcDate } from './calendarDate';
import { MINUTES_PER_DAY, MS_PER_DAY, MS_PER_MINUTE } from './duration';
import type { CalendarDate, GetUtcOffset } from '../models/time';

/** What a calendar and a clock on the wall show. */
export type WallClock = { date: CalendarDate; minuteOfDay: number };

export function floorToMinute(timeMs: number): number {
  return Math.floor(timeMs / MS_PER_MINUTE) * MS_PER_MINUTE;
}

export function toWallClock(timeMs: number, offsetMinutes: number): WallClock {
  const localMinutes = Math.floor(timeMs / MS_PER_MINUTE) + offsetMinutes;
  return {
    date: getUtcDate(localMinutes * MS_PER_MINUTE),
    minuteOfDay: localMinutes % MINUTES_PER_DAY,
  };
}

/**
 * A time that occurs twice when clocks go back is its first occurrence.
 * A time skipped when clocks go forward moves forward with them.
 */
export function toTimeMs(
  { date, minuteOfDay }: WallClock,
  getUtcOffset: GetUtcOffset,
): number {
  const localMs = Date.parse(date) + minuteOfDay * MS_PER_MINUTE;
  const applyOffset = (offset: number) => localMs - offset * MS_PER_MINUTE;
  const earlierOffset = getUtcOffset(localMs - MS_PER_DAY);
  const laterOffset = getUtcOffset(localMs + MS_PER_DAY);
  const validOffset = [earlierOffset, laterOffset].find(
    offset => getUtcOffset(applyOffset(offset)) === offset,
  );
  return applyOffset(validOffset ?? earlierOffset);
}

export function getToday(clock: {
  getTimeMs: () => number;
  getUtcOffset: GetUtcOffset;
}): CalendarDate {
  const nowMs = clock.getTimeMs();
  return toWallClock(nowMs, clock.getUtcOffset(nowMs)).date;
}
