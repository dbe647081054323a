import { AppError } from '../errors/AppError';
import { getErrorText } from '../errors/getErrorText';
import { findForeignCurrency } from './findForeignCurrency';
import { detectDateOrder } from './parseDate';
import { detectDecimalSeparator } from './parseMoney';
import { splitDateTime } from './parseTime';
import { readRow } from './readRow';

import type {
  ImportAnswers,
  ImportQuestion,
  ImportTable,
  ImportedRow,
  Refusal,
  TableRow,
} from './types';
import type { GetUtcOffset } from '../../models/time';

type RowReader = (row: TableRow) => ImportedRow | Refusal;

function listDateTexts({ rows }: ImportTable): string[] {
  const cellTexts = new Set(
    rows.flatMap(({ cells }) => [cells.startDate, cells.endDate]),
  );
  return [...cellTexts].map((text = '') => splitDateTime(text).dateText);
}

/** Returns the question that must be answered before any row can be read, if there is one. */
export function createRowReader(
  table: ImportTable,
  answers: ImportAnswers,
  { currency, getUtcOffset }: { currency: string; getUtcOffset: GetUtcOffset },
): RowReader | ImportQuestion {
  const dateOrder = answers.dateOrder ?? detectDateOrder(listDateTexts(table));
  if (typeof dateOrder !== 'string') {
    return dateOrder;
  }
  const findCurrency = (row: TableRow) =>
    findForeignCurrency(table, row, currency);
  const pricedRows = table.rows.filter(({ cells }) =>
    /[1-9]/.test(`${cells.amount} ${cells.rate}`),
  );
  const currencies = [
    ...new Set(pricedRows.flatMap(row => findCurrency(row) ?? [])),
  ];
  if (currencies.length > 0 && !answers.foreignAmounts) {
    return { kind: 'foreignAmounts', currencies };
  }

  const options = {
    dateOrder,
    getUtcOffset,
    currency,
    decimalSeparator: detectDecimalSeparator(table.rows),
    hasAdjustedDurations: table.source === 'hoursTracker',
  };
  return row => {
    const isOmitted =
      answers.foreignAmounts === 'omit' && findCurrency(row) !== null;
    const cells = isOmitted
      ? { ...row.cells, amount: undefined, rate: undefined }
      : row.cells;
    try {
      return readRow({ ...row, cells }, options);
    } catch (error) {
      if (error instanceof AppError) {
        return { rowNumber: row.rowNumber, cause: getErrorText(error) };
      }
      throw error;
    }
  };
}
