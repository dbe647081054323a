import { priceFlatItem } from '../../data/flatItems/flatItemForm';
import { toRate } from '../../data/money/arithmetic';
import { listProjectSummaries } from '../../storage/projectSummaries';
import { createTestContext } from '../../test/createTestContext';
import { buildProject, buildTimeEntry } from '../../test/factories';
import { buildDraftInvoice } from '../../test/invoiceFactories';
import { deleteFlatItem, saveFlatItem } from './editFlatItems';

const item = {
  id: 'item',
  projectId: 'project',
  date: '2027-01-05',
  description: 'Episode edit',
  price: priceFlatItem(2_50, toRate(280_0000)),
};

function createBilledContext() {
  return createTestContext({
    projects: [buildProject()],
    flatItems: [item],
    invoices: [buildDraftInvoice({ content: { recordIds: ['item'] } })],
  });
}

test('adds a flat item to the unbilled time of its project', async () => {
  const context = await createTestContext({
    projects: [buildProject()],
    timeEntries: [buildTimeEntry({ start: '09:00', end: '11:00' })],
  });

  saveFlatItem(context, item);

  expect(listProjectSummaries(context.database)[0]?.unbilledAmount).toBe(
    800_00,
  );
});

test('leaves a billed item out of the unbilled amount', async () => {
  const { database } = await createBilledContext();

  expect(listProjectSummaries(database)[0]?.unbilledAmount).toBe(0);
});

test('refuses to edit a billed item', async () => {
  const context = await createBilledContext();

  expect(() => saveFlatItem(context, { ...item, description: 'New' })).toThrow(
    expect.objectContaining({ code: 'recordBilled' }),
  );
});

test('refuses to delete a billed item', async () => {
  const context = await createBilledContext();

  expect(() => deleteFlatItem(context, 'item')).toThrow(
    expect.objectContaining({ code: 'recordBilled' }),
  );
});
