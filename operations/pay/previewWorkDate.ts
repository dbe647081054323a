import { getDayRules } from '../../data/pay/getDayRules';
import { priceProject } from '../../data/pay/priceProject';
import {
  loadPayScope,
  loadProjectWork,
} from '../../storage/pay/loadProjectWork';
import { getWorkDay } from '../../storage/pay/workDays';
import { getWeekRange } from '../../utils/calendarDate';
import type { PricedWorkDate } from '../../data/pay/types';
import type { TimeEntry } from '../../models/records/timeEntry';
import type { WorkDayChanges } from '../../models/records/workDay';
import type { Context } from '../context';

/** Prices the work date of `entry` as if `entry` and `workDayChanges` were saved. */
export function previewWorkDate(
  { database }: Context,
  entry: TimeEntry,
  workDayChanges: WorkDayChanges = {},
): PricedWorkDate {
  const { projectId } = entry;
  const { workDate } = entry.shift;
  const scope = loadPayScope(database, projectId);
  const week = getWeekRange(workDate, scope.weekStartDay);
  const work = loadProjectWork(database, scope, week);
  const entries = [...work.entries.filter(({ id }) => id !== entry.id), entry];
  const workDay = {
    ...getWorkDay(database, { projectId, workDate }),
    ...workDayChanges,
  };
  const getRules = (date: string) =>
    date === workDate
      ? getDayRules(scope.history, date, workDay)
      : work.getRules(date);
  const day = priceProject({ ...work, entries, getRules }).find(
    ({ date }) => date === workDate,
  );
  if (!day) {
    throw new Error(`priceProject returned no work date ${workDate}`);
  }
  return day;
}
