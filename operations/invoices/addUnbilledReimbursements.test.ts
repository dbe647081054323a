import { toAmount } from '../../data/money/arithmetic';
import { FLAT_TERMS } from '../../data/pay/flatTerms';
import { listProjectSummaries } from '../../storage/projectSummaries';
import { buildProjectPerDiem, buildTrip } from '../../test/expenseFactories';
import {
  buildExpense,
  buildProject,
  buildTerms,
  buildTimeEntry,
} from '../../test/factories';
import {
  billRecords,
  createBillingContext,
  getContent,
} from '../../test/invoiceHelpers';
import { addUnbilledReimbursements } from './addUnbilledReimbursements';
import { deleteInvoice } from './removeInvoice';
import type { Context } from '../context';

function getUnbilledAmount(context: Context): number | undefined {
  const projects = listProjectSummaries(context.database);
  return addUnbilledReimbursements(context, projects)[0]?.unbilledAmount;
}

describe.each([
  ['an hourly project', buildTerms()],
  ['a flat project', FLAT_TERMS],
])('the unbilled amount of %s', (_name, terms) => {
  const perDiem = buildProjectPerDiem({ agreedAmount: toAmount(68_00) });
  const records = {
    projects: [buildProject({ terms: [terms], perDiem })],
    timeEntries: [buildTimeEntry({ hasPerDiem: true })],
    expenses: [true, false].map(isReimbursable =>
      buildExpense({
        id: `expense-${isReimbursable}`,
        projectId: 'project',
        isReimbursable,
      }),
    ),
    trips: [buildTrip({ projectId: 'project', isReimbursable: true })],
  };

  test('equals the subtotal of a new invoice', async () => {
    const context = await createBillingContext(records);

    const unbilledAmount = getUnbilledAmount(context);

    expect(getContent(context, billRecords(context)).subtotal).toBe(
      unbilledAmount,
    );
  });

  test('is zero after billing', async () => {
    const context = await createBillingContext(records);

    billRecords(context);

    expect(getUnbilledAmount(context)).toBe(0);
  });

  test('returns when its draft is deleted', async () => {
    const context = await createBillingContext(records);
    const unbilledAmount = getUnbilledAmount(context);

    deleteInvoice(context, billRecords(context));

    expect(getUnbilledAmount(context)).toBe(unbilledAmount);
  });
});
