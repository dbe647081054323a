export type DecimalSeparator = '.' | ',';

const MAXIMUM_DIGIT_COUNT = 15;

/** Groups of three, or of two before the last three as in India. */
const GROUPED_INTEGER = /^[1-9]\d{0,2}(?:_\d{2,3})*_\d{3}$/;

function normalizeCharacters(text: string): string {
  return text
    .normalize('NFKC')
    .trim()
    .replace(/[٠-٩۰-۹]/g, digit => String(digit.charCodeAt(0) % 16))
    .replace('−', '-');
}

/**
 * Parses typed text into an integer with `scale` implied decimal digits:
 * `parseDecimal('87,50', 2, ',')` is 8750. Returns `null` for text that is not
 * a number, has misplaced group separators, or would need rounding.
 */
export function parseDecimal(
  text: string,
  scale: number,
  decimalSeparator: DecimalSeparator,
): number | null {
  const normalized = normalizeCharacters(text).replace('٫', decimalSeparator);
  const isNegative = normalized.startsWith('-');
  const [integerText = '', fractionText = '', ...extraParts] = normalized
    .slice(isNegative ? 1 : 0)
    .split(decimalSeparator);
  const groups = integerText.replace(/[.,\s'’٬]/g, '_');
  const fraction = fractionText.replace(/0+$/, '');
  const digits = groups.replaceAll('_', '') + fraction.padEnd(scale, '0');
  const isValid =
    extraParts.length === 0 &&
    integerText + fractionText !== '' &&
    (/^\d*$/.test(integerText) || GROUPED_INTEGER.test(groups)) &&
    /^\d*$/.test(fraction) &&
    fraction.length <= scale &&
    digits.length <= MAXIMUM_DIGIT_COUNT;
  if (!isValid) {
    return null;
  }
  return isNegative ? 0 - Number(digits) : Number(digits);
}

/**
 * Writes an integer with `scale` implied decimal digits without grouping:
 * `formatDecimal(8750, 2)` is `87.5`.
 */
export function formatDecimal(
  value: number,
  scale: number,
  minimumFractionDigits = 0,
): string {
  const digits = String(Math.abs(value)).padStart(scale + 1, '0');
  const integer = digits.slice(0, digits.length - scale);
  const fraction = digits
    .slice(integer.length)
    .replace(/0+$/, '')
    .padEnd(minimumFractionDigits, '0');
  return `${value < 0 ? '-' : ''}${integer}${fraction ? `.${fraction}` : ''}`;
}
