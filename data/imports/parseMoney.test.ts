import { parseMoney } from './parseMoney';

test.each([
  ['1234.5', 1234_50],
  ['1,234.50', 1234_50],
  ['2.000,0', 2000_00],
  ['2 975,00', 2975_00],
  ["1'234.50", 1234_50],
  ['$1,234.50', 1234_50],
  ['1.234,50 €', 1234_50],
  ['USD 12', 12_00],
  ['1,234,567', 1_234_567_00],
  ['20.125000000001', 20_13],
  ['0.125', 13],
  ['$ -', 0],
  ['1,234', 'ambiguous'],
  ['1.234', 'ambiguous'],
  ['-5.00', 'invalid'],
  ['(5.00)', 'invalid'],
  ['1.2k', 'invalid'],
  ['1.2.3', 'invalid'],
])('reads %s as %p', (text, result) => {
  expect(parseMoney(text, 2, null)).toBe(result);
});

test("settles 1,234 by the file's decimal separator", () => {
  expect(parseMoney('1,234', 2, '.')).toBe(1234_00);
  expect(parseMoney('1,234', 2, ',')).toBe(1_23);
});

test('reads 15,000 as thousands in a currency with no minor unit', () => {
  expect(parseMoney('15,000', 0, null)).toBe(15_000);
});
