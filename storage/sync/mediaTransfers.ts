import { countDistinct, eq } from 'drizzle-orm';
import { isDeleted } from '../../data/merge/envelopes';
import { listMediaIds } from '../../data/merge/listMediaIds';
import { isOneOf } from '../sqlExpressions';
import { mediaTransfers } from '../tables/syncTables';
import type { Envelope } from '../../models/envelope';
import type { Reader, Transaction } from '../database/types';

export type MediaTransfer = typeof mediaTransfers.$inferSelect;

/** Makes the files that `envelope` names the only ones queued for its record. */
export function queueRecordMedia(
  { executeSql }: Transaction,
  envelope: Envelope,
): void {
  const { collection, id, fields } = envelope;
  executeSql(
    'delete from "mediaTransfers" where collection = ? and recordId = ?',
    [collection, id],
  );
  for (const mediaId of isDeleted(envelope) ? [] : listMediaIds(fields)) {
    executeSql(
      'insert or ignore into "mediaTransfers" (mediaId, collection, recordId) values (?, ?, ?)',
      [mediaId, collection, id],
    );
  }
}

/** Returns one row for each file that was not rejected. */
export function listMediaTransfers({ orm }: Reader): MediaTransfer[] {
  return orm
    .select()
    .from(mediaTransfers)
    .where(isOneOf(mediaTransfers.status, ['pending', 'unavailable']))
    .groupBy(mediaTransfers.mediaId)
    .all();
}

export function countMediaTransfers(
  { orm }: Reader,
  status: MediaTransfer['status'],
): number {
  return (
    orm
      .select({ count: countDistinct(mediaTransfers.mediaId) })
      .from(mediaTransfers)
      .where(eq(mediaTransfers.status, status))
      .get()?.count ?? 0
  );
}

export function setMediaStatus(
  { orm }: Transaction,
  mediaIds: string[],
  status: MediaTransfer['status'],
): void {
  orm
    .update(mediaTransfers)
    .set({ status })
    .where(isOneOf(mediaTransfers.mediaId, mediaIds))
    .run();
}

export function dequeueMedia({ orm }: Transaction, mediaIds: string[]): void {
  orm
    .delete(mediaTransfers)
    .where(isOneOf(mediaTransfers.mediaId, mediaIds))
    .run();
}

export function clearMediaRejections({ orm }: Transaction): void {
  orm
    .update(mediaTransfers)
    .set({ status: 'pending' })
    .where(isOneOf(mediaTransfers.status, ['invalid', 'tooLarge']))
    .run();
}
