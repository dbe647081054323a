import { priceProject } from '../../data/pay/priceProject';
import {
  loadPayScope,
  loadProjectWork,
} from '../../storage/pay/loadProjectWork';
import { getWeekRange } from '../../utils/calendarDate';
import type { PricedLine, PricedWorkDate } from '../../data/pay/types';
import type { TimeEntry } from '../../models/records/timeEntry';
import type { Context } from '../context';

/** Prices the work date of `entry` as if `entry` were saved. */
export function previewWorkDate(
  { database }: Context,
  entry: TimeEntry,
): PricedWorkDate {
  const { workDate } = entry.shift;
  const scope = loadPayScope(database, entry.projectId);
  const week = getWeekRange(workDate, scope.weekStartDay);
  const work = loadProjectWork(database, scope, week);
  const entries = [...work.entries.filter(({ id }) => id !== entry.id), entry];
  const day = priceProject({ ...work, entries }).find(
    ({ date }) => date === workDate,
  );
  if (!day) {
    throw new Error(`priceProject returned no work date ${workDate}`);
  }
  return day;
}

/** The lines that an unsaved, edited or running entry would get. */
export function previewEntryPay(
  context: Context,
  entry: TimeEntry,
): PricedLine[] {
  return previewWorkDate(context, entry).lines.filter(
    line => line.entryId === entry.id,
  );
}
