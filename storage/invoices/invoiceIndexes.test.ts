import { toAmount } from '../../data/money/arithmetic';
import { saveRecords } from '../../test/createTestContext';
import { buildPayment, buildSentInvoice } from '../../test/invoiceFactories';
import { createBillingContext } from '../../test/invoiceHelpers';
import { doubleBilledRecords, openInvoices } from '../tables/invoiceTables';
import type { Reader } from '../database/types';

function listBalances({ orm }: Reader): Record<string, number> {
  const rows = orm.select().from(openInvoices).all();
  return Object.fromEntries(rows.map(row => [row.invoiceId, row.balance]));
}

test('counts a payment that arrived before its invoice', async () => {
  const { database } = await createBillingContext({
    payments: [buildPayment()],
  });

  saveRecords(database, { invoices: [buildSentInvoice()] });

  expect(listBalances(database)).toEqual({ invoice: 600_00 });
});

test('reopens an invoice whose payment moves to another', async () => {
  const { database } = await createBillingContext({
    invoices: [buildSentInvoice(), buildSentInvoice({ id: 'other' })],
    payments: [buildPayment({ amount: toAmount(1000_00) })],
  });

  database.write(transaction =>
    transaction.update('payments', 'payment', { invoiceId: 'other' }),
  );

  expect(listBalances(database)).toEqual({ invoice: 1000_00 });
});

test('removes a double-billed record when one of the invoices is voided', async () => {
  const content = { recordIds: ['entry'] };
  const { database } = await createBillingContext({
    invoices: ['first', 'second'].map(id => buildSentInvoice({ id, content })),
  });
  const listRows = () => database.orm.select().from(doubleBilledRecords).all();
  expect(listRows()).toEqual([{ recordId: 'entry' }]);

  database.write(transaction =>
    transaction.update('invoices', 'second', { isVoid: true }),
  );

  expect(listRows()).toEqual([]);
});
