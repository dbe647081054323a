import { readFileSync } from 'node:fs';
import path from 'node:path';

import * as fc from 'fast-check';

import { toAmount } from '../../data/money/arithmetic';
import { RECORD_SCHEMAS } from '../../models/collections';
import { listRecords } from '../../storage/records';
import { getSettings } from '../../storage/settings';
import { createTestContext, saveRecords } from '../../test/createTestContext';
import {
  buildClient,
  buildExpense,
  buildProject,
  buildTimeEntry,
} from '../../test/factories';
import { buildPayment, buildSentInvoice } from '../../test/invoiceFactories';
import { listStoredLines } from '../../test/payFactories';
import {
  createBackupBytes,
  createPopulatedContext,
  editArchive,
  restoreBytes,
  writeMedia,
} from '../../test/transferFactories';
import { sumBy } from '../../utils/arithmetic';
import { addDays } from '../../utils/calendarDate';
import { sortBy } from '../../utils/collections';
import { saveSettings } from '../saveSettings';

import type { Collection } from '../../models/collections';
import type { TestContext } from '../../test/createTestContext';

const PROPERTY_OPTIONS = { seed: 8, numRuns: 20 };
const COLLECTIONS = Object.keys(RECORD_SCHEMAS) as Collection[];

/** Includes the zip signatures, which a search for the end of an entry would stop at. */
const fileArbitrary = fc
  .tuple(
    fc.uint8Array({ maxLength: 200 }),
    fc.constantFrom([], [0x50, 0x4b, 7, 8], [0x50, 0x4b, 5, 6]),
    fc.uint8Array({ maxLength: 200 }),
  )
  .map(parts => Uint8Array.from(parts.flatMap(part => [...part])));

const daysArbitrary = fc.array(
  fc.record({
    text: fc.string({ unit: 'binary' }),
    amount: fc.integer({ min: 1, max: 1e9 }).map(toAmount),
    file: fileArbitrary,
    isEdited: fc.boolean(),
    isDeleted: fc.boolean(),
  }),
  { maxLength: 6 },
);
type Days =
  typeof daysArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

async function createSource(days: Days): Promise<TestContext> {
  const source = await createTestContext({
    clients: [buildClient()],
    projects: [buildProject()],
  });
  saveSettings(source, { isOnboarded: true, logoMediaId: 'logo.png' });
  await writeMedia(source, 'logo.png', 'logo pixels');
  for (const [index, day] of days.entries()) {
    const { text, amount, file } = day;
    const [id, date] = [`day-${index}`, addDays('2027-01-04', index)];
    const [imageMediaId, pdfMediaId] = [`${id}.jpg`, `${id}.pdf`];
    saveRecords(source.database, {
      timeEntries: [buildTimeEntry({ id, date, notes: text })],
      expenses: [buildExpense({ id, amount, merchant: text, imageMediaId })],
      invoices: [buildSentInvoice({ id, number: index + 1, pdfMediaId })],
      payments: [buildPayment({ id, invoiceId: id, amount })],
    });
    await writeMedia(source, imageMediaId, file);
    await writeMedia(source, pdfMediaId, file.slice().reverse());
    source.database.write(({ update, remove }) => {
      update('timeEntries', id, { hasPerDiem: day.isEdited });
      if (day.isDeleted) {
        remove('expenses', id);
      }
    });
  }
  return source;
}

function listEnvelopeJson({ database }: TestContext): unknown[] {
  return database.executeSql(
    'select envelope from "envelopes" order by collection, id',
    [],
  ).rows;
}

async function readContent(
  { database, services: { files } }: TestContext,
  mediaIds: string[],
) {
  return {
    records: COLLECTIONS.map(collection =>
      sortBy(listRecords(database, collection), ({ id }) => id),
    ),
    payLines: listStoredLines(database),
    media: await Promise.all(
      mediaIds.map(id => files.readBase64(files.getUri('media', id))),
    ),
  };
}

function readReceipt({ services: { files } }: TestContext): Promise<string> {
  return files.readBase64(files.getUri('media', 'receipt.jpg'));
}

test('a merge into a new install reproduces every envelope and file', async () => {
  await fc.assert(
    fc.asyncProperty(daysArbitrary, async days => {
      const source = await createSource(days);
      const mediaIds = source.services.files.listNames('media');
      const target = await createTestContext();

      await restoreBytes(target, await createBackupBytes(source), 'merge');

      expect(listEnvelopeJson(target)).toEqual(listEnvelopeJson(source));
      expect(await readContent(target, mediaIds)).toEqual(
        await readContent(source, mediaIds),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('a replace of other data reproduces every record and file', async () => {
  await fc.assert(
    fc.asyncProperty(daysArbitrary, async days => {
      const source = await createSource(days);
      const mediaIds = source.services.files.listNames('media');
      const target = await createPopulatedContext();
      target.services.clock.advanceMinutes(60);
      saveSettings(target, { roundingMinutes: 30 });

      await restoreBytes(target, await createBackupBytes(source), 'replace');

      expect(await readContent(target, mediaIds)).toEqual(
        await readContent(source, mediaIds),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('keeps characters that straddle the chunks in which records are read', async () => {
  const notes = '撮影🎬'.repeat(30_000);
  const source = await createTestContext({
    timeEntries: [buildTimeEntry({ notes })],
  });
  const target = await createTestContext();

  await restoreBytes(target, await createBackupBytes(source), 'merge');

  expect(listRecords(target.database, 'timeEntries')).toMatchObject([
    { notes },
  ]);
});

test('restores a receipt whose bytes are themselves a zip file', async () => {
  const source = await createPopulatedContext();
  await writeMedia(source, 'receipt.jpg', await createBackupBytes(source));
  const target = await createTestContext();

  await restoreBytes(target, await createBackupBytes(source), 'merge');

  expect(await readReceipt(target)).toBe(await readReceipt(source));
});

test.each(['', './', 'backup/', 'backup\\'])(
  'restores a backup that was extracted and zipped again under "%s"',
  async rootPath => {
    const source = await createPopulatedContext();
    const bytes = editArchive(await createBackupBytes(source), entries => ({
      '__MACOSX/backup/._manifest.json': new Uint8Array(4),
      ...Object.fromEntries(
        Object.entries(entries).map(([name, content]) => [
          rootPath + name,
          content,
        ]),
      ),
    }));
    const target = await createTestContext();

    await restoreBytes(target, bytes, 'merge');

    expect(await readReceipt(target)).toBe(await readReceipt(source));
  },
);

test('restores the backup that format version 1 wrote', async () => {
  const bytes = readFileSync(
    path.join(__dirname, '../../test/fixtures/backupVersion1.zip'),
  );
  const target = await createTestContext();
  const { database, services } = target;

  await restoreBytes(target, bytes, 'merge');

  expect(
    COLLECTIONS.filter(name => listRecords(database, name).length > 0),
  ).toEqual([
    'settings',
    'clients',
    'groups',
    'projects',
    'timeEntries',
    'workDays',
    'templates',
    'recurrences',
    'flatItems',
    'expenses',
    'trips',
    'mileageRates',
    'invoices',
    'payments',
    'taxRecords',
  ]);
  expect(getSettings(database).businessName).toBe('Focus Pull LLC');
  expect(sumBy(listStoredLines(database), line => line.amount)).toBe(750_00);
  expect(services.files.listNames('media').sort()).toEqual([
    'invoice.pdf',
    'logo.png',
    'receipt.jpg',
  ]);
});
