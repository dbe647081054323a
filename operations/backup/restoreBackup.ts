import { AppError } from '../../data/errors/AppError';
import { findActiveTimer } from '../../storage/timer/activeTimer';
import { scaleProgress, yieldToEventLoop } from '../../utils/progress';
import { MEDIA } from '../media';
import { mergeBackup, replaceWithBackup } from './applyBackup';
import { readBackup } from './readBackup';
import { forgetOrphanedMedia } from './removeOrphanedMedia';
import {
  SAFETY_BACKUPS,
  createSafetyBackupUri,
  pruneSafetyBackups,
} from './safetyBackups';
import { writeBackup } from './writeBackup';

import type { RestoreMode } from '../../data/backup/restoreChanges';
import type { Envelope } from '../../models/envelope';
import type { OnProgress } from '../../utils/progress';
import type { Context } from '../context';

type RestoreRequest = {
  uri: string;
  mode: RestoreMode;
  /** Reaches 1 just before the transaction. */
  onProgress?: OnProgress;
};

/** A backup holds no timer, so a replace could remove its project with no copy of the shift. */
function assertNoTimer({ database }: Context): void {
  if (findActiveTimer(database)) {
    throw new AppError('restoreWhileClockedIn', 'a timer is running');
  }
}

async function replaceAfterSafetyBackup(
  context: Context,
  envelopes: Envelope[],
  safetyUri: string,
  onProgress: OnProgress,
): Promise<void> {
  // A pull or a geofence can write a record after the safety backup has read them.
  let isSafetyBackupStale = false;
  const unsubscribe = context.database.changes.subscribe(tableNames => {
    isSafetyBackupStale ||= tableNames.includes('envelopes');
  });
  try {
    await writeBackup(context, safetyUri, onProgress);
    await yieldToEventLoop();
  } finally {
    unsubscribe();
  }
  if (isSafetyBackupStale) {
    throw new AppError(
      'restoreInterrupted',
      'records changed while the safety backup was written',
    );
  }
  assertNoTimer(context);
  replaceWithBackup(context, envelopes);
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
  const readingShare = mode === 'replace' ? 0.5 : 1;
  if (mode === 'replace') {
    assertNoTimer(context);
  }
  await forgetOrphanedMedia(context);
  try {
    const { envelopes } = await readBackup(context, uri, {
      onProgress: scaleProgress(onProgress, 0, readingShare),
      onNewMedia: async (mediaId, verifiedUri) => {
        const mediaUri = files.getUri('media', mediaId);
        createdUris.push(mediaUri);
        await files.move(verifiedUri, mediaUri);
      },
    });
    if (mode === 'replace') {
      const safetyUri = createSafetyBackupUri(context);
      createdUris.push(safetyUri);
      await replaceAfterSafetyBackup(
        context,
        envelopes,
        safetyUri,
        scaleProgress(onProgress, readingShare, 1),
      );
    } else {
      onProgress?.(1);
      await yieldToEventLoop();
      mergeBackup(context, envelopes);
    }
  } catch (error) {
    createdUris.forEach(createdUri => files.remove(createdUri));
    throw error;
  }
  pruneSafetyBackups(context);
  context.database.changes.emit([MEDIA, SAFETY_BACKUPS]);
}
