import { refreshSync } from '../operations/sync/refreshSync';
import { clearMediaRejections } from '../storage/sync/mediaTransfers';
import { clearRecordRejections } from '../storage/sync/outbox';
import { updateSyncState } from '../storage/sync/syncState';
import type { Context } from '../operations/context';

/** Syncs now, including whatever the server has rejected. */
export function requestSync(context: Context): void {
  context.database.write(transaction => {
    updateSyncState(transaction, { isRequested: true });
    clearRecordRejections(transaction);
    clearMediaRejections(transaction);
  });
  refreshSync(context);
}
