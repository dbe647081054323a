import {
  countChanges,
  findRecordChange,
} from '../../data/backup/restoreChanges';
import { isDeleted, mergeEnvelopes } from '../../data/merge/envelopes';
import { readRecord } from '../../data/merge/readRecord';
import {
  hasUserRecords,
  listEnvelopePages,
} from '../../storage/backup/envelopes';
import { findEnvelope } from '../../storage/records';
import { findSyncState } from '../../storage/sync/syncState';
import { sumBy } from '../../utils/arithmetic';
import { mapInSlices, scaleProgress } from '../../utils/progress';
import { listRemovedByReplace } from './applyBackup';
import { readBackup } from './readBackup';

import type {
  ChangeCounts,
  RecordChange,
  RestoreMode,
} from '../../data/backup/restoreChanges';
import type { Envelope } from '../../models/envelope';
import type { OnProgress } from '../../utils/progress';
import type { Context } from '../context';

/** The share of the progress bar that reading takes. The rest finds what a replace removes. */
const READING_SHARE = 0.95;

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

type Outcome = Record<RestoreMode | 'deletedSince', RecordChange | null> & {
  isUnreadable: boolean;
};

function findOutcome(
  stored: Envelope | null,
  incoming: Envelope,
  isInstallEmpty: boolean,
): Outcome {
  const isTakenWhole =
    !stored || (isInstallEmpty && incoming.collection === 'settings');
  const merged = isTakenWhole ? incoming : mergeEnvelopes(stored, incoming);
  return {
    merge: findRecordChange(stored, merged),
    replace: findRecordChange(stored, incoming),
    deletedSince: isDeleted(merged) ? findRecordChange(null, incoming) : null,
    isUnreadable: !isDeleted(incoming) && !readRecord(incoming),
  };
}

/** Verifies the backup and returns what each mode would change. Changes nothing. */
export async function previewRestore(
  context: Context,
  { uri, onProgress }: { uri: string; onProgress?: OnProgress },
): Promise<RestorePreview> {
  const { database } = context;
  const isInstallEmpty = !hasUserRecords(database);
  const outcomesByKey = new Map<string, Outcome>();
  const backup = await readBackup(context, uri, {
    onProgress: scaleProgress(onProgress, 0, READING_SHARE),
    onEnvelope: (incoming, key) => {
      const stored = findEnvelope(database, incoming.collection, incoming.id);
      outcomesByKey.set(key, findOutcome(stored, incoming, isInstallEmpty));
    },
  });
  const outcomes = [...outcomesByKey.values()];
  const removals = await mapInSlices(
    listEnvelopePages(database),
    page =>
      listRemovedByReplace(database, page, backup).map(stored =>
        findRecordChange(stored, null),
      ),
    scaleProgress(onProgress, READING_SHARE, 1),
  );
  const deletedSinceCount = sumBy(
    countChanges(outcomes.map(outcome => outcome.deletedSince)),
    counts => counts.added,
  );

  return {
    createdAtMs: backup.createdAtMs,
    currency: backup.settings.currency,
    businessName: backup.settings.businessName,
    mediaCount: backup.mediaCount,
    unreadableCount: outcomes.filter(outcome => outcome.isUnreadable).length,
    deletedSinceCount,
    isFreshInstall: isInstallEmpty && deletedSinceCount === 0,
    isSyncEnabled: findSyncState(database) !== null,
    changes: {
      merge: countChanges(outcomes.map(outcome => outcome.merge)),
      replace: countChanges([
        ...outcomes.map(outcome => outcome.replace),
        ...removals.flat(),
      ]),
    },
  };
}
