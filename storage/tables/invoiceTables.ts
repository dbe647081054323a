import {
  index,
  integer,
  primaryKey,
  sqliteTable,
  text,
} from 'drizzle-orm/sqlite-core';
import {
  createRecordColumns,
  extractBoolean,
  extractInteger,
  extractText,
} from './columns';
import type { Amount } from '../../models/money';

function getContentPaths(name: string): string[] {
  return [`sent.content.${name}`, `draftContent.${name}`];
}

export const invoices = sqliteTable(
  'invoices',
  {
    number: extractInteger('number').notNull(),
    clientId: extractText(...getContentPaths('clientId')).notNull(),
    issueDate: extractText(...getContentPaths('issueDate')).notNull(),
    dueDate: extractText(...getContentPaths('dueDate')).notNull(),
    salesTax: extractInteger(...getContentPaths('salesTax'))
      .$type<Amount>()
      .notNull(),
    total: extractInteger(...getContentPaths('total'))
      .$type<Amount>()
      .notNull(),
    poNumber: extractText(...getContentPaths('poNumber')).notNull(),
    projectsJson: extractText(...getContentPaths('projects')).notNull(),
    payRulesJson: extractText(...getContentPaths('payRules')).notNull(),
    perDiemDaysJson: extractText(...getContentPaths('perDiemDays')).notNull(),
    reminderDaysJson: extractText('reminderDays').notNull(),
    sentNumber: extractInteger('sent.number'),
    sentClientName: extractText('sent.client.name'),
    sentAtMs: extractInteger('sent.sentAtMs'),
    isVoid: extractBoolean('isVoid'),
    ...createRecordColumns<'invoices'>(),
  },
  table => [
    index('invoicesByNumber').on(table.number),
    index('invoicesByVoid').on(table.isVoid),
    index('invoicesByIssueDate').on(table.issueDate, table.number),
  ],
);

export const payments = sqliteTable(
  'payments',
  {
    invoiceId: extractText('invoiceId').notNull(),
    date: extractText('date').notNull(),
    amount: extractInteger('amount').$type<Amount>().notNull(),
    ...createRecordColumns<'payments'>(),
  },
  table => [
    index('paymentsByInvoice').on(table.invoiceId),
    index('paymentsByDate').on(table.date),
  ],
);

/** Derived: the records that non-void invoices name. Two offline devices can bill one twice. */
export const billedRecords = sqliteTable(
  'billedRecords',
  { recordId: text().notNull(), invoiceId: text().notNull() },
  table => [
    primaryKey({ columns: [table.recordId, table.invoiceId] }),
    index('billedRecordsByInvoice').on(table.invoiceId),
  ],
);

/** Derived: the non-void invoices, drafts included, whose total exceeds their payments. */
export const openInvoices = sqliteTable('openInvoices', {
  invoiceId: text().primaryKey(),
  balance: integer().$type<Amount>().notNull(),
});

/** Derived: the records that several non-void invoices name. */
export const doubleBilledRecords = sqliteTable('doubleBilledRecords', {
  recordId: text().primaryKey(),
});

/** Derived: the reimbursable expenses and trips, and the per diem entries, that no invoice bills. */
export const unbilledReimbursements = sqliteTable(
  'unbilledReimbursements',
  {
    recordId: text().notNull(),
    projectId: text().notNull(),
    date: text().notNull(),
    /** `null` for per diem, which is priced by date. */
    amount: integer().$type<Amount>(),
  },
  table => [
    index('unbilledReimbursementsByRecord').on(table.recordId),
    index('unbilledReimbursementsByAmount').on(
      table.amount,
      table.projectId,
      table.date,
    ),
  ],
);
