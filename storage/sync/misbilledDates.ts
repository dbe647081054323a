import { getInvoiceContent } from '../../data/invoices/getInvoiceContent';
import { priceProject } from '../../data/pay/priceProject';
import { hasRepeatedCharge } from '../../data/sync/hasRepeatedCharge';
import { sumBy } from '../../utils/arithmetic';
import { addDays, getWeekRange } from '../../utils/calendarDate';
import { groupBy } from '../../utils/collections';
import { loadPayScope, loadProjectWork } from '../pay/loadProjectWork';
import { getRecord } from '../records';
import { misbilledDates } from '../tables/syncTables';
import type { WorkDateShare } from '../../data/sync/hasRepeatedCharge';
import type { PayLine } from '../../models/payLine';
import type { Invoice } from '../../models/records/invoice';
import type { Reader, Transaction } from '../database/types';
import type { ProjectDate } from '../pay/priceWeeks';

export type MisbilledDate = {
  /** In id order. */
  invoices: Invoice[];
  entryIds: string[];
};

// Of two invoices that bill one entry, only the lower id counts, as in pricing.
const SELECT_LINES = `select invoiceId, line from "billedPayLines" as billed
  where projectId = ? and workDate = ? and invoiceId =
    (select min(invoiceId) from "billedPayLines" where entryId = billed.entryId)
  order by invoiceId, rowid`;
const IN_DATES =
  'projectId = ? and workDate in (select value from json_each(?))';
const SELECT_SHARED_DATES = `select workDate from "billedPayLines" where ${IN_DATES}
  group by workDate having min(invoiceId) != max(invoiceId)`;
const DELETE_DATES = `delete from "misbilledDates" where ${IN_DATES}`;
const INSERT_DATE =
  'insert into "misbilledDates" (projectId, workDate) values (?, ?)';

function listShares(
  reader: Reader,
  { projectId, workDate }: ProjectDate,
): (WorkDateShare & { invoice: Invoice })[] {
  const { rows } = reader.executeSql(SELECT_LINES, [projectId, workDate]);
  return [...groupBy(rows, ([id]) => String(id))].map(([id, invoiceRows]) => {
    const invoice = getRecord(reader, 'invoices', id);
    const perDiemDays = getInvoiceContent(invoice).perDiemDays.filter(
      day => day.projectId === projectId && day.workDate === workDate,
    );
    return {
      invoice,
      lines: invoiceRows.map(([, json]) => JSON.parse(String(json)) as PayLine),
      perDiemPercent: sumBy(perDiemDays, day => day.percent),
    };
  });
}

function findMisbilledDate(
  reader: Reader,
  date: ProjectDate,
): MisbilledDate | null {
  const scope = loadPayScope(reader, date.projectId);
  const { from } = getWeekRange(date.workDate, scope.weekStartDay);
  const range = { from, to: date.workDate };
  const day = priceProject(loadProjectWork(reader, scope, range)).at(-1);
  const shares = listShares(reader, date);
  if (!day || !hasRepeatedCharge(day, shares)) {
    return null;
  }
  const lines = shares.flatMap(share => share.lines);
  return {
    invoices: shares.map(share => share.invoice),
    entryIds: [...new Set(lines.map(line => line.entryId))],
  };
}

/** Checks `staleDates` again, with the dates whose turnaround follows them. */
export function updateMisbilledDates(
  transaction: Transaction,
  staleDates: ProjectDate[],
): void {
  const { executeSql } = transaction;
  for (const [projectId, dates] of groupBy(staleDates, it => it.projectId)) {
    const { turnaroundDayCount } = loadPayScope(transaction, projectId);
    const workDates = [...new Set(dates.map(it => it.workDate))].flatMap(date =>
      Array.from({ length: turnaroundDayCount + 1 }, (_, dayCount) =>
        addDays(date, dayCount),
      ),
    );
    const parameters = [projectId, JSON.stringify(workDates)];
    executeSql(DELETE_DATES, parameters);
    for (const [value] of executeSql(SELECT_SHARED_DATES, parameters).rows) {
      const workDate = String(value);
      if (findMisbilledDate(transaction, { projectId, workDate })) {
        executeSql(INSERT_DATE, [projectId, workDate]);
      }
    }
  }
}

/** Returns the work dates whose invoices repeat a charge. */
export function listMisbilledDates(reader: Reader): MisbilledDate[] {
  return reader.orm
    .select()
    .from(misbilledDates)
    .orderBy(misbilledDates.projectId, misbilledDates.workDate)
    .all()
    .flatMap(date => findMisbilledDate(reader, date) ?? []);
}
