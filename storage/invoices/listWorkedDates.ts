import type { CalendarDate, DateRange } from '../../models/time';
import type { Reader } from '../database/types';

// Entries that take no part in pay rules have an `imported` line or a rate of zero.
const SELECT_DATES = `select distinct workDate from "payLines"
  where projectId = ? and workDate between ? and ? and kind != 'imported' and rate > 0`;

/** The dates in the range that pay rules price, billed or not. */
export function listWorkedDates(
  { executeSql }: Reader,
  projectId: string,
  { from, to }: DateRange,
): CalendarDate[] {
  return executeSql(SELECT_DATES, [projectId, from, to]).rows.map(([date]) =>
    String(date),
  );
}
