import { buildTrip } from '../../test/expenseFactories';
import {
  buildClient,
  buildExpense,
  buildProject,
  buildTimeEntry,
} from '../../test/factories';
import { billRecords, createBillingContext } from '../../test/invoiceHelpers';
import { listBillableItems } from './listBillableItems';
import type { InvoiceScope } from '../../models/invoiceDraft';
import type { TestContext } from '../../test/createTestContext';
import type { Context } from '../context';

const SCOPE = { invoiceId: null, clientId: 'client', projectId: null };

function listIds(context: Context, scope?: Partial<InvoiceScope>): string[] {
  return listBillableItems(context, { ...SCOPE, ...scope }).map(({ id }) => id);
}

function createContextWithProjects(): Promise<TestContext> {
  return createBillingContext({
    clients: [buildClient(), buildClient({ id: 'otherClient' })],
    projects: [
      buildProject({ id: 'first' }),
      buildProject({ id: 'second' }),
      buildProject({ id: 'foreign', clientId: 'otherClient' }),
    ],
    timeEntries: ['first', 'second', 'foreign'].map(id =>
      buildTimeEntry({ id, projectId: id }),
    ),
  });
}

test('lists the work of every project of the client', async () => {
  expect(listIds(await createContextWithProjects())).toEqual([
    'first',
    'second',
  ]);
});

test('lists the work of one project', async () => {
  const context = await createContextWithProjects();

  expect(listIds(context, { projectId: 'second' })).toEqual(['second']);
});

test('flags an entry that overlaps one of another project', async () => {
  const context = await createContextWithProjects();

  expect(
    listBillableItems(context, { ...SCOPE, projectId: 'first' }),
  ).toMatchObject([{ hasOverlap: true, amount: 400_00, workedMinutes: 480 }]);
});

test('lists billed records only for the draft that bills them', async () => {
  const context = await createContextWithProjects();
  const invoiceId = billRecords(context, { recordIds: ['first'] });

  expect(listIds(context)).toEqual(['second']);
  expect(listIds(context, { invoiceId })).toEqual(['first', 'second']);
});

test.each([
  ['is not billable', { isBillable: false }],
  ['needs review', { needsReview: true }],
])('leaves out an entry that %s', async (_name, fields) => {
  const context = await createBillingContext({
    timeEntries: [buildTimeEntry({ ...fields, hasPerDiem: true })],
  });

  expect(listIds(context)).toEqual([]);
});

test('leaves out expenses and trips that are not reimbursable', async () => {
  const context = await createBillingContext({
    expenses: [buildExpense({ isReimbursable: false })],
    trips: [buildTrip({ isReimbursable: false })],
  });

  expect(listIds(context)).toEqual([]);
});
