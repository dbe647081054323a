import { addDays, getWeekday, getYear } from '../../utils/calendarDate';
import type { CalendarDate } from '../../models/time';

const [SUNDAY, MONDAY, FRIDAY, SATURDAY] = [0, 1, 5, 6];

/** Knows the only two holidays that can meet a due date. */
function isBusinessDay(date: CalendarDate): boolean {
  const weekday = getWeekday(date);
  const monthDay = date.slice(5);
  const isMartinLutherKingDay =
    weekday === MONDAY && monthDay >= '01-15' && monthDay <= '01-21';
  // Washington observes April 16 on the nearest weekday.
  const isEmancipationDay =
    monthDay === '04-16' ||
    (monthDay === '04-15' && weekday === FRIDAY) ||
    (monthDay === '04-17' && weekday === MONDAY);
  return !(
    weekday === SATURDAY ||
    weekday === SUNDAY ||
    isMartinLutherKingDay ||
    isEmancipationDay
  );
}

function moveToBusinessDay(date: CalendarDate): CalendarDate {
  return isBusinessDay(date) ? date : moveToBusinessDay(addDays(date, 1));
}

/** The US estimated-tax due dates of `taxYear`, by quarter. */
export function listDueDates(taxYear: number): CalendarDate[] {
  return [
    `${taxYear}-04-15`,
    `${taxYear}-06-15`,
    `${taxYear}-09-15`,
    `${taxYear + 1}-01-15`,
  ].map(moveToBusinessDay);
}

export function listRemainingDueDates(
  taxYear: number,
  today: CalendarDate,
): CalendarDate[] {
  return listDueDates(taxYear).filter(dueDate => dueDate >= today);
}

/** The quarter that is due next, or the last one. */
export function getCurrentQuarter(
  taxYear: number,
  today: CalendarDate,
): number {
  return Math.min(5 - listRemainingDueDates(taxYear, today).length, 4);
}

/** From January 1 to the April date, when the previous year's 1099s arrive and its return is due. */
export function isFilingSeason(today: CalendarDate): boolean {
  return getCurrentQuarter(getYear(today), today) === 1;
}

/** The previous year until its January due date has passed, then the current one. */
export function getLeadingTaxYear(
  today: CalendarDate,
  currency: string,
): number {
  const year = getYear(today);
  const isPreviousYearDue =
    currency === 'USD' && listRemainingDueDates(year - 1, today).length > 0;
  return isPreviousYearDue ? year - 1 : year;
}
