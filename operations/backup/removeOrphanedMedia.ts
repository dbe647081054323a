import { z } from 'zod';

import {
  listEnvelopePages,
  listMediaReferences,
} from '../../storage/backup/envelopes';
import { MS_PER_DAY } from '../../utils/duration';
import { mapInSlices } from '../../utils/progress';
import { watchRecords } from '../transfer/watchRecords';

import type { Context } from '../context';

const STORAGE_KEY = 'orphanedMedia';
const SCAN_INTERVAL_MS = 7 * MS_PER_DAY;

const scanSchema = z.object({
  timeMs: z.number(),
  orphanIds: z.array(z.string()),
});

/** Restarts the grace period, so that no file is removed under a running restore. */
export function resetOrphanedMediaScan({ services }: Context): Promise<void> {
  return services.deviceStorage.removeItem(STORAGE_KEY);
}

async function listOrphanIds({
  database,
  services,
}: Context): Promise<string[]> {
  const orphanIds = new Set(services.files.listNames('media'));
  await mapInSlices(listEnvelopePages(database), page =>
    listMediaReferences(database, page).forEach(({ mediaId }) =>
      orphanIds.delete(mediaId),
    ),
  );
  return [...orphanIds];
}

/**
 * Removes the media files that no record or tombstone named at two scans a week
 * apart. The delay protects a file whose form is still open.
 */
export async function removeOrphanedMedia(context: Context): Promise<void> {
  const { files, deviceStorage, clock } = context.services;
  const lastJson = await deviceStorage.getItem(STORAGE_KEY);
  const lastScan = scanSchema.safeParse(JSON.parse(lastJson ?? 'null')).data;
  const timeMs = clock.getTimeMs();
  if (lastScan && Math.abs(timeMs - lastScan.timeMs) < SCAN_INTERVAL_MS) {
    return;
  }

  await watchRecords(context, async hasChanged => {
    const orphanIds = await listOrphanIds(context);
    const isSuperseded =
      (await deviceStorage.getItem(STORAGE_KEY)) !== lastJson;
    // A record or a restore may need a file by now. The next run scans again.
    if (isSuperseded || hasChanged()) {
      return;
    }
    const earlierIds = new Set(lastScan?.orphanIds);
    orphanIds
      .filter(id => earlierIds.has(id))
      .forEach(id => files.remove(files.getUri('media', id)));
    await deviceStorage.setItem(
      STORAGE_KEY,
      JSON.stringify({
        timeMs,
        orphanIds: orphanIds.filter(id => !earlierIds.has(id)),
      }),
    );
  });
}

/** Returns at once, because listeners run one at a time and the scan must not delay the others. */
export function startOrphanedMediaScan(context: Context): void {
  const { appState, logError } = context.services;
  if (appState.isForeground()) {
    removeOrphanedMedia(context).catch(logError);
  }
}
