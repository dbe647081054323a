import { act, fireEvent, screen } from '@testing-library/react-native';
import { toAmount } from '../../data/money/arithmetic';
import {
  buildClient,
  buildProject,
  buildTimeEntry,
} from '../../test/factories';
import { buildPayment, buildSentInvoice } from '../../test/invoiceFactories';
import {
  fillField,
  openTab,
  pressButton,
  renderApp,
} from '../../test/renderApp';
import { setClock } from '../../test/timeContext';
import { MS_PER_MINUTE } from '../../utils/duration';

const work = {
  clients: [buildClient()],
  projects: [buildProject({ location: { latitude: 34, longitude: -118 } })],
  timeEntries: [buildTimeEntry({ date: '2027-01-04' })],
};

test('shows the figures of a tapped bar', async () => {
  await renderApp({ records: work });
  await openTab('Finances');

  await pressButton('Jan 4: $400.00');

  expect(await screen.findByText('Earned, Jan 4')).toBeOnTheScreen();
});

test('drops the selected bar when the period changes to longer bars', async () => {
  await renderApp({ records: work });
  await openTab('Finances');
  await pressButton('Jan 1: $0.00');

  await fireEvent.press(screen.getByLabelText('Year'));
  await screen.findByLabelText('Feb 1 – 28: $0.00');

  expect(screen.getByText('Earned')).toBeOnTheScreen();
});

describe('with fake timers', () => {
  beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));
  afterEach(() => jest.useRealTimers());

  test('moves on to the new week at midnight', async () => {
    const runtime = await renderApp({
      records: work,
      settings: { weekStartDay: 5 },
    });
    await pressButton(/^This week/);
    await screen.findByRole('heading', { name: /^Jan 8/ });

    setClock(runtime, '00:00', '2027-01-15');
    await act(() => jest.advanceTimersByTimeAsync(MS_PER_MINUTE));

    expect(
      await screen.findByRole('heading', { name: /^Jan 15/ }),
    ).toBeOnTheScreen();
  });
});

test('lowers the next tax payment when one is recorded', async () => {
  const amount = toAmount(80_000_00);
  await renderApp({
    records: {
      invoices: [buildSentInvoice({ content: { total: amount } })],
      payments: [buildPayment({ amount, date: '2026-06-01' })],
    },
  });
  await openTab('Finances');
  await pressButton('See the math');

  await pressButton('Record tax payment');
  await fillField('Amount', '15,000');
  await pressButton('Save tax payment');

  expect(await screen.findAllByText('$5,903.64')).not.toHaveLength(0);
});

test('keeps last year’s balance in view after its January date', async () => {
  const amount = toAmount(80_000_00);
  await renderApp({
    records: {
      invoices: [buildSentInvoice({ content: { total: amount } })],
      payments: [buildPayment({ amount, date: '2026-06-01' })],
    },
    setUp: context => setClock(context, '09:00', '2027-01-16'),
  });

  await openTab('Finances');

  expect(
    await screen.findByText('$20,903.64 is due with your 2026 return'),
  ).toBeOnTheScreen();
});

test('lists the projects in a build without maps', async () => {
  await renderApp({
    records: work,
    setUp: ({ services }) => Object.assign(services, { MapView: null }),
  });
  await openTab('Finances');

  await pressButton('Project map');

  expect(await screen.findByText('With a location')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Map')).toBeNull();
});
