import { getPeriodRange, toggleIds } from './selection';

test.each([
  ['all', null],
  ['thisWeek', { from: '2027-01-11', to: '2027-01-17' }],
  ['lastWeek', { from: '2027-01-04', to: '2027-01-10' }],
  ['thisMonth', { from: '2027-01-01', to: '2027-01-31' }],
  ['lastMonth', { from: '2026-12-01', to: '2026-12-31' }],
  ['custom', { from: '2026-05-02', to: '2026-05-09' }],
] as const)('on January 14, the period %s is %j', (period, expected) => {
  const values = { period, from: '2026-05-02', to: '2026-05-09' };

  expect(getPeriodRange(values, '2027-01-14', 1)).toEqual(expected);
});

test('toggling adds absent ids and removes present ones', () => {
  expect(toggleIds(['a', 'b'], ['b', 'c'])).toEqual(['a', 'c']);
});
