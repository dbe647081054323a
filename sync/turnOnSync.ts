import { saveDeviceSettings } from '../operations/deviceSettings';
import { queueFullSync } from '../storage/sync/queueFullSync';
import { deleteSyncState, insertSyncState } from '../storage/sync/syncState';
import { saveCredentials } from './credentials';
import { requestSync } from './requestSync';
import { checkServer, createServerClient } from './server/createServerClient';
import type { SyncCredentials } from '../models/sync';
import type { Context } from '../operations/context';
import type { Transaction } from '../storage/database/types';

/** `prepare` commits together with the start of sync. */
export async function startSync(
  context: Context,
  credentials: SyncCredentials,
  prepare?: (transaction: Transaction) => void,
): Promise<void> {
  const { database, services } = context;
  // Off while the key changes, so that a crash leaves no cursor of the old key.
  database.write(deleteSyncState);
  await saveCredentials(context, credentials);
  database.write(transaction => {
    prepare?.(transaction);
    insertSyncState(transaction, services.createId());
    queueFullSync(transaction);
  });
  requestSync(context);
}

/** Registers a new random key with the server at `address`, as the first device. */
export async function turnOnSync(
  context: Context,
  address: string,
): Promise<void> {
  const { createId, http } = context.services;
  const key = `${createId()}${createId()}`.replaceAll('-', '');
  await createServerClient(http, { address, key }).registerKey();
  await startSync(context, { address, key });
}

/** While sync is on, it continues with the same key at the new address. */
export async function saveServerAddress(
  context: Context,
  address: string,
): Promise<void> {
  await checkServer(context.services.http, address);
  await saveDeviceSettings(context, { serverAddress: address });
  requestSync(context);
}
