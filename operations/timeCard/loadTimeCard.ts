import { and, between, eq, lte, max } from 'drizzle-orm';
import { getPaidMinutes } from '../../data/pay/getPaidMinutes';
import { getTermsOnDate } from '../../data/pay/getTermsOnDate';
import { listTimeCardDays } from '../../data/timeCard/listTimeCardDays';
import { getWorkDay } from '../../storage/pay/workDays';
import { findRecord } from '../../storage/records';
import { getSettings } from '../../storage/settings';
import { payLines } from '../../storage/tables/payTables';
import { timeEntries } from '../../storage/tables/timeTables';
import { getWeekRange } from '../../utils/calendarDate';
import { getToday } from '../../utils/wallClock';
import type { TimeCard } from '../../data/timeCard/timeCard';
import type { CalendarDate } from '../../models/time';
import type { Context } from '../context';

export type TimeCardRequest = {
  projectId: string;
  /** Any date of the week. The default is the latest work date up to today. */
  date?: CalendarDate;
};

function findDefaultDate(
  { database, services }: Context,
  projectId: string,
): CalendarDate {
  const today = getToday(services.clock);
  const latest = database.orm
    .select({ date: max(timeEntries.workDate) })
    .from(timeEntries)
    .where(
      and(
        eq(timeEntries.projectId, projectId),
        lte(timeEntries.workDate, today),
      ),
    )
    .get();
  return latest?.date ?? today;
}

/** Covers the billable, confirmed entries, whether billed or not. `null` without the project. */
export function loadTimeCard(
  context: Context,
  { projectId, date }: TimeCardRequest,
): TimeCard | null {
  const { database, services } = context;
  const project = findRecord(database, 'projects', projectId);
  if (!project) {
    return null;
  }
  const week = getWeekRange(
    date ?? findDefaultDate(context, projectId),
    getSettings(database).weekStartDay,
  );
  const isInWeek = (table: typeof timeEntries | typeof payLines) =>
    and(
      eq(table.projectId, projectId),
      between(table.workDate, week.from, week.to),
    );
  const entries = database.orm
    .select({ entry: timeEntries.record })
    .from(timeEntries)
    .where(isInWeek(timeEntries))
    .all()
    .map(({ entry }) => entry)
    .filter(it => it.isBillable && !it.needsReview && getPaidMinutes(it) > 0);
  const days = listTimeCardDays({
    entries,
    lines: database.orm.select().from(payLines).where(isInWeek(payLines)).all(),
    getDayType: workDate =>
      getTermsOnDate(project.terms, workDate).dayTypePercents &&
      getWorkDay(database, { projectId, workDate }).dayType,
    getUtcOffset: services.clock.getUtcOffset,
  });
  return {
    week,
    projectName: project.name,
    clientName: findRecord(database, 'clients', project.clientId)?.name ?? '',
    terms: [...new Set(days.map(it => getTermsOnDate(project.terms, it.date)))],
    roundingSteps: [...new Set(entries.map(it => it.roundingMinutes))].filter(
      minutes => minutes > 0,
    ),
    days,
  };
}
