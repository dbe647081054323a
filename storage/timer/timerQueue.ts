import { eq, sql } from 'drizzle-orm';
import { getClocks, isSameVersion } from '../../data/merge/envelopes';
import { findEnvelope } from '../records';
import { isOneOf } from '../sqlExpressions';
import { activeTimer, stoppedTimers } from '../tables/timerTables';
import type { Envelope } from '../../models/envelope';
import type { Reader, Transaction } from '../database/types';

/** The server's limit on `stoppedTimerIds`. */
const MAXIMUM_STOP_COUNT = 1000;

export type TimerRow = typeof activeTimer.$inferSelect;

export function findTimerRow({ orm }: Reader): TimerRow | null {
  return orm.select().from(activeTimer).get() ?? null;
}

export function putTimerRow({ orm }: Transaction, row: TimerRow): void {
  orm.delete(activeTimer).run();
  orm.insert(activeTimer).values(row).run();
}

/** Keeps the timer queued if it was edited while `sent` was in flight. */
export function acknowledgeTimer(
  transaction: Transaction,
  sent: Envelope,
): void {
  const envelope = findTimerRow(transaction)?.envelope;
  if (envelope) {
    putTimerRow(transaction, {
      envelope,
      isQueued: !isSameVersion(envelope, sent),
      baseClocks: getClocks(sent),
    });
  }
}

export function queueTimerStop({ orm }: Transaction, id: string): void {
  orm
    .insert(stoppedTimers)
    .values({ id })
    .onConflictDoUpdate({ target: stoppedTimers.id, set: { isQueued: true } })
    .run();
}

export function listQueuedTimerStops({ orm }: Reader): string[] {
  return orm
    .select()
    .from(stoppedTimers)
    .where(eq(stoppedTimers.isQueued, true))
    .limit(MAXIMUM_STOP_COUNT)
    .all()
    .map(({ id }) => id);
}

export function acknowledgeTimerStops(
  { orm }: Transaction,
  ids: string[],
): void {
  orm
    .update(stoppedTimers)
    .set({ isQueued: false })
    .where(isOneOf(stoppedTimers.id, ids))
    .run();
}

/** Queues the running timer, and as many of the latest stops as one request holds. */
export function queueAllTimers({ orm }: Transaction): void {
  orm.update(activeTimer).set({ isQueued: true }).run();
  orm
    .update(stoppedTimers)
    .set({
      isQueued: sql`rowid > (select max(rowid) from ${stoppedTimers}) - ${MAXIMUM_STOP_COUNT}`,
    })
    .run();
}

/** A timer has stopped if it was stopped here or if its entry exists, even deleted. */
export function hasTimerStopped(reader: Reader, id: string): boolean {
  const stop = reader.orm
    .select()
    .from(stoppedTimers)
    .where(eq(stoppedTimers.id, id))
    .get();
  return stop !== undefined || findEnvelope(reader, 'timeEntries', id) !== null;
}
