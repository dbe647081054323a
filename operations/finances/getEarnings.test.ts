import { sumKinds } from '../../data/finances/buckets';
import { createPeriod } from '../../data/finances/periods';
import { toAmount } from '../../data/money/arithmetic';
import { listProfitRecords } from '../../storage/finances/profitRecords';
import { getProfits } from '../../storage/finances/projectProfits';
import { createTestContext } from '../../test/createTestContext';
import {
  buildClient,
  buildExpense,
  buildProject,
  buildTimeEntry,
} from '../../test/factories';
import { getEarnings } from './getEarnings';

const today = '2027-01-14';
const january = createPeriod('month', today, 1);

function createContext() {
  return createTestContext({
    clients: [buildClient()],
    projects: [buildProject()],
    timeEntries: [
      buildTimeEntry({ date: '2026-12-07' }),
      buildTimeEntry({ date: '2027-01-04', start: '07:00', end: '20:00' }),
    ],
    expenses: [
      buildExpense({
        id: 'own',
        amount: toAmount(150_00),
        isReimbursable: false,
      }),
      buildExpense({ id: 'reimbursed', isReimbursable: true }),
    ],
  });
}

test('stacks a day by tier', async () => {
  const { buckets } = getEarnings(await createContext(), {
    period: january,
    today,
  });

  expect(buckets[3]).toMatchObject({
    from: '2027-01-04',
    amounts: { regular: 400_00, overtime: 300_00, doubleTime: 100_00 },
    minutes: { regular: 480, overtime: 240, doubleTime: 60 },
  });
});

test('sums the period before', async () => {
  const { comparison } = getEarnings(await createContext(), {
    period: january,
    today,
  });

  expect(comparison).toMatchObject({ amounts: 400_00, minutes: 480 });
});

test.each([
  ['weeks', '2026-12-02', 9, 1],
  ['months', '2026-02-15', 12, 10],
  ['years', '2017-06-01', 11, 9],
])(
  'puts December 7 in its bucket of %s',
  async (_, from, bucketCount, index) => {
    const period = { kind: 'custom', from, to: '2027-01-31' } as const;

    const { buckets } = getEarnings(await createContext(), { period, today });

    const amounts = buckets.map(bucket => sumKinds(bucket.amounts));
    expect([amounts.length, amounts.indexOf(400_00)]).toEqual([
      bucketCount,
      index,
    ]);
  },
);

test('takes only unreimbursed costs off the profit and the hourly rate', async () => {
  const { database } = await createContext();

  expect(getProfits(database, january).clients).toMatchObject([
    { earnings: 800_00, expenses: 150_00, profit: 650_00, hourlyProfit: 50_00 },
  ]);
});

test('lists the records that add up to the profit of a project', async () => {
  const { database } = await createContext();

  const records = listProfitRecords(
    database,
    { ...january, projectId: 'project' },
    { offset: 0, limit: 50 },
  );

  expect(records).toMatchObject([
    { type: 'expense', description: 'Lot 9 Parking', amount: -150_00 },
    { type: 'entry', minutes: 780, amount: 800_00 },
  ]);
});

test('sums the costs that belong to no project', async () => {
  const { database } = await createTestContext({
    expenses: [buildExpense({ projectId: null, isReimbursable: false })],
  });

  expect(getProfits(database, january).unassignedCosts).toBe(48_20);
});
