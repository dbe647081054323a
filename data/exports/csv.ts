import Papa from 'papaparse';

import { formatDecimal } from '../format/decimal';
import { getMinorUnitDigits, getRateDigits } from '../money/currencies';

import type { ExportRecords, ExportWriter } from './types';
import type { CalendarDate } from '../../models/time';

/** A number as text, marked so that a minus sign is not escaped as a formula. */
export type NumericCell = { numeric: string };
type Cell = string | number | NumericCell | null;
export type Column<Row> = [header: string, getCell: (row: Row) => Cell];

/** Makes Excel read the file as UTF-8. */
const BYTE_ORDER_MARK = '\ufeff';

/** QuickBooks takes 1,000 rows in a file, of which one is the header. */
export const QUICKBOOKS_ROW_LIMIT = 999;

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

function formatRows(rows: string[][]): string {
  return rows.length > 0 ? `${Papa.unparse(rows)}\r\n` : '';
}

/** Each group that `listRowGroups` returns stays in one file. */
export function createCsvWriter<Row>(
  columns: Column<Row>[],
  listRowGroups: (records: ExportRecords) => Row[][],
): ExportWriter {
  const listCells = (row: Row) =>
    columns.map(([, getCell]) => formatCell(getCell(row)));
  return {
    header: formatRows([columns.map(([header]) => header)]),
    formatRecords: records =>
      listRowGroups(records).map(rows => ({
        text: formatRows(rows.map(listCells)),
        rowCount: rows.length,
      })),
  };
}

export function createSpreadsheetWriter<Row>(
  columns: Column<Row>[],
  listRows: (records: ExportRecords) => Row[],
): ExportWriter {
  const writer = createCsvWriter(columns, records => [listRows(records)]);
  return { ...writer, header: BYTE_ORDER_MARK + writer.header };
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
