import { multiplyRate, toAmount, toRate } from './arithmetic';

test('prices 30 minutes at $40.25 as $20.13', () => {
  expect(multiplyRate(toRate(40_2500), 30, 60)).toBe(20_13);
});

test('prices 1.5 hours at ¥3,333 as ¥5,000', () => {
  expect(multiplyRate(toRate(3333_00), 90, 60)).toBe(5000);
});

test('rounds a negative half away from zero', () => {
  expect(multiplyRate(toRate(40_2500), -30, 60)).toBe(-20_13);
});

test('stays exact when the product exceeds 2^53', () => {
  expect(multiplyRate(toRate(9_999_999_999_950), 10_001, 10_001)).toBe(
    100_000_000_000,
  );
});

test('refuses a fractional amount', () => {
  expect(() => toAmount(1.5)).toThrow(
    'minorUnits must be a safe integer; received 1.5',
  );
});
