import { getSettings } from '../../storage/settings';
import { runSync } from '../../sync/runSync';
import { turnOffSync } from '../../sync/turnOffSync';
import { turnOnSync } from '../../sync/turnOnSync';
import { FAKE_SERVER_ADDRESS } from '../../test/fakeBackend';
import { hasErrorCode } from '../../test/invoiceHelpers';
import { createSyncNetwork } from '../../test/syncDevices';
import { mergeBackup, replaceWithBackup } from '../backup/applyBackup';
import { saveSettings } from '../saveSettings';
import type { Envelope } from '../../models/envelope';
import type { SyncDevice } from '../../test/syncDevices';

const YEN_SETTINGS: Envelope = {
  collection: 'settings',
  id: 'settings',
  fields: { currency: 'JPY' },
  updatedAt: '1799600000000-00000-old',
  fieldUpdatedAt: {},
  deletedAt: null,
};

async function createSyncedDevice(): Promise<SyncDevice> {
  const device = await createSyncNetwork().addDevice('phone');
  saveSettings(device, { isOnboarded: true });
  await turnOnSync(device, FAKE_SERVER_ADDRESS);
  await runSync(device);
  return device;
}

test('a syncing device with no amounts cannot change the currency', async () => {
  const device = await createSyncedDevice();

  expect(() => saveSettings(device, { currency: 'JPY' })).toThrow(
    hasErrorCode('currencySynced'),
  );
});

test.each([mergeBackup, replaceWithBackup])(
  'a syncing device refuses a backup in another currency: %p',
  async applyBackup => {
    const device = await createSyncedDevice();

    expect(() => applyBackup(device, [YEN_SETTINGS])).toThrow(
      hasErrorCode('currencySynced'),
    );
  },
);

test('the currency can change again once sync is off', async () => {
  const device = await createSyncedDevice();
  await turnOffSync(device);

  saveSettings(device, { currency: 'JPY' });

  expect(getSettings(device.database).currency).toBe('JPY');
});
