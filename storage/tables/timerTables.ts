import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Envelope, EnvelopeClocks } from '../../models/envelope';

/** At most one row: the running timer, with a clock per field. */
export const activeTimer = sqliteTable('activeTimer', {
  envelope: text({ mode: 'json' }).$type<Envelope>().notNull(),
  /** Whether it has changes that the server has not acknowledged. */
  isQueued: integer({ mode: 'boolean' }).notNull(),
  /** The clocks that the server last had; `null` for a new timer. */
  baseClocks: text({ mode: 'json' }).$type<EnvelopeClocks>(),
});

/** Rows stay after the server has them, because it may be restored from an older dump. */
export const stoppedTimers = sqliteTable('stoppedTimers', {
  id: text().primaryKey(),
  isQueued: integer({ mode: 'boolean' }).notNull().default(true),
});
