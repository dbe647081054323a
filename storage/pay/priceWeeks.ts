import { priceProject } from '../../data/pay/priceProject';
import { addDays, getWeekRange } from '../../utils/calendarDate';
import { groupBy } from '../../utils/collections';
import { loadPayScope, loadProjectWork } from './loadProjectWork';
import type { PayScope } from './loadProjectWork';
import type { PricedWorkDate } from '../../data/pay/types';
import type { CalendarDate, DateRange } from '../../models/time';
import type { Reader } from '../database/types';

export type ProjectDate = { projectId: string; workDate: CalendarDate };

export type PricedWeeks = {
  projectId: string;
  weeks: DateRange;
  days: PricedWorkDate[];
};

/** The weeks of `dates` and of the dates whose turnaround follows them, with adjacent weeks merged. */
function listAffectedWeeks(
  dates: CalendarDate[],
  { weekStartDay, turnaroundDayCount }: PayScope,
): DateRange[] {
  const ranges: DateRange[] = [];
  for (const date of [...new Set(dates)].sort()) {
    const { from } = getWeekRange(date, weekStartDay);
    const { to } = getWeekRange(
      addDays(date, turnaroundDayCount),
      weekStartDay,
    );
    const last = ranges.at(-1);
    if (last && from <= addDays(last.to, 1)) {
      last.to = to;
    } else {
      ranges.push({ from, to });
    }
  }
  return ranges;
}

/** Prices every week that a change on one of `dates` can affect. */
export function priceWeeks(
  reader: Reader,
  dates: ProjectDate[],
  ignoredInvoiceId?: string,
): PricedWeeks[] {
  const datesByProject = groupBy(dates, date => date.projectId);
  return [...datesByProject].flatMap(([projectId, projectDates]) => {
    const scope = loadPayScope(reader, projectId);
    const workDates = projectDates.map(date => date.workDate);
    return listAffectedWeeks(workDates, scope).map(weeks => {
      const work = loadProjectWork(reader, scope, weeks, ignoredInvoiceId);
      const days = priceProject(work).filter(day => day.date >= weeks.from);
      return { projectId, weeks, days };
    });
  });
}
