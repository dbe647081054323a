import { act, fireEvent, screen } from '@testing-library/react-native';
import { getRecord } from '../../storage/records';
import { buildTrip } from '../../test/expenseFactories';
import {
  fillField,
  openTab,
  pressButton,
  renderApp,
} from '../../test/renderApp';
import type { TestRuntime } from '../../test/renderApp';

async function openTrip(): Promise<TestRuntime> {
  const runtime = await renderApp({ records: { trips: [buildTrip()] } });
  await openTab('Receipts');
  await fireEvent.press(await screen.findByRole('radio', { name: 'Trips' }));
  await pressButton('Drive to set');
  return runtime;
}

test('a rate from the table follows the trip’s date', async () => {
  await openTrip();

  await fillField('Date', '2026-06-30');

  expect(await screen.findByText('100.0 mi × $0.725')).toBeVisible();
});

test('a typed rate stays when the date changes', async () => {
  await openTrip();
  await fillField('Rate per mile', '0.50');

  await fillField('Date', '2026-06-30');

  expect(await screen.findByText('Your rate table says $0.725')).toBeVisible();
  expect(screen.getByText('100.0 mi × $0.50')).toBeVisible();
});

test('a year without a rate uses the latest and says so', async () => {
  await openTrip();

  await fillField('Date', '2028-01-03');

  expect(
    await screen.findByText(
      'No rate for 2028, so this is the latest, from Jan 1, 2027',
    ),
  ).toBeVisible();
});

test('a new trip repeats the distance of a recent one', async () => {
  await openTrip();
  await pressButton('Done');
  await pressButton('Type it in');

  await fireEvent.press(
    await screen.findByRole('radio', { name: 'Drive to set' }),
  );

  expect(await screen.findByText('100.0 mi × $0.765')).toBeVisible();
});

test('keeps both a typed distance and a purpose that changed meanwhile', async () => {
  const { database } = await openTrip();
  await fillField('Distance', '42');
  await act(async () =>
    database.write(transaction =>
      transaction.update('trips', 'trip', { purpose: 'Scout' }),
    ),
  );
  await screen.findByDisplayValue('Scout');

  await pressButton('Save trip');

  await screen.findByText('Trip saved');
  expect(getRecord(database, 'trips', 'trip')).toMatchObject({
    purpose: 'Scout',
    mileage: { milesTenths: 42_0 },
  });
});
