import { syncState } from '../tables/syncTables';
import type { Reader, Transaction } from '../database/types';

export type SyncState = typeof syncState.$inferSelect;

/** Returns `null` while sync is off. */
export function findSyncState({ orm }: Reader): SyncState | null {
  return orm.select().from(syncState).get() ?? null;
}

export function updateSyncState(
  { orm }: Transaction,
  fields: Partial<SyncState>,
): void {
  orm.update(syncState).set(fields).run();
}

export function insertSyncState({ orm }: Transaction, sessionId: string): void {
  orm.insert(syncState).values({ sessionId }).run();
}

export function deleteSyncState({ orm }: Transaction): void {
  orm.delete(syncState).run();
}
