import {
  countChanges,
  findRecordChange,
} from '../../data/backup/restoreChanges';
import {
  getEnvelopeKey,
  readBackupSettings,
} from '../../data/backup/restoredEnvelopes';
import { isDeleted, mergeEnvelopes } from '../../data/merge/envelopes';
import { readRecord } from '../../data/merge/readRecord';
import {
  hasUserRecords,
  listEnvelopeJson,
} from '../../storage/backup/envelopes';
import { findSyncState } from '../../storage/sync/syncState';
import { sumBy } from '../../utils/arithmetic';
import { mapInChunks, scaleProgress } from '../../utils/progress';
import { isRemovedByReplace } from './applyBackup';
import { readBackup } from './readBackup';

import type {
  ChangeCounts,
  RestoreMode,
} from '../../data/backup/restoreChanges';
import type { Envelope } from '../../models/envelope';
import type { OnProgress } from '../../utils/progress';
import type { Context } from '../context';

export type RestorePreview = {
  createdAtMs: number;
  currency: string;
  businessName: string;
  mediaCount: number;
  /** Records from a newer app version, which are stored but not shown. */
  unreadableCount: number;
  /** Records in the backup that were deleted later, which only a replace brings back. */
  deletedSinceCount: number;
  /** True when no record is stored and none of the backup's was deleted, so the mode is moot. */
  isFreshInstall: boolean;
  isSyncEnabled: boolean;
  changes: Record<RestoreMode, ChangeCounts[]>;
};

/** Verifies the backup and returns what each mode would change. Changes nothing. */
export async function previewRestore(
  context: Context,
  { uri, onProgress }: { uri: string; onProgress?: OnProgress },
): Promise<RestorePreview> {
  const { database } = context;
  const { createdAtMs, envelopes, mediaCount } = await readBackup(
    context,
    uri,
    { onProgress: scaleProgress(onProgress, 0, 0.7) },
  );
  const isInstallEmpty = !hasUserRecords(database);
  const stored = await mapInChunks(
    listEnvelopeJson(database),
    json => JSON.parse(json) as Envelope,
  );
  const storedByKey = new Map(stored.map(item => [getEnvelopeKey(item), item]));
  const backupKeys = new Set(envelopes.map(getEnvelopeKey));

  const outcomes = await mapInChunks(
    envelopes,
    incoming => {
      const before = storedByKey.get(getEnvelopeKey(incoming));
      const isTakenWhole =
        !before || (isInstallEmpty && incoming.collection === 'settings');
      const merged = isTakenWhole ? incoming : mergeEnvelopes(before, incoming);
      return {
        merge: findRecordChange(before, merged),
        replace: findRecordChange(before, incoming),
        deletedSince: isDeleted(merged)
          ? findRecordChange(undefined, incoming)
          : null,
        isUnreadable: !isDeleted(incoming) && !readRecord(incoming),
      };
    },
    scaleProgress(onProgress, 0.7, 1),
  );
  const removals = stored
    .filter(envelope => isRemovedByReplace(envelope, backupKeys))
    .map(envelope => findRecordChange(envelope, undefined));

  const deletedSinceCount = sumBy(
    countChanges(outcomes.map(outcome => outcome.deletedSince)),
    counts => counts.added,
  );

  const { currency, businessName } = readBackupSettings(envelopes);
  return {
    createdAtMs,
    currency,
    businessName,
    mediaCount,
    unreadableCount: outcomes.filter(outcome => outcome.isUnreadable).length,
    deletedSinceCount,
    isFreshInstall: isInstallEmpty && deletedSinceCount === 0,
    isSyncEnabled: findSyncState(database) !== null,
    changes: {
      merge: countChanges(outcomes.map(outcome => outcome.merge)),
      replace: countChanges([
        ...outcomes.map(outcome => outcome.replace),
        ...removals,
      ]),
    },
  };
}
