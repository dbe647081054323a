import { priceMileage } from '../../data/mileage/priceMileage';
import { toRate } from '../../data/money/arithmetic';
import { createTestContext } from '../../test/createTestContext';
import { buildTrip } from '../../test/expenseFactories';
import { buildProject } from '../../test/factories';
import { listRecentTrips } from './tripList';

test('offers only the latest trip of a purpose', async () => {
  const mileage = priceMileage(12_0, toRate(7650));
  const { database } = await createTestContext({
    trips: [
      buildTrip({ id: 'later', date: '2027-01-06', mileage }),
      buildTrip(),
    ],
  });

  expect(listRecentTrips(database)).toMatchObject([{ milesTenths: 12_0 }]);
});

test('offers no trip without a purpose', async () => {
  const { database } = await createTestContext({
    trips: [buildTrip({ purpose: '' })],
  });

  expect(listRecentTrips(database)).toEqual([]);
});

test('offers no trip of an archived project', async () => {
  const { database } = await createTestContext({
    projects: [buildProject({ isArchived: true })],
    trips: [buildTrip()],
  });

  expect(listRecentTrips(database)).toEqual([]);
});
