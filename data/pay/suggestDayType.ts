import { addDays } from '../../utils/calendarDate';
import type { DayType } from '../../models/records/workDay';
import type { CalendarDate } from '../../models/time';

/** The most days before a date that `suggestDayType` looks at. */
export const SUGGESTION_DAY_COUNT = 6;

/** Suggests the sixth day after five consecutive work dates, and the seventh after more. */
export function suggestDayType(
  date: CalendarDate,
  workedDates: ReadonlySet<CalendarDate>,
): DayType | null {
  const isWorked = (daysBefore: number): boolean =>
    workedDates.has(addDays(date, -daysBefore));
  if (![1, 2, 3, 4, 5].every(isWorked)) {
    return null;
  }
  return isWorked(SUGGESTION_DAY_COUNT) ? 'seventhDay' : 'sixthDay';
}
