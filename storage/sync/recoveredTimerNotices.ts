import { eq } from 'drizzle-orm';
import { recoveredTimerNotices } from '../tables/syncTables';
import type { Reader, Transaction } from '../database/types';

export function addRecoveredTimerNotice(
  { orm }: Transaction,
  entryId: string,
): void {
  orm
    .insert(recoveredTimerNotices)
    .values({ entryId })
    .onConflictDoNothing()
    .run();
}

export function listRecoveredTimerNotices({ orm }: Reader): string[] {
  return orm
    .select()
    .from(recoveredTimerNotices)
    .all()
    .map(({ entryId }) => entryId);
}

export function removeRecoveredTimerNotice(
  { orm }: Transaction,
  entryId: string,
): void {
  orm
    .delete(recoveredTimerNotices)
    .where(eq(recoveredTimerNotices.entryId, entryId))
    .run();
}
