import { integer, sqliteTable } from 'drizzle-orm/sqlite-core';

/** At most one row: the store's last answer, so that the lock works offline and synchronously. */
export const entitlement = sqliteTable('entitlement', {
  isUnlocked: integer({ mode: 'boolean' }).notNull(),
});
