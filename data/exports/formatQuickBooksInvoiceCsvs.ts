import { countDaysBetween } from '../../utils/calendarDate';
import { AppError } from '../errors/AppError';
import {
  formatCsv,
  formatUsDate,
  toAmountCell,
  toDecimalCell,
  toSingleLine,
} from './csv';
import { createFlatRow, listAccountingRows } from './listAccountingRows';

import type { Column } from './csv';
import type { AccountingRow } from './listAccountingRows';
import type { ExportData, ExportedInvoice } from './types';

const INVOICE_LIMIT = 100;
/** QuickBooks takes 1,000 rows, of which one is the header. */
const ROW_LIMIT = 999;

function formatTerms({ content }: ExportedInvoice): string {
  const dayCount = countDaysBetween(content.issueDate, content.dueDate);
  return dayCount > 0 ? `Net ${dayCount}` : 'Due on receipt';
}

function listRows(invoice: ExportedInvoice, currency: string): AccountingRow[] {
  const { salesTax } = invoice.content;
  const rows = listAccountingRows(invoice, currency);
  if (salesTax !== 0) {
    rows.push(createFlatRow(invoice, 'Sales tax', salesTax));
  }
  if (rows.length > ROW_LIMIT) {
    throw new AppError(
      'exportInvoiceTooLong',
      `an invoice must have at most ${ROW_LIMIT} rows; received ${rows.length}`,
      { invoiceNumber: invoice.number, rowLimit: ROW_LIMIT },
    );
  }
  return rows;
}

/** Fills each file up to the limits, and never splits an invoice. */
function splitIntoFiles(rowsByInvoice: AccountingRow[][]): AccountingRow[][] {
  const files: { rows: AccountingRow[]; invoiceCount: number }[] = [];
  for (const rows of rowsByInvoice) {
    const file = files.at(-1);
    if (
      file &&
      file.invoiceCount < INVOICE_LIMIT &&
      file.rows.length + rows.length <= ROW_LIMIT
    ) {
      file.rows.push(...rows);
      file.invoiceCount += 1;
    } else {
      files.push({ rows: [...rows], invoiceCount: 1 });
    }
  }
  return files.map(file => file.rows);
}

export function formatQuickBooksInvoiceCsvs({
  invoices,
  currency,
}: ExportData): string[] {
  const columns: Column<AccountingRow>[] = [
    ['*InvoiceNo', ({ source }) => source.number],
    ['*Customer', ({ source }) => toSingleLine(source.client.name)],
    ['*InvoiceDate', ({ source }) => formatUsDate(source.content.issueDate)],
    ['*DueDate', ({ source }) => formatUsDate(source.content.dueDate)],
    ['Terms', ({ source }) => formatTerms(source)],
    ['Location', () => null],
    [
      'Memo',
      ({ source: { content } }) =>
        content.poNumber && `PO ${toSingleLine(content.poNumber)}`,
    ],
    ['Item(Product/Service)', row => row.item],
    ['ItemDescription', row => row.description],
    ['ItemQuantity', row => toDecimalCell(row.quantityHundredths, 2)],
    ['ItemRate', row => toAmountCell(row.unitAmount, currency)],
    ['*ItemAmount', row => toAmountCell(row.amount, currency)],
    ['Service Date', row => row.serviceDate && formatUsDate(row.serviceDate)],
  ];
  return splitIntoFiles(
    invoices
      .filter(({ isIssued }) => isIssued)
      .map(invoice => listRows(invoice, currency)),
  ).map(rows => formatCsv(columns, rows));
}
