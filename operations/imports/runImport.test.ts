import { openDatabase } from '../../storage/database/openDatabase';
import { loadBillables } from '../../storage/invoices/billables';
import { listRecords } from '../../storage/records';
import { createTestContext, saveRecords } from '../../test/createTestContext';
import {
  buildClient,
  buildProject,
  buildTimeEntry,
} from '../../test/factories';
import { buildDraftInvoice } from '../../test/invoiceFactories';
import { listStoredLines } from '../../test/payFactories';
import {
  captureDeviceState,
  importText,
  previewText,
  writePickedFile,
} from '../../test/transferFactories';
import { sumBy } from '../../utils/arithmetic';
import { addDays } from '../../utils/calendarDate';
import { sortBy } from '../../utils/collections';
import { saveSettings } from '../saveSettings';
import { runImport } from './runImport';
import { undoImport } from './undoImport';

import type { TestContext } from '../../test/createTestContext';

const HEADER = 'Date,Client,Project,Hours,Invoiced?,Billable Rate';
const HISTORY = `${HEADER}
2024-03-04,Acme,Site,13.12,No,50
2024-03-05,Acme,Site,2,No,50
2024-03-06,Acme,Site,1,Yes,60
`;

function listStatuses({ database }: TestContext): (string | undefined)[] {
  return sortBy(
    listRecords(database, 'timeEntries'),
    ({ shift }) => shift.startMs,
  ).map(({ imported }) => imported?.status);
}

function countRecords({ database }: TestContext): number[] {
  return (['clients', 'projects', 'timeEntries'] as const).map(
    collection => listRecords(database, collection).length,
  );
}

test('keeps hours and amounts, with no rounding, overtime or premium', async () => {
  const context = await createTestContext();
  saveSettings(context, { roundingMinutes: 30 });

  await importText(context, HISTORY);

  const lines = listStoredLines(context.database);
  expect(sortBy(lines, line => line.workDate)).toMatchObject([
    { kind: 'imported', workedMinutes: 787, amount: 656_00, isUnbilled: false },
    { kind: 'imported', workedMinutes: 120, amount: 100_00, isUnbilled: false },
    { kind: 'imported', workedMinutes: 60, amount: 60_00, isUnbilled: false },
  ]);
});

test.each([
  [{ billedThrough: '2024-03-04', isPaid: true }, ['paid', 'unbilled', 'paid']],
  [{ billedThrough: null, isPaid: false }, ['unbilled', 'unbilled', 'billed']],
])(
  'marks history by %j and by the Invoiced column',
  async (billing, statuses) => {
    const context = await createTestContext();

    await importText(context, HISTORY, billing);

    expect(listStatuses(context)).toEqual(statuses);
  },
);

test('gives a new project the latest rate in the file', async () => {
  const context = await createTestContext();

  await importText(context, HISTORY);

  expect(listRecords(context.database, 'projects')).toMatchObject([
    { name: 'Site', terms: [{ pricing: 'hourly', hourlyRate: 60_0000 }] },
  ]);
});

test('gives a new project the color after those of the stored ones', async () => {
  const context = await createTestContext({
    projects: [buildProject({ color: 'blue' })],
  });

  await importText(context, HISTORY);

  expect(
    listRecords(context.database, 'projects')
      .map(({ color }) => color)
      .sort(),
  ).toEqual(['blue', 'purple']);
});

test('adds to an existing project whose names differ only in case', async () => {
  const context = await createTestContext({
    clients: [buildClient({ name: 'ACME' })],
    projects: [buildProject({ name: 'site' })],
  });

  await importText(context, HISTORY);

  expect(countRecords(context)).toEqual([1, 1, 3]);
});

test('keeps two equal rows of one file, once each', async () => {
  const context = await createTestContext();
  const text = `${HEADER}\n${'2024-03-04,Acme,Site,1,No,50\n'.repeat(2)}`;

  await importText(context, text);
  await importText(context, text);

  expect(countRecords(context)).toEqual([1, 1, 2]);
});

test('adds only the new rows of a longer export', async () => {
  const context = await createTestContext();
  await importText(context, HISTORY);

  const summary = await previewText(
    context,
    `${HISTORY}2024-03-07,Acme,Site,4,No,60`,
  );

  expect(summary).toMatchObject({
    duplicateCount: 3,
    totals: { entryCount: 1, amount: 240_00 },
  });
});

test('adds nothing again after a rename and a change of time zone', async () => {
  const context = await createTestContext();
  const text = 'Job,Clocked In,Duration\nVenue,2024-03-04 9:00,8';
  await importText(context, text);
  const [project] = listRecords(context.database, 'projects');
  context.database.write(({ update }) =>
    update('projects', project?.id ?? '', { name: 'Renamed' }),
  );
  context.services.clock.setTimeZone('Asia/Tokyo');

  expect((await importText(context, text)).entryCount).toBe(0);
});

test('counts the rows that overlap stored hours of any project', async () => {
  const context = await createTestContext({
    timeEntries: [
      buildTimeEntry({ date: '2024-03-04', start: '09:00', end: '12:00' }),
    ],
  });
  const text = 'Date,Start time,Hours\n2024-03-04,11:00,1\n2024-03-04,12:00,1';

  expect((await previewText(context, text)).overlapCount).toBe(1);
});

test('offers no billed history to an invoice, even with per diem', async () => {
  const context = await createTestContext({
    clients: [buildClient({ id: 'acme', name: 'Acme' })],
  });
  const text = `Date,Client,Hours,Amount,Per diem
2024-03-04,Acme,8,400.00,Yes
2024-03-05,Acme,8,400.00,Yes`;
  await importText(context, text, { billedThrough: '2024-03-04' });

  const { entries } = loadBillables(context.database, {
    clientId: 'acme',
    projectId: null,
    invoiceId: null,
  });

  expect(entries.map(({ shift }) => shift.workDate)).toEqual(['2024-03-05']);
});

test('changes nothing when the commit fails', async () => {
  const { services } = await createTestContext();
  const { executeSql } = services;
  let isDiskFull = false;
  services.executeSql = (source, parameters) => {
    if (isDiskFull && source === 'commit') {
      throw new Error('database or disk is full');
    }
    return executeSql(source, parameters);
  };
  const context = { services, database: await openDatabase(services) };
  const before = await captureDeviceState(context);
  isDiskFull = true;

  await expect(importText(context, HISTORY)).rejects.toThrow('disk is full');

  expect(await captureDeviceState(context)).toEqual(before);
});

test('asks for the unlock after the free period', async () => {
  const context = await createTestContext();
  saveSettings(context, { freePeriodStartMs: 0 });

  await expect(importText(context, HISTORY)).rejects.toMatchObject({
    code: 'purchaseRequired',
  });
});

test('imports a file that takes many time slices, with rising progress', async () => {
  const rows = Array.from({ length: 3000 }, (_, index) => {
    const date = addDays('2019-01-01', Math.floor(index / 10));
    return `Client ${index % 5},Project ${index % 20},${date},${8 + (index % 10)}:00,0:45:00,37.50`;
  });
  const header = 'Client,Project,Start date,Start time,Duration,Amount';
  const context = await createTestContext();
  const fractions: number[] = [];

  await runImport(context, {
    uri: await writePickedFile(context, [header, ...rows].join('\n')),
    answers: {},
    billing: { billedThrough: '2027-01-14', isPaid: true },
    onProgress: fraction => fractions.push(fraction),
  });

  expect(countRecords(context)).toEqual([5, 20, 3000]);
  expect(sumBy(listStoredLines(context.database), line => line.amount)).toBe(
    112_500_00,
  );
  expect(fractions).toEqual(sortBy(fractions, fraction => fraction));
});

describe('undo', () => {
  test('removes the entries with the projects and clients that the import made', async () => {
    const context = await createTestContext({
      clients: [buildClient()],
      projects: [buildProject()],
    });
    const text = `${HISTORY}2024-03-04,Harbor Light Films,Northlight Pilot,1,No,50`;
    const { importId } = await importText(context, text);

    await undoImport(context, { importId });

    expect(countRecords(context)).toEqual([1, 1, 0]);
  });

  test('keeps a new project that has other work by now', async () => {
    const context = await createTestContext();
    const { importId } = await importText(context, HISTORY);
    const [project] = listRecords(context.database, 'projects');
    saveRecords(context.database, {
      timeEntries: [buildTimeEntry({ id: 'own', projectId: project?.id })],
    });

    await undoImport(context, { importId });

    expect(countRecords(context)).toEqual([1, 1, 1]);
  });

  test('lets the file be imported again', async () => {
    const context = await createTestContext();
    await undoImport(context, await importText(context, HISTORY));

    await importText(context, HISTORY);

    expect(countRecords(context)).toEqual([1, 1, 3]);
  });

  test('is refused while an invoice bills one of the entries', async () => {
    const context = await createTestContext();
    const { importId } = await importText(context, HISTORY, {
      billedThrough: null,
    });
    const recordIds = listRecords(context.database, 'timeEntries').map(
      ({ id }) => id,
    );
    saveRecords(context.database, {
      invoices: [buildDraftInvoice({ number: 12, content: { recordIds } })],
    });

    await expect(undoImport(context, { importId })).rejects.toMatchObject({
      code: 'importBilled',
      details: { invoiceNumber: 12 },
    });
  });
});
