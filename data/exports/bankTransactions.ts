import { groupBy, sortBy } from '../../utils/collections';
import { sumAmounts } from '../money/arithmetic';
import {
  QUICKBOOKS_ROW_LIMIT,
  createCsvWriter,
  formatPlainAmount,
  formatUsDate,
  toAmountCell,
  toSingleLine,
} from './csv';
import { formatIdentifier } from './labels';

import type { Column } from './csv';
import type { ExportOptions, ExportRecords, ExportWriter } from './types';
import type { CalendarDate } from '../../models/time';

/** Money in is positive and money out negative. */
type BankTransaction = {
  date: CalendarDate;
  amount: number;
  payee: string;
  memo: string;
  invoiceNumber: number | null;
  category: string;
};

/** Imported history that was paid is income on its work date: one sum per client and date. */
export function listPaidHistory({
  paidImportedEntries,
}: ExportRecords): BankTransaction[] {
  const groups = groupBy(
    paidImportedEntries,
    ({ record, clientName }) => `${record.shift.workDate} ${clientName}`,
  );
  return [...groups.values()]
    .flatMap(group =>
      group.slice(0, 1).map(({ record, clientName }) => ({
        date: record.shift.workDate,
        amount: sumAmounts(group.flatMap(entry => entry.lines)),
        payee: clientName,
        memo: 'Imported history',
        invoiceNumber: null,
        category: 'Income',
      })),
    )
    .filter(({ amount }) => amount !== 0);
}

function listBankTransactions(records: ExportRecords): BankTransaction[] {
  const payments = records.payments.map(
    ({ record, clientName, invoiceNumber }) => ({
      date: record.date,
      amount: record.amount,
      payee: clientName,
      memo: invoiceNumber ? `Payment of invoice ${invoiceNumber}` : 'Payment',
      invoiceNumber,
      category: 'Income',
    }),
  );
  const expenses = records.expenses.map(({ record, projectName }) => ({
    date: record.date,
    amount: -record.amount,
    payee: record.merchant || formatIdentifier(record.category),
    memo: projectName,
    invoiceNumber: null,
    category: formatIdentifier(record.category),
  }));
  return sortBy<BankTransaction>(
    [...payments, ...listPaidHistory(records), ...expenses],
    ({ date }) => date,
  );
}

export function createQuickBooksBankWriter({
  currency,
}: ExportOptions): ExportWriter {
  const columns: Column<BankTransaction>[] = [
    ['Date', ({ date }) => formatUsDate(date)],
    [
      'Description',
      ({ payee, memo }) =>
        toSingleLine([payee, memo].filter(Boolean).join(' - ')),
    ],
    ['Amount', ({ amount }) => toAmountCell(amount, currency)],
  ];
  return {
    ...createCsvWriter(columns, records =>
      listBankTransactions(records).map(transaction => [transaction]),
    ),
    limits: { blockCount: Infinity, rowCount: QUICKBOOKS_ROW_LIMIT },
  };
}

function formatQifRecord(
  transaction: BankTransaction,
  currency: string,
): string {
  const fields = Object.entries({
    D: formatUsDate(transaction.date),
    T: formatPlainAmount(transaction.amount, currency),
    N: String(transaction.invoiceNumber ?? ''),
    P: toSingleLine(transaction.payee),
    M: toSingleLine(transaction.memo),
    L: transaction.category,
  })
    .filter(([, value]) => value !== '')
    .map(([code, value]) => code + value);
  return `${fields.join('\n')}\n^\n`;
}

export function createQifWriter({ currency }: ExportOptions): ExportWriter {
  return {
    header: '!Type:Bank\n',
    formatRecords: records =>
      listBankTransactions(records).map(transaction => ({
        text: formatQifRecord(transaction, currency),
        rowCount: 1,
      })),
  };
}
