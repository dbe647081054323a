import { getDeviceState } from '../storage/deviceState';
import { findActiveTimer } from '../storage/timer/activeTimer';
import { saveRecords } from '../test/createTestContext';
import { buildExpense } from '../test/factories';
import { dropRequest, respondWith } from '../test/fakeBackend';
import {
  createPairedDevices,
  editRecord,
  listRequests,
  readRecord,
} from '../test/syncDevices';
import { getSyncStatus } from './getSyncStatus';
import { requestSync } from './requestSync';
import { resetSync } from './resetSync';
import { runSync } from './runSync';
import { startSyncEngine } from './startSyncEngine';
import { deleteServerCopy } from './turnOffSync';
import type { RunningListeners } from '../operations/listeners';
import type { PairedDevices, SyncDevice } from '../test/syncDevices';

/** The sync of a write starts this long after it. */
const RENDER_DELAY_MS = 32;

let devices: PairedDevices;
let phone: SyncDevice;
let tablet: SyncDevice;
let engines: RunningListeners[];

async function startEngine(device: SyncDevice): Promise<void> {
  engines.push(startSyncEngine(device));
  await jest.advanceTimersByTimeAsync(0);
  device.connection.requests.splice(0);
}

function renameClient(device: SyncDevice, name: string): Promise<void> {
  editRecord(device, 'clients', 'client', { name });
  return jest.advanceTimersByTimeAsync(RENDER_DELAY_MS);
}

function readClientName(device: SyncDevice): string | undefined {
  return readRecord(device, 'clients', 'client')?.name;
}

async function countPullsAfter(elapsedMs: number): Promise<number> {
  await jest.advanceTimersByTimeAsync(elapsedMs);
  return listRequests(phone, '/sync/pull').length;
}

beforeEach(async () => {
  jest.useRealTimers();
  devices = await createPairedDevices();
  ({ phone, tablet } = devices);
  engines = [];
  jest.useFakeTimers({ doNotFake: ['queueMicrotask'] });
});

afterEach(() => engines.forEach(engine => engine.stop()));

test('a write on one device reaches the other through the server’s signal', async () => {
  await startEngine(phone);
  await startEngine(tablet);

  await renameClient(phone, 'Renamed');

  expect(readClientName(tablet)).toBe('Renamed');
});

test('sends no request while nothing changes', async () => {
  await startEngine(phone);

  expect(await countPullsAfter(3_600_000)).toBe(0);
});

test('sends a write made at the very end of a sync', async () => {
  await startEngine(phone);
  phone.connection.interceptNext('GET /keys/current', forward => {
    editRecord(phone, 'clients', 'client', { name: 'Second' });
    return forward();
  });

  await renameClient(phone, 'First');

  expect(getSyncStatus(phone)).toMatchObject({
    phase: 'synced',
    waitingCount: 0,
  });
});

test('ignores signals in the background, and syncs on return', async () => {
  await startEngine(phone);
  await startEngine(tablet);
  tablet.services.appState.setForeground(false);
  await renameClient(phone, 'Renamed');
  expect(readClientName(tablet)).toBe('Harbor Light Films');

  tablet.services.appState.setForeground(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(readClientName(tablet)).toBe('Renamed');
});

test('adopts a competing timer on its signal', async () => {
  await startEngine(phone);
  const start = phone.services.clock.getTimeMs();

  devices.backend.startCompetingTimer({
    id: 'competing',
    fields: {
      projectId: 'other',
      deviceId: 'spare',
      start,
      startOffsetMinutes: -480,
      workDate: '2027-01-14',
    },
    updatedAt: `${start}-00000-spare`,
    fieldUpdatedAt: {},
  });
  await jest.advanceTimersByTimeAsync(0);

  expect(findActiveTimer(phone.database)).toMatchObject({
    id: 'competing',
    start,
  });
});

test('retries after 2, 4 and 8 seconds', async () => {
  await startEngine(phone);
  phone.connection.interceptAll(dropRequest);
  await renameClient(phone, 'Offline');

  expect(await countPullsAfter(1999)).toBe(1);
  expect(await countPullsAfter(1)).toBe(2);
  expect(await countPullsAfter(3999)).toBe(2);
  expect(await countPullsAfter(1)).toBe(3);
  expect(await countPullsAfter(8000)).toBe(4);
});

test('recovers within five minutes of a long outage', async () => {
  await startEngine(phone);
  phone.connection.interceptAll(dropRequest);
  await renameClient(phone, 'Offline');
  await jest.advanceTimersByTimeAsync(3_600_000);

  phone.connection.interceptAll(null);
  await jest.advanceTimersByTimeAsync(300_000);

  expect(getSyncStatus(phone).phase).toBe('synced');
});

test('waits as long as Retry-After asks', async () => {
  await startEngine(phone);
  phone.connection.interceptNext('GET /sync/pull', () =>
    respondWith(429, { code: 'rate_limited' }, { 'retry-after': '30' }),
  );
  await renameClient(phone, 'Limited');

  expect(await countPullsAfter(29_999)).toBe(1);
  expect(await countPullsAfter(1)).toBeGreaterThan(1);
});

test('times out after 15 seconds, and stays syncing', async () => {
  await startEngine(phone);
  phone.connection.setDelayMs(60_000);
  await renameClient(phone, 'Slow');
  await jest.advanceTimersByTimeAsync(14_999);
  expect(getSyncStatus(phone).failure).toBeNull();

  await jest.advanceTimersByTimeAsync(1);

  expect(getSyncStatus(phone)).toMatchObject({
    phase: 'syncing',
    failure: { code: 'syncTimeout' },
    waitingCount: 1,
  });
});

test('halves the page after a timeout', async () => {
  await startEngine(phone);
  phone.connection.setDelayMs(60_000);
  await renameClient(phone, 'Slow');

  await jest.advanceTimersByTimeAsync(17_000);

  expect(
    listRequests(phone, '/sync/pull').map(({ url }) => url.split('limit=')[1]),
  ).toEqual(['100', '50']);
});

test('Retry does not wait for the backoff', async () => {
  await startEngine(phone);
  phone.connection.interceptNext('GET /sync/pull', dropRequest);
  await renameClient(phone, 'Offline');

  requestSync(phone);
  await jest.advanceTimersByTimeAsync(RENDER_DELAY_MS);

  expect(getSyncStatus(phone).phase).toBe('synced');
});

test('stops retrying once the server’s copy is deleted', async () => {
  await startEngine(phone);

  await deleteServerCopy(tablet);

  expect(await countPullsAfter(3_600_000)).toBe(1);
  expect(getSyncStatus(phone).failure?.code).toBe('syncKeyDeleted');
});

test('polls when the WebSocket cannot connect', async () => {
  phone.services.openSocket = (_url, { onClose }) => {
    queueMicrotask(onClose);
    return { send: jest.fn(), close: jest.fn() };
  };
  await startEngine(phone);
  await renameClient(tablet, 'Renamed');
  await runSync(tablet);

  await jest.advanceTimersByTimeAsync(2000);

  expect(readClientName(phone)).toBe('Renamed');
});

test('polls for a file that the other device uploads after its record', async () => {
  await startEngine(phone);
  const { files } = tablet.services;
  saveRecords(tablet.database, {
    expenses: [buildExpense({ imageMediaId: 'late.jpg' })],
  });
  await runSync(tablet);
  await jest.advanceTimersByTimeAsync(0);
  await files.write(files.getUri('media', 'late.jpg'), 'bytes');
  await runSync(tablet);

  await jest.advanceTimersByTimeAsync(2000);

  expect(phone.services.files.listNames('media')).toEqual(['late.jpg']);
});

describe('after Reset Sync', () => {
  test('resumes when the app returns to the foreground', async () => {
    await startEngine(phone);
    resetSync(phone);
    phone.services.appState.setForeground(false);
    expect(await countPullsAfter(60_000)).toBe(0);

    phone.services.appState.setForeground(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(getSyncStatus(phone).phase).toBe('synced');
  });

  test('stays paused when the app becomes active without having been closed', async () => {
    await startEngine(phone);
    resetSync(phone);

    phone.services.appState.setForeground(true);

    expect(getDeviceState(phone.database).isPaused).toBe(true);
  });

  test('resumes when the app is launched', async () => {
    resetSync(phone);

    await startEngine(phone);

    expect(getSyncStatus(phone).phase).toBe('synced');
  });

  test('stays paused when the system launches the app in the background', async () => {
    resetSync(phone);
    phone.services.appState.setForeground(false);

    await startEngine(phone);

    expect(getDeviceState(phone.database).isPaused).toBe(true);
  });
});
