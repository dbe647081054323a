import { getSettings } from '../../storage/settings';
import { runSync } from '../../sync/runSync';
import { turnOffSync } from '../../sync/turnOffSync';
import { turnOnSync } from '../../sync/turnOnSync';
import { createTestContext } from '../../test/createTestContext';
import { FAKE_SERVER_ADDRESS } from '../../test/fakeBackend';
import { hasErrorCode } from '../../test/invoiceHelpers';
import { createSyncNetwork } from '../../test/syncDevices';
import { createBackupBytes, restoreBytes } from '../../test/transferFactories';
import { saveSettings } from '../saveSettings';
import type { SyncDevice } from '../../test/syncDevices';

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

test.each(['merge', 'replace'] as const)(
  'a syncing device refuses the %s of a backup in another currency',
  async mode => {
    const source = await createTestContext();
    saveSettings(source, { currency: 'JPY' });
    const bytes = await createBackupBytes(source);

    await expect(
      restoreBytes(await createSyncedDevice(), bytes, mode),
    ).rejects.toMatchObject({ code: 'currencySynced' });
  },
);

test('the currency can change again once sync is off', async () => {
  const device = await createSyncedDevice();
  await turnOffSync(device);

  saveSettings(device, { currency: 'JPY' });

  expect(getSettings(device.database).currency).toBe('JPY');
});
