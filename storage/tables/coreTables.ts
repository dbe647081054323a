import {
  integer,
  primaryKey,
  sqliteTable,
  text,
} from 'drizzle-orm/sqlite-core';
import { createRecordColumns } from './columns';
import type { Envelope, EnvelopeClocks } from '../../models/envelope';
import type { RejectionCode } from '../../models/sync';

/** Every synced record, including tombstones and collections from newer versions. */
export const envelopes = sqliteTable(
  'envelopes',
  {
    collection: text().notNull(),
    id: text().notNull(),
    envelope: text({ mode: 'json' }).$type<Envelope>().notNull(),
  },
  table => [primaryKey({ columns: [table.collection, table.id] })],
);

/** The records with changes that the server has not acknowledged. */
export const outbox = sqliteTable(
  'outbox',
  {
    collection: text().notNull(),
    id: text().notNull(),
    /** Changes with each write, so that an acknowledgement cannot clear a later one. */
    queuedAt: text().notNull(),
    /** The record's clocks before its first queued change; `null` for a new record. */
    baseClocks: text({ mode: 'json' }).$type<EnvelopeClocks>(),
    /** Set when the server rejects the record, and cleared by the next edit. */
    rejectionCode: text().$type<RejectionCode>(),
  },
  table => [primaryKey({ columns: [table.collection, table.id] })],
);

/** One row. */
export const deviceState = sqliteTable('deviceState', {
  deviceId: text().notNull(),
  lastClock: text().notNull(),
  /** Server time minus device time, added when a field clock is created. */
  clockOffsetMs: integer().notNull().default(0),
  needsFullSync: integer({ mode: 'boolean' }).notNull().default(false),
  /** Set by Reset Sync: timers, geofences and reminders wait until the app is reopened. */
  isPaused: integer({ mode: 'boolean' }).notNull().default(false),
  derivedDataVersion: integer().notNull(),
});

export const settings = sqliteTable(
  'settings',
  createRecordColumns<'settings'>(),
);
