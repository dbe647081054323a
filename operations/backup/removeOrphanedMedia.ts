import { z } from 'zod';

import {
  getLastRowid,
  listEnvelopePages,
  listMediaReferences,
} from '../../storage/backup/envelopes';
import { MS_PER_DAY } from '../../utils/duration';
import { mapInSlices } from '../../utils/progress';

import type { EnvelopePage } from '../../storage/backup/envelopes';
import type { Context } from '../context';
import type { Listener } from '../listeners';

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

/** Removes the media files that no record or tombstone named at two scans a week apart. */
export async function removeOrphanedMedia({
  database,
  services: { files, deviceStorage, clock },
}: Context): Promise<void> {
  const lastJson = await deviceStorage.getItem(STORAGE_KEY);
  const lastScan = scanSchema.safeParse(JSON.parse(lastJson ?? 'null')).data;
  const timeMs = clock.getTimeMs();
  if (lastScan && Math.abs(timeMs - lastScan.timeMs) < SCAN_INTERVAL_MS) {
    return;
  }

  const orphanIds = new Set(files.listNames('media'));
  const excludeNamedMedia = (page: EnvelopePage) =>
    listMediaReferences(database, page).forEach(({ mediaId }) =>
      orphanIds.delete(mediaId),
    );
  const startRowid = getLastRowid(database);
  await mapInSlices(listEnvelopePages(database), excludeNamedMedia);
  const isReset = (await deviceStorage.getItem(STORAGE_KEY)) !== lastJson;
  if (isReset) {
    return;
  }
  // These records were written during the scan. Nothing yields before the removal.
  excludeNamedMedia([startRowid + 1, getLastRowid(database)]);
  for (const id of lastScan?.orphanIds ?? []) {
    if (orphanIds.has(id)) {
      files.remove(files.getUri('media', id));
      orphanIds.delete(id);
    }
  }
  await deviceStorage.setItem(
    STORAGE_KEY,
    JSON.stringify({ timeMs, orphanIds: [...orphanIds] }),
  );
}

/**
 * Scans only the first time that the app is in the foreground. Later, a form
 * may have held an unsaved photo since the previous scan.
 */
export function createMediaScanListener(): Listener {
  let hasStarted = false;
  return {
    tableNames: [],
    run: context => {
      const { appState, logError } = context.services;
      if (!hasStarted && appState.isForeground()) {
        hasStarted = true;
        // Not awaited, because listeners run one at a time.
        removeOrphanedMedia(context).catch(logError);
      }
    },
  };
}
