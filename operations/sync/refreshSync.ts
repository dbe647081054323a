import { findSyncState } from '../../storage/sync/syncState';
import type { Context } from '../context';

/** The name under which `database.changes` tells the sync engine to start over. */
export const SYNC_REQUEST = 'syncRequest';
/** The name under which the engine reports that no sync is running or due. */
export const SYNC_IDLE = 'syncIdle';

/** iOS gives a background launch about 10 seconds in all. */
const TIMEOUT_MS = 3000;

/** Syncs now, without showing it. */
export function refreshSync({ database }: Context): void {
  database.changes.emit([SYNC_REQUEST]);
}

/**
 * The server's signals do not reach the background, where another device may
 * therefore have started or stopped the timer unnoticed. Resolves when a sync
 * has ended, whatever its outcome, or after `TIMEOUT_MS`.
 */
export async function syncInBackground(context: Context): Promise<void> {
  const { database, services } = context;
  if (services.appState.isForeground() || !findSyncState(database)) {
    return;
  }
  let timeout: ReturnType<typeof setTimeout> | undefined;
  let unsubscribe: (() => void) | undefined;
  await new Promise<void>(resolve => {
    timeout = setTimeout(resolve, TIMEOUT_MS);
    unsubscribe = database.changes.subscribe(names => {
      if (names.includes(SYNC_IDLE)) {
        resolve();
      }
    });
    refreshSync(context);
  });
  clearTimeout(timeout);
  unsubscribe?.();
}
