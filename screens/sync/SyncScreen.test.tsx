import { act, screen } from '@testing-library/react-native';
import { toAmount } from '../../data/money/arithmetic';
import { formatPairingCode } from '../../data/sync/pairingCode';
import { refreshSync } from '../../operations/sync/refreshSync';
import { loadCredentials } from '../../sync/credentials';
import { dropRequest } from '../../test/fakeBackend';
import { buildSentInvoice } from '../../test/invoiceFactories';
import {
  fillField,
  openTab,
  pressButton,
  renderApp,
} from '../../test/renderApp';
import { connectContext, renderSyncedApp } from '../../test/renderSyncedApp';
import {
  createPairedDevices,
  editRecord,
  joinDevice,
  readRecord,
  syncDevices,
} from '../../test/syncDevices';

async function openSync(): Promise<void> {
  await openTab('Settings');
  await pressButton('Sync');
}

test('turns sync on after refusing an address without HTTPS', async () => {
  const devices = await createPairedDevices();
  await renderApp({
    setUp: context =>
      connectContext(context, devices.backend.createConnection(), devices),
  });
  await openSync();
  await pressButton('Turn on sync');
  await fillField('Server address', 'http://sync.example.com');
  await pressButton('Start syncing');
  expect(
    await screen.findByText('Use an address that starts with https://.'),
  ).toBeVisible();

  await fillField('Server address', 'sync.example.com');
  await pressButton('Start syncing');

  expect(await screen.findByText('Synced')).toBeVisible();
});

test('pairs from the welcome screen by a scan, and ends on the projects', async () => {
  const devices = await createPairedDevices();
  const { services } = await renderApp({
    settings: { isOnboarded: false },
    setUp: context =>
      connectContext(context, devices.backend.createConnection(), devices),
  });
  await services.clipboard.setText(
    formatPairingCode(await loadCredentials(devices.phone)),
  );

  await pressButton('I already use Straight Time');
  await pressButton('Pair with my other device');
  await pressButton('Use the camera');
  await pressButton('Simulate a scan');
  await pressButton('Done');

  expect(await screen.findByText('Northlight Pilot')).toBeVisible();
});

test('replaces the pairing code with a confirmation once a device has joined', async () => {
  const { runtime, phone, addDevice } = await renderSyncedApp();
  await openSync();
  await pressButton('Pair another device');
  await screen.findByLabelText('Pairing QR code');

  await joinDevice(await addDevice('spare'), phone);
  await act(async () => {
    refreshSync(runtime);
    await runtime.waitUntilIdle();
  });

  expect(await screen.findByText('Your devices are paired')).toBeVisible();
});

test('shows an error in Settings until a retry succeeds', async () => {
  const { runtime, connection } = await renderSyncedApp();
  await openTab('Settings');
  connection.interceptAll(dropRequest);
  await act(() =>
    editRecord(runtime, 'clients', 'client', { name: 'Offline' }),
  );
  expect(
    await screen.findByText('Can’t reach your sync server.'),
  ).toBeVisible();
  expect(screen.getByText('1 change is safe on this device.')).toBeVisible();

  connection.interceptAll(null);
  await pressButton('Retry');

  expect(await screen.findByText('3 devices')).toBeVisible();
  expect(screen.queryByText('Can’t reach your sync server.')).toBeNull();
});

test('marks the Settings tab while sync fails', async () => {
  const { runtime, connection } = await renderSyncedApp();
  connection.interceptAll(dropRequest);

  await act(() => refreshSync(runtime));

  expect(
    await screen.findByLabelText('Settings tab, not synced'),
  ).toBeVisible();
});

test('pauses after Reset Sync until the app is reopened', async () => {
  const { runtime } = await renderSyncedApp();
  await openSync();
  await pressButton('Reset Sync');
  await pressButton('Reset');
  expect(await screen.findByText('Paused to reset sync')).toBeVisible();

  await act(() => runtime.services.appState.setForeground(false));
  await act(() => runtime.services.appState.setForeground(true));

  expect(await screen.findByText('Synced')).toBeVisible();
});

test('restores a replaced edit with one tap', async () => {
  const { runtime } = await renderSyncedApp({
    setUp: (context, { phone, advanceMinutes }) => {
      editRecord(context, 'clients', 'client', { email: 'older@example.com' });
      advanceMinutes(1);
      editRecord(phone, 'clients', 'client', { email: 'newer@example.com' });
      return syncDevices(phone);
    },
  });
  await openSync();
  await pressButton('Replaced edits');
  expect(await screen.findByText('Now: newer@example.com')).toBeVisible();

  await pressButton('Restore Client · Harbor Light Films');

  expect(await screen.findByText('Nothing was replaced')).toBeVisible();
  expect(readRecord(runtime, 'clients', 'client')?.email).toBe(
    'older@example.com',
  );
});

test('ignores a second tap that lands on the next replaced edit', async () => {
  const { runtime } = await renderSyncedApp({
    setUp: (context, { phone, advanceMinutes }) => {
      editRecord(context, 'clients', 'client', { email: 'older@example.com' });
      editRecord(context, 'projects', 'project', { name: 'Older' });
      advanceMinutes(1);
      editRecord(phone, 'clients', 'client', { email: 'newer@example.com' });
      editRecord(phone, 'projects', 'project', { name: 'Newer' });
      return syncDevices(phone);
    },
  });
  await openSync();
  await pressButton('Replaced edits');
  await pressButton('Restore Client · Harbor Light Films');

  await pressButton('Restore Project · Newer');

  expect(readRecord(runtime, 'projects', 'project')?.name).toBe('Newer');
});

test('resolves a duplicate invoice number from the banner in Settings', async () => {
  const second = { id: 'second', content: { total: toAmount(250_00) } };
  const { runtime } = await renderSyncedApp({
    records: { invoices: [buildSentInvoice(), buildSentInvoice(second)] },
  });
  await openTab('Settings');
  await pressButton('Resolve');

  await pressButton('Give one a new number');
  await pressButton('Harbor Light Films, $250.00');

  expect(await screen.findByText('Invoice 2')).toBeVisible();
  expect(readRecord(runtime, 'invoices', 'second')?.sent?.number).toBe(2);
});

test('turns sync off by deleting the server’s copy', async () => {
  const { phone } = await renderSyncedApp();
  await openSync();

  await pressButton('Delete the server’s copy');
  await pressButton('Delete');

  expect(
    await screen.findByRole('button', { name: 'Turn on sync' }),
  ).toBeVisible();
  await expect(syncDevices(phone)).rejects.toMatchObject({
    code: 'syncKeyDeleted',
  });
});
