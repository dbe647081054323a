import { createTestContext, saveRecords } from '../../test/createTestContext';
import { parseCsv } from '../../test/exportFactories';
import { buildExpense } from '../../test/factories';
import {
  EVERYTHING,
  exportText,
  getSharedText,
} from '../../test/transferFactories';
import { shareExport } from './shareExport';

import type { TestContext } from '../../test/createTestContext';

function createExpensesContext(...dates: string[]): Promise<TestContext> {
  return createTestContext({
    expenses: dates.map(date => buildExpense({ id: date, date })),
  });
}

function listDates(csv: string): (string | undefined)[] {
  return parseCsv(csv).map(row => row.Date);
}

test('joins the months of a period in date order, cut at both ends', async () => {
  const context = await createExpensesContext(
    '2027-01-11',
    '2027-01-10',
    '2026-12-31',
    '2026-10-15',
    '2026-10-14',
  );
  const range = { from: '2026-10-15', to: '2027-01-10' };

  expect(listDates(await exportText(context, 'expenses', { range }))).toEqual([
    '2026-10-15',
    '2026-12-31',
    '2027-01-10',
  ]);
});

test('completes its progress before the share sheet opens', async () => {
  const context = await createExpensesContext('2027-01-04');
  const events: unknown[] = [];
  context.services.shareFile = async () => {
    events.push('shared');
  };

  await shareExport(context, {
    format: 'expenses',
    scope: EVERYTHING,
    onProgress: fraction => events.push(fraction),
  });

  expect(events.slice(-2)).toEqual([1, 'shared']);
});

test('starts again when a record changes while the months are read', async () => {
  const context = await createExpensesContext('2026-12-01', '2027-01-04');
  const movedExpense = buildExpense({ id: '2027-01-04', date: '2026-11-30' });

  await shareExport(context, {
    format: 'expenses',
    scope: EVERYTHING,
    onProgress: () =>
      saveRecords(context.database, { expenses: [movedExpense] }),
  });

  expect(listDates(getSharedText(context))).toEqual([
    '2026-11-30',
    '2026-12-01',
  ]);
});

test('completes while the records keep changing', async () => {
  const context = await createExpensesContext('2027-01-04');
  const addExpense = () =>
    saveRecords(context.database, {
      expenses: [buildExpense({ id: context.services.createId() })],
    });

  await shareExport(context, {
    format: 'expenses',
    scope: EVERYTHING,
    onProgress: addExpense,
  });

  expect(listDates(getSharedText(context))).toContain('2027-01-04');
});
