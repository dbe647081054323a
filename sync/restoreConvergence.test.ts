import { strFromU8, unzipSync } from 'fflate';

import { loadCredentials } from './credentials';
import { listRecords } from '../storage/records';
import { getSettings } from '../storage/settings';
import { saveSettings } from '../operations/saveSettings';
import { saveRecords } from '../test/createTestContext';
import { buildTimeEntry } from '../test/factories';
import {
  createPairedDevices,
  deleteRecord,
  editRecord,
  syncDevices,
} from '../test/syncDevices';
import {
  createBackupBytes,
  createPopulatedContext,
  importText,
  restoreBytes,
} from '../test/transferFactories';

import type { TestContext } from '../test/createTestContext';

function listNotes({ database }: TestContext): string[] {
  return listRecords(database, 'timeEntries')
    .map(({ id, notes }) => `${id}: ${notes}`)
    .sort();
}

/** After the backup the tablet edits, deletes and adds an entry, and sets a default. */
async function createChangedDevices() {
  const devices = await createPairedDevices({
    timeEntries: [
      buildTimeEntry({ id: 'edited', notes: 'original' }),
      buildTimeEntry({ id: 'deleted', notes: 'original', date: '2027-01-05' }),
    ],
  });
  const { phone, tablet, advanceMinutes } = devices;
  const bytes = await createBackupBytes(phone);
  editRecord(tablet, 'timeEntries', 'edited', { notes: 'newer' });
  deleteRecord(tablet, 'timeEntries', 'deleted');
  saveRecords(tablet.database, {
    timeEntries: [
      buildTimeEntry({ id: 'added', notes: 'newer', date: '2027-01-06' }),
    ],
  });
  saveSettings(tablet, { roundingMinutes: 30 });
  await syncDevices(tablet);
  advanceMinutes(1);
  return { phone, tablet, bytes };
}

test('a replace on one device becomes the state of both', async () => {
  const { phone, tablet, bytes } = await createChangedDevices();
  await syncDevices(phone);

  await restoreBytes(phone, bytes, 'replace');
  await syncDevices(phone, tablet, phone);

  for (const device of [phone, tablet]) {
    expect(listNotes(device)).toEqual([
      'deleted: original',
      'edited: original',
    ]);
    expect(getSettings(device.database).roundingMinutes).toBe(0);
  }
});

test('a replace wins over edits not yet pulled, and keeps a record that it never saw', async () => {
  const { phone, tablet, bytes } = await createChangedDevices();

  await restoreBytes(phone, bytes, 'replace');
  await syncDevices(phone, tablet, phone);

  for (const device of [phone, tablet]) {
    expect(listNotes(device)).toEqual([
      'added: newer',
      'deleted: original',
      'edited: original',
    ]);
    expect(getSettings(device.database).roundingMinutes).toBe(0);
  }
});

test("a merge of an older backup keeps the other device's newer changes", async () => {
  const { phone, tablet, bytes } = await createChangedDevices();

  await restoreBytes(phone, bytes, 'merge');
  await syncDevices(phone, tablet, phone);

  for (const device of [phone, tablet]) {
    expect(listNotes(device)).toEqual(['added: newer', 'edited: newer']);
  }
});

test('merged records and their files reach the other device', async () => {
  const { phone, tablet } = await createPairedDevices();
  const bytes = await createBackupBytes(await createPopulatedContext());
  phone.services.clock.advanceMinutes(600);

  await restoreBytes(phone, bytes, 'merge');
  await syncDevices(phone, tablet);

  expect(listNotes(tablet)).toEqual(['entry: ']);
  expect(tablet.services.files.listNames('media')).toEqual(['receipt.jpg']);
});

test('a backup holds no sync key, server address or local table', async () => {
  const { phone } = await createPairedDevices();
  const { key, address } = await loadCredentials(phone);

  const entries = unzipSync(await createBackupBytes(phone));

  const text = Object.values(entries)
    .map(bytes => strFromU8(bytes))
    .join('');
  expect(Object.keys(entries)).toEqual(['manifest.json', 'records.jsonl']);
  expect(text).not.toContain(key);
  expect(text).not.toContain(address);
});

test('a file imported on both devices gives one set of entries', async () => {
  const { phone, tablet } = await createPairedDevices();
  const text = 'Date,Client,Project,Hours\n2024-03-04,Acme,Site,2\n';

  await importText(phone, text);
  await importText(tablet, text);
  await syncDevices(phone, tablet, phone);

  expect(listRecords(phone.database, 'timeEntries')).toHaveLength(1);
  expect(listRecords(phone.database, 'projects')).toHaveLength(3);
});
