import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { TimerUndo } from '../../models/timerUndo';

/** The regions that this device monitors. */
export const geofenceRegions = sqliteTable('geofenceRegions', {
  id: text().primaryKey(),
  projectId: text().notNull(),
  /** `null` until the region's first event. */
  isInside: integer({ mode: 'boolean' }),
});

/** At most one row. */
export const timerUndo = sqliteTable('timerUndo', {
  undo: text({ mode: 'json' }).$type<TimerUndo>().notNull(),
});

/** Keeps a voice action that is delivered twice from running twice. */
export const handledVoiceActions = sqliteTable('handledVoiceActions', {
  id: text().primaryKey(),
});
