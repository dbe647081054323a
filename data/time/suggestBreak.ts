import { toMinuteOfDay } from './shiftTimes';
import type { ClockInterval } from './createShift';

const BREAK_MINUTES = 30;
/** Crew agreements call for a meal within six hours. */
const MAXIMUM_WORK_MINUTES = 360;

/** Returns a half-hour break in the middle of the work that follows the last break. */
export function suggestBreak(
  times: ClockInterval & { breaks: ClockInterval[] },
): ClockInterval {
  const fromMinute =
    times.breaks.at(-1)?.endMinuteOfDay ?? times.startMinuteOfDay;
  const remainingMinutes = toMinuteOfDay(times.endMinuteOfDay - fromMinute);
  const halfMinutes =
    Math.floor(remainingMinutes / 2 / BREAK_MINUTES) * BREAK_MINUTES;
  const startMinute = fromMinute + Math.min(halfMinutes, MAXIMUM_WORK_MINUTES);
  const lengthMinutes = Math.min(
    BREAK_MINUTES,
    Math.ceil(remainingMinutes / 2),
  );
  return {
    startMinuteOfDay: toMinuteOfDay(startMinute),
    endMinuteOfDay: toMinuteOfDay(startMinute + lengthMinutes),
  };
}
