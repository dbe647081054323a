import { getErrorText } from '../errors/getErrorText';
import { formatCount } from '../format/text';
import type { Failure } from '../errors/AppError';

export type SyncStatus = {
  phase: 'off' | 'paused' | 'syncing' | 'synced' | 'error';
  failure: Failure | null;
  isRequested: boolean;
  lastSyncedAtMs: number | null;
  deviceCount: number;
  /** Changes that the server has not acknowledged. */
  waitingCount: number;
  /** At most this many records are left to pull. */
  remainingCount: number;
  pendingFileCount: number;
  /** Files that another device has yet to upload. */
  unavailableFileCount: number;
  problemCount: number;
  /** From 0 to 1 during a full sync, otherwise `null`. */
  progress: number | null;
};

/** Only turning sync off, or pairing again, resolves these. */
export function isFinalFailure(failure: Failure | null): boolean {
  return (
    failure?.code === 'syncKeyDeleted' || failure?.code === 'syncKeyMissing'
  );
}

function describeWaitingChanges(waitingCount: number): string {
  if (waitingCount === 0) {
    return 'Your records are safe on this device.';
  }
  const verb = waitingCount === 1 ? 'is' : 'are';
  return `${formatCount(waitingCount, 'change')} ${verb} safe on this device.`;
}

function describeTransfer(status: SyncStatus): string {
  const { failure, progress, waitingCount, pendingFileCount } = status;
  if (failure) {
    return `${getErrorText(failure)} ${describeWaitingChanges(waitingCount)}`;
  }
  if (waitingCount === 0 && pendingFileCount > 0) {
    return `${formatCount(pendingFileCount, 'file')} to go.`;
  }
  if (progress !== null) {
    return 'Comparing your records.';
  }
  return waitingCount > 0
    ? `Sending ${formatCount(waitingCount, 'change')}.`
    : 'Checking for changes.';
}

export function describeSyncStatus(status: SyncStatus): {
  title: string;
  message: string;
} {
  const { phase, failure, waitingCount, problemCount } = status;
  switch (phase) {
    case 'off':
      return { title: 'Sync is off', message: 'Nothing leaves this device.' };
    case 'paused':
      return {
        title: 'Paused to reset sync',
        message:
          'Close and reopen the app to finish. Until then, you can’t clock in and reminders are off.',
      };
    case 'syncing':
      return { title: 'Syncing', message: describeTransfer(status) };
    case 'synced':
      return {
        title: 'Synced',
        message:
          status.unavailableFileCount > 0
            ? `Waiting for ${formatCount(status.unavailableFileCount, 'file')} from your other device.`
            : 'Everything is up to date.',
      };
    case 'error':
      return failure && failure.code !== 'syncTimeout'
        ? {
            title: getErrorText(failure),
            message: describeWaitingChanges(waitingCount),
          }
        : {
            title: `${formatCount(problemCount, 'item')} couldn’t sync.`,
            message: 'Everything else keeps syncing.',
          };
  }
}
