import { clearMediaRejections } from '../storage/sync/mediaTransfers';
import { clearRecordRejections } from '../storage/sync/outbox';
import { updateSyncState } from '../storage/sync/syncState';
import type { Context } from '../operations/context';

/** The name under which `database.changes` tells the engine to start over. */
export const SYNC_REQUEST = 'syncRequest';

/** Syncs now, without showing it. */
export function refreshSync({ database }: Context): void {
  database.changes.emit([SYNC_REQUEST]);
}

/** Syncs now, including whatever the server has rejected. */
export function requestSync({ database }: Context): void {
  database.write(transaction => {
    updateSyncState(transaction, { isRequested: true });
    clearRecordRejections(transaction);
    clearMediaRejections(transaction);
  });
  database.changes.emit([SYNC_REQUEST]);
}
