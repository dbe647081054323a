import type { ImportTable, TableRow } from './types';

/** The currencies that each mark can stand for. */
const CURRENCIES_BY_MARK: Record<string, string[]> = {
  $: ['USD', 'CAD', 'AUD', 'NZD', 'MXN', 'SGD', 'HKD'],
  '€': ['EUR'],
  EURO: ['EUR'],
  '£': ['GBP'],
  '¥': ['JPY', 'CNY'],
  '₹': ['INR'],
  R$: ['BRL'],
  KR: ['SEK', 'NOK', 'DKK', 'ISK'],
};

export const CURRENCY_MARK = /[A-Z]{0,2}\p{Sc}|\b[A-Z]{3}\b|kr\.?|zł|Kč/gu;

/**
 * Returns the row's currency as the file names it, unless that can be
 * `currency` or the file names none. Harvest writes `Euro - EUR`.
 */
export function findForeignCurrency(
  { headerCurrency }: ImportTable,
  { cells }: TableRow,
  currency: string,
): string | null {
  const label =
    cells.currency?.split(' - ').at(-1) ??
    headerCurrency ??
    (cells.amount ?? cells.rate)?.match(CURRENCY_MARK)?.[0] ??
    currency;
  const mark = label.toUpperCase().replace(/\.$/, '');
  const candidates = CURRENCIES_BY_MARK[mark] ?? [mark];
  return candidates.includes(currency) ? null : label;
}
