import { toAmount } from '../data/money/arithmetic';
import { listRecords } from '../storage/records';
import { findSyncState } from '../storage/sync/syncState';
import { saveRecords } from '../test/createTestContext';
import { buildExpense, buildTimeEntry } from '../test/factories';
import { dropRequest } from '../test/fakeBackend';
import {
  createPairedDevices,
  deleteRecord,
  editRecord,
  readRecord,
  syncDevices,
} from '../test/syncDevices';
import { getSyncStatus } from './getSyncStatus';
import { runSync } from './runSync';
import type { PairedDevices } from '../test/syncDevices';

const WRITE_PATTERN = /^(insert|update|delete|commit)/;

/** The tablet has two pages to pull: an entry, a concurrent edit, and a deletion to repair. */
async function preparePull(): Promise<PairedDevices> {
  const devices = await createPairedDevices({
    expenses: [buildExpense({ projectId: null })],
  });
  const { phone, tablet } = devices;
  editRecord(tablet, 'expenses', 'expense', { amount: toAmount(50_00) });
  saveRecords(tablet.database, {
    timeEntries: [buildTimeEntry({ projectId: 'other' })],
  });
  devices.advanceMinutes(1);
  deleteRecord(phone, 'projects', 'other');
  saveRecords(phone.database, { timeEntries: [buildTimeEntry()] });
  editRecord(phone, 'expenses', 'expense', { amount: toAmount(60_00) });
  await runSync(phone);
  return devices;
}

test('loses and doubles nothing when any one SQL write of a sync fails', async () => {
  let hasFailed = true;
  let statementNumber = 0;
  while (hasFailed) {
    statementNumber += 1;
    const { phone, tablet } = await preparePull();
    const endFault = tablet.failStep(statementNumber, WRITE_PATTERN);
    await runSync(tablet, { pageSize: 2 }).catch(() => undefined);
    hasFailed = endFault();
    expect(getSyncStatus(tablet).failure?.code).toBe(
      hasFailed ? 'storageFull' : undefined,
    );

    await syncDevices(tablet, phone);

    for (const device of [phone, tablet]) {
      const { database } = device;
      expect(
        database.executeSql('select sum(amount) from payLines', []).rows,
      ).toEqual([[800_00]]);
      expect(readRecord(device, 'expenses', 'expense')?.amount).toBe(60_00);
      expect(readRecord(device, 'projects', 'other')?.isArchived).toBe(true);
      expect(listRecords(database, 'replacedEdits')).toMatchObject([
        { fields: { amount: 50_00 } },
      ]);
    }
  }
  expect(statementNumber).toBeGreaterThan(30);
});

test('stores neither a page nor its cursor when the cursor cannot be written', async () => {
  const { tablet } = await preparePull();
  const cursor = findSyncState(tablet.database)?.cursor;
  tablet.failStep(1, /^update "syncState" set "cursor"/);

  await expect(runSync(tablet)).rejects.toThrow();

  expect(findSyncState(tablet.database)?.cursor).toBe(cursor);
  expect(readRecord(tablet, 'expenses', 'expense')?.amount).toBe(50_00);
});

test('is not synced while pages remain', async () => {
  const { tablet } = await preparePull();
  tablet.connection.interceptNext('GET /sync/pull', forward => {
    tablet.connection.interceptNext('GET /sync/pull', dropRequest);
    return forward();
  });

  await expect(runSync(tablet, { pageSize: 2 })).rejects.toThrow();

  expect(findSyncState(tablet.database)).toMatchObject({
    remainingCount: 1,
    needsRepair: true,
  });
});

test('keeps a page that arrives while a stepped transaction pauses and then fails', async () => {
  const { tablet } = await preparePull();
  let outcome: Promise<unknown> | undefined;
  tablet.connection.interceptNext('GET /sync/pull', async forward => {
    const response = await forward();
    outcome = tablet.database
      .writeInSteps(function* failAfterPause(transaction) {
        transaction.remove('expenses', 'expense');
        // Ends the time slice.
        jest.spyOn(performance, 'now').mockReturnValueOnce(Infinity);
        yield 0.5;
        throw new Error('injected failure');
      })
      .catch(String);
    return response;
  });

  await runSync(tablet);

  expect(await outcome).toBe('Error: injected failure');
  expect(readRecord(tablet, 'expenses', 'expense')?.amount).toBe(60_00);
});
