import { sumBy } from '../../utils/arithmetic';
import { groupBy, sortBy } from '../../utils/collections';
import { formatDecimal } from '../format/decimal';
import { listPaidHistory } from './bankTransactions';
import { formatPlainAmount, toSingleLine } from './csv';
import { INVOICE_LINE_LABELS } from './labels';

import type { ExportData, ExportedInvoice, ExportedPayment } from './types';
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

function postOpeningBalances(data: ExportData): Transaction {
  const receivables = [
    ...data.earlierInvoices
      .filter(({ isIssued }) => isIssued)
      .map(({ client, content }) => postReceivable(client.name, content.total)),
    ...data.earlierPayments.map(({ clientName, applied }) =>
      postReceivable(clientName, -applied),
    ),
  ];
  return {
    date: data.range.from,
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

function listTransactions(data: ExportData): Transaction[] {
  return [
    postOpeningBalances(data),
    ...data.invoices.filter(({ isIssued }) => isIssued).map(postInvoice),
    ...data.payments.map(postPayment),
    ...listPaidHistory(data).map(({ date, payee, amount }) => ({
      date,
      description: `Imported history for ${payee}`,
      postings: postTransfer(BANK, 'income:imported hours', amount),
    })),
    ...data.expenses.map(({ record }) => ({
      date: record.date,
      description: `Expense ${record.merchant}`,
      postings: postTransfer(
        `expenses:${record.category}`,
        BANK,
        record.amount,
      ),
    })),
    // The standard rate is an allowance for the owner's car, so no cash moves.
    ...data.trips.map(({ record: { date, purpose, mileage } }) => ({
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

/** An hledger journal on the accrual basis. */
export function formatLedger(data: ExportData): string {
  const { currency } = data;
  const blocks = sortBy(listTransactions(data), ({ date }) => date).flatMap(
    ({ date, description, postings }) => {
      const lines = combinePostings(postings).map(
        ([account, amount]) =>
          `    ${account}  ${formatPlainAmount(amount, currency)} ${currency}`,
      );
      return lines.length > 0
        ? [`${date} ${removeSyntax(description)}`, ...lines].join('\n')
        : [];
    },
  );
  return `${['decimal-mark .', ...blocks].join('\n\n')}\n`;
}
