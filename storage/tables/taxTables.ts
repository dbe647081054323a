import { sqliteTable } from 'drizzle-orm/sqlite-core';
import { createRecordColumns, extractInteger } from './columns';

export const taxRecords = sqliteTable('taxRecords', {
  taxYear: extractInteger('taxYear').notNull(),
  ...createRecordColumns<'taxRecords'>(),
});
