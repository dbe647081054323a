import { loadDeviceSettings } from '../operations/deviceSettings';
import { saveSettings } from '../operations/saveSettings';
import { getDeviceState } from '../storage/deviceState';
import { listRecords } from '../storage/records';
import { getSettings } from '../storage/settings';
import { saveRecords } from '../test/createTestContext';
import { buildExpense } from '../test/factories';
import {
  FAKE_SERVER_ADDRESS,
  dropRequest,
  respondWith,
} from '../test/fakeBackend';
import {
  createPairedDevices,
  createSyncNetwork,
  joinDevice,
  listRequests,
  readRecord,
  syncDevices,
} from '../test/syncDevices';
import { loadCredentials } from './credentials';
import { getSyncStatus } from './getSyncStatus';
import { pairDevice } from './pairDevice';
import { resetSync } from './resetSync';
import { runSync } from './runSync';
import { deleteServerCopy, turnOffSync } from './turnOffSync';
import { saveServerAddress, turnOnSync } from './turnOnSync';
import type { Settings } from '../models/records/settings';

/** The phone syncs with `settings`. The spare device has not paired. */
async function prepareSpareDevice(settings: Partial<Settings> = {}) {
  const devices = await createPairedDevices();
  saveSettings(devices.phone, settings);
  await runSync(devices.phone);
  devices.advanceMinutes(1);
  return { ...devices, spare: await devices.addDevice('spare') };
}

describe('turning on', () => {
  test('keeps a random key in secure storage and nowhere else', async () => {
    const { phone, backend } = await createPairedDevices();
    phone.connection.interceptNext('GET /sync/pull', dropRequest);
    await expect(runSync(phone)).rejects.toThrow();
    const [key = ''] = backend.listKeys();
    const storedText = JSON.stringify([
      phone.database.executeSql(
        'select * from syncState, deviceState, envelopes',
        [],
      ),
      await loadDeviceSettings(phone),
      phone.connection.requests.map(({ url }) => url),
    ]);

    expect(key).toMatch(/^[0-9a-f]{64}$/);
    expect(await phone.services.secureStorage.getItem('syncKey')).toBe(key);
    expect(storedText).not.toContain(key);
  });

  test('leaves sync off when the server refuses', async () => {
    const phone = await createSyncNetwork().addDevice('phone');
    phone.connection.interceptAll(() =>
      respondWith(403, { code: 'key_limit_reached' }),
    );

    await expect(turnOnSync(phone, FAKE_SERVER_ADDRESS)).rejects.toMatchObject({
      code: 'syncKeyLimit',
    });
    expect(getSyncStatus(phone).phase).toBe('off');
  });

  test('does not save an address at which no sync server answers', async () => {
    const { phone } = await createPairedDevices();
    phone.connection.interceptNext('GET /health', () =>
      respondWith(404, 'Not found'),
    );

    await expect(
      saveServerAddress(phone, 'https://typo.example.com'),
    ).rejects.toMatchObject({
      code: 'syncResponseInvalid',
    });
    expect((await loadDeviceSettings(phone)).serverAddress).toBe(
      FAKE_SERVER_ADDRESS,
    );
  });
});

describe('pairing', () => {
  test('merges the records of both devices', async () => {
    const { phone, spare } = await prepareSpareDevice();
    saveRecords(spare.database, { expenses: [buildExpense()] });

    await joinDevice(spare, phone);
    await runSync(phone);

    expect(readRecord(phone, 'expenses', 'expense')).not.toBeNull();
    expect(listRecords(spare.database, 'projects')).toHaveLength(2);
  });

  test('incoming settings, defaults included, win over newer onboarding answers', async () => {
    const { phone, spare } = await prepareSpareDevice({ roundingMinutes: 15 });
    saveSettings(spare, {
      currency: 'EUR',
      roundingMinutes: 30,
      filingStatus: 'marriedJoint',
    });

    await joinDevice(spare, phone);
    await runSync(phone);

    for (const { database } of [phone, spare]) {
      expect(getSettings(database)).toMatchObject({
        currency: 'USD',
        roundingMinutes: 15,
        filingStatus: 'single',
      });
      expect(listRecords(database, 'replacedEdits')).toEqual([]);
    }
  });

  test('keeps a business detail that only the joining device has', async () => {
    const { phone, spare } = await prepareSpareDevice();
    saveSettings(spare, { businessName: 'Focus Pull LLC' });

    await joinDevice(spare, phone);
    await runSync(phone);

    expect(getSettings(phone.database).businessName).toBe('Focus Pull LLC');
  });

  test('lists the replaced settings of a device that has records', async () => {
    const { phone, spare } = await prepareSpareDevice({
      businessName: 'Incoming',
    });
    saveSettings(spare, { businessName: 'Local' });
    saveRecords(spare.database, { expenses: [buildExpense()] });

    await joinDevice(spare, phone);

    expect(listRecords(spare.database, 'replacedEdits')).toMatchObject([
      { fields: { businessName: 'Local' } },
    ]);
  });

  test('is refused with records in another currency, and sends none', async () => {
    const { phone, spare } = await prepareSpareDevice();
    saveSettings(spare, { currency: 'EUR' });
    saveRecords(spare.database, { expenses: [buildExpense()] });

    await expect(joinDevice(spare, phone)).rejects.toMatchObject({
      code: 'pairingCurrencyDiffers',
      details: { localCurrency: 'EUR', incomingCurrency: 'USD' },
    });
    expect(getSyncStatus(spare).phase).toBe('off');
    expect(listRequests(spare, '/sync/push')).toEqual([]);
  });

  test('is refused with a key that the server does not know', async () => {
    const { spare } = await prepareSpareDevice();

    await expect(
      pairDevice(spare, { address: FAKE_SERVER_ADDRESS, key: 'k'.repeat(32) }),
    ).rejects.toMatchObject({ code: 'pairingKeyUnknown' });
  });

  test('is refused until the first device has pushed its settings', async () => {
    const { addDevice } = createSyncNetwork();
    const phone = await addDevice('phone');
    await turnOnSync(phone, FAKE_SERVER_ADDRESS);

    await expect(
      joinDevice(await addDevice('tablet'), phone),
    ).rejects.toMatchObject({
      code: 'pairingNotReady',
    });
  });

  test('reports the progress of the first sync page by page', async () => {
    const { phone, spare } = await prepareSpareDevice();
    await pairDevice(spare, await loadCredentials(phone));
    const fractions = new Set<number | null>();
    spare.database.changes.subscribe(() =>
      fractions.add(getSyncStatus(spare).progress),
    );

    await runSync(spare, { pageSize: 2 });

    expect([...fractions]).toEqual([0.5, 1, null]);
  });
});

describe('turning off', () => {
  test('forgets the key and keeps the records', async () => {
    const { tablet } = await createPairedDevices();

    await turnOffSync(tablet);

    expect(await tablet.services.secureStorage.getItem('syncKey')).toBeNull();
    expect(listRecords(tablet.database, 'projects')).toHaveLength(2);
  });

  test('ends the pause of Reset Sync', async () => {
    const { tablet } = await createPairedDevices();
    resetSync(tablet);

    await turnOffSync(tablet);

    expect(getDeviceState(tablet.database).isPaused).toBe(false);
  });

  test('sends the changes made meanwhile after pairing again', async () => {
    const { phone, tablet } = await createPairedDevices();
    await turnOffSync(tablet);
    saveRecords(tablet.database, { expenses: [buildExpense()] });

    await joinDevice(tablet, phone);
    await syncDevices(phone);

    expect(readRecord(phone, 'expenses', 'expense')).not.toBeNull();
  });

  test('deleting the server’s copy stops the other device, which keeps its records', async () => {
    const { phone, tablet } = await createPairedDevices();

    await deleteServerCopy(phone);

    await expect(runSync(tablet)).rejects.toMatchObject({
      code: 'syncKeyDeleted',
    });
    expect(getSyncStatus(phone).phase).toBe('off');
    expect(listRecords(tablet.database, 'projects')).toHaveLength(2);
  });

  test('stays on when the server’s copy cannot be deleted', async () => {
    const { phone } = await createPairedDevices();
    phone.connection.interceptAll(dropRequest);

    await expect(deleteServerCopy(phone)).rejects.toThrow();

    expect(getSyncStatus(phone).phase).toBe('synced');
  });
});
