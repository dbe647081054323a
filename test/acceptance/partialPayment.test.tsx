import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildClient } from '../factories';
import { buildSentInvoice } from '../invoiceFactories';
import { fillField, openTab, pressButton, renderApp } from '../renderApp';

test('a $400 payment on a $1,000 invoice leaves $600 due, and overdue after the due date', async () => {
  const { services } = await renderApp({
    records: {
      clients: [buildClient()],
      invoices: [buildSentInvoice({ content: { dueDate: '2027-02-07' } })],
    },
  });
  await openTab('Invoices');
  await pressButton('Invoice 1, Harbor Light Films');

  await pressButton('Record payment');
  await fillField('Amount', '400');
  await pressButton('Save payment');

  expect(
    await screen.findByText('$400.00 of $1,000.00 paid'),
  ).toBeOnTheScreen();
  expect(screen.getByText('$600.00')).toBeOnTheScreen();
  expect(screen.getByText('Partial')).toBeOnTheScreen();

  await pressButton('Back');
  await fireEvent.press(await screen.findByRole('radio', { name: 'Overdue' }));
  expect(await screen.findByText('Nothing is overdue')).toBeOnTheScreen();

  await act(() => {
    services.appState.setForeground(false);
    services.clock.setTimeMs(Date.parse('2027-02-08T08:00:00-08:00'));
    services.appState.setForeground(true);
  });

  expect(await screen.findByText('1 day late')).toBeOnTheScreen();
  expect(await screen.findByText('$600.00 overdue')).toBeOnTheScreen();
});
