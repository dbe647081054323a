import { toRate } from '../../data/money/arithmetic';
import { buildTimeEntry } from '../../test/factories';
import { billRecords, createBillingContext } from '../../test/invoiceHelpers';
import { voidInvoice } from './removeInvoice';
import { startInvoiceDraft } from './startInvoiceDraft';

test('reissues a void invoice as a new one, dated today', async () => {
  const context = await createBillingContext({
    timeEntries: [buildTimeEntry({ id: 'entry' })],
  });
  const fields = {
    recordIds: ['entry'],
    poNumber: '7781',
    customLines: [
      { description: 'Rush', quantityHundredths: 100, rate: toRate(50_0000) },
    ],
  };
  const voidInvoiceId = billRecords(context, {
    ...fields,
    issueDate: '2027-01-08',
  });
  voidInvoice(context, voidInvoiceId);

  expect(startInvoiceDraft(context, { voidInvoiceId })).toMatchObject({
    ...fields,
    invoiceId: null,
    issueDate: '2027-01-14',
  });
});
