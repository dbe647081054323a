import { z } from 'zod';
import { recurrenceSchema } from '../../models/records/recurrence';
import { calendarDateSchema } from '../../models/time';
import { addDays, addMonths, getWeekday } from '../../utils/calendarDate';
import { formatCount } from '../format/text';
import { findNextDate, listDueDates } from './recurrences';
import type { Schedule } from './recurrences';
import type { Recurrence } from '../../models/records/recurrence';
import type { CalendarDate } from '../../models/time';
import type { DateFormatter } from '../format/createDateFormatter';

const MAXIMUM_BACKDATED_DAYS = 366;

const valuesSchema = recurrenceSchema
  .pick({ rule: true, weekdays: true, startDate: true, lastGenerated: true })
  .extend({
    templateId: z.string().min(1, 'Add a template with the hours to repeat.'),
    hasEnd: z.boolean(),
    until: calendarDateSchema,
  });
export type RecurrenceValues = z.infer<typeof valuesSchema>;

function isStartTooEarly(
  { startDate, lastGenerated }: Schedule,
  today: CalendarDate,
): boolean {
  return (
    lastGenerated === null &&
    startDate < addDays(today, -MAXIMUM_BACKDATED_DAYS)
  );
}

export function createRecurrenceFormSchema(today: CalendarDate) {
  return valuesSchema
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

export function toRecurrenceValues(
  recurrence: Recurrence | null,
  defaultTemplateId: string,
  today: CalendarDate,
): RecurrenceValues {
  return {
    templateId: defaultTemplateId,
    rule: 'weekdays',
    weekdays: [getWeekday(today)],
    startDate: today,
    lastGenerated: null,
    ...recurrence,
    hasEnd: !!recurrence?.until,
    until: recurrence?.until ?? addMonths(today, 1),
  };
}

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

/** Says what saving `schedule` adds now, and when the next entry follows. */
export function explainSchedule(
  { formatDate }: DateFormatter,
  schedule: Schedule,
  today: CalendarDate,
): string {
  if (isStartTooEarly(schedule, today)) {
    return '';
  }
  const dueCount = listDueDates(schedule, today).length;
  const nextDate = findNextDate(schedule, today);
  return [
    dueCount > 0 &&
      `Saving adds ${formatCount(dueCount, 'entry', 'entries')}, up to today.`,
    nextDate
      ? `The next entry is added on ${formatDate(nextDate, 'weekdayMonthDay')}.`
      : 'No later entries will be added.',
    schedule.lastGenerated &&
      'Entries already added stay as they are, even if you delete this.',
  ]
    .filter(Boolean)
    .join(' ');
}
