import { formatDecimal, parseDecimal } from './decimal';

test.each([
  ['87.50', '.', 8750],
  ['87,50', ',', 8750],
  ['1,234.5', '.', 123450],
  ['1.234,5', ',', 123450],
  ['1 234,5', ',', 123450],
  ['1,23,456', '.', 12345600],
  [' .5 ', '.', 50],
  ['5.', '.', 500],
  ['5.500', '.', 550],
  ['-5', '.', -500],
  ['１２', '.', 1200],
  ['٨٧٫٥', '.', 8750],
] as const)('reads "%s" with separator "%s"', (text, separator, expected) => {
  expect(parseDecimal(text, 2, separator)).toBe(expected);
});

test.each([
  ['87,50', '.'],
  ['87.50', ','],
  ['0.765', ','],
  ['1.005', '.'],
  ['1.2.3', '.'],
  ['', '.'],
  ['.', '.'],
  ['1e3', '.'],
  ['9999999999999999', '.'],
] as const)('refuses "%s" with separator "%s"', (text, separator) => {
  expect(parseDecimal(text, 2, separator)).toBeNull();
});

test.each([
  [8750, 2, 0, '87.5'],
  [8700, 2, 2, '87.00'],
  [-5, 2, 2, '-0.05'],
  [3333, 0, 0, '3333'],
])(
  'writes %i at scale %i with at least %i digits',
  (value, scale, digits, expected) => {
    expect(formatDecimal(value, scale, digits)).toBe(expected);
  },
);
