import { getInvoiceState } from '../invoices/invoiceStatus';
import { sumAmounts } from '../money/arithmetic';
import {
  createSpreadsheetWriter,
  formatYesNo,
  toAmountCell,
  toDecimalCell,
  toRateCell,
} from './csv';
import { INVOICE_LINE_LABELS, formatIdentifier } from './labels';

import type { Column } from './csv';
import type {
  ExportOptions,
  ExportRecords,
  ExportWriter,
  ExportedInvoice,
  ExportedPayment,
  NamedRecord,
} from './types';
import type { CalendarDate } from '../../models/time';

function createProjectRecordWriter<Value extends { date: CalendarDate }>(
  listRows: (records: ExportRecords) => NamedRecord<Value>[],
  currency: string,
  recordColumns: Column<Value>[],
): ExportWriter {
  const columns: Column<NamedRecord<Value>>[] = [
    ['Date', ({ record }) => record.date],
    ['Client', row => row.clientName],
    ['Project', row => row.projectName],
    ...recordColumns.map(([header, getCell]): Column<NamedRecord<Value>> => [
      header,
      ({ record }) => getCell(record),
    ]),
    ['Currency', () => currency],
    ['Invoice', row => row.invoiceNumber],
  ];
  return createSpreadsheetWriter(columns, listRows);
}

export function createFlatItemsWriter({
  currency,
}: ExportOptions): ExportWriter {
  return createProjectRecordWriter(({ flatItems }) => flatItems, currency, [
    ['Description', item => item.description],
    ['Quantity', ({ price }) => toDecimalCell(price.quantityHundredths, 2)],
    ['Unit price', ({ price }) => toRateCell(price.unitRate, currency)],
    ['Amount', ({ price }) => toAmountCell(price.amount, currency)],
  ]);
}

export function createExpensesWriter({
  currency,
}: ExportOptions): ExportWriter {
  return createProjectRecordWriter(({ expenses }) => expenses, currency, [
    ['Merchant', expense => expense.merchant],
    ['Category', expense => formatIdentifier(expense.category)],
    ['Reimbursable', expense => formatYesNo(expense.isReimbursable)],
    ['Deductible', expense => formatYesNo(expense.isDeductible)],
    ['Receipt', expense => formatYesNo(expense.imageMediaId !== null)],
    ['Amount', expense => toAmountCell(expense.amount, currency)],
  ]);
}

export function createTripsWriter({ currency }: ExportOptions): ExportWriter {
  return createProjectRecordWriter(({ trips }) => trips, currency, [
    ['Purpose', trip => trip.purpose],
    ['Source', trip => (trip.route ? 'GPS' : 'Manual')],
    ['Reimbursable', trip => formatYesNo(trip.isReimbursable)],
    ['Miles', ({ mileage }) => toDecimalCell(mileage.milesTenths, 1)],
    ['Rate', ({ mileage }) => toRateCell(mileage.ratePerMile, currency)],
    ['Amount', ({ mileage }) => toAmountCell(mileage.amount, currency)],
  ]);
}

export function createInvoicesWriter({
  currency,
  today,
}: ExportOptions): ExportWriter {
  const getState = ({ invoice, paid }: ExportedInvoice) =>
    getInvoiceState(invoice, paid, today);
  const createAmountColumn = (
    header: string,
    getAmount: (row: ExportedInvoice) => number,
  ): Column<ExportedInvoice> => [
    header,
    row => toAmountCell(getAmount(row), currency),
  ];
  const columns: Column<ExportedInvoice>[] = [
    ['Invoice', row => row.number],
    ['Client', row => row.client.name],
    ['Issue date', ({ content }) => content.issueDate],
    ['Due date', ({ content }) => content.dueDate],
    ['PO number', ({ content }) => content.poNumber],
    ['Status', row => formatIdentifier(getState(row).status)],
    ['Days overdue', row => getState(row).overdueDayCount],
    ...Object.entries(INVOICE_LINE_LABELS).map(([kind, label]) =>
      createAmountColumn(label, ({ content }) =>
        sumAmounts(content.lines.filter(line => line.kind === kind)),
      ),
    ),
    createAmountColumn('Subtotal', ({ content }) => content.subtotal),
    createAmountColumn('Discount', ({ content }) => content.discount),
    createAmountColumn('Sales tax', ({ content }) => content.salesTax),
    createAmountColumn('Total', ({ content }) => content.total),
    createAmountColumn('Paid', row => row.paid),
    // Nothing is owed on a draft, so the column sums to the receivables.
    createAmountColumn('Balance', row =>
      row.isIssued ? getState(row).balance : 0,
    ),
    ['Currency', () => currency],
  ];
  return createSpreadsheetWriter(columns, ({ invoices }) => invoices);
}

export function createPaymentsWriter({
  currency,
}: ExportOptions): ExportWriter {
  const columns: Column<ExportedPayment>[] = [
    ['Date', ({ record }) => record.date],
    ['Invoice', payment => payment.invoiceNumber],
    ['Client', payment => payment.clientName],
    ['Method', ({ record }) => formatIdentifier(record.method)],
    ['Amount', ({ record }) => toAmountCell(record.amount, currency)],
    ['Currency', () => currency],
  ];
  return createSpreadsheetWriter(columns, ({ payments }) => payments);
}
