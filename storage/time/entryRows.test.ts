import { groupEntriesByWeek } from '../../data/time/groupEntriesByWeek';
import { createTestContext, saveRecords } from '../../test/createTestContext';
import { buildProject, buildTimeEntry } from '../../test/factories';
import { buildDraftInvoice } from '../../test/invoiceFactories';
import { billRecords, createBillingContext } from '../../test/invoiceHelpers';
import { testFormatter } from '../../test/testFormatter';
import { parseTestTime } from '../../test/timeFactories';
import { findContinuableEntry } from './entries';
import {
  countReviewEntries,
  findEntryRow,
  listProjectEntryRows,
  listReviewRows,
} from './entryRows';
import type { TimeEntry } from '../../models/records/timeEntry';
import type { TestRecords } from '../../test/createTestContext';
import type { Database } from '../database/types';

const FIRST_PAGE = { offset: 0, limit: 50 };

async function createDatabase(
  timeEntries: TimeEntry[],
  records: TestRecords = {},
): Promise<Database> {
  const projects = [
    buildProject(),
    buildProject({ id: 'other', clientId: 'otherClient' }),
  ];
  return (await createTestContext({ projects, timeEntries, ...records }))
    .database;
}

describe('the overlap flag', () => {
  const morning = buildTimeEntry({
    id: 'morning',
    date: '2027-01-05',
    start: '09:00',
    end: '12:00',
  });

  test.each([
    ['starts inside', { start: '11:00', end: '13:00' }, true],
    ['lies inside', { start: '10:00', end: '11:00' }, true],
    ['is identical', { start: '09:00', end: '12:00' }, true],
    [
      'runs over from the night before',
      { date: '2027-01-04', start: '22:00', end: '09:01' },
      true,
    ],
    [
      'belongs to another project',
      { projectId: 'other', start: '11:00', end: '13:00' },
      true,
    ],
    ['only touches the end', { start: '12:00', end: '17:00' }, false],
    ['only touches the start', { start: '07:00', end: '09:00' }, false],
  ])(
    'is the same on both when the second entry %s',
    async (_, fields, expected) => {
      const second = buildTimeEntry({
        id: 'second',
        date: '2027-01-05',
        ...fields,
      });
      const database = await createDatabase([morning, second]);

      expect(findEntryRow(database, 'morning')?.hasOverlap).toBe(expected);
      expect(findEntryRow(database, 'second')?.hasOverlap).toBe(expected);
    },
  );

  test('clears when the other entry is deleted', async () => {
    const database = await createDatabase([
      morning,
      { ...morning, id: 'second' },
    ]);

    database.write(transaction => transaction.remove('timeEntries', 'second'));

    expect(findEntryRow(database, 'morning')?.hasOverlap).toBe(false);
  });
});

describe('the entries of a project', () => {
  const entries = ['2026-12-01', '2027-01-04', '2027-01-11', '2027-01-12'].map(
    date => buildTimeEntry({ id: date, date }),
  );

  test('are paged newest first', async () => {
    const rows = listProjectEntryRows(
      await createDatabase(entries),
      'project',
      { offset: 1, limit: 2 },
    );

    expect(rows.map(row => row.entry.id)).toEqual(['2027-01-11', '2027-01-04']);
  });

  test('carry the totals of a week that the page cuts', async () => {
    const [row] = listProjectEntryRows(
      await createDatabase(entries),
      'project',
      { offset: 0, limit: 1 },
    );

    expect(row?.week).toMatchObject({ workedMinutes: 960, amount: 800_00 });
  });

  test('are grouped by week, with the invoice of a billed week', async () => {
    const invoice = buildDraftInvoice({
      number: 1042,
      content: { recordIds: ['2027-01-04'] },
    });
    const database = await createDatabase(entries, { invoices: [invoice] });

    const sections = groupEntriesByWeek(
      listProjectEntryRows(database, 'project', FIRST_PAGE),
      testFormatter,
      '2027-01-14',
    );

    expect(sections).toMatchObject([
      { title: 'This week', trailing: '16h · $800.00' },
      {
        title: 'Last week',
        trailing: expect.stringMatching(/ · Invoice 1042$/),
      },
      { title: 'Nov 30 – Dec 6, 2026', trailing: '8h · $400.00' },
    ]);
  });
});

test('gives a billed entry the premium that an earlier shift causes later', async () => {
  const context = await createBillingContext({
    timeEntries: [
      buildTimeEntry({
        id: 'billed',
        date: '2027-01-05',
        start: '07:00',
        end: '15:00',
      }),
    ],
  });
  billRecords(context);

  saveRecords(context.database, {
    timeEntries: [buildTimeEntry({ start: '15:00', end: '23:00' })],
  });

  expect(findEntryRow(context.database, 'billed')?.unbilledAdjustment).toBe(
    200_00,
  );
});

describe('entries that need review', () => {
  const entries = [
    buildTimeEntry({ id: 'confirmed', date: '2027-01-04' }),
    buildTimeEntry({ id: 'first', date: '2027-01-05', needsReview: true }),
    buildTimeEntry({
      id: 'second',
      date: '2027-01-06',
      projectId: 'other',
      needsReview: true,
    }),
  ];

  test('are listed across projects, without pay', async () => {
    expect(
      listReviewRows(await createDatabase(entries), FIRST_PAGE),
    ).toMatchObject([
      { entry: { id: 'second' }, lines: [] },
      { entry: { id: 'first' }, lines: [] },
    ]);
  });

  test.each([
    [{}, 2],
    [{ projectId: 'project' }, 1],
    [{ clientId: 'otherClient' }, 1],
  ])('in scope %j number %i', async (scope, expectedCount) => {
    expect(countReviewEntries(await createDatabase(entries), scope)).toBe(
      expectedCount,
    );
  });
});

test.each([
  ['4 hours after its end', 'project', '03:00', 'evening'],
  ['4 hours and a minute after its end', 'project', '03:01', undefined],
  ['on another project', 'other', '01:00', undefined],
])(
  'looks up the shift to continue for a start %s',
  async (_, projectId, start, expectedId) => {
    const database = await createDatabase([
      buildTimeEntry({ date: '2027-01-13', start: '07:00', end: '12:00' }),
      buildTimeEntry({
        id: 'evening',
        date: '2027-01-13',
        start: '18:00',
        end: '23:00',
      }),
    ]);
    const request = {
      id: 'new',
      projectId,
      date: '2027-01-14',
      startMs: parseTestTime(start),
    };

    expect(findContinuableEntry(database, request)?.id).toBe(expectedId);
  },
);
