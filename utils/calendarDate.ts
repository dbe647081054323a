import { addMonths as addMonthsToDate } from 'date-fns/addMonths';
import { endOfMonth } from 'date-fns/endOfMonth';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { MS_PER_DAY } from './duration';
import type { CalendarDate, DateRange } from '../models/time';

const DAYS_PER_WEEK = 7;

/** Returns the date on which `timeMs` falls in UTC. */
export function getUtcDate(timeMs: number): CalendarDate {
  return new Date(timeMs).toISOString().slice(0, 10);
}

/** Returns the device-local date of `date`. */
export function toCalendarDate(date: Date): CalendarDate {
  return formatISO(date, { representation: 'date' });
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return getUtcDate(Date.parse(date) + dayCount * MS_PER_DAY);
}

export function addMonths(
  date: CalendarDate,
  monthCount: number,
): CalendarDate {
  return toCalendarDate(addMonthsToDate(parseISO(date), monthCount));
}

/** Negative when `to` is before `from`. */
export function countDaysBetween(from: CalendarDate, to: CalendarDate): number {
  return (Date.parse(to) - Date.parse(from)) / MS_PER_DAY;
}

export function getYear(date: CalendarDate): number {
  return Number(date.slice(0, 4));
}

/** 0 is Sunday. */
export function getWeekday(date: CalendarDate): number {
  return new Date(date).getUTCDay();
}

export function getWeekRange(
  date: CalendarDate,
  weekStartDay: number,
): DateRange {
  const elapsedDays =
    (getWeekday(date) - weekStartDay + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const from = addDays(date, -elapsedDays);
  return { from, to: addDays(from, DAYS_PER_WEEK - 1) };
}

export function getMonthRange(date: CalendarDate): DateRange {
  return {
    from: `${date.slice(0, 7)}-01`,
    to: toCalendarDate(endOfMonth(parseISO(date))),
  };
}

export function listDates({ from, to }: DateRange): CalendarDate[] {
  return Array.from({ length: countDaysBetween(from, to) + 1 }, (_, index) =>
    addDays(from, index),
  );
}
