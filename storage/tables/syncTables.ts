import { index, sqliteTable } from 'drizzle-orm/sqlite-core';
import { createRecordColumns, extractInteger } from './columns';

export const replacedEdits = sqliteTable(
  'replacedEdits',
  {
    editedAtMs: extractInteger('editedAtMs').notNull(),
    ...createRecordColumns<'replacedEdits'>(),
  },
  table => [index('replacedEditsByTime').on(table.editedAtMs)],
);

export const dismissedConflicts = sqliteTable(
  'dismissedConflicts',
  createRecordColumns<'dismissedConflicts'>(),
);
