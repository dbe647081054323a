import { createPeriod, getComparisonRange, shiftPeriod } from './periods';

test.each([
  ['week', '2027-05-10', '2027-05-16'],
  ['month', '2027-05-01', '2027-05-31'],
  ['quarter', '2027-04-01', '2027-06-30'],
  ['year', '2027-01-01', '2027-12-31'],
] as const)('finds the %s of May 14', (kind, from, to) => {
  expect(createPeriod(kind, '2027-05-14', 1)).toEqual({ kind, from, to });
});

test('shifts a month to the whole of the previous month', () => {
  expect(shiftPeriod(createPeriod('month', '2027-03-31', 1), -1)).toMatchObject(
    {
      from: '2027-02-01',
      to: '2027-02-28',
    },
  );
});

test('shifts a custom range by its day count', () => {
  const period = {
    kind: 'custom',
    from: '2027-01-05',
    to: '2027-01-14',
  } as const;

  expect(shiftPeriod(period, 1)).toMatchObject({
    from: '2027-01-15',
    to: '2027-01-24',
  });
});

test('compares a month in progress with as many days of the previous one', () => {
  const period = createPeriod('month', '2027-01-14', 1);

  expect(getComparisonRange(period, '2027-01-14')).toEqual({
    from: '2026-12-01',
    to: '2026-12-14',
  });
});

test('compares a quarter in progress up to the same day of the month', () => {
  const period = createPeriod('quarter', '2027-06-14', 1);

  expect(getComparisonRange(period, '2027-06-14').to).toBe('2027-03-14');
});

test('compares a finished month with the whole previous one', () => {
  const period = createPeriod('month', '2027-02-14', 1);

  expect(getComparisonRange(period, '2027-06-01').to).toBe('2027-01-31');
});
