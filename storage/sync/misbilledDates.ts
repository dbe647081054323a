import { hasRepeatedCharge } from '../../data/sync/hasRepeatedCharge';
import { sumBy } from '../../utils/arithmetic';
import { groupBy } from '../../utils/collections';
import { getRecord } from '../records';
import { misbilledDates } from '../tables/syncTables';
import type { WorkDateShare } from '../../data/sync/hasRepeatedCharge';
import type { PayLine } from '../../models/payLine';
import type { PerDiemDay } from '../../models/perDiem';
import type { Invoice } from '../../models/records/invoice';
import type { Reader, Transaction } from '../database/types';
import type { PricedWeeks, ProjectDate } from '../pay/priceWeeks';

export type MisbilledDate = {
  /** In id order. */
  invoices: Invoice[];
  entryIds: string[];
};

// Of two invoices that bill one entry, only the lower id counts, as in pricing.
const SELECT_LINES = `select invoiceId, line from "billedPayLines" as billed
  where projectId = ? and workDate = ? and invoiceId =
    (select min(invoiceId) from "billedPayLines" where recordId = billed.recordId)
  order by invoiceId, rowid`;
const SELECT_PER_DIEM_DAYS =
  'select perDiemDaysJson from "invoices" where id = ?';
const IN_RANGE = 'projectId = ? and workDate between ? and ?';
const SELECT_SHARED_DATES = `select workDate from "billedPayLines" where ${IN_RANGE}
  group by workDate having min(invoiceId) != max(invoiceId)`;
const DELETE_DATES = `delete from "misbilledDates" where ${IN_RANGE}`;
const INSERT_DATE =
  'insert into "misbilledDates" (projectId, workDate) values (?, ?)';

function listShares(
  { executeSql }: Reader,
  { projectId, workDate }: ProjectDate,
): (WorkDateShare & { invoiceId: string })[] {
  const { rows } = executeSql(SELECT_LINES, [projectId, workDate]);
  return [...groupBy(rows, ([id]) => String(id))].map(
    ([invoiceId, invoiceRows]) => {
      const perDiemDays = executeSql(SELECT_PER_DIEM_DAYS, [invoiceId])
        .rows.flatMap(([json]) => JSON.parse(String(json)) as PerDiemDay[])
        .filter(
          day => day.projectId === projectId && day.workDate === workDate,
        );
      return {
        invoiceId,
        lines: invoiceRows.map(
          ([, json]) => JSON.parse(String(json)) as PayLine,
        ),
        perDiemPercent: sumBy(perDiemDays, day => day.percent),
      };
    },
  );
}

/** Checks the dates of `weeks` that several invoices bill. */
export function updateMisbilledDates(
  transaction: Transaction,
  { projectId, weeks, days }: PricedWeeks,
): void {
  const { executeSql } = transaction;
  const parameters = [projectId, weeks.from, weeks.to];
  executeSql(DELETE_DATES, parameters);
  const sharedDates = new Set(
    executeSql(SELECT_SHARED_DATES, parameters).rows.flat(),
  );
  for (const day of days.filter(({ date }) => sharedDates.has(date))) {
    const shares = listShares(transaction, { projectId, workDate: day.date });
    // Lower terms alone repeat no charge, so the billed rules must agree.
    if ([day, ...day.billedDays].every(it => hasRepeatedCharge(it, shares))) {
      executeSql(INSERT_DATE, [projectId, day.date]);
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
    .map(date => {
      const shares = listShares(reader, date);
      const lines = shares.flatMap(share => share.lines);
      return {
        invoices: shares.map(({ invoiceId }) =>
          getRecord(reader, 'invoices', invoiceId),
        ),
        entryIds: [...new Set(lines.map(line => line.entryId))],
      };
    });
}
