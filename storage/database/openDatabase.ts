import { migrate } from 'drizzle-orm/expo-sqlite/migrator';
import { createMinimumClock } from '../../data/merge/clocks';
import { getDeviceState, updateDeviceState } from '../deviceState';
import migrations from '../migrations/migrations';
import { deviceState } from '../tables/coreTables';
import { createDatabase } from './createDatabase';
import { createOrm } from './createOrm';
import { DERIVED_DATA_VERSION, rebuildDerivedData } from './rebuildDerivedData';
import type { Database, Transaction } from './types';
import type { CoreServices } from '../../models/services/coreServices';
import type { OnProgress } from '../../utils/progress';

const DEVICE_ID_KEY = 'deviceId';

async function loadDeviceId(services: CoreServices): Promise<string> {
  const storedId = await services.secureStorage.getItem(DEVICE_ID_KEY);
  if (storedId) {
    return storedId;
  }
  const deviceId = services.createId().replaceAll('-', '').slice(-12);
  await services.secureStorage.setItem(DEVICE_ID_KEY, deviceId);
  return deviceId;
}

function setUpDeviceState(transaction: Transaction, deviceId: string): void {
  const state = transaction.orm.select().from(deviceState).get();
  if (!state) {
    transaction.orm
      .insert(deviceState)
      .values({
        deviceId,
        lastClock: createMinimumClock(deviceId),
        derivedDataVersion: DERIVED_DATA_VERSION,
      })
      .run();
  } else if (state.deviceId !== deviceId) {
    // The database was copied from another device, which keeps the old id.
    updateDeviceState(transaction, { deviceId, needsFullSync: true });
  }
}

/** Migrates in transactions, so a failure leaves the stored records as they were. */
export async function openDatabase(
  services: CoreServices,
  onRebuildProgress?: OnProgress,
): Promise<Database> {
  await migrate(createOrm(services.executeSql), migrations);
  const deviceId = await loadDeviceId(services);
  const database = createDatabase(services, deviceId);
  database.write(transaction => setUpDeviceState(transaction, deviceId));
  if (getDeviceState(database).derivedDataVersion !== DERIVED_DATA_VERSION) {
    await database.writeInSteps(rebuildDerivedData, onRebuildProgress);
  }
  return database;
}
