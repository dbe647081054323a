import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { createRecordColumns, extractText } from './columns';
import type { Amount, Rate } from '../../models/money';
import type { PayLine } from '../../models/payLine';

export const workDays = sqliteTable(
  'workDays',
  {
    projectId: extractText('projectId').notNull(),
    workDate: extractText('workDate').notNull(),
    ...createRecordColumns<'workDays'>(),
  },
  table => [index('workDaysByProject').on(table.projectId, table.workDate)],
);

/** Derived: a billed entry's lines are those of its invoice, and the others carry the remainder. */
export const payLines = sqliteTable(
  'payLines',
  {
    entryId: text().notNull(),
    projectId: text().notNull(),
    workDate: text().notNull(),
    kind: text().$type<PayLine['kind']>().notNull(),
    workedMinutes: integer().notNull(),
    unit: text().$type<PayLine['unit']>().notNull(),
    quantity: integer().notNull(),
    rate: integer().$type<Rate>().notNull(),
    amount: integer().$type<Amount>().notNull(),
    /** False once billed, and for work that is never billed. */
    isUnbilled: integer({ mode: 'boolean' }).notNull(),
  },
  table => [
    index('payLinesByEntry').on(table.entryId),
    index('payLinesByProject').on(table.projectId, table.workDate),
    index('payLinesByWorkDate').on(table.workDate),
    index('payLinesByBilling').on(
      table.isUnbilled,
      table.projectId,
      table.amount,
    ),
  ],
);

/** Derived: the pay lines of non-void invoices, so that pricing a week parses no invoice. */
export const billedPayLines = sqliteTable(
  'billedPayLines',
  {
    invoiceId: text().notNull(),
    /** The entry or the adjustment that the line bills. */
    recordId: text().notNull(),
    projectId: text().notNull(),
    workDate: text().notNull(),
    line: text({ mode: 'json' }).$type<PayLine>().notNull(),
  },
  table => [
    index('billedPayLinesByInvoice').on(table.invoiceId),
    index('billedPayLinesByRecord').on(table.recordId, table.invoiceId),
    index('billedPayLinesByProject').on(table.projectId, table.workDate),
  ],
);
