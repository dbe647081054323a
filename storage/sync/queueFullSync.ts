import { updateDeviceState } from '../deviceState';
import { queueAllTimers } from '../timer/timerQueue';
import { clearMediaRejections } from './mediaTransfers';
import { clearRecordRejections, queueAllRecords } from './outbox';
import { updateSyncState } from './syncState';
import type { Transaction } from '../database/types';

/** Makes the next sync pull from the beginning and push whatever the server lacks. */
export function queueFullSync(transaction: Transaction): void {
  updateSyncState(transaction, {
    cursor: '0',
    acknowledgement: '0',
    isFullSync: true,
    transferredCount: 0,
    remainingCount: 0,
  });
  updateDeviceState(transaction, { needsFullSync: false });
  queueAllRecords(transaction);
  queueAllTimers(transaction);
  clearRecordRejections(transaction);
  clearMediaRejections(transaction);
}
