import { MEDIA } from '../operations/media';
import {
  dequeueMedia,
  listMediaTransfers,
  setMediaStatus,
} from '../storage/sync/mediaTransfers';
import { splitIntoChunks } from '../utils/collections';
import { hasServerCode, isTooLarge } from './server/ServerError';
import { getSessionState } from './session';
import type { Session } from './session';
import type { MediaTransfer } from '../storage/sync/mediaTransfers';

/** The server's limit on `mediaIds`. */
const MAXIMUM_QUERY_SIZE = 1000;

async function uploadFile(
  { database, server, services: { files } }: Session,
  transfer: MediaTransfer,
): Promise<void> {
  const { mediaId } = transfer;
  try {
    const bytes = await files.readBytes(files.getUri('media', mediaId));
    await server.uploadMedia(transfer, bytes);
    database.write(transaction => dequeueMedia(transaction, [mediaId]));
  } catch (error) {
    const isInvalid =
      hasServerCode(error, 'invalid_media') ||
      hasServerCode(error, 'invalid_request') ||
      hasServerCode(error, 'media_conflict');
    if (!isInvalid && !isTooLarge(error)) {
      throw error;
    }
    const status = isInvalid ? 'invalid' : 'tooLarge';
    database.write(transaction =>
      setMediaStatus(transaction, [mediaId], status),
    );
  }
}

/** Writes to the cache first, so that the media directory never holds part of a file. */
async function downloadFile(
  { database, server, services: { files } }: Session,
  { mediaId }: MediaTransfer,
): Promise<void> {
  const temporaryUri = files.getUri('cache', `download-${mediaId}`);
  await files.write(temporaryUri, await server.downloadMedia(mediaId));
  await files.move(temporaryUri, files.getUri('media', mediaId));
  database.changes.emit([MEDIA]);
  database.write(transaction => dequeueMedia(transaction, [mediaId]));
}

/**
 * Copies each queued file to the side that lacks it. It stops between two files
 * once `isInterrupted`, so that no record waits for a file.
 */
export async function transferMedia(
  session: Session,
  isInterrupted: () => boolean,
): Promise<void> {
  const { database, server, services } = session;
  const queued = listMediaTransfers(database);
  if (queued.length === 0) {
    return;
  }
  const localIds = new Set(services.files.listNames('media'));
  for (const transfers of splitIntoChunks(queued, MAXIMUM_QUERY_SIZE)) {
    const mediaIds = transfers.map(({ mediaId }) => mediaId);
    const missingIds = new Set(
      (await server.listMissingMedia(mediaIds)).mediaIds,
    );
    database.write(transaction => {
      getSessionState(session);
      dequeueMedia(
        transaction,
        mediaIds.filter(id => localIds.has(id) && !missingIds.has(id)),
      );
      setMediaStatus(
        transaction,
        mediaIds.filter(id => !localIds.has(id) && missingIds.has(id)),
        'unavailable',
      );
    });
    for (const transfer of transfers) {
      const isLocal = localIds.has(transfer.mediaId);
      if (isLocal === missingIds.has(transfer.mediaId)) {
        getSessionState(session);
        await (isLocal ? uploadFile : downloadFile)(session, transfer);
        if (isInterrupted()) {
          return;
        }
      }
    }
  }
}
