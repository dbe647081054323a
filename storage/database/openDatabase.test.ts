import { createTestContext } from '../../test/createTestContext';
import { buildClient } from '../../test/factories';
import { getDeviceState, updateDeviceState } from '../deviceState';
import { findRecord } from '../records';
import { openDatabase } from './openDatabase';

const client = buildClient();

test('keeps the device id across restarts', async () => {
  const { database, services } = await createTestContext();

  expect((await openDatabase(services)).deviceId).toBe(database.deviceId);
});

test('gives a copied database a new device id and a full sync', async () => {
  const { database, services } = await createTestContext();
  await services.secureStorage.removeItem('deviceId');

  const state = getDeviceState(await openDatabase(services));

  expect(state.deviceId).not.toBe(database.deviceId);
  expect(state.needsFullSync).toBe(true);
});

test('rebuilds the collection tables after a version change', async () => {
  const { database, services } = await createTestContext({ clients: [client] });
  database.write(transaction => {
    transaction.executeSql('delete from "clients"', []);
    updateDeviceState(transaction, { derivedDataVersion: 0 });
  });

  const reopened = await openDatabase(services);

  expect(findRecord(reopened, 'clients', 'client')).toEqual(client);
});

test('leaves the records intact when a migration fails', async () => {
  const { database, services } = await createTestContext({ clients: [client] });
  services.executeSql('delete from __drizzle_migrations', []);

  await expect(openDatabase(services)).rejects.toThrow();

  expect(findRecord(database, 'clients', 'client')).toEqual(client);
});
