import { createTimeEntry } from '../../data/time/createTimeEntry';
import { getOccurrenceId, listDueDates } from '../../data/time/recurrences';
import { createTemplateShift } from '../../data/time/templates';
import { findRecord, listRecords } from '../../storage/records';
import { getSettings } from '../../storage/settings';
import { saveLastGenerated } from '../../storage/time/recurrences';
import { getToday } from '../../utils/wallClock';
import { getPurchaseStatus } from '../purchase/getPurchaseStatus';
import type { Recurrence } from '../../models/records/recurrence';
import type { Context } from '../context';

function generateEntries(
  { database, services: { clock } }: Context,
  recurrence: Recurrence,
): void {
  const today = getToday(clock);
  const { until, startDate, lastGenerated } = recurrence;
  const lastDate = until !== null && until < today ? until : today;
  if (lastDate < startDate || lastDate <= (lastGenerated ?? '')) {
    return;
  }
  const template = findRecord(database, 'templates', recurrence.templateId);
  const project =
    template && findRecord(database, 'projects', template.projectId);
  // Sync can deliver a recurrence before its template or project.
  if (!template || !project) {
    return;
  }
  // An archived project's dates are skipped, so unarchiving adds none of them.
  const dates = project.isArchived ? [] : listDueDates(recurrence, lastDate);
  database.write(transaction => {
    const { roundingMinutes } = getSettings(transaction);
    for (const date of dates) {
      const entry = createTimeEntry({
        id: getOccurrenceId(recurrence.id, date),
        projectId: project.id,
        shift: createTemplateShift(template, date, clock.getUtcOffset),
        roundingMinutes,
        source: 'recurring',
      });
      transaction.seed('timeEntries', entry);
    }
    saveLastGenerated(transaction, recurrence.id, lastDate);
  });
}

/** Generates every occurrence up to today. While the app is locked they wait for the unlock. */
export function generateRecurringEntries(context: Context): void {
  const recurrences = listRecords(context.database, 'recurrences');
  if (recurrences.length > 0 && getPurchaseStatus(context).state !== 'locked') {
    recurrences.forEach(recurrence => generateEntries(context, recurrence));
  }
}
