import { z } from 'zod';
import { calendarDateSchema } from '../../models/time';
import { addDays } from '../../utils/calendarDate';
import { MINUTES_PER_HOUR } from '../../utils/duration';
import { toMinuteOfDay } from '../time/shiftTimes';
import type { AddEntryParameters } from '../../models/routes/systemRoutes';
import type { CalendarDate } from '../../models/time';
import type { WallClock } from '../../utils/wallClock';
import type { ClockInterval, ShiftTimes } from '../time/createShift';

/** An entry as a link or a voice action describes it. */
export type RequestedEntry = ClockInterval & {
  date?: CalendarDate;
  breakMinutes: number;
};

const timeSchema = z
  .string()
  .regex(/^([01]?\d|2[0-3]):[0-5]\d$/)
  .transform(
    text =>
      Number(text.slice(0, -3)) * MINUTES_PER_HOUR + Number(text.slice(-2)),
  );

const requestSchema = z.object({
  date: calendarDateSchema.optional(),
  start: timeSchema,
  end: timeSchema,
  breakMinutes: z
    .string()
    .regex(/^\d{1,4}$/)
    .default('0')
    .transform(Number),
});

/** Returns `null` when a parameter is malformed, or `start` or `end` is missing. */
export function parseRequestedEntry(
  parameters: AddEntryParameters | Record<string, unknown>,
): RequestedEntry | null {
  const { data } = requestSchema.safeParse(parameters);
  if (!data) {
    return null;
  }
  const { start, end, ...rest } = data;
  return { ...rest, startMinuteOfDay: start, endMinuteOfDay: end };
}

/**
 * Without a date, the entry starts at the latest such time that is not after
 * `now`. The break is in its middle. Returns `null` when the break does not fit.
 */
export function toRequestedTimes(
  { date, breakMinutes, startMinuteOfDay, endMinuteOfDay }: RequestedEntry,
  now: WallClock,
): ShiftTimes | null {
  const spanMinutes = toMinuteOfDay(endMinuteOfDay - startMinuteOfDay);
  if (breakMinutes > 0 && breakMinutes >= spanMinutes) {
    return null;
  }
  const breakStart =
    startMinuteOfDay + Math.floor((spanMinutes - breakMinutes) / 2);
  const interval = {
    startMinuteOfDay: toMinuteOfDay(breakStart),
    endMinuteOfDay: toMinuteOfDay(breakStart + breakMinutes),
  };
  return {
    date:
      date ?? addDays(now.date, startMinuteOfDay > now.minuteOfDay ? -1 : 0),
    startMinuteOfDay,
    endMinuteOfDay,
    breaks: breakMinutes > 0 ? [interval] : [],
  };
}
