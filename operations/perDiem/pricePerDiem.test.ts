import { toAmount } from '../../data/money/arithmetic';
import { createTestContext, saveRecords } from '../../test/createTestContext';
import { buildProjectPerDiem } from '../../test/expenseFactories';
import { buildProject, buildTimeEntry } from '../../test/factories';
import { buildDraftInvoice } from '../../test/invoiceFactories';
import { sumBy } from '../../utils/arithmetic';
import { saveSettings } from '../saveSettings';
import { pricePerDiem } from './pricePerDiem';
import type { PerDiemRequest } from './pricePerDiem';
import type { PerDiemPrice } from '../../models/perDiem';
import type { ProjectPerDiem } from '../../models/records/projectPerDiem';
import type { TimeEntry } from '../../models/records/timeEntry';
import type { TestContext } from '../../test/createTestContext';

/** The standard rate applies, which is $68. */
const RURAL_ZIP = '59001';

function buildDays(...days: number[]): TimeEntry[] {
  return days.map(day =>
    buildTimeEntry({ date: `2027-01-0${day}`, hasPerDiem: true }),
  );
}

function setUp(
  timeEntries: TimeEntry[],
  fields: Partial<ProjectPerDiem> = {},
): Promise<TestContext> {
  const perDiem = buildProjectPerDiem({ zip: RURAL_ZIP, ...fields });
  return createTestContext({
    projects: [buildProject({ perDiem })],
    timeEntries,
  });
}

function priceEntries(
  context: TestContext,
  entries: TimeEntry[],
  request: Partial<PerDiemRequest> = {},
): PerDiemPrice {
  return pricePerDiem(context, { projectId: 'project', entries, ...request });
}

function getTotal(result: PerDiemPrice): number | null {
  return result.status === 'priced'
    ? sumBy(result.charges, charge => charge.amount)
    : null;
}

/** Saves an invoice for `entries` and returns its per diem total. */
function billEntries(
  context: TestContext,
  id: string,
  entries: TimeEntry[],
): number | null {
  const result = priceEntries(context, entries);
  const content = {
    recordIds: entries.map(entry => entry.id),
    perDiemDays: result.status === 'priced' ? result.days : [],
  };
  saveRecords(context.database, {
    invoices: [buildDraftInvoice({ id, content })],
  });
  return getTotal(result);
}

test('four days at $68 are one line of $272', async () => {
  const entries = buildDays(4, 5, 6, 7);

  expect(priceEntries(await setUp(entries), entries)).toMatchObject({
    charges: [{ dayCount: 4, rate: 68_0000, amount: 272_00 }],
  });
});

test('four days at $68 are $238 with 75% on the first and last', async () => {
  const entries = buildDays(4, 5, 6, 7);
  const context = await setUp(entries, { isTravelDayReduced: true });

  expect(priceEntries(context, entries)).toMatchObject({
    charges: [
      { dayCount: 2, rate: 68_0000, amount: 136_00 },
      { dayCount: 2, rate: 51_0000, amount: 102_00 },
    ],
  });
});

test('each run of consecutive dates has its own first and last day', async () => {
  const entries = buildDays(1, 4, 5, 6);
  const context = await setUp(entries, { isTravelDayReduced: true });

  expect(getTotal(priceEntries(context, entries))).toBe(221_00);
});

describe('with two entries on one date', () => {
  const morning = buildTimeEntry({
    start: '07:00',
    end: '11:00',
    hasPerDiem: true,
  });
  const evening = buildTimeEntry({
    start: '15:00',
    end: '19:00',
    hasPerDiem: true,
  });

  test('counts the date once', async () => {
    const context = await setUp([morning, evening]);

    expect(getTotal(priceEntries(context, [morning, evening]))).toBe(68_00);
  });

  test('does not bill a date that another invoice has billed', async () => {
    const context = await setUp([morning, evening]);
    billEntries(context, 'first', [morning]);

    expect(getTotal(priceEntries(context, [evening]))).toBe(0);
  });

  test('bills the date again once that invoice is void', async () => {
    const context = await setUp([morning, evening]);
    billEntries(context, 'first', [morning]);
    context.database.write(transaction =>
      transaction.update('invoices', 'first', { isVoid: true }),
    );

    expect(getTotal(priceEntries(context, [evening]))).toBe(68_00);
  });

  test('ignores what the edited draft itself has billed', async () => {
    const context = await setUp([morning, evening]);
    billEntries(context, 'first', [morning]);

    expect(
      getTotal(priceEntries(context, [morning], { invoiceId: 'first' })),
    ).toBe(68_00);
  });
});

test('a run that grows after billing still totals $238', async () => {
  const context = await setUp(buildDays(4, 5), { isTravelDayReduced: true });
  const firstTotal = billEntries(context, 'first', buildDays(4, 5));
  saveRecords(context.database, { timeEntries: buildDays(6, 7) });

  expect([firstTotal, billEntries(context, 'second', buildDays(6, 7))]).toEqual(
    [102_00, 136_00],
  );
});

test.each([
  ['is not marked', { hasPerDiem: false }],
  ['is not billable', { isBillable: false }],
  ['needs review', { needsReview: true }],
])('leaves out an entry that %s', async (_name, fields) => {
  const entries = [buildTimeEntry({ hasPerDiem: true, ...fields })];

  expect(getTotal(priceEntries(await setUp(entries), entries))).toBe(0);
});

test.each([
  [1, 306_00],
  [-1, 170_00],
  [-3, 51_00],
  [-9, 0],
])(
  'an adjustment of %d days makes $238 into %d cents',
  async (dayAdjustment, expected) => {
    const entries = buildDays(4, 5, 6, 7);
    const context = await setUp(entries, { isTravelDayReduced: true });

    expect(getTotal(priceEntries(context, entries, { dayAdjustment }))).toBe(
      expected,
    );
  },
);

test('adds days when no entry is marked', async () => {
  expect(
    getTotal(priceEntries(await setUp([]), [], { dayAdjustment: 2 })),
  ).toBe(136_00);
});

test('asks for a rate for a ZIP outside the table', async () => {
  const entries = buildDays(4);

  expect(
    priceEntries(await setUp(entries, { zip: '96813' }), entries),
  ).toMatchObject({
    status: 'missingRate',
    reason: 'zipNotFound',
  });
});

test('uses a typed amount only for the dates outside the table', async () => {
  const entries = ['2027-09-30', '2027-10-01'].map(date =>
    buildTimeEntry({ date, hasPerDiem: true }),
  );

  const result = priceEntries(await setUp(entries), entries, {
    fallbackAmount: toAmount(70_00),
  });

  expect(getTotal(result)).toBe(138_00);
});

test('offers no GSA rate in another currency', async () => {
  const context = await createTestContext();
  saveSettings(context, { currency: 'EUR' });
  saveRecords(context.database, {
    projects: [buildProject({ perDiem: buildProjectPerDiem() })],
  });

  expect(priceEntries(context, buildDays(4)).status).toBe('missingRate');
});
