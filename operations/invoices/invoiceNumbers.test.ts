import { buildTimeEntry } from '../../test/factories';
import { buildDraftInvoice } from '../../test/invoiceFactories';
import {
  billRecords,
  createBillingContext,
  hasErrorCode,
} from '../../test/invoiceHelpers';
import { getInvoiceDetail } from './getInvoiceDetail';
import { getNextInvoiceNumber, setNextInvoiceNumber } from './invoiceNumbers';

test('with 1, 2, 4 and 5 in use and the next set to 3, the next two are 3 and 6', async () => {
  const context = await createBillingContext({
    invoices: [1, 2, 4, 5].map(number =>
      buildDraftInvoice({ id: `invoice${number}`, number }),
    ),
    timeEntries: [
      buildTimeEntry({ id: 'first', date: '2027-01-04' }),
      buildTimeEntry({ id: 'second', date: '2027-01-05' }),
    ],
  });
  setNextInvoiceNumber(context, 3);

  const numbers = ['first', 'second']
    .map(id => billRecords(context, { recordIds: [id] }))
    .map(id => getInvoiceDetail(context, id).invoice.number);

  expect(numbers).toEqual([3, 6]);
});

test('a void invoice keeps its number', async () => {
  const context = await createBillingContext({
    invoices: [buildDraftInvoice({ number: 7, isVoid: true })],
  });

  expect(() => setNextInvoiceNumber(context, 7)).toThrow(
    hasErrorCode('invoiceNumberInUse'),
  );
});

test('a refused draft takes no number', async () => {
  const context = await createBillingContext();

  expect(() => billRecords(context)).toThrow(hasErrorCode('invoiceEmpty'));
  expect(getNextInvoiceNumber(context.database)).toBe(1);
});
