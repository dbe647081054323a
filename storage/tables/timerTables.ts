import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Envelope } from '../../models/envelope';

/** At most one row: the running timer, with a clock per field. */
export const activeTimer = sqliteTable('activeTimer', {
  envelope: text({ mode: 'json' }).$type<Envelope>().notNull(),
  /** Whether it has changes that the server has not acknowledged. */
  isQueued: integer({ mode: 'boolean' }).notNull(),
});

/** The timers stopped here that the server has not been told about. */
export const stoppedTimers = sqliteTable('stoppedTimers', {
  id: text().primaryKey(),
});
