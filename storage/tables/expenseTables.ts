import {
  index,
  integer,
  real,
  sqliteTable,
  text,
} from 'drizzle-orm/sqlite-core';
import {
  createRecordColumns,
  extractBoolean,
  extractInteger,
  extractText,
} from './columns';
import type { Amount, Rate } from '../../models/money';
import type { PerDiemFile } from '../../models/perDiemFile';
import type { Odometer } from '../../models/recordingTrip';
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

/** Local: at most one row, the trip that this device is recording. */
export const recordingTrips = sqliteTable('recordingTrips', {
  id: text().primaryKey(),
  projectId: text(),
  purpose: text().notNull(),
  date: text().notNull(),
  startMs: integer().notNull(),
  ratePerMile: integer().$type<Rate>().notNull(),
  odometer: text({ mode: 'json' }).$type<Odometer>().notNull(),
});

/** Local: the points of the recording trip, in order of arrival. */
export const tripPoints = sqliteTable('tripPoints', {
  sequence: integer().primaryKey(),
  timeMs: integer().notNull(),
  latitude: real().notNull(),
  longitude: real().notNull(),
  accuracyMeters: real().notNull(),
});

/** Local: at most one row, the rate file last fetched from the server. */
export const perDiemDownloads = sqliteTable('perDiemDownloads', {
  downloadedAtMs: integer().notNull(),
  file: text({ mode: 'json' }).$type<PerDiemFile>().notNull(),
});
