import { z } from 'zod';

/** `YYYY-MM-DD`. Sorts as text and never shifts with the time zone. */
export type CalendarDate = string;
export const calendarDateSchema = z.iso.date();

/** Both dates are included. */
export type DateRange = { from: CalendarDate; to: CalendarDate };

/** 0 is Sunday. */
export const weekdaySchema = z.int().min(0).max(6);

/** Returns the minutes by which local time is ahead of UTC at `timeMs`. */
export type GetUtcOffset = (timeMs: number) => number;

const ROUNDING_STEPS = [0, 5, 10, 15, 30] as const;
export const roundingMinutesSchema = z.literal(ROUNDING_STEPS);
export type RoundingMinutes = z.infer<typeof roundingMinutesSchema>;
