import { getDeviceState } from '../storage/deviceState';
import { hasQueuedChanges } from '../storage/sync/hasQueuedChanges';
import { listSyncProblems } from '../storage/sync/listSyncProblems';
import { countMediaTransfers } from '../storage/sync/mediaTransfers';
import { countQueuedRecords } from '../storage/sync/outbox';
import { findSyncState } from '../storage/sync/syncState';
import { findTimerRow } from '../storage/timer/timerQueue';
import type { SyncStatus } from '../data/sync/syncStatus';
import type { Context } from '../operations/context';
import type { Reader } from '../storage/database/types';
import type { SyncState } from '../storage/sync/syncState';

const OFF_STATUS: SyncStatus = {
  phase: 'off',
  failure: null,
  isRequested: false,
  lastSyncedAtMs: null,
  deviceCount: 1,
  waitingCount: 0,
  remainingCount: 0,
  pendingFileCount: 0,
  unavailableFileCount: 0,
  problemCount: 0,
  progress: null,
};

function getPhase(
  reader: Reader,
  state: SyncState,
  counts: Pick<SyncStatus, 'problemCount' | 'pendingFileCount'>,
): SyncStatus['phase'] {
  const { failure, isFullSync, isRequested, remainingCount } = state;
  if (getDeviceState(reader).isPaused) {
    return 'paused';
  }
  if (counts.problemCount > 0 || (failure && failure.code !== 'syncTimeout')) {
    return 'error';
  }
  const isConfirmed =
    !failure &&
    !isFullSync &&
    !isRequested &&
    remainingCount + counts.pendingFileCount === 0 &&
    !hasQueuedChanges(reader);
  return isConfirmed ? 'synced' : 'syncing';
}

export function getSyncStatus({ database }: Context): SyncStatus {
  const state = findSyncState(database);
  if (!state) {
    return OFF_STATUS;
  }
  const counts = {
    waitingCount:
      countQueuedRecords(database) + (findTimerRow(database)?.isQueued ? 1 : 0),
    pendingFileCount: countMediaTransfers(database, 'pending'),
    unavailableFileCount: countMediaTransfers(database, 'unavailable'),
    problemCount: listSyncProblems(database).length,
  };
  const totalCount =
    state.transferredCount +
    state.remainingCount +
    counts.waitingCount +
    counts.pendingFileCount;
  return {
    ...counts,
    phase: getPhase(database, state, counts),
    failure: state.failure,
    isRequested: state.isRequested,
    lastSyncedAtMs: state.lastSyncedAtMs,
    deviceCount: state.deviceCount,
    remainingCount: state.remainingCount,
    progress: state.isFullSync
      ? state.transferredCount / Math.max(totalCount, 1)
      : null,
  };
}
