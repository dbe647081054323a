import { z } from 'zod';
import { MINUTES_PER_DAY, MS_PER_MINUTE } from '../../utils/duration';
import { formatDuration } from '../format/text';
import { createNameField } from '../forms/fieldSchemas';
import { countMinutes } from '../pay/getPaidMinutes';
import { createShift } from './createShift';
import { clockIntervalSchema } from './entryForm';
import { MAXIMUM_SHIFT_MS } from './findShiftProblem';
import { formatClockInterval } from './shiftTexts';
import { getBreakMinutes, toMinuteOfDay } from './shiftTimes';
import type { ClockInterval, ShiftTimes } from './createShift';
import type { Template } from '../../models/records/template';
import type { Shift } from '../../models/records/timeEntry';
import type { CalendarDate, GetUtcOffset } from '../../models/time';
import type { DateFormatter } from '../format/createDateFormatter';

export type TemplateTimes = Omit<Template, 'id' | 'projectId' | 'name'>;
type ClockTimes = Omit<ShiftTimes, 'date'>;

export const templateFormSchema = clockIntervalSchema.extend({
  name: createNameField('Name this template, like “Shoot day”.'),
  breaks: z.array(clockIntervalSchema),
});
export type TemplateValues = z.infer<typeof templateFormSchema>;

/** A shift of `times` on a date without a clock change, for checking and measuring them. */
export function toUtcShift(times: ClockTimes): Shift {
  return createShift({ ...times, date: '2000-01-01' }, () => 0);
}

/** Several breaks become one, as long as all of them, where the first starts. */
export function toTemplateTimes(times: ClockTimes): TemplateTimes {
  const shift = toUtcShift(times);
  const breakStartMs = shift.breaks[0]?.startMs ?? shift.startMs;
  return {
    startMinuteOfDay: times.startMinuteOfDay,
    durationMinutes: countMinutes(shift),
    breakMinutes: getBreakMinutes(shift),
    breakAfterMinutes: (breakStartMs - shift.startMs) / MS_PER_MINUTE,
  };
}

export function toClockTimes(template: TemplateTimes): ClockTimes {
  const toInterval = (afterMinutes: number, minutes: number): ClockInterval => {
    const startMinute = template.startMinuteOfDay + afterMinutes;
    return {
      startMinuteOfDay: toMinuteOfDay(startMinute),
      endMinuteOfDay: toMinuteOfDay(startMinute + minutes),
    };
  };
  const { durationMinutes, breakAfterMinutes, breakMinutes } = template;
  return {
    ...toInterval(0, durationMinutes),
    breaks:
      breakMinutes > 0 ? [toInterval(breakAfterMinutes, breakMinutes)] : [],
  };
}

/** Always valid: on the night that clocks change, the break keeps its length and stays inside. */
export function createTemplateShift(
  template: TemplateTimes,
  date: CalendarDate,
  getUtcOffset: GetUtcOffset,
): Shift {
  const shift = createShift({ ...toClockTimes(template), date }, getUtcOffset);
  const { startMs } = shift;
  const durationMinutes = Math.min(template.durationMinutes, MINUTES_PER_DAY);
  const endMs =
    shift.endMs > startMs
      ? Math.min(shift.endMs, startMs + MAXIMUM_SHIFT_MS)
      : startMs + durationMinutes * MS_PER_MINUTE;
  const breakMs = Math.min(
    template.breakMinutes * MS_PER_MINUTE,
    endMs - startMs,
  );
  const breaks = shift.breaks.map(interval => {
    const breakStartMs = Math.min(
      Math.max(interval.startMs, startMs),
      endMs - breakMs,
    );
    return { startMs: breakStartMs, endMs: breakStartMs + breakMs };
  });
  return { ...shift, endMs, endOffsetMinutes: getUtcOffset(endMs), breaks };
}

/** `7:00 AM – 5:30 PM · 30 min break` */
export function formatTemplateTimes(
  formatter: DateFormatter,
  template: TemplateTimes,
): string {
  const times = formatClockInterval(formatter, toClockTimes(template));
  return template.breakMinutes > 0
    ? `${times} · ${formatDuration(template.breakMinutes)} break`
    : times;
}
