import { getTableName } from 'drizzle-orm';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';
import { createMinimumClock } from '../../data/merge/clocks';
import { RECORD_SCHEMAS } from '../../models/collections';
import { getDeviceState, updateDeviceState } from '../deviceState';
import migrations from '../migrations/migrations';
import { deviceState, envelopes } from '../tables/coreTables';
import { createDatabase } from './createDatabase';
import { createOrm } from './createOrm';
import { DERIVED_INDEXES } from './derivedIndexes';
import type { Database, Transaction } from './types';
import type { CoreServices } from '../../models/services/coreServices';

/** Increment after changing a record schema, a pay rule or a derived index. */
const DERIVED_DATA_VERSION = 1;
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

/** Recomputes the collection tables and derived indexes from the envelopes. */
function rebuildDerivedData(transaction: Transaction): void {
  const tableNames = [
    ...Object.keys(RECORD_SCHEMAS),
    ...DERIVED_INDEXES.flatMap(index => index.tables).map(getTableName),
  ];
  tableNames.forEach(name =>
    transaction.executeSql(`delete from "${name}"`, []),
  );
  for (const { envelope } of transaction.orm.select().from(envelopes).all()) {
    transaction.putEnvelope(envelope, { isQueued: false });
  }
  updateDeviceState(transaction, { derivedDataVersion: DERIVED_DATA_VERSION });
}

/** Migrates in transactions, so a failure leaves the stored records as they were. */
export async function openDatabase(services: CoreServices): Promise<Database> {
  await migrate(createOrm(services.executeSql), migrations);
  const deviceId = await loadDeviceId(services);
  const database = createDatabase(services, deviceId);
  database.write(transaction => {
    if (!transaction.orm.select().from(deviceState).get()) {
      transaction.orm
        .insert(deviceState)
        .values({
          deviceId,
          lastClock: createMinimumClock(deviceId),
          derivedDataVersion: DERIVED_DATA_VERSION,
        })
        .run();
    }
    const state = getDeviceState(transaction);
    if (state.deviceId !== deviceId) {
      // The database was copied from another device, which keeps the old id.
      updateDeviceState(transaction, { deviceId, needsFullSync: true });
    }
    if (state.derivedDataVersion !== DERIVED_DATA_VERSION) {
      rebuildDerivedData(transaction);
    }
  });
  return database;
}
