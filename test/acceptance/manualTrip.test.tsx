import { fireEvent, screen, within } from '@testing-library/react-native';
import { fillField, openTab, pressButton, renderApp } from '../renderApp';

test('reimburses a typed 100-mile trip with $70.00 once this year’s rate is $0.70', async () => {
  await renderApp({
    setUp: ({ services }) =>
      services.permissions.setStatus('location', 'denied'),
  });
  await openTab('Settings');
  await pressButton('Mileage rates');
  await pressButton('From Jan 1, 2027');
  await fillField('Rate per mile', '0.70');
  await pressButton('Save rate');
  await screen.findByText('Rate saved');
  await pressButton('Back');

  await openTab('Receipts');
  await fireEvent.press(await screen.findByRole('radio', { name: 'Trips' }));
  await pressButton('Type it in');
  await fillField('Distance', '100');
  await fillField('Purpose', 'Location scout');
  expect(await screen.findByText('100.0 mi × $0.70')).toBeVisible();
  await pressButton('Save trip');

  const row = await screen.findByRole('button', { name: 'Location scout' });
  expect(within(row).getByText('$70.00')).toBeVisible();
});
