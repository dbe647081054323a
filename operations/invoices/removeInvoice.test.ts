import { findBillingInvoice } from '../../storage/invoices/billedRecords';
import { getRecord } from '../../storage/records';
import { buildTimeEntry } from '../../test/factories';
import { buildPayment, buildSentInvoice } from '../../test/invoiceFactories';
import {
  billRecords,
  createBillingContext,
  hasErrorCode,
} from '../../test/invoiceHelpers';
import { getInvoiceDetail } from './getInvoiceDetail';
import { setNextInvoiceNumber } from './invoiceNumbers';
import { deleteInvoice, restoreInvoice, voidInvoice } from './removeInvoice';
import type { Invoice } from '../../models/records/invoice';
import type { Context } from '../context';

const ENTRY = buildTimeEntry({ id: 'entry' });

describe.each([
  ['voiding', voidInvoice],
  ['deleting', deleteInvoice],
])('%s', (_name, removeInvoice) => {
  test('releases the records', async () => {
    const context = await createBillingContext({ timeEntries: [ENTRY] });

    removeInvoice(context, billRecords(context));

    expect(findBillingInvoice(context.database, 'entry')).toBeNull();
  });

  test('is refused while the invoice has payments', async () => {
    const context = await createBillingContext({
      invoices: [buildSentInvoice()],
      payments: [buildPayment()],
    });

    expect(() => removeInvoice(context, 'invoice')).toThrow(
      hasErrorCode('invoiceHasPayments'),
    );
  });
});

test('a void invoice names the one that bills its records again', async () => {
  const context = await createBillingContext({ timeEntries: [ENTRY] });
  const invoiceId = billRecords(context);
  voidInvoice(context, invoiceId);

  billRecords(context);

  expect(getInvoiceDetail(context, invoiceId).replacement?.number).toBe(2);
});

describe('undoing a deletion', () => {
  async function createDeletedInvoice(): Promise<[Context, Invoice]> {
    const context = await createBillingContext({ timeEntries: [ENTRY] });
    const invoice = getRecord(
      context.database,
      'invoices',
      billRecords(context),
    );
    deleteInvoice(context, invoice.id);
    return [context, invoice];
  }

  test('locks the records again', async () => {
    const [context, invoice] = await createDeletedInvoice();

    restoreInvoice(context, invoice);

    expect(findBillingInvoice(context.database, 'entry')?.number).toBe(1);
  });

  test('is refused once a record is billed again', async () => {
    const [context, invoice] = await createDeletedInvoice();
    billRecords(context);

    expect(() => restoreInvoice(context, invoice)).toThrow(
      hasErrorCode('recordBilled'),
    );
  });

  test('is refused once the number is used again', async () => {
    const [context, invoice] = await createDeletedInvoice();
    setNextInvoiceNumber(context, 1);
    billRecords(context);

    expect(() => restoreInvoice(context, invoice)).toThrow(
      hasErrorCode('invoiceNumberInUse'),
    );
  });
});
