import Papa from 'papaparse';

import { AppError } from '../errors/AppError';
import { unescapeFormula } from '../exports/csv';
import { matchColumns } from './columns';

import type { Columns } from './columns';
import type { ImportField, ImportTable, TableRow } from './types';

export const MAXIMUM_FILE_BYTES = 25_000_000;
const MAXIMUM_ROW_COUNT = 100_000;

const DELIMITERS = [',', ';', '\t', '|'];
/** A title, a `sep=` line or empty rows can precede the header. */
const HEADER_SEARCH_LINE_COUNT = 30;
const MAXIMUM_HEADER_LENGTH = 2000;
const TOTAL_LABEL = /^(grand |sub)?totals?\b|^sum\b/i;
const TEXT_FIELDS: ImportField[] = ['client', 'project', 'task', 'notes'];
const EXPANDED_DIGIT_COUNT = 6;

type Header = Columns & { lineIndex: number; delimiter: string };

/** Turns full-width characters and no-break spaces into their ASCII forms. */
function normalizeSymbols(text: string): string {
  return /^[\t -~]*$/.test(text) ? text : text.normalize('NFKC');
}

/** Also expands a spreadsheet's scientific notation, such as `1.25E+02`. */
function normalizeValue(text: string): string {
  return /^\d(\.\d+)?E[+-]\d\d?$/i.test(text)
    ? Number(text).toFixed(EXPANDED_DIGIT_COUNT)
    : normalizeSymbols(text);
}

function findHeader(lines: string[]): Header {
  for (const [lineIndex, line] of lines.entries()) {
    for (const delimiter of DELIMITERS) {
      const [cells = []] = Papa.parse<string[]>(
        normalizeSymbols(line.slice(0, MAXIMUM_HEADER_LENGTH)),
        { delimiter },
      ).data;
      const columns = matchColumns(cells);
      if (columns) {
        return { ...columns, lineIndex, delimiter };
      }
    }
  }
  throw new AppError(
    'importUnknownColumns',
    `none of the first ${HEADER_SEARCH_LINE_COUNT} lines is a known header`,
  );
}

function readCells(values: string[], header: Header): TableRow['cells'] {
  const cells: TableRow['cells'] = {};
  for (const [field, index] of header.indexes) {
    const text = values[index]?.trim() ?? '';
    // Toggl writes a hyphen for an empty value.
    if (text !== '' && text !== '-') {
      const value = TEXT_FIELDS.includes(field) ? text : normalizeValue(text);
      cells[field] =
        header.source === 'straightTime' ? unescapeFormula(value) : value;
    }
  }
  return cells;
}

/** Empty rows, totals and repeated headers are not entries. */
function isEntryRow(
  values: string[],
  { startDate = '' }: TableRow['cells'],
  headerValues: string[],
): boolean {
  const firstText = values.find(value => value.trim() !== '')?.trim();
  if (firstText === undefined) {
    return false;
  }
  const isTotal = TOTAL_LABEL.test(firstText) && !/\d/.test(startDate);
  return (
    !isTotal && values.some((value, index) => value !== headerValues[index])
  );
}

export function parseTable(fileText: string): ImportTable {
  const text = fileText.replace(/\r\n?/g, '\n');
  const lines = text.split('\n', HEADER_SEARCH_LINE_COUNT);
  const header = findHeader(lines);
  const { lineIndex, delimiter, source, headerCurrency } = header;
  const headerOffset = lines
    .slice(0, lineIndex)
    .reduce((offset, line) => offset + line.length + 1, 0);
  const { data, errors, meta } = Papa.parse<string[]>(
    text.slice(headerOffset),
    // One more for the header and one for the final line break.
    { delimiter, newline: '\n', preview: MAXIMUM_ROW_COUNT + 2 },
  );
  const [headerValues = [], ...records] = data;
  if (meta.truncated && records.at(-1)?.join('') !== '') {
    throw new AppError('importTooLarge', `over ${MAXIMUM_ROW_COUNT} rows`);
  }
  const [error] = errors;
  if (error) {
    const rowNumber = lineIndex + (error.row ?? 0) + 1;
    throw new AppError('importBrokenQuotes', error.message, { rowNumber });
  }

  const rows = records.flatMap((values, index): TableRow[] => {
    const cells = readCells(values, header);
    const hasExtraCells = values
      .slice(headerValues.length)
      .some(value => value.trim() !== '');
    return isEntryRow(values, cells, headerValues)
      ? [{ rowNumber: lineIndex + index + 2, cells, hasExtraCells }]
      : [];
  });
  if (rows.length === 0) {
    throw new AppError('importEmpty', 'the file has only a header');
  }
  return { source, headerCurrency, rows };
}
