import { sumBy } from '../../utils/arithmetic';
import { formatQif, formatQuickBooksBankCsvs } from './bankTransactions';
import { formatCalendar } from './formatCalendar';
import { formatEntriesCsv } from './formatEntriesCsv';
import { formatLedger } from './formatLedger';
import { formatQuickBooksInvoiceCsvs } from './formatQuickBooksInvoiceCsvs';
import { formatXeroCsvs } from './formatXeroCsvs';
import {
  formatExpensesCsv,
  formatFlatItemsCsv,
  formatInvoicesCsv,
  formatPaymentsCsv,
  formatTripsCsv,
} from './recordCsvs';

import type { ExportCounts, ExportData, XeroOptions } from './types';

export const MIME_TYPES = {
  csv: 'text/csv',
  journal: 'text/plain',
  qif: 'application/qif',
  ics: 'text/calendar',
  zip: 'application/zip',
};

type Writer = {
  extension: keyof typeof MIME_TYPES;
  /** The records that the format holds. With none of them there is nothing to export. */
  sources: (keyof ExportCounts)[];
  /** Returns several texts when the receiving software limits the size of a file. */
  format: (data: ExportData, xeroOptions: XeroOptions) => string | string[];
};

const BANK_SOURCES: Writer['sources'] = [
  'payments',
  'paidImportedEntries',
  'expenses',
];

/** Each key is also part of the file name. */
export const EXPORT_WRITERS = {
  entries: { extension: 'csv', sources: ['entries'], format: formatEntriesCsv },
  'flat-items': {
    extension: 'csv',
    sources: ['flatItems'],
    format: formatFlatItemsCsv,
  },
  expenses: {
    extension: 'csv',
    sources: ['expenses'],
    format: formatExpensesCsv,
  },
  mileage: { extension: 'csv', sources: ['trips'], format: formatTripsCsv },
  invoices: {
    extension: 'csv',
    sources: ['invoices'],
    format: formatInvoicesCsv,
  },
  payments: {
    extension: 'csv',
    sources: ['payments'],
    format: formatPaymentsCsv,
  },
  ledger: {
    extension: 'journal',
    sources: [...BANK_SOURCES, 'issuedInvoices', 'trips'],
    format: formatLedger,
  },
  'quickbooks-invoices': {
    extension: 'csv',
    sources: ['issuedInvoices'],
    format: formatQuickBooksInvoiceCsvs,
  },
  'quickbooks-bank': {
    extension: 'csv',
    sources: BANK_SOURCES,
    format: formatQuickBooksBankCsvs,
  },
  'xero-invoices': {
    extension: 'csv',
    sources: ['issuedInvoices'],
    format: formatXeroCsvs,
  },
  transactions: { extension: 'qif', sources: BANK_SOURCES, format: formatQif },
  calendar: { extension: 'ics', sources: ['entries'], format: formatCalendar },
} satisfies Record<string, Writer>;

export type ExportFormat = keyof typeof EXPORT_WRITERS;

export function countExportedRecords(
  format: ExportFormat,
  counts: ExportCounts,
): number {
  const { sources }: Writer = EXPORT_WRITERS[format];
  return sumBy(sources, source => counts[source]);
}
