import { multiplyRate, toAmount, toRate } from '../money/arithmetic';
import { getMinorUnitDigits, getRateDigits } from '../money/currencies';
import { createRowError } from './createRowError';
import { parseMoney } from './parseMoney';
import { SECONDS_PER_HOUR, SECONDS_PER_MINUTE } from './parseTime';
import { readRowTimes } from './readRowTimes';

import type { TimeOptions } from './readRowTimes';
import type { ImportedRow, TableRow } from './types';
import type { DecimalSeparator } from '../format/decimal';

const MAXIMUM_NAME_LENGTH = 255;
const MAXIMUM_NOTES_LENGTH = 10_000;
const YES = /^(yes|y|true|1|x|ja|oui|s[ií]|sim|wahr|vrai|はい)$/i;
const NO = /^(no|n|false|0|nein|nee|non|não|falsch|faux|いいえ)$/i;
const TIME_OFF_TYPE = /^(break|holiday|time.?off)$/i;

export type RowOptions = TimeOptions & {
  currency: string;
  decimalSeparator: DecimalSeparator | null;
};

function readFlag(text: string | undefined, defaultValue: boolean): boolean {
  if (text === undefined) {
    return defaultValue;
  }
  if (!YES.test(text) && !NO.test(text)) {
    throw createRowError('importRowFlag', text);
  }
  return YES.test(text);
}

function checkLength(text: string, maximumLength: number): string {
  if (text.length > maximumLength) {
    throw createRowError('importRowText', text);
  }
  return text;
}

function readName(text = ''): string {
  return checkLength(text, MAXIMUM_NAME_LENGTH).replace(/\s+/g, ' ');
}

function readMoney(text: string, scale: number, options: RowOptions): number {
  const value = parseMoney(text, scale, options.decimalSeparator);
  if (value === 'invalid') {
    throw createRowError('importRowAmount', text);
  }
  if (value === 'ambiguous') {
    throw createRowError('importRowAmbiguousAmount', text);
  }
  return value;
}

function readPrice(
  { rate: rateText, amount: amountText }: TableRow['cells'],
  workedSeconds: number,
  options: RowOptions,
): Pick<ImportedRow, 'rate' | 'amount'> {
  const { currency } = options;
  const rate = rateText
    ? toRate(readMoney(rateText, getRateDigits(currency), options))
    : null;
  const digits = getMinorUnitDigits(currency);
  const amount = amountText
    ? toAmount(readMoney(amountText, digits, options))
    : null;
  // Clockify and HoursTracker write zeros when no rate was ever set.
  if (rate === 0 && !amount) {
    return { rate: null, amount: null };
  }
  if (rate !== null && amount === null) {
    return {
      rate,
      amount: multiplyRate(rate, workedSeconds, SECONDS_PER_HOUR),
    };
  }
  return { rate, amount };
}

/** Clockify lists unpaid breaks and time off among the entries. */
export function isTimeOff({
  cells: { type = '', amount = '' },
}: TableRow): boolean {
  return TIME_OFF_TYPE.test(type) && !/[1-9]/.test(amount);
}

/** Throws the cause of a refusal. `workedMinutes` is 0 for a row with no time and no pay. */
export function readRow(
  { rowNumber, cells, hasExtraCells }: TableRow,
  options: RowOptions,
): ImportedRow {
  if (hasExtraCells) {
    throw createRowError('importRowExtraCells');
  }
  if (readFlag(cells.needsReview, false)) {
    throw createRowError('importRowNeedsReview');
  }
  const times = readRowTimes(cells, options);
  const isBillable = readFlag(cells.billable, true);
  const { rate, amount } = isBillable
    ? readPrice(cells, times.workedSeconds, options)
    : { rate: null, amount: null };
  const isPaid = amount !== null && amount > 0;
  if (isPaid && times.workedSeconds === 0) {
    throw createRowError('importRowAmountWithoutHours', cells.amount);
  }
  const { notes, task } = cells;
  const noteText = notes && task ? `${notes} (${task})` : (notes ?? task ?? '');
  return {
    ...times,
    rowNumber,
    clientName: readName(cells.client),
    projectName: readName(cells.project),
    notes: checkLength(noteText, MAXIMUM_NOTES_LENGTH),
    workedMinutes: Math.max(
      Math.round(times.workedSeconds / SECONDS_PER_MINUTE),
      isPaid ? 1 : 0,
    ),
    isBillable,
    isInvoiced: readFlag(cells.invoiced, false),
    hasPerDiem: readFlag(cells.perDiem, false),
    rate,
    amount,
  };
}
