import { toEntryValues } from '../../data/time/entryForm';
import { toMinuteOfDay, toShiftTimes } from '../../data/time/shiftTimes';
import { toClockTimes } from '../../data/time/templates';
import { getRecord } from '../../storage/records';
import { getSettings } from '../../storage/settings';
import { findLatestEntry } from '../../storage/time/entries';
import { MINUTES_PER_HOUR } from '../../utils/duration';
import { getToday } from '../../utils/wallClock';
import type { EntryValues } from '../../data/time/entryForm';
import type { CalendarDate } from '../../models/time';
import type { Context } from '../context';

export type EntryDraftRequest = {
  projectId: string;
  templateId?: string;
  copiedEntryId?: string;
  date?: CalendarDate;
};

const OFFICE_HOURS = {
  startMinuteOfDay: 9 * MINUTES_PER_HOUR,
  endMinuteOfDay: 17 * MINUTES_PER_HOUR,
};

/** The times of the project's last entry, or the hour after it if that was today. */
function suggestTimes(
  { database, services: { clock } }: Context,
  projectId: string,
): Partial<EntryValues> {
  const latest = findLatestEntry(database, projectId);
  if (!latest || latest.needsReview) {
    return OFFICE_HOURS;
  }
  const { date, startMinuteOfDay, endMinuteOfDay } = toShiftTimes(
    latest.shift,
    clock.getUtcOffset,
  );
  return date === getToday(clock) && endMinuteOfDay > startMinuteOfDay
    ? {
        startMinuteOfDay: endMinuteOfDay,
        endMinuteOfDay: toMinuteOfDay(endMinuteOfDay + MINUTES_PER_HOUR),
      }
    : { startMinuteOfDay, endMinuteOfDay };
}

function getSourceValues(
  context: Context,
  { projectId, templateId, copiedEntryId }: EntryDraftRequest,
): Partial<EntryValues> {
  const { database, services } = context;
  if (templateId) {
    return toClockTimes(getRecord(database, 'templates', templateId));
  }
  if (copiedEntryId) {
    const entry = getRecord(database, 'timeEntries', copiedEntryId);
    return toEntryValues(entry, services.clock.getUtcOffset);
  }
  return suggestTimes(context, projectId);
}

/** The values that the form of a new entry opens with. */
export function getEntryDraft(
  context: Context,
  request: EntryDraftRequest,
): EntryValues {
  return {
    ...OFFICE_HOURS,
    breaks: [],
    hasPerDiem: false,
    isBillable: true,
    notes: '',
    ...getSourceValues(context, request),
    projectId: request.projectId,
    date: request.date ?? getToday(context.services.clock),
    isContinuation: false,
    roundingMinutes: getSettings(context.database).roundingMinutes,
  };
}
