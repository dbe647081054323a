import { AppError } from '../../data/errors/AppError';
import { findActiveTimer } from '../../storage/timer/activeTimer';
import { scaleProgress } from '../../utils/progress';
import { MEDIA } from '../media';
import { watchRecords } from '../transfer/watchRecords';
import { mergeBackup, replaceWithBackup } from './applyBackup';
import { readBackup } from './readBackup';
import { resetOrphanedMediaScan } from './removeOrphanedMedia';
import {
  SAFETY_BACKUPS,
  createSafetyBackupUri,
  pruneSafetyBackups,
} from './safetyBackups';
import { writeBackup } from './writeBackup';

import type { LoadedBackup } from './applyBackup';
import type { RestoreMode } from '../../data/backup/restoreChanges';
import type { OnProgress } from '../../utils/progress';
import type { Context } from '../context';

/** The share of the progress bar that reading the file takes. */
const READING_SHARE = 0.25;
/** The share of the rest that a replace's safety backup takes. */
const SAFETY_BACKUP_SHARE = 0.3;

type RestoreRequest = {
  uri: string;
  mode: RestoreMode;
  onProgress?: OnProgress;
};

/** A backup holds no timer, so a replace could remove its project with no copy of the shift. */
function assertNoTimer({ database }: Context): void {
  if (findActiveTimer(database)) {
    throw new AppError('restoreWhileClockedIn', 'a timer is running');
  }
}

function replaceAfterSafetyBackup(
  context: Context,
  backup: LoadedBackup,
  safetyUri: string,
  onProgress: OnProgress,
): Promise<void> {
  return watchRecords(context, async hasChanged => {
    await writeBackup(
      context,
      safetyUri,
      scaleProgress(onProgress, 0, SAFETY_BACKUP_SHARE),
    );
    // A pull or a geofence can write a record after the safety backup has read them.
    if (hasChanged()) {
      throw new AppError(
        'restoreInterrupted',
        'records changed while the safety backup was written',
      );
    }
    assertNoTimer(context);
    await replaceWithBackup(
      context,
      backup,
      scaleProgress(onProgress, SAFETY_BACKUP_SHARE, 1),
    );
  });
}

/**
 * Media ids are immutable, so a restore only adds files. They are in place
 * before the one transaction, and are removed again if any step fails.
 */
export async function restoreBackup(
  context: Context,
  { uri, mode, onProgress }: RestoreRequest,
): Promise<void> {
  const { files } = context.services;
  const createdUris: string[] = [];
  if (mode === 'replace') {
    assertNoTimer(context);
  }
  await resetOrphanedMediaScan(context);
  try {
    const jsonByKey = new Map<string, string>();
    const content = await readBackup(context, uri, {
      onProgress: scaleProgress(onProgress, 0, READING_SHARE),
      onEnvelope: (envelope, key) =>
        jsonByKey.set(key, JSON.stringify(envelope)),
      onNewMedia: async (mediaId, verifiedUri) => {
        const mediaUri = files.getUri('media', mediaId);
        createdUris.push(mediaUri);
        await files.move(verifiedUri, mediaUri);
      },
    });
    const backup = { ...content, envelopeJson: [...jsonByKey.values()] };
    const onWriteProgress = scaleProgress(onProgress, READING_SHARE, 1);
    if (mode === 'replace') {
      const safetyUri = createSafetyBackupUri(context);
      createdUris.push(safetyUri);
      await replaceAfterSafetyBackup(
        context,
        backup,
        safetyUri,
        onWriteProgress,
      );
    } else {
      await mergeBackup(context, backup, onWriteProgress);
    }
  } catch (error) {
    createdUris.forEach(createdUri => files.remove(createdUri));
    throw error;
  }
  pruneSafetyBackups(context);
  context.database.changes.emit([MEDIA, SAFETY_BACKUPS]);
}
