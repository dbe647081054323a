import { MINUTES_PER_HOUR, MS_PER_MINUTE } from '../../utils/duration';
import { toWallClock } from '../../utils/wallClock';
import { formatDuration } from '../format/text';
import { countMinutes, getRoundedSpanMinutes } from '../pay/getPaidMinutes';
import { MAXIMUM_SHIFT_MS } from './findShiftProblem';
import { getBreakMinutes, isInDeviceZone } from './shiftTimes';
import type { ClockInterval } from './createShift';
import type { Shift, TimeEntry } from '../../models/records/timeEntry';
import type { GetUtcOffset } from '../../models/time';
import type { DateFormatter } from '../format/createDateFormatter';

/** `7:00 AM – 6:30 PM` */
export function formatClockInterval(
  { formatTime }: DateFormatter,
  { startMinuteOfDay, endMinuteOfDay }: ClockInterval,
): string {
  return `${formatTime(startMinuteOfDay)} – ${formatTime(endMinuteOfDay)}`;
}

/** Lets `7:00 AM – 6:30 PM` wrap only after the dash. */
export function preventWrapInTimes(times: string): string {
  return times.replaceAll(' ', '\u00a0').replace('–\u00a0', '– ');
}

/** The clock times at which `shift` was worked. */
export function formatShift(formatter: DateFormatter, shift: Shift): string {
  const start = toWallClock(shift.startMs, shift.startOffsetMinutes);
  const end = toWallClock(shift.endMs, shift.endOffsetMinutes);
  return formatClockInterval(formatter, {
    startMinuteOfDay: start.minuteOfDay,
    endMinuteOfDay: end.minuteOfDay,
  });
}

/** `13h 07m rounded to 13h, less 30 min break`; `null` when the whole span is paid. */
export function explainPaidTime(entry: TimeEntry): string | null {
  const spanMinutes = countMinutes(entry.shift);
  const roundedMinutes = getRoundedSpanMinutes(entry);
  const breakMinutes = getBreakMinutes(entry.shift);
  const rounding =
    roundedMinutes === spanMinutes
      ? ''
      : ` rounded to ${formatDuration(roundedMinutes)}`;
  const breaks =
    breakMinutes === 0 ? '' : `, less ${formatDuration(breakMinutes)} break`;
  return rounding || breaks
    ? `${formatDuration(spanMinutes)}${rounding}${breaks}`
    : null;
}

/** Whether the last minute worked is on a later date than the work date. */
export function isOvernight(shift: Shift): boolean {
  return (
    toWallClock(shift.endMs - MS_PER_MINUTE, shift.endOffsetMinutes).date >
    shift.workDate
  );
}

/** `UTC−8`, `UTC+5:30` */
function formatUtcOffset(offsetMinutes: number): string {
  const hours = Math.floor(Math.abs(offsetMinutes) / MINUTES_PER_HOUR);
  const minutes = Math.abs(offsetMinutes) % MINUTES_PER_HOUR;
  const sign = offsetMinutes < 0 ? '−' : '+';
  return `UTC${sign}${hours}${minutes > 0 ? `:${minutes}` : ''}`;
}

/** Says why the length of `shift` differs from what its clock times suggest. */
export function explainClockChange(shift: Shift): string | null {
  const changeMinutes = shift.endOffsetMinutes - shift.startOffsetMinutes;
  if (changeMinutes === 0 || shift.endMs <= shift.startMs) {
    return null;
  }
  const direction = changeMinutes < 0 ? 'back' : 'forward';
  const change = formatDuration(Math.abs(changeMinutes));
  const length = formatDuration(countMinutes(shift));
  return `Clocks went ${direction} ${change} during this shift, so it lasted ${length}.`;
}

/** Says so when clocks went forward over a typed time, which moved with them. */
export function explainSkippedTime(
  { formatTime }: DateFormatter,
  typedMinuteOfDay: number,
  storedMinuteOfDay: number,
): string | undefined {
  return typedMinuteOfDay === storedMinuteOfDay
    ? undefined
    : `Clocks went forward, so this counts as ${formatTime(storedMinuteOfDay)}`;
}

/** Says why the project's pay rules do not price `entry`. */
export function explainPricing(entry: TimeEntry): string | null {
  if (!entry.isBillable) {
    return 'Non-billable: counted as hours worked, and never invoiced.';
  }
  return entry.imported
    ? 'Imported with its own amount, which stays the same if you change the times.'
    : null;
}

export function explainTimeZone(
  shift: Shift,
  getUtcOffset: GetUtcOffset,
): string | null {
  if (isInDeviceZone(shift, getUtcOffset)) {
    return null;
  }
  const startOffset = formatUtcOffset(shift.startOffsetMinutes);
  const endOffset = formatUtcOffset(shift.endOffsetMinutes);
  return startOffset === endOffset
    ? `These are the local times where you worked (${startOffset}).`
    : `These are local times: the start in ${startOffset} and the end in ${endOffset}.`;
}

/** Says what to check on an entry that is marked `needsReview`. */
export function explainReview({ source, shift }: TimeEntry): {
  title: string;
  message: string;
} {
  if (source === 'recoveredTimer') {
    return {
      title: 'Two devices were clocked in',
      message:
        'The earlier timer kept running and this one was saved. Confirm it, or delete it if it’s the same work.',
    };
  }
  if (shift.endMs - shift.startMs === MAXIMUM_SHIFT_MS) {
    return {
      title: 'When did you finish?',
      message:
        'The timer ran for more than 24 hours. Set the real end, then confirm.',
    };
  }
  return {
    title: 'Check the times',
    message:
      'This device’s clock changed, or two devices stopped the same timer. Set the real end, then confirm.',
  };
}
