import { index, sqliteTable } from 'drizzle-orm/sqlite-core';
import {
  createRecordColumns,
  extractBoolean,
  extractInteger,
  extractText,
} from './columns';

export const timeEntries = sqliteTable(
  'timeEntries',
  {
    projectId: extractText('projectId').notNull(),
    workDate: extractText('shift.workDate').notNull(),
    startMs: extractInteger('shift.startMs').notNull(),
    endMs: extractInteger('shift.endMs').notNull(),
    needsReview: extractBoolean('needsReview'),
    hasPerDiem: extractBoolean('hasPerDiem'),
    importId: extractText('imported.importId'),
    importStatus: extractText('imported.status'),
    ...createRecordColumns<'timeEntries'>(),
  },
  table => [
    index('timeEntriesByProject').on(
      table.projectId,
      table.workDate,
      table.startMs,
    ),
    index('timeEntriesByWorkDate').on(table.workDate),
    index('timeEntriesByStart').on(table.startMs),
    index('timeEntriesByReview').on(table.needsReview, table.projectId),
  ],
);

export const templates = sqliteTable('templates', {
  projectId: extractText('projectId').notNull(),
  ...createRecordColumns<'templates'>(),
});

export const recurrences = sqliteTable('recurrences', {
  templateId: extractText('templateId').notNull(),
  ...createRecordColumns<'recurrences'>(),
});
