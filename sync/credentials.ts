import { AppError } from '../data/errors/AppError';
import { isAddressAllowed } from '../data/sync/serverAddress';
import {
  loadDeviceSettings,
  saveDeviceSettings,
} from '../operations/deviceSettings';
import type { SyncCredentials } from '../models/sync';
import type { Context } from '../operations/context';

const SYNC_KEY = 'syncKey';

/** Throws on a phone restored from another, which has the database but not the key. */
export async function loadCredentials(
  context: Context,
): Promise<SyncCredentials> {
  const { serverAddress: address } = await loadDeviceSettings(context);
  const key = await context.services.secureStorage.getItem(SYNC_KEY);
  if (address === null || key === null) {
    throw new AppError('syncKeyMissing', 'serverAddress or syncKey is unset');
  }
  // A release build can be installed over a development build.
  if (!isAddressAllowed(address, context.services.isDevelopmentBuild)) {
    throw new AppError(
      'syncAddressInsecure',
      `serverAddress must use HTTPS; received ${address}`,
    );
  }
  return { address, key };
}

export async function saveCredentials(
  context: Context,
  { address, key }: SyncCredentials,
): Promise<void> {
  await saveDeviceSettings(context, { serverAddress: address });
  await context.services.secureStorage.setItem(SYNC_KEY, key);
}

/** The address stays, because the per diem refresh also uses it. */
export function removeSyncKey({ services }: Context): Promise<void> {
  return services.secureStorage.removeItem(SYNC_KEY);
}
