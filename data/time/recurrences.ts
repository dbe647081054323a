import {
  addDays,
  getWeekday,
  getWeekRange,
  listDates,
} from '../../utils/calendarDate';
import type { Recurrence } from '../../models/records/recurrence';
import type { CalendarDate } from '../../models/time';
import type { DateFormatter } from '../format/createDateFormatter';

export type Schedule = Omit<Recurrence, 'id' | 'templateId'>;

const WEEKDAYS_BY_RULE = {
  daily: [0, 1, 2, 3, 4, 5, 6],
  weekdays: [1, 2, 3, 4, 5],
};

/** The same on every device, so that two of them generate one entry. */
export function getOccurrenceId(
  recurrenceId: string,
  date: CalendarDate,
): string {
  return `${recurrenceId}:${date}`;
}

/** Lists the occurrences after `lastGenerated`, up to and including `lastDate`. */
export function listDueDates(
  { rule, weekdays, startDate, until, lastGenerated }: Schedule,
  lastDate: CalendarDate,
): CalendarDate[] {
  const from =
    lastGenerated !== null && lastGenerated >= startDate
      ? addDays(lastGenerated, 1)
      : startDate;
  const to = until !== null && until < lastDate ? until : lastDate;
  const dueWeekdays = rule === 'weekly' ? weekdays : WEEKDAYS_BY_RULE[rule];
  return listDates({ from, to }).filter(date =>
    dueWeekdays.includes(getWeekday(date)),
  );
}

/** Returns the first occurrence after `today`, or `null` when none is left. */
export function findNextDate(
  schedule: Schedule,
  today: CalendarDate,
): CalendarDate | null {
  const tomorrow = addDays(today, 1);
  const startDate =
    schedule.startDate > tomorrow ? schedule.startDate : tomorrow;
  return (
    listDueDates({ ...schedule, startDate }, addDays(startDate, 6))[0] ?? null
  );
}

/** `Every day`, `Mon, Wed until Mar 31` */
export function formatSchedule(
  { formatDate }: DateFormatter,
  { rule, weekdays, startDate, until }: Schedule,
  weekStartDay: number,
): string {
  const weekdayNames = listDates(getWeekRange(startDate, weekStartDay))
    .filter(date => weekdays.includes(getWeekday(date)))
    .map(date => formatDate(date, 'weekday'));
  const days = {
    daily: 'Every day',
    weekdays: 'Every weekday',
    weekly: `Every ${weekdayNames.join(', ')}`,
  }[rule];
  return until ? `${days} until ${formatDate(until, 'monthDay')}` : days;
}
