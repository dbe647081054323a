import { scaleHalfUp } from '../../utils/arithmetic';
import { parseDecimal } from '../format/decimal';
import { CURRENCY_MARK } from './findForeignCurrency';

import type { TableRow } from './types';
import type { DecimalSeparator } from '../format/decimal';

/** The decimal digits that are read before rounding. */
const READ_SCALE = 6;

function removeCurrencyMarks(text: string): string {
  return text.replace(CURRENCY_MARK, '').trim();
}

/** Returns `null` for a number that does not tell, such as `1,234` or `12`. */
function findDecimalSeparator(text: string): DecimalSeparator | null {
  const separators = text.match(/[.,]/g) ?? [];
  const last = separators.at(-1);
  if (last === undefined || /^[1-9]\d{0,2}[.,]\d{3}$/.test(text)) {
    return null;
  }
  const isGrouping = separators.length > 1 && separators[0] === last;
  return (last === '.') === isGrouping ? ',' : '.';
}

/** Returns the decimal separator that a file's numbers agree on, or `null`. */
export function detectDecimalSeparator(
  rows: TableRow[],
): DecimalSeparator | null {
  const texts = new Set(
    rows.flatMap(({ cells }) => [cells.amount, cells.rate, cells.duration]),
  );
  const separators = new Set(
    [...texts].flatMap(
      (text = '') => findDecimalSeparator(removeCurrencyMarks(text)) ?? [],
    ),
  );
  const [separator = null] = separators;
  return separators.size === 1 ? separator : null;
}

/**
 * Returns an integer with `scale` implied decimal digits, rounded half up.
 * `1,234` is `ambiguous` unless `fileSeparator` or a `scale` of 0 settles it.
 */
export function parseMoney(
  cellText: string,
  scale: number,
  fileSeparator: DecimalSeparator | null,
): number | 'invalid' | 'ambiguous' {
  const text = removeCurrencyMarks(cellText);
  if (text === '-') {
    // The accounting format of spreadsheets shows zero as `$ -`.
    return 0;
  }
  let separator = findDecimalSeparator(text) ?? fileSeparator;
  if (!separator && /[.,]/.test(text) && scale > 0) {
    return 'ambiguous';
  }
  separator ??= text.includes('.') ? ',' : '.';
  const truncated = text.replace(/([.,]\d{6})\d+$/, '$1');
  const value = parseDecimal(truncated, READ_SCALE, separator);
  return value === null || value < 0
    ? 'invalid'
    : scaleHalfUp(value, 1, 10 ** (READ_SCALE - scale));
}
