import Papa from 'papaparse';

import { formatDecimal } from '../format/decimal';
import { getMinorUnitDigits, getRateDigits } from '../money/currencies';

import type { CalendarDate } from '../../models/time';

/** A number as text, marked so that a minus sign is not escaped as a formula. */
export type NumericCell = { numeric: string };
type Cell = string | number | NumericCell | null;
export type Column<Row> = [header: string, getCell: (row: Row) => Cell];

/** Makes Excel read the file as UTF-8. */
export const BYTE_ORDER_MARK = '\ufeff';

const FORMULA_START = /^[=+\-@\t\r]/;

function escapeFormula(text: string): string {
  return FORMULA_START.test(text) ? `'${text}` : text;
}

export function unescapeFormula(text: string): string {
  const isEscaped = text.startsWith("'") && FORMULA_START.test(text.slice(1));
  return isEscaped ? text.slice(1) : text;
}

function formatCell(cell: Cell): string {
  if (typeof cell === 'string') {
    return escapeFormula(cell);
  }
  return typeof cell === 'number' ? String(cell) : (cell?.numeric ?? '');
}

export function formatCsv<Row>(columns: Column<Row>[], rows: Row[]): string {
  const table = [
    columns.map(([header]) => header),
    ...rows.map(row => columns.map(([, getCell]) => formatCell(getCell(row)))),
  ];
  return `${Papa.unparse(table)}\r\n`;
}

/** `-1234.50` */
export function formatPlainAmount(amount: number, currency: string): string {
  const digits = getMinorUnitDigits(currency);
  return formatDecimal(amount, digits, digits);
}

export function toAmountCell(amount: number, currency: string): NumericCell {
  return { numeric: formatPlainAmount(amount, currency) };
}

export function toRateCell(rate: number, currency: string): NumericCell {
  return {
    numeric: formatDecimal(
      rate,
      getRateDigits(currency),
      getMinorUnitDigits(currency),
    ),
  };
}

export function toDecimalCell(value: number, scale: number): NumericCell {
  return { numeric: formatDecimal(value, scale) };
}

export function formatYesNo(value: boolean): string {
  return value ? 'Yes' : 'No';
}

/** `01/31/2027` */
export function formatUsDate(date: CalendarDate): string {
  const [year, month, day] = date.split('-');
  return `${month}/${day}/${year}`;
}

/** Replaces line breaks, control characters and runs of spaces with one space. */
export function toSingleLine(text: string): string {
  return text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
}
