import { screen } from '@testing-library/react-native';
import { getSettings } from '../../storage/settings';
import { buildClient } from '../factories';
import { buildSentInvoice } from '../invoiceFactories';
import { fillField, openTab, pressButton, renderApp } from '../renderApp';

async function submitNextNumber(text: string): Promise<void> {
  await openTab('Settings');
  await pressButton('Next invoice number');
  await fillField('Next number', text);
  await pressButton('Save number');
}

test('the next number can be lowered only to a number that is unused', async () => {
  const { database } = await renderApp({
    settings: { nextInvoiceNumber: 6 },
    records: {
      clients: [buildClient()],
      invoices: [1, 2, 3, 4, 5].map(number =>
        buildSentInvoice({ id: `invoice${number}`, number }),
      ),
    },
  });

  await submitNextNumber('3');

  expect(await screen.findByText(/Invoice 3 already exists/)).toBeOnTheScreen();
  expect(getSettings(database).nextInvoiceNumber).toBe(6);

  await pressButton('Back');
  await pressButton('Discard');
  await openTab('Invoices');
  await pressButton('Invoice 5, Harbor Light Films');
  await pressButton('Delete invoice');
  await pressButton('Delete');
  await submitNextNumber('5');

  expect(
    await screen.findByText('Your next invoice is number 5'),
  ).toBeOnTheScreen();
  expect(getSettings(database).nextInvoiceNumber).toBe(5);
});
