import { z } from 'zod';
import { recurrenceSchema } from '../../models/records/recurrence';
import { calendarDateSchema } from '../../models/time';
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

const MAXIMUM_BACKDATED_DAYS = 366;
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
  return listDueDates({ ...schedule, startDate }, addDays(startDate, 6))[0] ?? null;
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

const recurrenceValuesSchema = recurrenceSchema
  .pick({ rule: true, weekdays: true, startDate: true, lastGenerated: true })
  .extend({
    templateId: z.string().min(1, 'Choose the times to repeat.'),
    hasEnd: z.boolean(),
    until: calendarDateSchema,
  });
export type RecurrenceValues = z.infer<typeof recurrenceValuesSchema>;

export function toSchedule(values: RecurrenceValues): Schedule {
  const { rule, weekdays, startDate, lastGenerated, hasEnd, until } = values;
  return {
    rule,
    weekdays,
    startDate,
    lastGenerated,
    until: hasEnd ? until : null,
  };
}

export function isStartTooEarly(
  { startDate, lastGenerated }: Pick<Schedule, 'startDate' | 'lastGenerated'>,
  today: CalendarDate,
): boolean {
  return (
    lastGenerated === null &&
    startDate < addDays(today, -MAXIMUM_BACKDATED_DAYS)
  );
}

export function createRecurrenceFormSchema(today: CalendarDate) {
  return recurrenceValuesSchema
    .refine(({ rule, weekdays }) => rule !== 'weekly' || weekdays.length > 0, {
      path: ['weekdays'],
      error: 'Choose at least one day.',
    })
    .refine(values => !isStartTooEarly(values, today), {
      path: ['startDate'],
      error: 'Start within the past year.',
    })
    .refine(({ hasEnd, until, startDate }) => !hasEnd || until >= startDate, {
      path: ['until'],
      error: 'The last day can’t be before the first.',
    });
}
