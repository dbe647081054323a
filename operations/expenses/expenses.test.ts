import { toAmount } from '../../data/money/arithmetic';
import {
  listExpenses,
  sumExpensesByMonth,
} from '../../storage/expenses/expenseList';
import { findWorkedProjectId } from '../../storage/expenses/findWorkedProjectId';
import { createTestContext } from '../../test/createTestContext';
import {
  buildExpense,
  buildProject,
  buildTimeEntry,
} from '../../test/factories';
import { buildDraftInvoice } from '../../test/invoiceFactories';
import { saveSettings } from '../saveSettings';
import { deleteExpense, saveExpense } from './editExpenses';
import { readReceipt } from './readReceipt';
import { pickReceiptImage } from './receiptImages';

const FIRST_PAGE = { offset: 0, limit: 50 };
const BILLED_EXPENSE = {
  projects: [buildProject()],
  expenses: [buildExpense()],
  invoices: [
    buildDraftInvoice({ number: 1042, content: { recordIds: ['expense'] } }),
  ],
};

test('refuses to edit a billed expense', async () => {
  const context = await createTestContext(BILLED_EXPENSE);

  expect(() =>
    saveExpense(context, buildExpense({ merchant: 'Lot 8' })),
  ).toThrow('locked');
});

test('refuses to delete a billed expense', async () => {
  const context = await createTestContext(BILLED_EXPENSE);

  expect(() => deleteExpense(context, 'expense')).toThrow('locked');
});

test('lists an expense with its project and invoice', async () => {
  const { database } = await createTestContext(BILLED_EXPENSE);

  expect(listExpenses(database, '', FIRST_PAGE)).toMatchObject([
    {
      id: 'expense',
      merchant: 'Lot 9 Parking',
      projectName: 'Northlight Pilot',
      invoiceNumber: 1042,
    },
  ]);
});

test.each([
  ['lot 9', 1],
  ['NORTHLIGHT', 1],
  ['travel', 1],
  ['%', 0],
])('a search for %s finds %d', async (searchText, count) => {
  const { database } = await createTestContext(BILLED_EXPENSE);

  expect(listExpenses(database, searchText, FIRST_PAGE)).toHaveLength(count);
});

test('a refund reduces its month’s total', async () => {
  const { database } = await createTestContext({
    expenses: [
      buildExpense(),
      buildExpense({ id: 'refund', amount: toAmount(-8_20) }),
    ],
  });

  expect(
    sumExpensesByMonth(database, { searchText: '', oldestDate: '2027-01-31' }),
  ).toEqual([{ month: '2027-01', amount: 40_00 }]);
});

test.each([
  [['project'], 'project'],
  [['project', 'other'], null],
  [[], null],
])('with %j worked on a date, suggests %s', async (projectIds, expected) => {
  const { database } = await createTestContext({
    timeEntries: projectIds.map(projectId => buildTimeEntry({ projectId })),
  });

  expect(findWorkedProjectId(database, '2027-01-04')).toBe(expected);
});

test('keeps only the cleaned copy of a photo', async () => {
  const context = await createTestContext();

  const mediaId = await pickReceiptImage(context, 'camera');

  expect(context.services.files.listNames('media')).toEqual([mediaId]);
  expect(context.services.files.listNames('cache')).toEqual([]);
});

test('adds nothing when the picker is cancelled', async () => {
  expect(
    await pickReceiptImage(await createTestContext(), 'library'),
  ).toBeNull();
});

test('explains a photo that cannot be decoded', async () => {
  const context = await createTestContext();
  context.services.receiptImages.clean = () =>
    Promise.reject(new Error('unsupported format'));

  await expect(pickReceiptImage(context, 'camera')).rejects.toMatchObject({
    code: 'receiptImageInvalid',
  });
});

test('reads no amount for a currency without cents', async () => {
  const context = await createTestContext();
  saveSettings(context, { currency: 'JPY' });

  expect(await readReceipt(context, 'receipt.jpg')).toMatchObject({
    amount: null,
    merchant: 'Sunset Grill',
  });
});
