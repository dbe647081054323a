import { groupBy, sortBy, splitIntoChunks } from '../../utils/collections';
import { sumAmounts } from '../money/arithmetic';
import {
  formatCsv,
  formatPlainAmount,
  formatUsDate,
  toAmountCell,
  toSingleLine,
} from './csv';
import { formatIdentifier } from './labels';

import type { Column } from './csv';
import type { ExportData } from './types';
import type { CalendarDate } from '../../models/time';

const QUICKBOOKS_ROW_LIMIT = 1000;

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
export function listPaidHistory({ entries }: ExportData): BankTransaction[] {
  const groups = groupBy(
    entries.filter(({ record }) => record.imported?.status === 'paid'),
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

function listBankTransactions(data: ExportData): BankTransaction[] {
  const payments = data.payments.map(
    ({ record, clientName, invoiceNumber }) => ({
      date: record.date,
      amount: record.amount,
      payee: clientName,
      memo: invoiceNumber ? `Payment of invoice ${invoiceNumber}` : 'Payment',
      invoiceNumber,
      category: 'Income',
    }),
  );
  const expenses = data.expenses.map(({ record, projectName }) => ({
    date: record.date,
    amount: -record.amount,
    payee: record.merchant || formatIdentifier(record.category),
    memo: projectName,
    invoiceNumber: null,
    category: formatIdentifier(record.category),
  }));
  return sortBy<BankTransaction>(
    [...payments, ...listPaidHistory(data), ...expenses],
    ({ date }) => date,
  );
}

export function formatQuickBooksBankCsvs(data: ExportData): string[] {
  const columns: Column<BankTransaction>[] = [
    ['Date', ({ date }) => formatUsDate(date)],
    [
      'Description',
      ({ payee, memo }) =>
        toSingleLine([payee, memo].filter(Boolean).join(' - ')),
    ],
    ['Amount', ({ amount }) => toAmountCell(amount, data.currency)],
  ];
  // The limit counts the header row.
  return splitIntoChunks(
    listBankTransactions(data),
    QUICKBOOKS_ROW_LIMIT - 1,
  ).map(rows => formatCsv(columns, rows));
}

export function formatQif(data: ExportData): string {
  const lines = listBankTransactions(data).flatMap(transaction => [
    ...Object.entries({
      D: formatUsDate(transaction.date),
      T: formatPlainAmount(transaction.amount, data.currency),
      N: String(transaction.invoiceNumber ?? ''),
      P: toSingleLine(transaction.payee),
      M: toSingleLine(transaction.memo),
      L: transaction.category,
    })
      .filter(([, value]) => value !== '')
      .map(([code, value]) => code + value),
    '^',
  ]);
  return `${['!Type:Bank', ...lines].join('\n')}\n`;
}
