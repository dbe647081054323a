import { getInvoiceContent } from '../../data/invoices/getInvoiceContent';
import { getBilledRecordId } from '../../data/pay/billing';
import { groupBy, splitIntoChunks } from '../../utils/collections';
import { forEachInSteps } from '../../utils/steps';
import { updateMisbilledDates } from '../sync/misbilledDates';
import { billedPayLines, payLines } from '../tables/payTables';
import { misbilledDates } from '../tables/syncTables';
import { findStaleDates, listBillingChanges } from './findStaleDates';
import { priceWeeks } from './priceWeeks';
import type { ProjectDate } from './priceWeeks';
import type { DerivedIndex, Transaction } from '../database/types';

const LINE_COLUMNS = [
  'entryId',
  'projectId',
  'workDate',
  'kind',
  'workedMinutes',
  'unit',
  'quantity',
  'rate',
  'amount',
  'isUnbilled',
] as const;
const INSERT_LINES = `insert into "payLines" (${LINE_COLUMNS.join()})
  select ${LINE_COLUMNS.map((_, index) => `value ->> ${index}`).join()} from json_each(?)`;
const DELETE_LINES =
  'delete from "payLines" where projectId = ? and workDate between ? and ?';
const INSERT_BILLED_LINES = `insert into "billedPayLines" (invoiceId, recordId, projectId, workDate, line)
  select ?, coalesce(value ->> 'adjustmentId', value ->> 'entryId'), value ->> 'projectId', value ->> 'workDate', value from json_each(?)`;
const DELETE_BILLED_LINES = 'delete from "billedPayLines" where invoiceId = ?';

const billedPayLineIndex: DerivedIndex = {
  tables: [billedPayLines],
  update: ({ executeSql }, changes) =>
    forEachInSteps(listBillingChanges(changes), ({ before, after }) => {
      if (before) {
        executeSql(DELETE_BILLED_LINES, [before.id]);
      }
      if (after && !after.isVoid) {
        const content = getInvoiceContent(after);
        const recordIds = new Set(content.recordIds);
        const lines = content.payLines.filter(it =>
          recordIds.has(getBilledRecordId(it)),
        );
        executeSql(INSERT_BILLED_LINES, [after.id, JSON.stringify(lines)]);
      }
    }),
};

/** Bounds the work of one step. A week that spans two batches is priced in both. */
const DATES_PER_BATCH = 60;

function splitIntoBatches(dates: ProjectDate[]): ProjectDate[][] {
  return [...groupBy(dates, it => it.projectId)].flatMap(
    ([projectId, projectDates]) => {
      const workDates = [
        ...new Set(projectDates.map(it => it.workDate)),
      ].sort();
      return splitIntoChunks(
        workDates.map(workDate => ({ projectId, workDate })),
        DATES_PER_BATCH,
      );
    },
  );
}

function updatePayLines(transaction: Transaction, dates: ProjectDate[]): void {
  const { executeSql } = transaction;
  for (const pricedWeeks of priceWeeks(transaction, dates)) {
    const { projectId, weeks, days } = pricedWeeks;
    const rows = days
      .flatMap(day => day.lines)
      .map(line => LINE_COLUMNS.map(name => line[name]));
    executeSql(DELETE_LINES, [projectId, weeks.from, weeks.to]);
    executeSql(INSERT_LINES, [JSON.stringify(rows)]);
    updateMisbilledDates(transaction, pricedWeeks);
  }
}

const payLineIndex: DerivedIndex = {
  tables: [payLines, misbilledDates],
  update: (transaction, changes) =>
    forEachInSteps(
      splitIntoBatches(findStaleDates(transaction, changes)),
      dates => updatePayLines(transaction, dates),
    ),
};

export const PAY_INDEXES: DerivedIndex[] = [billedPayLineIndex, payLineIndex];
