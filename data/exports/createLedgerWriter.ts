import { sumBy } from '../../utils/arithmetic';
import { groupBy, sortBy } from '../../utils/collections';
import { formatDecimal } from '../format/decimal';
import { listPaidHistory } from './bankTransactions';
import { formatPlainAmount, toSingleLine } from './csv';
import { INVOICE_LINE_LABELS } from './labels';

import type {
  ExportOptions,
  ExportRecords,
  ExportWriter,
  ExportedInvoice,
  ExportedPayment,
} from './types';
import type { CalendarDate } from '../../models/time';

const BANK = 'assets:bank';

type Posting = [account: string, amount: number];
type Transaction = {
  date: CalendarDate;
  description: string;
  postings: Posting[];
};

/** In a journal `;` starts a comment, `|` a note and `:` a subaccount. */
function removeSyntax(text: string): string {
  return toSingleLine(text.replace(/[;|:]/g, ' '));
}

function getClientAccount(parent: string, clientName: string): string {
  return `${parent}:${removeSyntax(clientName) || 'unknown client'}`;
}

function postReceivable(clientName: string, amount: number): Posting {
  return [getClientAccount('assets:receivable', clientName), amount];
}

function postInvoice({
  number,
  client,
  content,
}: ExportedInvoice): Transaction {
  return {
    date: content.issueDate,
    description: `Invoice ${number} to ${client.name}`,
    postings: [
      postReceivable(client.name, content.total),
      ...content.lines.map(({ kind, amount }): Posting => [
        `income:${INVOICE_LINE_LABELS[kind].toLowerCase()}`,
        -amount,
      ]),
      ['income:discounts', content.discount],
      ['liabilities:sales tax', -content.salesTax],
    ],
  };
}

function postPayment(payment: ExportedPayment): Transaction {
  const { record, clientName, invoiceNumber, applied } = payment;
  return {
    date: record.date,
    description: `Payment of invoice ${invoiceNumber ?? ''} from ${clientName}`,
    postings: [
      [record.method === 'cash' ? 'assets:cash' : BANK, record.amount],
      postReceivable(clientName, -applied),
      [
        getClientAccount('liabilities:overpayments', clientName),
        applied - record.amount,
      ],
    ],
  };
}

function postOpeningBalances({
  range,
  openingReceivables,
}: ExportOptions): Transaction {
  const receivables = openingReceivables.map(({ clientName, amount }) =>
    postReceivable(clientName, amount),
  );
  return {
    date: range.from,
    description: 'Opening receivables',
    postings: [
      ...receivables,
      ['equity:opening balances', -sumBy(receivables, ([, amount]) => amount)],
    ],
  };
}

function postTransfer(
  debit: string,
  credit: string,
  amount: number,
): Posting[] {
  return [
    [debit, amount],
    [credit, -amount],
  ];
}

function listTransactions(records: ExportRecords): Transaction[] {
  return [
    ...records.issuedInvoices.map(postInvoice),
    ...records.payments.map(postPayment),
    ...listPaidHistory(records).map(({ date, payee, amount }) => ({
      date,
      description: `Imported history for ${payee}`,
      postings: postTransfer(BANK, 'income:imported hours', amount),
    })),
    ...records.expenses.map(({ record }) => ({
      date: record.date,
      description: `Expense ${record.merchant}`,
      postings: postTransfer(
        `expenses:${record.category}`,
        BANK,
        record.amount,
      ),
    })),
    // The standard rate is an allowance for the owner's car, so no cash moves.
    ...records.trips.map(({ record: { date, purpose, mileage } }) => ({
      date,
      description: `Trip of ${formatDecimal(mileage.milesTenths, 1)} miles ${purpose}`,
      postings: postTransfer(
        'expenses:mileage',
        'equity:owner vehicle',
        mileage.amount,
      ),
    })),
  ];
}

/** Returns one posting per account, without those that sum to zero. */
function combinePostings(postings: Posting[]): Posting[] {
  return [...groupBy(postings, ([account]) => account)]
    .map(([account, group]): Posting => [
      account,
      sumBy(group, ([, amount]) => amount),
    ])
    .filter(([, amount]) => amount !== 0);
}

/** Returns no text for a transaction that moves nothing. */
function formatTransaction(
  { date, description, postings }: Transaction,
  currency: string,
): string {
  const lines = combinePostings(postings).map(
    ([account, amount]) =>
      `    ${account}  ${formatPlainAmount(amount, currency)} ${currency}\n`,
  );
  return lines.length > 0
    ? `\n${date} ${removeSyntax(description)}\n${lines.join('')}`
    : '';
}

/** An hledger journal on the accrual basis. */
export function createLedgerWriter(options: ExportOptions): ExportWriter {
  const { currency } = options;
  return {
    header: `decimal-mark .\n${formatTransaction(postOpeningBalances(options), currency)}`,
    formatRecords: records =>
      sortBy(listTransactions(records), ({ date }) => date).map(
        transaction => ({
          text: formatTransaction(transaction, currency),
          rowCount: 1,
        }),
      ),
  };
}
