import { priceMileage } from '../../data/mileage/priceMileage';
import { toRate } from '../../data/money/arithmetic';
import { listMileageRates } from '../../storage/mileage/mileageRates';
import { getRecord } from '../../storage/records';
import { createTestContext } from '../../test/createTestContext';
import { buildTrip } from '../../test/expenseFactories';
import { buildDraftInvoice } from '../../test/invoiceFactories';
import { saveSettings } from '../saveSettings';
import { deleteMileageRate, saveMileageRate } from './editMileageRates';
import { deleteTrip, saveTrip } from './editTrips';
import { repriceTrips } from './repriceTrips';
import { seedMileageRates } from './seedMileageRates';
import type { TestContext, TestRecords } from '../../test/createTestContext';

const SEVENTY_CENTS = {
  id: 'irs-2027-01-01',
  effectiveFrom: '2027-01-01',
  ratePerMile: toRate(7000),
};
const BILLED_TRIP = {
  trips: [buildTrip()],
  invoices: [buildDraftInvoice({ content: { recordIds: ['trip'] } })],
};

async function setUp(records: TestRecords = {}): Promise<TestContext> {
  const context = await createTestContext(records);
  saveSettings(context, { isOnboarded: true });
  seedMileageRates(context);
  return context;
}

function getTripAmount({ database }: TestContext): number {
  return getRecord(database, 'trips', 'trip').mileage.amount;
}

test('seeding again keeps an edited rate', async () => {
  const context = await setUp();
  saveMileageRate(context, SEVENTY_CENTS);

  seedMileageRates(context);

  expect(listMileageRates(context.database).at(-1)).toEqual(SEVENTY_CENTS);
});

test('seeding again does not bring back a deleted rate', async () => {
  const context = await setUp();
  deleteMileageRate(context, 'irs-2022-01-01');

  seedMileageRates(context);

  expect(listMileageRates(context.database)).toHaveLength(7);
});

test('offers no IRS rate after a change of currency', async () => {
  const context = await setUp();

  saveSettings(context, { currency: 'EUR' });

  expect(listMileageRates(context.database)).toEqual([]);
});

test('refuses a second rate on one date', async () => {
  const context = await setUp();

  expect(() =>
    saveMileageRate(context, { ...SEVENTY_CENTS, id: undefined }),
  ).toThrow('effectiveFrom must be unique');
});

test('editing a rate reports only the trips in its period', async () => {
  const context = await setUp({
    trips: [buildTrip(), buildTrip({ id: 'earlier', date: '2026-12-31' })],
  });

  expect(saveMileageRate(context, SEVENTY_CENTS).outdatedTripIds).toEqual([
    'trip',
  ]);
});

test('editing a rate does not report a trip with its own rate', async () => {
  const context = await setUp({
    trips: [buildTrip({ mileage: priceMileage(100_0, toRate(5000)) })],
  });

  expect(saveMileageRate(context, SEVENTY_CENTS).outdatedTripIds).toEqual([]);
});

test('editing a rate changes no trip', async () => {
  const context = await setUp({ trips: [buildTrip()] });

  saveMileageRate(context, SEVENTY_CENTS);

  expect(getTripAmount(context)).toBe(76_50);
});

test('repricing applies the edited rate', async () => {
  const context = await setUp({ trips: [buildTrip()] });
  saveMileageRate(context, SEVENTY_CENTS);

  repriceTrips(context, ['trip']);

  expect(getTripAmount(context)).toBe(70_00);
});

test('never reprices a billed trip', async () => {
  const context = await setUp(BILLED_TRIP);
  saveMileageRate(context, SEVENTY_CENTS);

  repriceTrips(context, ['trip']);

  expect(getTripAmount(context)).toBe(76_50);
});

test('refuses to edit a billed trip', async () => {
  const context = await setUp(BILLED_TRIP);

  expect(() => saveTrip(context, buildTrip({ purpose: '' }))).toThrow('locked');
});

test('refuses to delete a billed trip', async () => {
  const context = await setUp(BILLED_TRIP);

  expect(() => deleteTrip(context, 'trip')).toThrow('locked');
});
