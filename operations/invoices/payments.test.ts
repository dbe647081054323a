import { toAmount } from '../../data/money/arithmetic';
import {
  buildDraftInvoice,
  buildPayment,
  buildSentInvoice,
} from '../../test/invoiceFactories';
import { createBillingContext, hasErrorCode } from '../../test/invoiceHelpers';
import { getInvoiceDetail } from './getInvoiceDetail';
import { deletePayment, restorePayment, savePayment } from './payments';
import { voidInvoice } from './removeInvoice';
import type { TestContext } from '../../test/createTestContext';

const FULL_PAYMENT = buildPayment({ amount: toAmount(1000_00) });

function createPaidContext(): Promise<TestContext> {
  return createBillingContext({
    invoices: [buildSentInvoice()],
    payments: [FULL_PAYMENT],
  });
}

test('records a payment beyond the total as an overpayment', async () => {
  const context = await createPaidContext();

  savePayment(context, { ...buildPayment(), id: undefined });

  expect(getInvoiceDetail(context, 'invoice').state.overpayment).toBe(400_00);
});

test('editing a payment replaces its amount', async () => {
  const context = await createPaidContext();

  savePayment(context, { ...FULL_PAYMENT, amount: toAmount(250_00) });

  expect(getInvoiceDetail(context, 'invoice').state.balance).toBe(750_00);
});

test('removing a payment reopens the invoice', async () => {
  const context = await createPaidContext();

  deletePayment(context, 'payment');

  expect(getInvoiceDetail(context, 'invoice').state.status).toBe('sent');
});

test('a removed payment cannot return to an invoice voided since', async () => {
  const context = await createPaidContext();
  deletePayment(context, 'payment');
  voidInvoice(context, 'invoice');

  expect(() => restorePayment(context, FULL_PAYMENT)).toThrow(
    hasErrorCode('invoiceVoid'),
  );
});

test('refuses a payment on a draft', async () => {
  const context = await createBillingContext({
    invoices: [buildDraftInvoice()],
  });

  expect(() => savePayment(context, buildPayment())).toThrow(
    hasErrorCode('invoiceNotSent'),
  );
});

test('refuses a payment of zero', async () => {
  const context = await createPaidContext();

  expect(() =>
    savePayment(context, buildPayment({ amount: toAmount(0) })),
  ).toThrow('amount must be positive; received 0');
});
