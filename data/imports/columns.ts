import { AppError } from '../errors/AppError';

import type { ImportField, ImportSource } from './types';

export const SOURCE_LABELS: Record<ImportSource, string> = {
  toggl: 'Toggl Track',
  clockify: 'Clockify',
  harvest: 'Harvest',
  hoursTracker: 'HoursTracker',
  straightTime: 'Straight Time',
  other: 'CSV file',
};

/** Normalized header names. The first that a file has is used. */
const FIELD_HEADERS: Record<ImportField, string[]> = {
  client: ['client', 'clientname', 'customer'],
  project: ['project', 'projectname', 'job'],
  task: ['task'],
  notes: ['description', 'notes', 'comment'],
  person: ['email', 'user', 'member', 'lastname'],
  workDate: ['workdate'],
  startDate: ['startdate', 'clockedin', 'date', 'spentdate', 'workdate'],
  startTime: ['starttime', 'startedat', 'start'],
  endDate: ['enddate', 'stopdate', 'clockedout'],
  endTime: ['endtime', 'stoptime', 'endedat', 'end', 'stop'],
  duration: ['durationh', 'duration', 'hours', 'durationdecimal'],
  breaks: ['breaks'],
  rate: ['billablerate', 'hourlyrate', 'rate'],
  amount: ['billableamount', 'amount', 'earnings'],
  currency: ['currency'],
  billable: ['billable'],
  invoiced: ['invoiced'],
  perDiem: ['perdiem'],
  needsReview: ['needsreview'],
};

/** A header that only this source writes. The first match is the source. */
const SOURCE_HEADERS: [ImportSource, string[]][] = [
  ['straightTime', ['workdate']],
  ['hoursTracker', ['clockedin']],
  ['clockify', ['durationh', 'durationdecimal']],
  ['harvest', ['invoiced', 'projectcode']],
  ['toggl', ['stopdate', 'member', 'user']],
];

const MONEY_HEADER = /^(.*(?:amount|rate|earnings))\s*[(_]([a-z]{3})\)?$/i;

export type Columns = {
  source: ImportSource;
  headerCurrency: string | null;
  indexes: [ImportField, number][];
};

function normalizeHeader(header: string): string {
  const name = MONEY_HEADER.exec(header.trim())?.[1] ?? header;
  return name.toLowerCase().replace(/[^a-z0-9]/g, '');
}

/** Returns `null` unless `headers` name a date and either a duration or an end. */
export function matchColumns(headers: string[]): Columns | null {
  const names = headers.map(normalizeHeader);
  const indexes = new Map<ImportField, number>();
  for (const [field, aliases] of Object.entries(FIELD_HEADERS)) {
    const name = aliases.find(alias => names.includes(alias));
    if (name) {
      indexes.set(field as ImportField, names.indexOf(name));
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
      SOURCE_HEADERS.find(([, sourceNames]) =>
        sourceNames.some(name => names.includes(name)),
      )?.[0] ?? 'other',
    headerCurrency:
      MONEY_HEADER.exec(moneyHeader?.trim() ?? '')?.[2]?.toUpperCase() ?? null,
    indexes: [...indexes],
  };
}
