import {
  addDays,
  addMonths,
  getMonthRange,
  getWeekRange,
} from './calendarDate';

test('adds days across a daylight saving change', () => {
  expect(addDays('2027-03-13', 2)).toBe('2027-03-15');
});

test('clamps to the end of a shorter month', () => {
  expect(addMonths('2027-01-31', 1)).toBe('2027-02-28');
});

test('ends February of a leap year on the 29th', () => {
  expect(getMonthRange('2028-02-10').to).toBe('2028-02-29');
});

test.each([
  [1, { from: '2027-01-04', to: '2027-01-10' }],
  [0, { from: '2027-01-10', to: '2027-01-16' }],
])(
  'finds the week of a Sunday when weeks start on day %i',
  (startDay, expected) => {
    expect(getWeekRange('2027-01-10', startDay)).toEqual(expected);
  },
);
