import { toFailure } from '../../data/errors/AppError';
import { getReceivables } from '../../storage/invoices/invoiceSummaries';
import { listProjectSummaries } from '../../storage/projectSummaries';
import { getRecord, listRecords } from '../../storage/records';
import { buildExpense, buildTimeEntry } from '../../test/factories';
import { failEachStep } from '../../test/faults';
import { buildPayment, buildSentInvoice } from '../../test/invoiceFactories';
import { billRecords, createBillingContext } from '../../test/invoiceHelpers';
import { getNextInvoiceNumber } from './invoiceNumbers';
import { savePayment } from './payments';
import { emailInvoice } from './sendInvoice';
import type { TestContext } from '../../test/createTestContext';

/** $400 of time and a $48.20 expense. */
function createUnbilledWork(): Promise<TestContext> {
  return createBillingContext({
    timeEntries: [buildTimeEntry()],
    expenses: [buildExpense()],
  });
}

function describeBilling({ database }: TestContext) {
  return {
    invoices: listRecords(database, 'invoices').map(
      ({ number, draftContent }) => [number, draftContent.total],
    ),
    nextNumber: getNextInvoiceNumber(database),
    unbilledAmount: listProjectSummaries(database)[0]?.unbilledAmount,
  };
}

function getOwedAmount({ database }: TestContext): number | undefined {
  return getReceivables(database, '2027-01-14')?.owed;
}

test('bills nothing when any one step of creating an invoice fails, and a retry bills once', async () => {
  const stepCount = await failEachStep({
    createContext: createUnbilledWork,
    run: billRecords,
    verify: (context, error) => {
      expect(toFailure(error).code).toBe('storageFull');
      expect(describeBilling(context)).toEqual({
        invoices: [],
        nextNumber: 1,
        unbilledAmount: 400_00,
      });

      billRecords(context);

      expect(describeBilling(context)).toEqual({
        invoices: [[1, 448_20]],
        nextNumber: 2,
        unbilledAmount: 0,
      });
    },
  });

  expect(stepCount).toBeGreaterThan(40);
});

test('is sent only if that was reported when any one step of sending fails, and is owed once after a retry', async () => {
  let invoiceId = '';
  const stepCount = await failEachStep({
    createContext: async () => {
      const context = await createUnbilledWork();
      invoiceId = billRecords(context);
      return context;
    },
    run: context => emailInvoice(context, invoiceId),
    verify: async (context, error) => {
      expect(getOwedAmount(context)).toBe(error ? 0 : 448_20);

      await emailInvoice(context, invoiceId);

      expect(getOwedAmount(context)).toBe(448_20);
      const { files } = context.services;
      const { pdfMediaId } = getRecord(context.database, 'invoices', invoiceId);
      expect([null, ...files.listNames('media')]).toContain(pdfMediaId);
    },
  });

  expect(stepCount).toBeGreaterThan(30);
});

test('records nothing when any one step of a payment fails, and a retry records it once', async () => {
  const payment = { ...buildPayment(), id: undefined };
  const stepCount = await failEachStep({
    createContext: () =>
      createBillingContext({ invoices: [buildSentInvoice()] }),
    run: context => savePayment(context, payment),
    verify: (context, error) => {
      expect(toFailure(error).code).toBe('storageFull');
      expect(getOwedAmount(context)).toBe(1000_00);

      savePayment(context, payment);

      expect(getOwedAmount(context)).toBe(600_00);
    },
  });

  expect(stepCount).toBeGreaterThan(10);
});
