import { getMinorUnitDigits, getRateDigits } from '../money/currencies';
import { formatDecimal } from './decimal';
import type { DecimalSeparator } from './decimal';
import type { Amount, Rate } from '../../models/money';

export type NumberFormatter = {
  currency: string;
  currencySymbol: string;
  decimalSeparator: DecimalSeparator;
  /** `$1,121.25` */
  formatAmount: (amount: Amount) => string;
  /** `$46,000`: rounded to whole units, for headlines and chart axes. */
  formatWholeAmount: (amount: Amount) => string;
  /** `$650.00`, `$0.765` */
  formatRate: (rate: Rate) => string;
  /** `$650`, `$97.50` */
  formatShortRate: (rate: Rate) => string;
  /** `1,204.5`, for an integer with `scale` implied decimal digits. */
  formatNumber: (value: number, scale?: number) => string;
  /** The text that a number field starts with; `parseDecimal` reads it back. */
  formatInput: (value: number, scale: number) => string;
  formatAmountInput: (amount: Amount) => string;
  formatRateInput: (rate: Rate) => string;
};

/** Intl prints a hyphen, and keeps the sign of a value that rounds to zero. */
function formatSigned(format: Intl.NumberFormat, value: number): string {
  const magnitudeText = format.format(Math.abs(value));
  return value < 0 && magnitudeText !== format.format(0)
    ? format.format(value).replace('-', '\u2212')
    : magnitudeText;
}

export function createNumberFormatter(
  languageTag: string,
  currency: string,
): NumberFormatter {
  const amountDigits = getMinorUnitDigits(currency);
  const rateDigits = getRateDigits(currency);
  const createCurrencyFormat = (minimum: number, maximum: number) =>
    new Intl.NumberFormat(languageTag, {
      style: 'currency',
      currency,
      minimumFractionDigits: minimum,
      maximumFractionDigits: maximum,
    });
  const exactFormat = createCurrencyFormat(amountDigits, rateDigits);
  const wholeFormat = createCurrencyFormat(0, 0);
  const numberFormat = new Intl.NumberFormat(languageTag, {
    maximumFractionDigits: 6,
  });
  const decimalSeparator = numberFormat.format(1.5).includes(',') ? ',' : '.';

  const formatRate = (rate: Rate) =>
    formatSigned(exactFormat, rate / 10 ** rateDigits);
  const formatMoneyInput = (value: number, scale: number) =>
    formatDecimal(
      value,
      scale,
      value % 10 ** scale === 0 ? 0 : amountDigits,
    ).replace('.', decimalSeparator);

  return {
    currency,
    currencySymbol: wholeFormat
      .format(0)
      .replace(numberFormat.format(0), '')
      .trim(),
    decimalSeparator,
    formatAmount: amount =>
      formatSigned(exactFormat, amount / 10 ** amountDigits),
    formatWholeAmount: amount =>
      formatSigned(wholeFormat, amount / 10 ** amountDigits),
    formatRate,
    formatShortRate: rate =>
      rate % 10 ** rateDigits === 0
        ? formatSigned(wholeFormat, rate / 10 ** rateDigits)
        : formatRate(rate),
    formatNumber: (value, scale = 0) =>
      formatSigned(numberFormat, value / 10 ** scale),
    formatInput: (value, scale) =>
      formatDecimal(value, scale).replace('.', decimalSeparator),
    formatAmountInput: amount => formatMoneyInput(amount, amountDigits),
    formatRateInput: rate => formatMoneyInput(rate, rateDigits),
  };
}
