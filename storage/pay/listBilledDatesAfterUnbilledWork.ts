import type { PayScope } from './loadProjectWork';
import type { CalendarDate } from '../../models/time';
import type { Reader } from '../database/types';

const SELECT_DATES = `select billed.workDate, min(billed.invoiceId)
  from "payLines" as unbilled cross join "billedPayLines" as billed
  where unbilled.isUnbilled = 1 and unbilled.projectId = ?
    and billed.projectId = unbilled.projectId
    and billed.workDate > unbilled.workDate
    and billed.workDate <= date(unbilled.workDate, ?)
  group by billed.workDate`;

/** The billed dates that follow unbilled work closely enough to be a short turnaround. */
export function listBilledDatesAfterUnbilledWork(
  { executeSql }: Reader,
  { projectId, turnaroundDayCount }: PayScope,
): { workDate: CalendarDate; invoiceId: string }[] {
  const parameters = [projectId, `+${turnaroundDayCount} days`];
  return executeSql(SELECT_DATES, parameters).rows.map(
    ([workDate, invoiceId]) => ({
      workDate: String(workDate),
      invoiceId: String(invoiceId),
    }),
  );
}
