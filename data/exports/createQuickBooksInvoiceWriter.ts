import { countDaysBetween } from '../../utils/calendarDate';
import { AppError } from '../errors/AppError';
import {
  QUICKBOOKS_ROW_LIMIT,
  createCsvWriter,
  formatUsDate,
  toAmountCell,
  toDecimalCell,
  toSingleLine,
} from './csv';
import { deductNegativeRows } from './deductNegativeRows';
import { createFlatRow, listAccountingRows } from './listAccountingRows';

import type { Column } from './csv';
import type { AccountingRow } from './listAccountingRows';
import type { ExportOptions, ExportWriter, ExportedInvoice } from './types';

const INVOICE_LIMIT = 100;

function formatTerms({ content }: ExportedInvoice): string {
  const dayCount = countDaysBetween(content.issueDate, content.dueDate);
  return dayCount > 0 ? `Net ${dayCount}` : 'Due on receipt';
}

function listRows(invoice: ExportedInvoice, currency: string): AccountingRow[] {
  const { salesTax } = invoice.content;
  const taxRows =
    salesTax === 0 ? [] : [createFlatRow(invoice, 'Sales tax', salesTax)];
  // QuickBooks' invoice import refuses a negative row.
  const rows = deductNegativeRows(
    [...listAccountingRows(invoice, currency), ...taxRows],
    currency,
  );
  if (rows.length > QUICKBOOKS_ROW_LIMIT) {
    throw new AppError(
      'exportInvoiceTooLong',
      `an invoice must have at most ${QUICKBOOKS_ROW_LIMIT} rows; received ${rows.length}`,
      { invoiceNumber: invoice.number, rowLimit: QUICKBOOKS_ROW_LIMIT },
    );
  }
  return rows;
}

export function createQuickBooksInvoiceWriter({
  currency,
}: ExportOptions): ExportWriter {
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
  return {
    ...createCsvWriter(columns, ({ issuedInvoices }) =>
      issuedInvoices.map(invoice => listRows(invoice, currency)),
    ),
    limits: { blockCount: INVOICE_LIMIT, rowCount: QUICKBOOKS_ROW_LIMIT },
  };
}
