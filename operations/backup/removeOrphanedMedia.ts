import { z } from 'zod';

import { listReferencedMediaIds } from '../../storage/backup/envelopes';
import { MS_PER_DAY } from '../../utils/duration';

import type { Context } from '../context';

const STORAGE_KEY = 'orphanedMedia';
const SCAN_INTERVAL_MS = 7 * MS_PER_DAY;

const scanSchema = z.object({
  timeMs: z.number(),
  orphanIds: z.array(z.string()),
});

/** Restarts the grace period, so that no file is removed under a running restore. */
export function forgetOrphanedMedia({ services }: Context): Promise<void> {
  return services.deviceStorage.removeItem(STORAGE_KEY);
}

/**
 * Removes the media files that no record or tombstone named at two scans a week
 * apart. The delay protects a file whose form is still open.
 */
export async function removeOrphanedMedia({
  database,
  services: { files, deviceStorage, clock },
}: Context): Promise<void> {
  const json = await deviceStorage.getItem(STORAGE_KEY);
  const lastScan = scanSchema.safeParse(JSON.parse(json ?? 'null')).data;
  const timeMs = clock.getTimeMs();
  if (lastScan && Math.abs(timeMs - lastScan.timeMs) < SCAN_INTERVAL_MS) {
    return;
  }

  // No await separates this read from the removals, so no write can intervene.
  const referencedIds = listReferencedMediaIds(database).all;
  const orphanIds = files
    .listNames('media')
    .filter(id => !referencedIds.has(id));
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
}
