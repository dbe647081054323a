import { toAmount } from '../money/arithmetic';
import { computeInvoiceState } from './invoiceStatus';
import type { InvoiceState } from '../../models/invoiceSummary';

function getState({
  paid = 0,
  today = '2027-02-07',
  isSent = true,
  isVoid = false,
}): InvoiceState {
  const amounts = { total: toAmount(1000_00), paid: toAmount(paid) };
  return computeInvoiceState(
    { ...amounts, isSent, isVoid, dueDate: '2027-02-07' },
    today,
  );
}

test.each([
  [0, 'sent', 1000_00],
  [1, 'partial', 999_99],
  [999_99, 'partial', 1],
  [1000_00, 'paid', 0],
])('%i cents paid of $1,000 is %s with %i due', (paid, status, balance) => {
  expect(getState({ paid })).toMatchObject({ status, balance, overpayment: 0 });
});

test('reports an overpayment instead of a negative balance', () => {
  expect(getState({ paid: 1050_00 })).toMatchObject({
    status: 'paid',
    balance: 0,
    overpayment: 50_00,
  });
});

test('is not overdue on the due date', () => {
  expect(getState({ today: '2027-02-07' }).overdueDayCount).toBe(0);
});

test.each([0, 400_00])('with %i paid, is overdue on the next day', paid => {
  expect(getState({ paid, today: '2027-02-08' }).overdueDayCount).toBe(1);
});

test.each([
  ['a draft', { isSent: false }],
  ['a void invoice', { isVoid: true }],
  ['a paid invoice', { paid: 1000_00 }],
])('%s is never overdue', (_name, fields) => {
  expect(getState({ ...fields, today: '2028-01-01' }).overdueDayCount).toBe(0);
});

test('a void invoice has no balance', () => {
  expect(getState({ isVoid: true }).balance).toBe(0);
});
