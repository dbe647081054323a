import { findMileageRate } from './findMileageRate';
import { IRS_RATES } from './irsRates';

test.each([
  ['2022-06-30', 5850],
  ['2022-07-01', 6250],
  ['2023-03-01', 6550],
  ['2024-12-31', 6700],
  ['2025-01-01', 7000],
  ['2026-06-30', 7250],
  ['2026-07-01', 7600],
  ['2027-01-01', 7650],
])('the IRS rate on %s is %d hundredths of a cent', (date, ratePerMile) => {
  expect(findMileageRate(IRS_RATES, date)).toMatchObject({
    ratePerMile,
    isFallback: false,
  });
});

test.each(['2028-02-01', '2021-05-01'])(
  'the year of %s has no row, so it uses the latest rate and says so',
  date => {
    expect(findMileageRate(IRS_RATES, date)).toMatchObject({
      ratePerMile: 7650,
      isFallback: true,
    });
  },
);

test('a date before the first row of its year uses that row', () => {
  const rates = IRS_RATES.slice(1);

  expect(findMileageRate(rates, '2022-03-01')?.ratePerMile).toBe(6250);
});

test('an empty table has no rate', () => {
  expect(findMileageRate([], '2027-01-14')).toBeNull();
});
