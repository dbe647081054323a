import { sumKinds } from '../../data/finances/buckets';
import { getInvoiceContent } from '../../data/invoices/getInvoiceContent';
import { isReimbursement } from '../../data/invoices/invoiceTotals';
import { sumAmounts } from '../../data/money/arithmetic';
import { getEarnings } from '../../operations/finances/getEarnings';
import { getProfits } from '../../storage/finances/projectProfits';
import { listFlatItemRows } from '../../storage/flatItems';
import { listProjectSummaries } from '../../storage/projectSummaries';
import { listRecords } from '../../storage/records';
import { listProjectEntryRows } from '../../storage/time/entryRows';
import { createTestContext } from '../../test/createTestContext';
import { sumBy } from '../../utils/arithmetic';
import { addDemoData } from './addDemoData';
import type { TestContext } from '../../test/createTestContext';

const ALL_ROWS = { offset: 0, limit: 10_000 };
const PERIOD = {
  kind: 'custom',
  from: '2025-01-01',
  to: '2027-12-31',
} as const;

let context: TestContext;

beforeAll(async () => {
  context = await createTestContext();
  await addDemoData(context);
});

function getFinancesEarnings(projectId: string) {
  const { projects } = getProfits(context.database, PERIOD);
  return projects.find(({ id }) => id === projectId)?.earnings;
}

describe.each(['northlight', 'coffee', 'brand', 'podcast', 'gala'])(
  '%s',
  projectId => {
    test('earns the same on Project Detail as in Finances', () => {
      const entryRows = listProjectEntryRows(
        context.database,
        projectId,
        ALL_ROWS,
      );
      const weeks = new Map(
        entryRows.map(({ week }) => [week.range.from, week]),
      );
      const itemRows = listFlatItemRows(context.database, projectId, ALL_ROWS);

      expect(
        sumAmounts([...weeks.values(), ...itemRows.map(row => row.item.price)]),
      ).toBe(getFinancesEarnings(projectId));
    });

    test('earns its printed invoice lines plus its unbilled work', () => {
      const printedLines = listRecords(context.database, 'invoices')
        .filter(invoice => !invoice.isVoid)
        .flatMap(invoice => getInvoiceContent(invoice).lines)
        .filter(line => line.projectId === projectId && !isReimbursement(line));
      const summary = listProjectSummaries(context.database).find(
        ({ id }) => id === projectId,
      );

      expect(sumAmounts(printedLines) + (summary?.unbilledAmount ?? NaN)).toBe(
        getFinancesEarnings(projectId),
      );
    });
  },
);

test('charts the sum of all projects', () => {
  const { buckets } = getEarnings(context, {
    period: PERIOD,
    today: '2027-01-14',
  });

  expect(sumBy(buckets, bucket => sumKinds(bucket.amounts))).toBe(
    sumBy(
      getProfits(context.database, PERIOD).projects,
      project => project.earnings,
    ),
  );
});
