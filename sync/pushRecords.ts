import { queueRecordMedia } from '../storage/sync/mediaTransfers';
import {
  acknowledgeRecord,
  hasQueuedRecords,
  listQueuedRecords,
  rejectRecord,
} from '../storage/sync/outbox';
import { updateSyncState } from '../storage/sync/syncState';
import { isTooLarge } from './server/ServerError';
import { getSessionState } from './session';
import type { Session } from './session';
import type { QueuedRecord } from '../storage/sync/outbox';

/** Under 1 MB as UTF-8, which is the default body limit of common proxies. */
const PAGE_CHARACTER_COUNT = 256_000;

/** A pull merges the newer record, or corrects the clock. */
const CODES_RESOLVED_BY_PULL = ['stale', 'clock_ahead'];

/** Returns whether the device is still up to date with the server. */
async function pushPage(
  session: Session,
  records: QueuedRecord[],
): Promise<boolean> {
  const { database, server } = session;
  const { cursor, acknowledgement } = getSessionState(session);
  const response = await server.pushRecords({
    deviceId: database.deviceId,
    cursor,
    acknowledgement,
    records: records.map(({ envelope }) => envelope),
  });
  const codes = new Map(
    response.rejections.map(({ index, code }) => [index, code]),
  );
  database.write(transaction => {
    const { transferredCount } = getSessionState(session);
    records.forEach((record, index) => {
      const code = codes.get(index);
      if (code === undefined) {
        acknowledgeRecord(transaction, record);
        queueRecordMedia(transaction, record.envelope);
      } else if (!CODES_RESOLVED_BY_PULL.includes(code)) {
        const rejectionCode = code === 'too_large' ? 'tooLarge' : 'invalid';
        rejectRecord(transaction, record, rejectionCode);
      }
    });
    updateSyncState(transaction, {
      cursor: response.cursor,
      acknowledgement: response.acknowledgement,
      transferredCount: transferredCount + records.length - codes.size,
    });
  });
  return (
    response.cursor === response.acknowledgement &&
    ![...codes.values()].some(code => CODES_RESOLVED_BY_PULL.includes(code))
  );
}

/**
 * Pushes until the outbox is empty, and returns `true`, or until the device has
 * to pull. A full sync pushes even an empty page, which makes the server count the device.
 */
export async function pushRecords(session: Session): Promise<boolean> {
  const { database, pageSize } = session;
  let isPushDue =
    getSessionState(session).isFullSync || hasQueuedRecords(database);
  while (isPushDue) {
    const records = listQueuedRecords(database, {
      recordCount: pageSize,
      characterCount: PAGE_CHARACTER_COUNT,
    });
    try {
      if (!(await pushPage(session, records))) {
        return false;
      }
    } catch (error) {
      const [record] = records;
      if (!isTooLarge(error) || !record || records.length > 1) {
        throw error;
      }
      database.write(transaction =>
        rejectRecord(transaction, record, 'tooLarge'),
      );
    }
    isPushDue = hasQueuedRecords(database);
  }
  return true;
}
