import { count, isNotNull } from 'drizzle-orm';
import { getClocks } from '../../data/merge/envelopes';
import { outbox } from '../tables/coreTables';
import type { Envelope, EnvelopeClocks } from '../../models/envelope';
import type { RejectionCode } from '../../models/sync';
import type { Reader, Transaction } from '../database/types';

// The statements that run once per record are plain SQL, because building each
// with drizzle would cost more than running it.

export type QueuedRecord = { envelope: Envelope; queuedAt: string };

/** Returns the oldest queued records. The first may exceed `characterCount` alone. */
export function listQueuedRecords(
  { executeSql }: Reader,
  limits: { recordCount: number; characterCount: number },
): QueuedRecord[] {
  const { rows } = executeSql(
    `select envelope, queuedAt from "outbox" cross join "envelopes" using (collection, id)
      where rejectionCode is null order by outbox.rowid limit ?`,
    [limits.recordCount],
  );
  const records: QueuedRecord[] = [];
  let characterCount = 0;
  for (const [json, queuedAt] of rows) {
    characterCount += String(json).length;
    if (records.length > 0 && characterCount > limits.characterCount) {
      break;
    }
    const envelope = JSON.parse(String(json)) as Envelope;
    records.push({ envelope, queuedAt: String(queuedAt) });
  }
  return records;
}

/** Rejected records do not count, because they are not sent again until they change. */
export function hasQueuedRecords({ executeSql }: Reader): boolean {
  const source = 'select 1 from "outbox" where rejectionCode is null limit 1';
  return executeSql(source, []).rows.length > 0;
}

export function countQueuedRecords({ orm }: Reader): number {
  return orm.select({ count: count() }).from(outbox).get()?.count ?? 0;
}

/** Returns `null` if the record is not queued. */
export function findOutboxRow(
  { executeSql }: Reader,
  { collection, id }: Envelope,
): { baseClocks: EnvelopeClocks | null } | null {
  const [row] = executeSql(
    'select baseClocks from "outbox" where collection = ? and id = ?',
    [collection, id],
  ).rows;
  return row ? { baseClocks: JSON.parse(String(row[0])) } : null;
}

export function dequeueRecord(
  { executeSql }: Transaction,
  { collection, id }: Envelope,
): void {
  executeSql('delete from "outbox" where collection = ? and id = ?', [
    collection,
    id,
  ]);
}

/** Notes that the server has `envelope`, so only later changes count as concurrent. */
export function setBaseClocks(
  { executeSql }: Transaction,
  envelope: Envelope,
): void {
  executeSql(
    'update "outbox" set baseClocks = ? where collection = ? and id = ?',
    [JSON.stringify(getClocks(envelope)), envelope.collection, envelope.id],
  );
}

/** Keeps the record queued if it was edited while its push was in flight. */
export function acknowledgeRecord(
  transaction: Transaction,
  { envelope, queuedAt }: QueuedRecord,
): void {
  const { changeCount } = transaction.executeSql(
    'delete from "outbox" where collection = ? and id = ? and queuedAt = ?',
    [envelope.collection, envelope.id, queuedAt],
  );
  if (changeCount === 0) {
    setBaseClocks(transaction, envelope);
  }
}

export function rejectRecord(
  { executeSql }: Transaction,
  { envelope, queuedAt }: QueuedRecord,
  code: RejectionCode,
): void {
  executeSql(
    'update "outbox" set rejectionCode = ? where collection = ? and id = ? and queuedAt = ?',
    [code, envelope.collection, envelope.id, queuedAt],
  );
}

export function clearRecordRejections({ orm }: Transaction): void {
  orm
    .update(outbox)
    .set({ rejectionCode: null })
    .where(isNotNull(outbox.rejectionCode))
    .run();
}

/** A record that was not queued is its own base, so it has no concurrent edits. */
export function queueAllRecords(transaction: Transaction): void {
  transaction.executeSql(
    `insert or ignore into "outbox" (collection, id, queuedAt, baseClocks)
      select collection, id, ?, json_remove(envelope, '$.collection', '$.id', '$.fields') from "envelopes"`,
    [transaction.createClock()],
  );
}
