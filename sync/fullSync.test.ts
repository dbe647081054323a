import { clockIn } from '../operations/timer/clockIn';
import { clockOut } from '../operations/timer/clockOut';
import { discardTimer } from '../operations/timer/discardTimer';
import { openDatabase } from '../storage/database/openDatabase';
import { insertRecordingTrip } from '../storage/mileage/recordingTrip';
import { listRecords } from '../storage/records';
import { findActiveTimer } from '../storage/timer/activeTimer';
import { saveRecords } from '../test/createTestContext';
import { buildRecordingTrip } from '../test/expenseFactories';
import { buildExpense } from '../test/factories';
import { FAKE_SERVER_ADDRESS } from '../test/fakeBackend';
import {
  createPairedDevices,
  createSyncNetwork,
  joinDevice,
  listRequests,
  syncDevices,
} from '../test/syncDevices';
import { removeSyncKey } from './credentials';
import { getSyncStatus } from './getSyncStatus';
import { resetSync, resumeAfterReset } from './resetSync';
import { runSync } from './runSync';
import { turnOnSync } from './turnOnSync';
import type { SyncDevice } from '../test/syncDevices';

function addExpenses({ database }: SyncDevice, ...ids: string[]): void {
  saveRecords(database, { expenses: ids.map(id => buildExpense({ id })) });
}

function listExpenseIds({ database }: SyncDevice): string[] {
  return listRecords(database, 'expenses')
    .map(({ id }) => id)
    .sort();
}

describe('a server restored from an older dump', () => {
  test('gets a lost record back although another device pushed past its sequence', async () => {
    const { phone, tablet, backend } = await createPairedDevices();
    const restoreDump = backend.saveDump();
    addExpenses(phone, 'lost');
    await runSync(phone);
    restoreDump();
    addExpenses(tablet, 'a', 'b');

    await syncDevices(tablet, phone, tablet);

    expect(listExpenseIds(phone)).toEqual(['a', 'b', 'lost']);
    expect(listExpenseIds(tablet)).toEqual(['a', 'b', 'lost']);
  });

  test('gets the key and the records back when the dump predates the key', async () => {
    const { backend, addDevice } = createSyncNetwork();
    const restoreDump = backend.saveDump();
    const phone = await addDevice('phone');
    addExpenses(phone, 'a');
    await turnOnSync(phone, FAKE_SERVER_ADDRESS);
    await runSync(phone);
    restoreDump();

    await runSync(phone);

    expect(listRequests(phone, '/keys')).toHaveLength(2);
    expect(listRequests(phone, '/sync/push').at(-1)?.body).toContain(
      '"id":"a"',
    );
  });

  test('does not replace the running timer with one that has since stopped', async () => {
    const { phone, tablet, backend, advanceMinutes } =
      await createPairedDevices();
    clockIn(phone, { projectId: 'project' });
    await syncDevices(phone, tablet);
    const restoreDump = backend.saveDump();
    advanceMinutes(60);
    clockOut(phone);
    const { timer } = clockIn(phone, { projectId: 'other' });
    await syncDevices(phone, tablet);
    restoreDump();

    await syncDevices(tablet, phone);

    expect(findActiveTimer(tablet.database)).toEqual(timer);
    expect(listRecords(phone.database, 'timeEntries')).toMatchObject([
      { source: 'timer' },
    ]);
  });

  test('does not bring back a discarded timer', async () => {
    const { phone, backend } = await createPairedDevices();
    const { timer } = clockIn(phone, { projectId: 'project' });
    await runSync(phone);
    const restoreDump = backend.saveDump();
    discardTimer(phone, timer.id);
    await runSync(phone);
    restoreDump();

    await runSync(phone);

    expect(findActiveTimer(phone.database)).toBeNull();
  });
});

describe('Reset Sync', () => {
  test('is refused while a trip is recording', async () => {
    const { phone } = await createPairedDevices();
    phone.database.write(transaction =>
      insertRecordingTrip(transaction, buildRecordingTrip()),
    );

    expect(() => resetSync(phone)).toThrow(
      expect.objectContaining({ code: 'syncResetDuringTrip' }),
    );
    expect(getSyncStatus(phone).phase).toBe('synced');
  });

  test('pauses sync and timers', async () => {
    const { phone } = await createPairedDevices();
    phone.connection.requests.length = 0;

    resetSync(phone);
    await runSync(phone);

    expect(getSyncStatus(phone).phase).toBe('paused');
    expect(phone.connection.requests).toEqual([]);
    expect(() => clockIn(phone, { projectId: 'project' })).toThrow(
      expect.objectContaining({ code: 'timersPaused' }),
    );
  });

  test('pulls from zero and loses no queued change or running timer', async () => {
    const { phone, tablet } = await createPairedDevices();
    addExpenses(phone, 'queued');
    const { timer } = clockIn(phone, { projectId: 'project' });
    phone.connection.requests.length = 0;

    resetSync(phone);
    resumeAfterReset(phone);
    await syncDevices(phone, tablet);

    expect(listRequests(phone, '/sync/pull')[0]?.url).toContain(
      'since=0&acknowledgement=0',
    );
    expect(listExpenseIds(tablet)).toEqual(['queued']);
    expect(findActiveTimer(tablet.database)).toEqual(timer);
    expect(listRecords(phone.database, 'replacedEdits')).toEqual([]);
  });
});

describe('a database found without its device id', () => {
  async function reopenWithoutDeviceId(
    device: SyncDevice,
  ): Promise<SyncDevice> {
    await device.services.secureStorage.removeItem('deviceId');
    return { ...device, database: await openDatabase(device.services) };
  }

  test('syncs from zero under a new id', async () => {
    const copy = await reopenWithoutDeviceId(
      (await createPairedDevices()).phone,
    );
    copy.connection.requests.length = 0;

    await runSync(copy);

    expect(listRequests(copy, '/sync/pull')[0]?.url).toContain('since=0&');
    expect(getSyncStatus(copy)).toMatchObject({
      phase: 'synced',
      deviceCount: 3,
    });
  });

  test('asks to be paired again when the key is gone too, and then sends its changes', async () => {
    const { phone, tablet } = await createPairedDevices();
    addExpenses(phone, 'queued');
    await removeSyncKey(phone);
    const copy = await reopenWithoutDeviceId(phone);
    await expect(runSync(copy)).rejects.toMatchObject({
      code: 'syncKeyMissing',
    });

    await joinDevice(copy, tablet);
    await runSync(tablet);

    expect(listExpenseIds(tablet)).toEqual(['queued']);
  });
});
