import { toWallClock } from '../../utils/wallClock';
import type { Shift } from '../../models/records/timeEntry';
import type { Formatter } from '../format/createFormatter';

/** The clock times at which the shift was worked, with `+1` on the day after its work date. */
export function formatShiftTimes(
  formatter: Formatter,
  shift: Shift,
): { start: string; end: string } {
  const formatClockTime = (timeMs: number, offsetMinutes: number): string => {
    const { date, minuteOfDay } = toWallClock(timeMs, offsetMinutes);
    const time = formatter.formatTime(minuteOfDay);
    return date > shift.workDate ? `${time} +1` : time;
  };
  return {
    start: formatClockTime(shift.startMs, shift.startOffsetMinutes),
    end: formatClockTime(shift.endMs, shift.endOffsetMinutes),
  };
}
