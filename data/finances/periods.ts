import {
  addDays,
  addMonths,
  countDaysBetween,
  getMonthRange,
  getWeekRange,
} from '../../utils/calendarDate';
import type { Period, PeriodKind } from '../../models/finances';
import type { CalendarDate, DateRange } from '../../models/time';

const MONTH_COUNTS = { month: 1, quarter: 3, year: 12 };

export function getYearRange(year: number): DateRange {
  return { from: `${year}-01-01`, to: `${year}-12-31` };
}

/** The calendar month, quarter or year that contains `date`. */
export function getMonthsRange(
  kind: keyof typeof MONTH_COUNTS,
  date: CalendarDate,
): DateRange {
  const monthCount = MONTH_COUNTS[kind];
  const monthIndex = Number(date.slice(5, 7)) - 1;
  const from = addMonths(getMonthRange(date).from, -(monthIndex % monthCount));
  return { from, to: addDays(addMonths(from, monthCount), -1) };
}

/** A custom period starts as the last six months. */
export function createPeriod(
  kind: PeriodKind,
  today: CalendarDate,
  weekStartDay: number,
): Period {
  if (kind === 'week') {
    return { kind, ...getWeekRange(today, weekStartDay) };
  }
  if (kind === 'custom') {
    const { from, to } = getMonthRange(today);
    return { kind, from: addMonths(from, -5), to };
  }
  return { kind, ...getMonthsRange(kind, today) };
}

/** Returns `null` unless `range` is made of whole calendar months. */
function countWholeMonths({ from, to }: DateRange): number | null {
  const getMonthNumber = (date: CalendarDate) =>
    Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7));
  return from === getMonthRange(from).from && to === getMonthRange(to).to
    ? getMonthNumber(to) - getMonthNumber(from) + 1
    : null;
}

/** Moves `date` by the length of `range` in whole months, or else in days. */
function shiftDate(
  date: CalendarDate,
  range: DateRange,
  direction: 1 | -1,
): CalendarDate {
  const monthCount = countWholeMonths(range);
  const dayCount = countDaysBetween(range.from, range.to) + 1;
  return monthCount === null
    ? addDays(date, direction * dayCount)
    : addMonths(date, direction * monthCount);
}

/** Returns the adjacent period of the same length. */
export function shiftPeriod(period: Period, direction: 1 | -1): Period {
  return {
    kind: period.kind,
    from: shiftDate(period.from, period, direction),
    to: addDays(shiftDate(addDays(period.to, 1), period, direction), -1),
  };
}

/** The period before. One still in progress is compared up to the matching date. */
export function getComparisonRange(
  period: Period,
  today: CalendarDate,
): DateRange {
  const { from, to } = shiftPeriod(period, -1);
  const isInProgress = period.from <= today && today < period.to;
  const sameDay = shiftDate(today, period, -1);
  return { from, to: isInProgress && sameDay < to ? sameDay : to };
}
