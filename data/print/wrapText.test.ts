import * as fc from 'fast-check';
import { measureText, wrapText } from './wrapText';

test('breaks between words', () => {
  expect(wrapText('Bank transfer or check', 10, 80)).toEqual([
    'Bank transfer',
    'or check',
  ]);
});

test('keeps typed line breaks, empty lines included', () => {
  expect(wrapText('a\r\n\nb', 10, 80)).toEqual(['a', '', 'b']);
});

test('splits a word that is wider than a line', () => {
  expect(wrapText('0000000', 10, 20)).toEqual(['000', '000', '0']);
});

test('keeps a combining mark with its letter', () => {
  expect(wrapText('e\u0301e\u0301', 10, 17)).toEqual(['e\u0301', 'e\u0301']);
});

describe('for any text', () => {
  const text = fc.string({
    unit: fc.constantFrom(...'aWi 0東שŁ😀\n<'),
    maxLength: 200,
    size: 'max',
  });
  const removeSpaces = (value: string): string => value.replace(/\s/g, '');

  test('loses no character', () => {
    const property = fc.property(text, value => {
      expect(removeSpaces(wrapText(value, 13, 90).join(''))).toBe(
        removeSpaces(value),
      );
    });

    fc.assert(property, { seed: 1 });
  });

  test('exceeds the width on no line', () => {
    const property = fc.property(text, value => {
      const widths = wrapText(value, 13, 90).map(line => measureText(line, 13));

      expect(Math.max(...widths)).toBeLessThanOrEqual(90.001);
    });

    fc.assert(property, { seed: 2 });
  });
});
