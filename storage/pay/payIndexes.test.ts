import * as fc from 'fast-check';
import { toRate } from '../../data/money/arithmetic';
import { applyTerms } from '../../data/pay/termsHistory';
import { createTestContext, saveRecords } from '../../test/createTestContext';
import { buildProject, buildTerms, buildTimeEntry } from '../../test/factories';
import {
  generateDate,
  generateEntry,
  generateWorkDay,
  termsArbitrary,
} from '../../test/payArbitraries';
import {
  buildInvoiceOfEntries,
  listStoredLines,
} from '../../test/payFactories';
import { sumBy } from '../../utils/arithmetic';
import { addDays } from '../../utils/calendarDate';
import { openDatabase } from '../database/openDatabase';
import { updateDeviceState } from '../deviceState';
import { findRecord } from '../records';
import { updateSettings } from '../settings';
import { listUnbilledLines } from './listUnbilledLines';
import type { TestContext } from '../../test/createTestContext';
import type { Database, Transaction } from '../database/types';

const day = buildTimeEntry({ id: 'day', start: '09:00', end: '17:00' });
const evening = buildTimeEntry({ id: 'evening', start: '19:00', end: '21:00' });

function getUnbilledAmount(database: Database): number {
  const lines = listStoredLines(database).filter(line => line.isUnbilled);
  return sumBy(lines, line => line.amount);
}

async function createBilledDay(): Promise<Database> {
  const { database } = await createTestContext({
    projects: [buildProject()],
    timeEntries: [day],
  });
  saveRecords(database, {
    invoices: [buildInvoiceOfEntries(database, ['day'])],
  });
  return database;
}

test('reprices the next week’s first date when an entry shortens its rest', async () => {
  const { database } = await createTestContext({
    projects: [buildProject()],
    timeEntries: [
      buildTimeEntry({ date: '2027-01-11', start: '07:00', end: '15:00' }),
    ],
  });

  saveRecords(database, {
    timeEntries: [
      buildTimeEntry({ date: '2027-01-10', start: '15:00', end: '23:00' }),
    ],
  });

  expect(getUnbilledAmount(database)).toBe(1000_00);
});

test('does not price one project by another’s hours', async () => {
  const { database } = await createTestContext({
    projects: [buildProject(), buildProject({ id: 'other' })],
    timeEntries: [day, { ...evening, projectId: 'other' }],
  });

  expect(getUnbilledAmount(database)).toBe(500_00);
});

test('prices entries when their project arrives', async () => {
  const { database } = await createTestContext({ timeEntries: [day] });

  saveRecords(database, { projects: [buildProject()] });

  expect(getUnbilledAmount(database)).toBe(400_00);
});

test('writes no line when only the name of a project changes', async () => {
  const database = await createBilledDay();
  const changedTables: string[] = [];
  database.changes.subscribe(names => changedTables.push(...names));

  saveRecords(database, { projects: [buildProject({ name: 'Renamed' })] });

  expect(changedTables).not.toContain('payLines');
});

test('keeps the amount of a billed entry when the terms change', async () => {
  const database = await createBilledDay();

  saveRecords(database, {
    projects: [
      buildProject({ terms: [buildTerms({ hourlyRate: toRate(90_0000) })] }),
    ],
  });

  expect(listStoredLines(database)).toMatchObject([
    { amount: 400_00, isUnbilled: false },
  ]);
});

test('releases the lines of a voided invoice', async () => {
  const database = await createBilledDay();

  database.write(it => it.update('invoices', 'invoice', { isVoid: true }));

  expect(getUnbilledAmount(database)).toBe(400_00);
});

test('counts an entry that two invoices bill once', async () => {
  const database = await createBilledDay();

  saveRecords(database, {
    invoices: [buildInvoiceOfEntries(database, ['day'], 'duplicate')],
    timeEntries: [evening],
  });

  expect(listStoredLines(database).map(line => line.amount)).toEqual([
    400_00, 150_00,
  ]);
});

test('counts a billed entry that another device moved on its billed date only', async () => {
  const database = await createBilledDay();

  saveRecords(database, {
    timeEntries: [buildTimeEntry({ id: 'day', date: '2027-02-01' })],
  });

  expect(listStoredLines(database)).toMatchObject([
    { workDate: '2027-01-04', amount: 400_00 },
  ]);
});

test('prices the entries of a draft as if it did not exist', async () => {
  const database = await createBilledDay();
  const early = buildTimeEntry({ id: 'early', start: '06:00', end: '08:00' });
  saveRecords(database, { timeEntries: [early] });

  const { linesByEntry } = listUnbilledLines(database, {
    projectIds: ['project'],
    draft: buildInvoiceOfEntries(database, ['day']),
    recordIds: null,
  });

  const lines = [...linesByEntry.values()].flat();
  expect(lines.map(line => [line.entryId, line.amount])).toEqual([
    ['early', 100_00],
    ['day', 300_00],
    ['day', 150_00],
  ]);
});

test('indexes a batch of 60 dates with as many statements as one entry', async () => {
  const countIndexStatements = async (entryCount: number): Promise<number> => {
    const { services } = await createTestContext({
      projects: [buildProject()],
    });
    const executeSql = jest.fn(services.executeSql);
    const database = await openDatabase({ ...services, executeSql });
    const timeEntries = Array.from({ length: entryCount }, (_, index) => ({
      ...day,
      id: String(index),
      shift: { ...day.shift, workDate: addDays('2027-01-04', index) },
    }));
    saveRecords(database, { timeEntries });
    return executeSql.mock.calls.filter(([source]) => /payLines"/i.test(source))
      .length;
  };

  expect(await countIndexStatements(60)).toBe(await countIndexStatements(1));
});

describe('incremental updates', () => {
  type Change = (transaction: Transaction) => void;
  const DAY_COUNT = 16;
  const entryIdArbitrary = fc.noBias(fc.nat(11)).map(index => `entry-${index}`);
  const invoiceIdArbitrary = fc.constantFrom('first', 'second');

  const saveEntryArbitrary = fc
    .record({
      entry: generateEntry(DAY_COUNT),
      id: entryIdArbitrary,
      variant: fc.constantFrom(
        {},
        { roundingMinutes: 15 as const },
        { roundingMinutes: 30 as const },
        { roundingMinutes: 5 as const },
        { isBillable: false },
        { needsReview: true },
        { projectId: 'other' },
      ),
    })
    .map(
      ({ entry, id, variant }): Change =>
        transaction =>
          transaction.save('timeEntries', { ...entry, ...variant, id }),
    );

  const changeArbitrary = fc.oneof(
    { weight: 6, arbitrary: saveEntryArbitrary },
    entryIdArbitrary.map(
      (id): Change =>
        it =>
          it.remove('timeEntries', id),
    ),
    generateWorkDay(DAY_COUNT).map(
      (workDay): Change =>
        it =>
          it.save('workDays', workDay),
    ),
    fc
      .tuple(termsArbitrary, fc.option(generateDate(DAY_COUNT)))
      .map(([terms, from]): Change => transaction => {
        const history = findRecord(transaction, 'projects', 'project')?.terms;
        const project = buildProject({
          terms: applyTerms(history ?? [], terms, from),
        });
        transaction.save('projects', project);
      }),
    fc.nat(6).map(
      (weekStartDay): Change =>
        it =>
          updateSettings(it, { weekStartDay }),
    ),
    fc.tuple(fc.uniqueArray(entryIdArbitrary), invoiceIdArbitrary).map(
      ([entryIds, id]): Change =>
        it =>
          it.save('invoices', buildInvoiceOfEntries(it, entryIds, id)),
    ),
    invoiceIdArbitrary.map((id): Change => transaction => {
      if (findRecord(transaction, 'invoices', id)) {
        transaction.update('invoices', id, { isVoid: true });
      }
    }),
    invoiceIdArbitrary.map(
      (id): Change =>
        it =>
          it.remove('invoices', id),
    ),
  );

  function rebuildDatabase({
    database,
    services,
  }: TestContext): Promise<Database> {
    database.write(it => updateDeviceState(it, { derivedDataVersion: 0 }));
    return openDatabase(services);
  }

  test('give the lines of a full rebuild', async () => {
    const transactionsArbitrary = fc.array(
      fc.array(changeArbitrary, { minLength: 1, maxLength: 2 }),
      { minLength: 15, maxLength: 30 },
    );
    await fc.assert(
      fc.asyncProperty(
        termsArbitrary,
        transactionsArbitrary,
        async (terms, transactions) => {
          const context = await createTestContext({
            projects: [buildProject({ terms: [terms] })],
          });
          for (const changes of transactions) {
            context.database.write(it => changes.forEach(change => change(it)));
          }
          const incrementalLines = listStoredLines(context.database);

          expect(listStoredLines(await rebuildDatabase(context))).toEqual(
            incrementalLines,
          );
        },
      ),
      { seed: 20270104, numRuns: 40 },
    );
  });
});
