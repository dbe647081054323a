import { toAmount } from '../../data/money/arithmetic';
import { saveRecords } from '../../test/createTestContext';
import { buildPayment, buildSentInvoice } from '../../test/invoiceFactories';
import { createBillingContext } from '../../test/invoiceHelpers';
import { addDays } from '../../utils/calendarDate';
import { doubleBilledRecords, openInvoices } from '../tables/invoiceTables';
import { listInvoiceSummaries } from './invoiceSummaries';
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

test('forgets a double billing when one of the invoices is voided', async () => {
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

test('pages through old overdue invoices and then the newest, each once', async () => {
  const numbers = [1, 2, 3, 4, 5, 6, 7];
  const { database } = await createBillingContext({
    invoices: numbers.map(number => {
      const issueDate = addDays('2026-01-01', number);
      const content = { issueDate, dueDate: issueDate };
      return buildSentInvoice({ id: `invoice${number}`, number, content });
    }),
    payments: [2, 3, 4, 5, 7].map(number =>
      buildPayment({
        id: `payment${number}`,
        invoiceId: `invoice${number}`,
        amount: toAmount(1000_00),
      }),
    ),
  });

  const pages = [0, 3, 6].map(offset =>
    listInvoiceSummaries(
      database,
      { filter: 'all', today: '2027-01-14' },
      { offset, limit: 3 },
    ).map(invoice => invoice.number),
  );

  expect(pages).toEqual([[1, 6, 7], [5, 4, 3], [2]]);
});
