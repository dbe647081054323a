import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { listRecords } from '../../storage/records';
import {
  buildClient,
  buildProject,
  buildTimeEntry,
} from '../../test/factories';
import {
  buildDraftInvoice,
  buildPayment,
  buildSentInvoice,
} from '../../test/invoiceFactories';
import {
  fillField,
  openTab,
  pressButton,
  renderApp,
} from '../../test/renderApp';
import type { TestRecords } from '../../test/createTestContext';
import type { TestRuntime } from '../../test/renderApp';

async function openInvoices(
  records: TestRecords,
  businessName = 'Focus Pull LLC',
): Promise<TestRuntime> {
  const runtime = await renderApp({
    settings: { businessName },
    records: {
      clients: [buildClient()],
      projects: [buildProject()],
      ...records,
    },
  });
  await openTab('Invoices');
  return runtime;
}

test('bills the selected work with a discount and sales tax, and sends it', async () => {
  const { database } = await openInvoices({
    timeEntries: ['04', '05', '06', '07', '08', '09'].map(day =>
      buildTimeEntry({ date: `2027-01-${day}` }),
    ),
  });
  await pressButton('New invoice');
  await pressButton('Harbor Light Films');
  await fireEvent.press(await screen.findByRole('checkbox', { name: /Jan 9/ }));
  await pressButton('Discount and sales tax');
  await fillField('Discount', '10');
  await fillField('Sales tax', '8.25');
  await screen.findAllByText('$1,948.50');

  await pressButton('Preview');
  await pressButton('Send');
  if (Platform.OS === 'android') {
    await pressButton('Yes, it’s sent');
  }

  await screen.findByRole('button', { name: 'Record payment' });
  expect(listRecords(database, 'invoices')).toMatchObject([
    { sent: { content: { total: 1948_50 } } },
  ]);
});

test('warns in the preview when a premium of the draft has lapsed', async () => {
  const { database } = await openInvoices({
    timeEntries: [
      buildTimeEntry({ id: 'monday', start: '15:00', end: '23:00' }),
      buildTimeEntry({ date: '2027-01-05', start: '07:00', end: '15:00' }),
    ],
  });
  await pressButton('New invoice');
  await pressButton('Harbor Light Films');
  await fireEvent.press(await screen.findByRole('checkbox', { name: /Jan 4/ }));
  await pressButton('Preview');
  await screen.findByRole('button', { name: 'Mark as sent' });

  await act(() => database.write(it => it.remove('timeEntries', 'monday')));

  expect(await screen.findByText('Tue, Jan 5 is billed too high')).toBeTruthy();
});

test('warns about overlapping entries', async () => {
  await openInvoices({
    timeEntries: [
      buildTimeEntry({ start: '09:00', end: '12:00' }),
      buildTimeEntry({ start: '11:00', end: '13:00' }),
    ],
  });

  await pressButton('New invoice');
  await pressButton('Harbor Light Films');

  expect(
    await screen.findByText('2 entries overlap another'),
  ).toBeOnTheScreen();
});

test('offers the share sheet when there is no mail account', async () => {
  const { services } = await openInvoices({ invoices: [buildDraftInvoice()] });
  services.mail.setBehavior('noAccount');
  await pressButton('Invoice 1, Harbor Light Films');
  await pressButton('Preview and send');

  await pressButton('Send');
  await pressButton('Share PDF');

  await screen.findByText('Did you send the invoice?');
  expect(services.receivedFiles).toMatchObject([
    { name: 'Invoice-1-Focus-Pull-LLC.pdf' },
  ]);
});

test('asks for a missing business name, and then sends', async () => {
  const { services } = await openInvoices(
    { invoices: [buildDraftInvoice()] },
    '',
  );
  await pressButton('Invoice 1, Harbor Light Films');
  await pressButton('Preview and send');

  await pressButton('Send');
  await fillField('Name', 'Second Unit Sound');
  await pressButton('Save and continue');

  await screen.findByText(/^Invoice 1 sent|^Did you send the invoice/);
  expect(services.mail.listComposed()).toMatchObject([
    { subject: 'Invoice 1 from Second Unit Sound' },
  ]);
});

test('keeps a typed payment when its dismissal is cancelled', async () => {
  await openInvoices({ invoices: [buildSentInvoice()] });
  await pressButton('Invoice 1, Harbor Light Films');
  await pressButton('Record payment');
  await fillField('Amount', '400');

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(screen.getByDisplayValue('400')).toBeOnTheScreen();
});

test('says beside the reminders that notifications are off', async () => {
  await openInvoices({ invoices: [buildSentInvoice()] });

  await pressButton('Invoice 1, Harbor Light Films');

  expect(await screen.findByText('Notifications are off')).toBeOnTheScreen();
});

test('a tapped reminder opens one mail with the balance', async () => {
  const { services } = await openInvoices({
    invoices: [buildSentInvoice()],
    payments: [buildPayment()],
  });

  await act(() =>
    services.links.open('straighttime://invoices/invoice/reminder'),
  );

  await screen.findByText(/^Reminder sent|^Did you send the reminder/);
  expect(services.mail.listComposed()).toMatchObject([
    { body: expect.stringContaining('The balance is $600.00') },
  ]);
});
