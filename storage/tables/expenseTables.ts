import { index, sqliteTable } from 'drizzle-orm/sqlite-core';
import {
  createRecordColumns,
  extractBoolean,
  extractInteger,
  extractText,
} from './columns';
import type { Amount } from '../../models/money';
import type { ExpenseCategory } from '../../models/records/expense';

export const expenses = sqliteTable(
  'expenses',
  {
    projectId: extractText('projectId'),
    date: extractText('date').notNull(),
    amount: extractInteger('amount').$type<Amount>().notNull(),
    category: extractText('category').$type<ExpenseCategory>().notNull(),
    isReimbursable: extractBoolean('isReimbursable'),
    isDeductible: extractBoolean('isDeductible'),
    ...createRecordColumns<'expenses'>(),
  },
  table => [
    index('expensesByDate').on(table.date),
    index('expensesByProject').on(table.projectId, table.date),
  ],
);

export const trips = sqliteTable(
  'trips',
  {
    projectId: extractText('projectId'),
    date: extractText('date').notNull(),
    milesTenths: extractInteger('mileage.milesTenths').notNull(),
    amount: extractInteger('mileage.amount').$type<Amount>().notNull(),
    isReimbursable: extractBoolean('isReimbursable'),
    ...createRecordColumns<'trips'>(),
  },
  table => [
    index('tripsByDate').on(table.date),
    index('tripsByProject').on(table.projectId, table.date),
  ],
);

export const mileageRates = sqliteTable(
  'mileageRates',
  createRecordColumns<'mileageRates'>(),
);
