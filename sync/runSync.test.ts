import { saveDeviceSettings } from '../operations/deviceSettings';
import { listSyncProblems } from '../storage/sync/listSyncProblems';
import { findEnvelope, listRecords } from '../storage/records';
import { saveRecords } from '../test/createTestContext';
import { buildClient, buildExpense, buildTimeEntry } from '../test/factories';
import { dropRequest, dropResponse, respondWith } from '../test/fakeBackend';
import {
  createPairedDevices,
  createSyncNetwork,
  deleteRecord,
  editRecord,
  listRequests,
  readRecord,
  syncDevices,
} from '../test/syncDevices';
import { getSyncStatus } from './getSyncStatus';
import { resetSync } from './resetSync';
import { runSync } from './runSync';
import { turnOffSync } from './turnOffSync';
import type { Envelope } from '../models/envelope';
import type { SyncDevice } from '../test/syncDevices';

function addExpenses({ database }: SyncDevice, count: number): void {
  const expenses = Array.from({ length: count }, (_, index) =>
    buildExpense({ id: `expense-${index}` }),
  );
  saveRecords(database, { expenses });
}

/** Stores a record as a newer version of the app would. */
function addEnvelope(
  { database }: SyncDevice,
  record: Pick<Envelope, 'collection' | 'id' | 'fields'>,
): void {
  database.write(transaction => {
    const updatedAt = transaction.createClock();
    transaction.mergeEnvelope(
      { ...record, updatedAt, fieldUpdatedAt: {}, deletedAt: null },
      { isQueued: true },
    );
  });
}

describe('records', () => {
  test('sends nothing while sync is off', async () => {
    const phone = await createSyncNetwork().addDevice('phone');
    addExpenses(phone, 1);

    await runSync(phone);

    expect(phone.connection.requests).toEqual([]);
  });

  test('delivers an entry to the other device with its pay', async () => {
    const { phone, tablet } = await createPairedDevices();
    saveRecords(phone.database, { timeEntries: [buildTimeEntry()] });

    await syncDevices(phone, tablet);

    expect(listRecords(tablet.database, 'timeEntries')).toEqual([
      buildTimeEntry(),
    ]);
    expect(
      tablet.database.executeSql('select sum(amount) from payLines', []).rows,
    ).toEqual([[400_00]]);
  });

  test('delivers a deletion', async () => {
    const { phone, tablet } = await createPairedDevices({
      expenses: [buildExpense()],
    });
    deleteRecord(tablet, 'expenses', 'expense');

    await syncDevices(tablet, phone);

    expect(readRecord(phone, 'expenses', 'expense')).toBeNull();
  });

  test('delivers an edit from a week offline to a device that synced since', async () => {
    const { phone, tablet, advanceMinutes } = await createPairedDevices();
    editRecord(phone, 'clients', 'client', { name: 'Edited offline' });
    advanceMinutes(7 * 1440);
    addExpenses(tablet, 1);

    await syncDevices(tablet, phone, tablet);

    expect(readRecord(tablet, 'clients', 'client')?.name).toBe(
      'Edited offline',
    );
  });

  test('pushes and pulls in pages', async () => {
    const { phone, tablet } = await createPairedDevices();
    addExpenses(phone, 5);
    phone.connection.requests.length = 0;
    tablet.connection.requests.length = 0;

    await runSync(phone, { pageSize: 2 });
    await runSync(tablet, { pageSize: 2 });

    expect(listRequests(phone, '/sync/push')).toHaveLength(3);
    expect(listRequests(tablet, '/sync/pull')).toHaveLength(3);
    expect(listRecords(tablet.database, 'expenses')).toHaveLength(5);
  });

  test('ends a page of large records early', async () => {
    const { phone } = await createPairedDevices();
    const address = 'x'.repeat(200_000);
    saveRecords(phone.database, {
      clients: [
        buildClient({ id: 'a', address }),
        buildClient({ id: 'b', address }),
      ],
    });
    phone.connection.requests.length = 0;

    await runSync(phone);

    expect(listRequests(phone, '/sync/push')).toHaveLength(2);
  });

  test('accepts a record that arrives before its parent', async () => {
    const { phone, tablet } = await createPairedDevices();
    saveRecords(phone.database, {
      timeEntries: [buildTimeEntry({ id: 'entry', projectId: 'later' })],
    });

    await syncDevices(phone, tablet);

    expect(readRecord(tablet, 'timeEntries', 'entry')?.projectId).toBe('later');
  });

  test('sends an edit made while its record was in flight', async () => {
    const { phone, tablet } = await createPairedDevices();
    editRecord(phone, 'clients', 'client', { name: 'First' });
    phone.connection.interceptNext('POST /sync/push', forward => {
      editRecord(phone, 'clients', 'client', { name: 'Second' });
      return forward();
    });

    await syncDevices(phone, tablet);

    expect(readRecord(tablet, 'clients', 'client')?.name).toBe('Second');
  });

  test('keeps a field from a newer version through an edit', async () => {
    const { phone, tablet } = await createPairedDevices();
    addEnvelope(phone, {
      collection: 'clients',
      id: 'client',
      fields: { rating: 5 },
    });
    await syncDevices(phone, tablet);

    editRecord(tablet, 'clients', 'client', { name: 'Renamed' });
    await syncDevices(tablet, phone);

    expect(
      findEnvelope(tablet.database, 'clients', 'client')?.fields,
    ).toMatchObject({
      name: 'Renamed',
      rating: 5,
    });
  });

  test('keeps a collection from a newer version', async () => {
    const { phone, tablet } = await createPairedDevices();
    addEnvelope(phone, {
      collection: 'quotes',
      id: 'quote',
      fields: { total: 9 },
    });

    await syncDevices(phone, tablet);

    expect(findEnvelope(tablet.database, 'quotes', 'quote')?.fields).toEqual({
      total: 9,
    });
    expect(getSyncStatus(tablet).phase).toBe('synced');
  });
});

describe('invalid records', () => {
  test('reports a rejected record by id and sends the others', async () => {
    const { phone, tablet } = await createPairedDevices();
    saveRecords(phone.database, {
      expenses: [buildExpense({ id: 'bad id' }), buildExpense({ id: 'good' })],
    });

    await syncDevices(phone, tablet);

    expect(listSyncProblems(phone.database)).toMatchObject([
      { code: 'invalid', record: { id: 'bad id' } },
    ]);
    expect(getSyncStatus(phone)).toMatchObject({
      phase: 'error',
      waitingCount: 1,
    });
    expect(readRecord(tablet, 'expenses', 'good')).not.toBeNull();
  });

  test('sends an oversized record once it is edited to fit', async () => {
    const { phone } = await createPairedDevices();
    editRecord(phone, 'clients', 'client', { address: 'x'.repeat(2_200_000) });
    await runSync(phone);
    expect(listSyncProblems(phone.database)).toMatchObject([
      { code: 'tooLarge' },
    ]);

    editRecord(phone, 'clients', 'client', { address: 'Short' });
    await runSync(phone);

    expect(getSyncStatus(phone).phase).toBe('synced');
  });

  test('reports a lone record that a proxy refuses as too large', async () => {
    const { phone } = await createPairedDevices();
    addExpenses(phone, 1);
    phone.connection.interceptNext('POST /sync/push', () =>
      respondWith(413, '<html>'),
    );

    await runSync(phone);

    expect(listSyncProblems(phone.database)).toMatchObject([
      { code: 'tooLarge' },
    ]);
  });

  test('reports a pulled record that this version cannot read', async () => {
    const { phone, tablet } = await createPairedDevices();
    addEnvelope(phone, {
      collection: 'expenses',
      id: 'new',
      fields: { amount: 'x' },
    });

    await syncDevices(phone, tablet);

    expect(listSyncProblems(tablet.database)).toMatchObject([
      { code: 'unreadable', record: { id: 'new' } },
    ]);
  });

  test('stops reporting an unreadable record once it is deleted', async () => {
    const { phone, tablet } = await createPairedDevices();
    addEnvelope(phone, {
      collection: 'expenses',
      id: 'new',
      fields: { amount: 'x' },
    });
    await syncDevices(phone, tablet);

    deleteRecord(phone, 'expenses', 'new');
    await syncDevices(phone, tablet);

    expect(getSyncStatus(tablet).phase).toBe('synced');
  });
});

describe('status', () => {
  test('is syncing until the server confirms a change', async () => {
    const { phone } = await createPairedDevices();
    addExpenses(phone, 3);
    expect(getSyncStatus(phone)).toMatchObject({
      phase: 'syncing',
      waitingCount: 3,
    });

    await runSync(phone);

    expect(getSyncStatus(phone)).toMatchObject({
      phase: 'synced',
      waitingCount: 0,
      deviceCount: 2,
      lastSyncedAtMs: Date.parse('2027-01-14T08:01:00-08:00'),
    });
  });

  test.each([
    ['syncUnreachable', dropRequest],
    ['syncServerFailed', () => respondWith(500, { code: 'server_error' })],
    ['syncServerBusy', () => respondWith(429, { code: 'rate_limited' })],
    [
      'syncServerFull',
      () => respondWith(403, { code: 'storage_limit_reached' }),
    ],
    ['syncRefused', () => respondWith(401, 'Unauthorized')],
    ['syncRefused', () => respondWith(409, 'Conflict')],
    ['syncResponseInvalid', () => respondWith(200, '<html>Hotel Wi-Fi</html>')],
  ])(
    'is the error %s, with the change still queued (%#)',
    async (code, interceptor) => {
      const { phone } = await createPairedDevices();
      addExpenses(phone, 1);
      phone.connection.interceptNext('POST /sync/push', interceptor);

      await expect(runSync(phone)).rejects.toMatchObject({ code });

      expect(getSyncStatus(phone)).toMatchObject({
        phase: 'error',
        failure: { code },
        waitingCount: 1,
      });
    },
  );

  test('stays syncing after a timeout', async () => {
    const { phone } = await createPairedDevices();
    addExpenses(phone, 1);
    phone.connection.interceptNext('POST /sync/push', dropResponse);

    await expect(runSync(phone)).rejects.toMatchObject({ code: 'syncTimeout' });

    expect(getSyncStatus(phone)).toMatchObject({
      phase: 'syncing',
      waitingCount: 1,
    });
  });

  test('keeps an error through a timeout, until a sync succeeds', async () => {
    const { phone } = await createPairedDevices();
    for (const interceptor of [dropRequest, dropResponse]) {
      phone.connection.interceptNext('GET /sync/pull', interceptor);
      await expect(runSync(phone)).rejects.toThrow();
      expect(getSyncStatus(phone).failure?.code).toBe('syncUnreachable');
    }

    await runSync(phone);

    expect(getSyncStatus(phone)).toMatchObject({
      phase: 'synced',
      failure: null,
    });
  });
});

test.each([turnOffSync, resetSync])(
  'discards a page that arrives after %p',
  async interrupt => {
    const { phone, tablet } = await createPairedDevices();
    addExpenses(phone, 1);
    await runSync(phone);
    tablet.connection.interceptNext('GET /sync/pull', async forward => {
      await interrupt(tablet);
      return forward();
    });

    await runSync(tablet);

    expect(listRecords(tablet.database, 'expenses')).toEqual([]);
    expect(getSyncStatus(tablet).failure).toBeNull();
  },
);

test('a release build does not sync with a stored HTTP address', async () => {
  const { phone } = await createPairedDevices();
  await saveDeviceSettings(phone, { serverAddress: 'http://127.0.0.1:8000' });
  phone.services.isDevelopmentBuild = false;

  await expect(runSync(phone)).rejects.toMatchObject({
    code: 'syncAddressInsecure',
  });
});
