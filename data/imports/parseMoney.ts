import { scaleHalfUp } from '../../utils/arithmetic';
import { parseDecimal } from '../format/decimal';

import type { ImportTable, TableRow } from './types';
import type { DecimalSeparator } from '../format/decimal';

/** The decimal digits that are read before rounding. */
const READ_SCALE = 6;
const CURRENCY_MARK = /[A-Z]{0,2}\p{Sc}|\b[A-Z]{3}\b|kr\.?|zł|Kč/gu;
/** The symbols that belong to one currency. */
const SYMBOL_CURRENCIES: Record<string, string> = { '€': 'EUR', '£': 'GBP' };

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

/** Returns `null` when the file does not say. Harvest writes `Euro - EUR`. */
export function findRowCurrency(
  { headerCurrency }: ImportTable,
  { cells: { currency = '', amount = '', rate = '' } }: TableRow,
): string | null {
  const moneyText = amount || rate;
  return (
    /\b[A-Z]{3}$/.exec(currency.toUpperCase())?.[0] ??
    headerCurrency ??
    /\b[A-Z]{3}\b/.exec(moneyText)?.[0] ??
    SYMBOL_CURRENCIES[/[€£]/.exec(moneyText)?.[0] ?? ''] ??
    null
  );
}
