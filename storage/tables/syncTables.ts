import {
  index,
  integer,
  primaryKey,
  sqliteTable,
  text,
} from 'drizzle-orm/sqlite-core';
import { createRecordColumns, extractInteger } from './columns';
import type { Failure } from '../../data/errors/AppError';
import type { RejectionCode } from '../../models/sync';

/** One row while sync is on, and none while it is off. */
export const syncState = sqliteTable('syncState', {
  /** Changes when sync restarts, so that a response from before is discarded. */
  sessionId: text().notNull(),
  cursor: text().notNull().default('0'),
  acknowledgement: text().notNull().default('0'),
  isFullSync: integer({ mode: 'boolean' }).notNull().default(true),
  /** Whether records were pulled since the last `repairMergedRecords`. */
  needsRepair: integer({ mode: 'boolean' }).notNull().default(false),
  /** Whether the user is waiting for the outcome of an attempt. */
  isRequested: integer({ mode: 'boolean' }).notNull().default(false),
  /** Records pushed or pulled since the last complete sync. */
  transferredCount: integer().notNull().default(0),
  /** At most this many records are left to pull. */
  remainingCount: integer().notNull().default(0),
  deviceCount: integer().notNull().default(1),
  lastSyncedAtMs: integer(),
  failure: text({ mode: 'json' }).$type<Failure>(),
});

/** The files that this device or the server may lack, with the records that name them. */
export const mediaTransfers = sqliteTable(
  'mediaTransfers',
  {
    mediaId: text().notNull(),
    collection: text().notNull(),
    recordId: text().notNull(),
    /** `unavailable`: neither side has the file, so another device must upload it. */
    status: text()
      .$type<'pending' | 'unavailable' | RejectionCode>()
      .notNull()
      .default('pending'),
  },
  table => [
    primaryKey({ columns: [table.collection, table.recordId, table.mediaId] }),
    index('mediaTransfersByMedia').on(table.mediaId),
  ],
);

/** Records of known collections that failed their schema when stored. A row may be outdated. */
export const unreadableRecords = sqliteTable(
  'unreadableRecords',
  { collection: text().notNull(), id: text().notNull() },
  table => [primaryKey({ columns: [table.collection, table.id] })],
);

/** Derived: billed records that differ from what their invoice billed. */
export const changedBilledRecords = sqliteTable(
  'changedBilledRecords',
  {
    recordId: text().notNull(),
    invoiceId: text().notNull(),
    /** `null` when the record is deleted or has not arrived. */
    fingerprint: text(),
  },
  table => [primaryKey({ columns: [table.recordId, table.invoiceId] })],
);

/** The recovered timers that the user has not been notified of. */
export const recoveredTimerNotices = sqliteTable('recoveredTimerNotices', {
  entryId: text().primaryKey(),
});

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

/** Derived: the work dates whose invoices do not add up to the date's pay. */
export const misbilledDates = sqliteTable(
  'misbilledDates',
  { projectId: text().notNull(), workDate: text().notNull() },
  table => [primaryKey({ columns: [table.projectId, table.workDate] })],
);
