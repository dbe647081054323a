import { AppError } from '../errors/AppError';
import {
  IMPORT_FIELDS,
  SOURCE_HEADER_NAMES,
  listHeaderNames,
} from './headerNames';

import type { ImportField, ImportSource } from './types';

export const SOURCE_LABELS: Record<ImportSource, string> = {
  toggl: 'Toggl Track',
  clockify: 'Clockify',
  harvest: 'Harvest',
  hoursTracker: 'HoursTracker',
  straightTime: 'Straight Time',
  other: 'CSV file',
};

/** `Amount (EUR)`, `Amount ()` or `amount_eur`. Clockify's label is free text. */
const CURRENCY_SUFFIX = /\(([^()]*)\)\s*$|_([a-z]{3})$/i;
const MONEY_NAMES = [...listHeaderNames('rate'), ...listHeaderNames('amount')];

export type Columns = {
  source: ImportSource;
  headerCurrency: string | null;
  indexes: [ImportField, number][];
};

function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z0-9]/g, '');
}

function normalizeHeader(header: string): string {
  const moneyName = normalizeText(header.replace(CURRENCY_SUFFIX, ''));
  return MONEY_NAMES.includes(moneyName) ? moneyName : normalizeText(header);
}

function findHeaderCurrency(header = ''): string | null {
  const [, label, code] = CURRENCY_SUFFIX.exec(header) ?? [];
  return (label ?? code)?.trim().toUpperCase() || null;
}

/** Returns `null` unless `headers` name a date and either a duration or an end. */
export function matchColumns(headers: string[]): Columns | null {
  const names = headers.map(normalizeHeader);
  const indexes = new Map<ImportField, number>();
  for (const field of IMPORT_FIELDS) {
    const name = listHeaderNames(field).find(alias => names.includes(alias));
    if (name) {
      indexes.set(field, names.indexOf(name));
    }
  }
  const endFields: ImportField[] = ['duration', 'endDate', 'endTime'];
  if (
    !indexes.has('startDate') ||
    !endFields.some(field => indexes.has(field))
  ) {
    return null;
  }

  const repeatedIndex = [...indexes.values()].find(
    index => names.lastIndexOf(names[index] ?? '') !== index,
  );
  if (repeatedIndex !== undefined) {
    const name = headers[repeatedIndex]?.trim() ?? '';
    throw new AppError('importDuplicateColumn', `header ${name} repeats`, {
      name,
    });
  }
  const moneyHeader =
    headers[indexes.get('amount') ?? indexes.get('rate') ?? -1];
  return {
    source:
      SOURCE_HEADER_NAMES.find(([, sourceNames]) =>
        sourceNames.some(name => names.includes(name)),
      )?.[0] ?? 'other',
    headerCurrency: findHeaderCurrency(moneyHeader),
    indexes: [...indexes],
  };
}
