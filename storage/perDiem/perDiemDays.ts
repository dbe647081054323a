import { and, between, eq, not } from 'drizzle-orm';
import { isOneOf } from '../sqlExpressions';
import { timeEntries } from '../tables/timeTables';
import type { PerDiemDay } from '../../models/perDiem';
import type { TimeEntry } from '../../models/records/timeEntry';
import type { CalendarDate, DateRange } from '../../models/time';
import type { Reader } from '../database/types';

export function listPerDiemEntries(
  { orm }: Reader,
  projectId: string,
  { from, to }: DateRange,
  excludedDates: CalendarDate[],
): TimeEntry[] {
  return orm
    .select({ record: timeEntries.record })
    .from(timeEntries)
    .where(
      and(
        eq(timeEntries.projectId, projectId),
        between(timeEntries.workDate, from, to),
        not(isOneOf(timeEntries.workDate, excludedDates)),
        eq(timeEntries.hasPerDiem, true),
      ),
    )
    .all()
    .map(({ record }) => record);
}

const BILLED_DAYS_SQL = `
  select day.value
  from "invoices", json_each(perDiemDaysJson) as day
  where invoices.id is not ? and invoices.id in (
    select invoiceId
    from "timeEntries" join "billedRecords" on recordId = timeEntries.id
    where projectId = ? and workDate between ? and ?
  )`;

/** Reads the non-void invoices that bill an entry of the project in the date range. */
export function listBilledPerDiemDays(
  { executeSql }: Reader,
  projectId: string,
  { from, to }: DateRange,
  excludedInvoiceId: string | null,
): PerDiemDay[] {
  return executeSql(BILLED_DAYS_SQL, [excludedInvoiceId, projectId, from, to])
    .rows.map(([json]) => JSON.parse(String(json)) as PerDiemDay)
    .filter(day => day.projectId === projectId);
}
