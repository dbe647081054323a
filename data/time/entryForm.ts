import { z } from 'zod';
import { calendarDateSchema, roundingMinutesSchema } from '../../models/time';
import { addDays } from '../../utils/calendarDate';
import { optionalTextField } from '../forms/fieldSchemas';
import { createShift } from './createShift';
import { editShift } from './editShift';
import { toShiftTimes } from './shiftTimes';
import type { TimeEntry } from '../../models/records/timeEntry';
import type { CalendarDate, GetUtcOffset } from '../../models/time';

export const clockIntervalSchema = z.object({
  startMinuteOfDay: z.int(),
  endMinuteOfDay: z.int(),
});

/** `findShiftProblem` checks the times, once they are instants. */
export const entryFormSchema = clockIntervalSchema.extend({
  projectId: z.string(),
  date: calendarDateSchema,
  breaks: z.array(clockIntervalSchema),
  /** Whether the entry continues the shift of the date before `date`. */
  isContinuation: z.boolean(),
  hasPerDiem: z.boolean(),
  isBillable: z.boolean(),
  roundingMinutes: roundingMinutesSchema,
  notes: optionalTextField,
});
export type EntryValues = z.infer<typeof entryFormSchema>;

/** What the form does not edit. A new entry has no `shift` yet. */
export type EntryBase = Pick<TimeEntry, 'id' | 'source' | 'imported'> &
  Partial<Pick<TimeEntry, 'shift'>>;

export function getWorkDate(values: {
  date: CalendarDate;
  isContinuation: boolean;
}): CalendarDate {
  return addDays(values.date, values.isContinuation ? -1 : 0);
}

export function toEntryValues(
  entry: TimeEntry,
  getUtcOffset: GetUtcOffset,
): EntryValues {
  const times = toShiftTimes(entry.shift, getUtcOffset);
  return {
    ...times,
    projectId: entry.projectId,
    isContinuation: entry.shift.workDate < times.date,
    hasPerDiem: entry.hasPerDiem,
    isBillable: entry.isBillable,
    roundingMinutes: entry.roundingMinutes,
    notes: entry.notes,
  };
}

/** Returns the entry that saving `values` stores. Saving also confirms it. */
export function applyEntryValues(
  base: EntryBase,
  values: EntryValues,
  getUtcOffset: GetUtcOffset,
): TimeEntry {
  const shift = base.shift
    ? editShift(base.shift, values, getUtcOffset)
    : createShift(values, getUtcOffset);
  return {
    id: base.id,
    projectId: values.projectId,
    shift: { ...shift, workDate: getWorkDate(values) },
    roundingMinutes: values.roundingMinutes,
    isBillable: values.isBillable,
    needsReview: false,
    hasPerDiem: values.hasPerDiem,
    notes: values.notes,
    source: base.source,
    imported: base.imported,
  };
}
