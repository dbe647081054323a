import { TEST_LOCALE, testFormatter } from '../../test/testFormatter';
import { toAmount, toRate } from '../money/arithmetic';
import { createFormatter } from './createFormatter';

const germanFormatter = createFormatter(
  { ...TEST_LOCALE, languageTag: 'de-DE', uses24HourClock: true },
  'EUR',
);

test('shows a rate with its sub-cent digits', () => {
  expect(testFormatter.formatRate(toRate(7650))).toBe('$0.765');
});

test('shows yen without decimals', () => {
  const formatter = createFormatter(TEST_LOCALE, 'JPY');

  expect(formatter.formatAmount(toAmount(5000))).toBe('¥5,000');
});

test('starts an amount field with the decimal separator of the locale', () => {
  expect(germanFormatter.formatAmountInput(toAmount(8750))).toBe('87,50');
});

test('follows the 12-hour clock setting', () => {
  expect(testFormatter.formatTime(20 * 60 + 7)).toBe('8:07 PM');
});

test('follows the 24-hour clock setting', () => {
  expect(germanFormatter.formatTime(7)).toBe('00:07');
});

test.each([
  ['2027-01-04', '2027-01-04', 'Jan 4'],
  ['2027-01-04', '2027-01-10', 'Jan 4 – 10'],
  ['2027-01-28', '2027-02-03', 'Jan 28 – Feb 3'],
])('writes the range %s to %s', (from, to, expected) => {
  expect(testFormatter.formatDateRange({ from, to })).toBe(expected);
});

test('shows a negative amount with a minus sign', () => {
  expect(testFormatter.formatAmount(toAmount(-12_50))).toBe('−$12.50');
});

test('shows no sign on an amount that rounds to zero', () => {
  expect(testFormatter.formatWholeAmount(toAmount(-20))).toBe('$0');
});
