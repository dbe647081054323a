import { sumBy } from '../../utils/arithmetic';
import {
  createQifWriter,
  createQuickBooksBankWriter,
} from './bankTransactions';
import { createCalendarWriter } from './createCalendarWriter';
import { createEntriesWriter } from './createEntriesWriter';
import { createLedgerWriter } from './createLedgerWriter';
import { createQuickBooksInvoiceWriter } from './createQuickBooksInvoiceWriter';
import { createXeroWriter } from './createXeroWriter';
import {
  createExpensesWriter,
  createFlatItemsWriter,
  createInvoicesWriter,
  createPaymentsWriter,
  createTripsWriter,
} from './recordWriters';

import type {
  ExportCounts,
  ExportOptions,
  ExportSource,
  ExportWriter,
} from './types';

export const MIME_TYPES = {
  csv: 'text/csv',
  journal: 'text/plain',
  qif: 'application/qif',
  ics: 'text/calendar',
  zip: 'application/zip',
};

type FormatDefinition = {
  extension: keyof typeof MIME_TYPES;
  /** The records that the format holds. With none of them there is nothing to export. */
  sources: ExportSource[];
  createWriter: (options: ExportOptions) => ExportWriter;
};

const BANK_SOURCES: ExportSource[] = [
  'payments',
  'paidImportedEntries',
  'expenses',
];

/** Each key is also part of the file name. */
export const EXPORT_FORMATS = {
  entries: {
    extension: 'csv',
    sources: ['entries'],
    createWriter: createEntriesWriter,
  },
  'flat-items': {
    extension: 'csv',
    sources: ['flatItems'],
    createWriter: createFlatItemsWriter,
  },
  expenses: {
    extension: 'csv',
    sources: ['expenses'],
    createWriter: createExpensesWriter,
  },
  mileage: {
    extension: 'csv',
    sources: ['trips'],
    createWriter: createTripsWriter,
  },
  invoices: {
    extension: 'csv',
    sources: ['invoices'],
    createWriter: createInvoicesWriter,
  },
  payments: {
    extension: 'csv',
    sources: ['payments'],
    createWriter: createPaymentsWriter,
  },
  ledger: {
    extension: 'journal',
    sources: [...BANK_SOURCES, 'issuedInvoices', 'trips'],
    createWriter: createLedgerWriter,
  },
  'quickbooks-invoices': {
    extension: 'csv',
    sources: ['issuedInvoices'],
    createWriter: createQuickBooksInvoiceWriter,
  },
  'quickbooks-bank': {
    extension: 'csv',
    sources: BANK_SOURCES,
    createWriter: createQuickBooksBankWriter,
  },
  'xero-invoices': {
    extension: 'csv',
    sources: ['issuedInvoices'],
    createWriter: createXeroWriter,
  },
  transactions: {
    extension: 'qif',
    sources: BANK_SOURCES,
    createWriter: createQifWriter,
  },
  calendar: {
    extension: 'ics',
    sources: ['entries'],
    createWriter: createCalendarWriter,
  },
} satisfies Record<string, FormatDefinition>;

export type ExportFormat = keyof typeof EXPORT_FORMATS;

export function countExportedRecords(
  format: ExportFormat,
  counts: ExportCounts,
): number {
  const { sources }: FormatDefinition = EXPORT_FORMATS[format];
  return sumBy(sources, source => counts[source]);
}
