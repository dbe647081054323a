import { getInvoiceContent } from '../../data/invoices/getInvoiceContent';
import { updateMisbilledDates } from '../sync/misbilledDates';
import { billedPayLines, payLines } from '../tables/payTables';
import { misbilledDates } from '../tables/syncTables';
import { findStaleDates, listBillingChanges } from './findStaleDates';
import { priceWeeks } from './priceWeeks';
import type { DerivedIndex } from '../database/types';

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
];
const INSERT_LINES = `insert into "payLines" (${LINE_COLUMNS.join()})
  select ${LINE_COLUMNS.map(name => `value ->> '${name}'`).join()} from json_each(?)`;
const DELETE_LINES =
  'delete from "payLines" where projectId = ? and workDate between ? and ?';
const INSERT_BILLED_LINES = `insert into "billedPayLines" (invoiceId, entryId, projectId, workDate, line)
  select ?, value ->> 'entryId', value ->> 'projectId', value ->> 'workDate', value from json_each(?)`;
const DELETE_BILLED_LINES = 'delete from "billedPayLines" where invoiceId = ?';

const billedPayLineIndex: DerivedIndex = {
  tables: [billedPayLines],
  update: ({ executeSql }, changes) => {
    for (const { before, after } of listBillingChanges(changes)) {
      if (before) {
        executeSql(DELETE_BILLED_LINES, [before.id]);
      }
      if (after && !after.isVoid) {
        const content = getInvoiceContent(after);
        const recordIds = new Set(content.recordIds);
        const lines = content.payLines.filter(it => recordIds.has(it.entryId));
        executeSql(INSERT_BILLED_LINES, [after.id, JSON.stringify(lines)]);
      }
    }
  },
};

const payLineIndex: DerivedIndex = {
  tables: [payLines, misbilledDates],
  update: (transaction, changes) => {
    const staleDates = findStaleDates(transaction, changes);
    const { executeSql } = transaction;
    for (const { projectId, weeks, lines } of priceWeeks(
      transaction,
      staleDates,
    )) {
      executeSql(DELETE_LINES, [projectId, weeks.from, weeks.to]);
      executeSql(INSERT_LINES, [JSON.stringify(lines)]);
    }
    updateMisbilledDates(transaction, staleDates);
  },
};

export const PAY_INDEXES: DerivedIndex[] = [billedPayLineIndex, payLineIndex];
