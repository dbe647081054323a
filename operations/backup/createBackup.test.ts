import { createHash } from 'node:crypto';

import { strFromU8, unzipSync } from 'fflate';

import { findRecord } from '../../storage/records';
import { createTestContext, saveRecords } from '../../test/createTestContext';
import { buildExpense } from '../../test/factories';
import {
  captureDeviceState,
  createBackupBytes,
  createPopulatedContext,
  getSharedFile,
  restoreBytes,
  writeMedia,
  writePickedFile,
} from '../../test/transferFactories';
import { loadDeviceSettings } from '../deviceSettings';
import { createBackup } from './createBackup';
import { previewRestore } from './previewRestore';

/** Edits the oldest of 200 expenses at each progress report, as a long pull would. */
async function createBytesDuringEdits(): Promise<Uint8Array> {
  const context = await createTestContext({
    expenses: Array.from({ length: 200 }, (_, index) =>
      buildExpense({ id: `id${index}`, merchant: 'Original' }),
    ),
  });
  await createBackup(context, {
    onProgress: () =>
      context.database.write(({ update }) =>
        update('expenses', 'id0', {
          merchant: `Edit ${context.services.createId()}`,
        }),
      ),
  });
  return getSharedFile(context).bytes;
}

test('shares one dated zip file with the manifest, the records and the named media', async () => {
  const context = await createPopulatedContext();
  await writeMedia(context, 'unused.jpg', 'no record names this');

  const bytes = await createBackupBytes(context);

  expect(getSharedFile(context).name).toBe(
    'straight-time-backup-2027-01-14.zip',
  );
  expect(Object.keys(unzipSync(bytes))).toEqual([
    'manifest.json',
    'records.jsonl',
    'media/receipt.jpg',
  ]);
});

test('lists the size and SHA-256 of each file in the manifest', async () => {
  const entries = unzipSync(
    await createBackupBytes(await createPopulatedContext()),
  );

  expect(
    JSON.parse(strFromU8(entries['manifest.json'] ?? new Uint8Array())),
  ).toMatchObject({
    format: 'straight-time-backup',
    version: 1,
    files: [
      { path: 'records.jsonl' },
      {
        path: 'media/receipt.jpg',
        sizeBytes: 14,
        sha256: createHash('sha256').update('receipt pixels').digest('hex'),
      },
    ],
  });
});

test('stores the time of the last backup', async () => {
  const context = await createPopulatedContext();

  await createBackup(context, {});

  expect((await loadDeviceSettings(context)).lastBackupAtMs).toBe(
    Date.parse('2027-01-14T17:42:00-08:00'),
  );
});

test('counts the media files that have not reached the device', async () => {
  const context = await createPopulatedContext();
  saveRecords(context.database, {
    expenses: [buildExpense({ id: 'other', imageMediaId: 'absent.jpg' })],
  });

  expect(await createBackup(context, {})).toMatchObject({
    mediaCount: 1,
    missingMediaCount: 1,
  });
});

test('holds a later edit of a record that it had already written', async () => {
  const target = await createTestContext();

  await restoreBytes(target, await createBytesDuringEdits(), 'replace');

  expect(findRecord(target.database, 'expenses', 'id0')?.merchant).toMatch(
    /^Edit/,
  );
});

test('counts a record once although it was written twice', async () => {
  const target = await createTestContext();
  const uri = await writePickedFile(target, await createBytesDuringEdits());

  const { changes } = await previewRestore(target, { uri });

  expect(changes.merge).toContainEqual(expect.objectContaining({ added: 200 }));
});

test('compresses everything but the media', async () => {
  const bytes = await createBackupBytes(await createPopulatedContext());

  const compressedEntries = unzipSync(bytes, {
    filter: ({ compression }) => compression !== 0,
  });

  expect(Object.keys(compressedEntries)).toEqual([
    'manifest.json',
    'records.jsonl',
  ]);
});

test('does not count the missing receipt of a deleted expense', async () => {
  const context = await createTestContext({
    expenses: [buildExpense({ id: 'deleted', imageMediaId: 'absent.jpg' })],
  });
  context.database.write(({ remove }) => remove('expenses', 'deleted'));

  expect((await createBackup(context, {})).missingMediaCount).toBe(0);
});

test('reports progress that rises to 1', async () => {
  const fractions: number[] = [];

  await createBackup(await createPopulatedContext(), {
    onProgress: fraction => fractions.push(fraction),
  });

  expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
  expect(fractions.length).toBeGreaterThan(2);
  expect(fractions.at(-1)).toBe(1);
});

test('reads a large media file in chunks of at most 1 MiB, in both directions', async () => {
  const context = await createPopulatedContext();
  await writeMedia(context, 'receipt.jpg', new Uint8Array(5_000_000).fill(7));
  const { files } = context.services;
  const { openReader } = files;
  const readLengths: number[] = [];
  files.openReader = uri => ({
    ...openReader(uri),
    read: (offset, length) => {
      readLengths.push(length);
      return openReader(uri).read(offset, length);
    },
  });

  await restoreBytes(context, await createBackupBytes(context), 'merge');

  expect(Math.max(...readLengths)).toBe(1024 * 1024);
});

test('refuses to start on a full disk, and leaves no file', async () => {
  const context = await createPopulatedContext();
  const before = await captureDeviceState(context);
  context.services.files.getFreeBytes = () => 1000;

  await expect(createBackup(context, {})).rejects.toMatchObject({
    code: 'notEnoughSpace',
  });

  expect(await captureDeviceState(context)).toEqual(before);
  expect((await loadDeviceSettings(context)).lastBackupAtMs).toBeNull();
});
