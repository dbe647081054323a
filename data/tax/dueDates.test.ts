import {
  getLeadingTaxYear,
  listDueDates,
  listRemainingDueDates,
} from './dueDates';

test.each([
  ['2027-04-15', '2027-04-15', 4],
  ['2027-04-16', '2027-06-15', 3],
  ['2027-06-15', '2027-06-15', 3],
  ['2027-06-16', '2027-09-15', 2],
  ['2027-09-15', '2027-09-15', 2],
  ['2027-09-16', '2028-01-18', 1],
  ['2028-01-18', '2028-01-18', 1],
  ['2028-01-19', undefined, 0],
])(
  'on %s, tax year 2027 is next due %s with %i left',
  (today, expected, count) => {
    const dueDates = listRemainingDueDates(2027, today);

    expect([dueDates[0], dueDates.length]).toEqual([expected, count]);
  },
);

test.each([
  ['Emancipation Day observed on a Friday', 2022, '2022-04-18'],
  ['Emancipation Day observed on a Monday', 2028, '2028-04-18'],
  ['Emancipation Day on a Monday', 2029, '2029-04-17'],
  ['Martin Luther King Day', 2023, '2024-01-16'],
  ['a Sunday', 2025, '2025-06-16'],
])('moves a due date past %s', (_, taxYear, expected) => {
  expect(listDueDates(taxYear)).toContain(expected);
});

test.each([
  ['2027-01-15', 'USD', 2026],
  ['2027-01-16', 'USD', 2027],
  ['2027-01-10', 'EUR', 2027],
])('on %s in %s leads with tax year %i', (today, currency, expected) => {
  expect(getLeadingTaxYear(today, currency)).toBe(expected);
});
