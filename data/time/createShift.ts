import { addDays } from '../../utils/calendarDate';
import { toTimeMs } from '../../utils/wallClock';
import type { Shift } from '../../models/records/timeEntry';
import type { CalendarDate, GetUtcOffset } from '../../models/time';

export type ClockInterval = {
  startMinuteOfDay: number;
  endMinuteOfDay: number;
};

export type ShiftTimes = ClockInterval & {
  date: CalendarDate;
  breaks: ClockInterval[];
};

/** Converts clock times to instants. A time before the start is on the next date. */
export function createShift(
  times: ShiftTimes,
  getUtcOffset: GetUtcOffset,
): Shift {
  const getTimeMs = (minuteOfDay: number) => {
    const dayCount = minuteOfDay < times.startMinuteOfDay ? 1 : 0;
    const date = addDays(times.date, dayCount);
    return toTimeMs({ date, minuteOfDay }, getUtcOffset);
  };
  const toInterval = (interval: ClockInterval) => ({
    startMs: getTimeMs(interval.startMinuteOfDay),
    endMs: getTimeMs(interval.endMinuteOfDay),
  });
  const { startMs, endMs } = toInterval(times);
  return {
    startMs,
    endMs,
    startOffsetMinutes: getUtcOffset(startMs),
    endOffsetMinutes: getUtcOffset(endMs),
    breaks: times.breaks.map(toInterval),
    workDate: times.date,
  };
}
