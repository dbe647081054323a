import { refreshSync } from '../operations/sync/refreshSync';
import { deleteSyncState } from '../storage/sync/syncState';
import { loadCredentials, removeSyncKey } from './credentials';
import { resumeAfterReset } from './resetSync';
import { createServerClient } from './server/createServerClient';
import { hasServerCode } from './server/ServerError';
import type { Context } from '../operations/context';

/** Forgets the key. Records and their queued changes stay on the device. */
export async function turnOffSync(context: Context): Promise<void> {
  context.database.write(deleteSyncState);
  resumeAfterReset(context);
  refreshSync(context);
  await removeSyncKey(context);
}

/** Deletes everything that the server stores under the key, and turns sync off. */
export async function deleteServerCopy(context: Context): Promise<void> {
  const credentials = await loadCredentials(context);
  try {
    await createServerClient(context.services.http, credentials).deleteKey();
  } catch (error) {
    const isAlreadyAbsent =
      hasServerCode(error, 'key_deleted') ||
      hasServerCode(error, 'key_unknown');
    if (!isAlreadyAbsent) {
      throw error;
    }
  }
  await turnOffSync(context);
}
