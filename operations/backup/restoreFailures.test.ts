import { strToU8, zipSync } from 'fflate';

import { toFailure } from '../../data/errors/AppError';
import { getErrorText } from '../../data/errors/getErrorText';
import { listRecords } from '../../storage/records';
import { createTestContext, saveRecords } from '../../test/createTestContext';
import { buildClient, buildExpense } from '../../test/factories';
import { reopenWithFaults } from '../../test/faults';
import {
  captureDeviceState,
  createBackupBytes,
  createPopulatedContext,
  editArchive,
  editManifest,
  restoreBytes,
  writeMedia,
  writePickedFile,
} from '../../test/transferFactories';
import { readBackup } from './readBackup';
import { restoreBackup } from './restoreBackup';

import type { RestoreMode } from '../../data/backup/restoreChanges';
import type { Envelope } from '../../models/envelope';
import type { TestContext } from '../../test/createTestContext';

const MODES: RestoreMode[] = ['merge', 'replace'];
const DIRECTORY_SIGNATURE = Buffer.from('PK\x01\x02', 'latin1');
const DECLARED_SIZE_OFFSET = 24;

/** Has two receipts, so that a failure can follow a file that was already added. */
async function createSourceBytes(): Promise<Uint8Array> {
  const source = await createPopulatedContext();
  saveRecords(source.database, {
    expenses: [buildExpense({ id: 'second', imageMediaId: 'second.jpg' })],
  });
  await writeMedia(source, 'second.jpg', 'second pixels');
  return createBackupBytes(source);
}

async function createTarget(): Promise<TestContext> {
  const target = await createTestContext({
    clients: [buildClient({ id: 'own' })],
    expenses: [buildExpense({ id: 'own', imageMediaId: 'own.jpg' })],
  });
  await writeMedia(target, 'own.jpg', 'own pixels');
  return target;
}

/** Sets the expanded size that the zip directory declares for the last entry. */
function declareLastSize(bytes: Uint8Array, sizeBytes: number): Uint8Array {
  const copy = Buffer.from(bytes);
  const offset = copy.lastIndexOf(DIRECTORY_SIGNATURE) + DECLARED_SIZE_OFFSET;
  copy.writeUInt32LE(sizeBytes, offset);
  return copy;
}

function flipByte(bytes: Uint8Array, index: number): Uint8Array {
  return bytes.map((byte, byteIndex) =>
    byteIndex === index ? 255 - byte : byte,
  );
}

const INVALID_FILES: [string, (bytes: Uint8Array) => Uint8Array, string][] = [
  ['an empty file', () => new Uint8Array(), 'notABackup'],
  ['a CSV file', () => strToU8('Date,Hours\n2027-01-04,8\n'), 'notABackup'],
  ['another zip file', () => zipSync({ 'a.txt': strToU8('a') }), 'notABackup'],
  ['a truncated file', bytes => bytes.slice(0, -1), 'backupIncomplete'],
  [
    'a flipped byte in the last receipt',
    bytes => flipByte(bytes, Buffer.from(bytes).indexOf('second pixels')),
    'backupDamaged',
  ],
  [
    'a receipt that is missing',
    bytes => editArchive(bytes, ({ 'media/second.jpg': _, ...rest }) => rest),
    'backupDamaged',
  ],
  [
    'a newer format',
    bytes =>
      editManifest(bytes, json => json.replace('"version":1', '"version":2')),
    'backupTooNew',
  ],
  [
    'an entry path that leaves the media directory',
    bytes =>
      editArchive(bytes, entries => ({
        ...entries,
        'media/../outside.jpg': strToU8('outside'),
      })),
    'backupUnsafePath',
  ],
  [
    'a manifest path that leaves the media directory',
    bytes => editManifest(bytes, json => json.replace('media/', 'media/../')),
    'backupUnsafePath',
  ],
  [
    'an archive that declares more than 4 GB',
    bytes => declareLastSize(bytes, 4_100_000_000),
    'backupTooLarge',
  ],
  [
    'an entry that expands past its declared size',
    bytes =>
      declareLastSize(
        editArchive(bytes, entries => ({
          ...entries,
          'media/second.jpg': new Uint8Array(2_000_000),
        })),
        'second pixels'.length,
      ),
    'backupDamaged',
  ],
];

describe.each(MODES)('%s', mode => {
  test.each(INVALID_FILES)(
    'refuses %s and changes nothing',
    async (_name, corrupt, code) => {
      const bytes = corrupt(await createSourceBytes());
      const target = await createTarget();
      const before = await captureDeviceState(target);

      await expect(restoreBytes(target, bytes, mode)).rejects.toMatchObject({
        code,
      });

      expect(await captureDeviceState(target)).toEqual(before);
    },
  );

  test('changes nothing when any one SQL statement or file write fails', async () => {
    const target = await reopenWithFaults(await createTarget());
    const uri = await writePickedFile(target, await createSourceBytes());
    const before = await captureDeviceState(target);

    let faultIndex = 0;
    for (; ; faultIndex += 1) {
      const endFault = target.failStep(faultIndex + 1);
      const failure = await restoreBackup(target, { uri, mode }).then(
        () => null,
        toFailure,
      );
      endFault();
      if (!failure) {
        break;
      }
      expect(failure.code).toBe('storageFull');
      expect(await captureDeviceState(target)).toEqual(before);
    }

    expect(faultIndex).toBeGreaterThan(50);
    expect(listRecords(target.database, 'timeEntries')).toHaveLength(1);
  });
});

test('names both versions when the format is newer', async () => {
  const bytes = editManifest(await createSourceBytes(), () =>
    JSON.stringify({ format: 'straight-time-backup', version: 7 }),
  );

  expect(
    await restoreBytes(await createTarget(), bytes, 'merge').catch(
      getErrorText,
    ),
  ).toBe(
    'This backup uses format version 7, and this app reads up to version 1. Update Straight Time, then try again.',
  );
});

test('says how much space to free on a full disk', async () => {
  const target = await createTarget();
  target.services.files.getFreeBytes = () => 15_000_000;

  expect(
    await restoreBytes(target, await createSourceBytes(), 'merge').catch(
      getErrorText,
    ),
  ).toBe('This device is out of storage. Free at least 6 MB and try again.');
});

test('refuses each flipped byte with a cause, unless the content is unaffected', async () => {
  const bytes = await createSourceBytes();
  const target = await createTarget();
  async function readAsJson(content: Uint8Array): Promise<string> {
    const envelopes: Envelope[] = [];
    const backup = await readBackup(
      target,
      await writePickedFile(target, content),
      {
        onEnvelope: envelope => envelopes.push(envelope),
      },
    );
    return JSON.stringify({ backup, envelopes });
  }
  const expectedJson = await readAsJson(bytes);
  const outcomes = new Set<string>();

  for (const index of bytes.keys()) {
    outcomes.add(
      await readAsJson(flipByte(bytes, index)).then(
        json => (json === expectedJson ? 'same' : 'misread'),
        error => toFailure(error).code,
      ),
    );
  }

  expect([...outcomes].sort()).toEqual([
    'backupDamaged',
    'backupIncomplete',
    'backupTooLarge',
    'notABackup',
    'same',
  ]);
});
