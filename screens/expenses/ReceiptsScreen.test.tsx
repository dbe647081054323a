import { screen } from '@testing-library/react-native';
import { listRecords } from '../../storage/records';
import { buildExpense } from '../../test/factories';
import { buildSentInvoice } from '../../test/invoiceFactories';
import {
  fillField,
  openTab,
  pressButton,
  renderApp,
} from '../../test/renderApp';
import type { TestRuntime } from '../../test/renderApp';

test('a failed read opens the form empty and keeps the photo', async () => {
  await renderApp({
    setUp: ({ services }) => services.receiptReader.setFailing(true),
  });
  await openTab('Receipts');
  await pressButton('Scan receipt');
  await screen.findByRole('button', { name: 'Take photo', disabled: false });

  await pressButton('Take photo');

  expect(await screen.findByText('Couldn’t read this receipt')).toBeVisible();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('');
  expect(
    screen.getByRole('button', { name: 'View receipt photo' }),
  ).toBeVisible();
});

async function retakePhoto(
  { services }: TestRuntime,
  rows: string[],
): Promise<void> {
  services.receiptReader.setRows(rows);
  await pressButton('Replace photo');
  await pressButton('Take photo');
  await screen.findByDisplayValue(rows[0] ?? '');
}

test('each new photo replaces what was read from the previous one', async () => {
  const runtime = await renderApp();
  await openTab('Receipts');
  await pressButton('Scan receipt');
  await screen.findByRole('button', { name: 'Take photo', disabled: false });
  await pressButton('Take photo');
  await screen.findByText('Read from photo');
  await retakePhoto(runtime, ['Pier Deli', 'Total 12.00']);

  await retakePhoto(runtime, ['Dock Cafe']);

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('');
});

test('an expense can be typed with the camera denied', async () => {
  const { database } = await renderApp({
    setUp: ({ services }) => services.permissions.setStatus('camera', 'denied'),
  });
  await openTab('Receipts');
  await pressButton('Scan receipt');
  await screen.findByText('The camera is off');

  await pressButton('Type it in');
  await fillField('Amount', '18.40');
  await fillField('Merchant', 'Corner Deli');
  await pressButton('Save expense');

  await screen.findByRole('button', { name: 'Corner Deli' });
  expect(listRecords(database, 'expenses')).toMatchObject([
    { amount: 18_40, date: '2027-01-14', imageMediaId: null },
  ]);
});

test('undo brings a deleted expense back', async () => {
  await renderApp({ records: { expenses: [buildExpense()] } });
  await openTab('Receipts');
  await pressButton('Lot 9 Parking');
  await pressButton('Delete expense');
  await screen.findByText('No receipts yet');

  await pressButton('Undo');

  expect(
    await screen.findByRole('button', { name: 'Lot 9 Parking' }),
  ).toBeVisible();
});

test('a billed expense opens read-only', async () => {
  const invoice = buildSentInvoice({
    number: 1042,
    content: { recordIds: ['expense'] },
  });
  await renderApp({
    records: { expenses: [buildExpense()], invoices: [invoice] },
  });
  await openTab('Receipts');

  await pressButton('Lot 9 Parking');

  expect(await screen.findByText('Billed on invoice 1042')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Save expense' })).toBeNull();
});
