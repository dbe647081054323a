import { z } from 'zod';
import { calendarDateSchema } from '../../models/time';
import type { Collection } from '../../models/collections';
import type { RecordReference } from '../../models/sync';
import type { Formatter } from '../format/createFormatter';

const COLLECTION_LABELS: Record<string, string> = {
  settings: 'Settings',
  clients: 'Client',
  groups: 'Group',
  projects: 'Project',
  timeEntries: 'Entry',
  workDays: 'Work day',
  templates: 'Template',
  recurrences: 'Recurring entry',
  flatItems: 'Flat-rate item',
  expenses: 'Expense',
  trips: 'Trip',
  mileageRates: 'Mileage rate',
  invoices: 'Invoice',
  payments: 'Payment',
  taxRecords: 'Tax record',
  timer: 'Timer',
  adjustments: 'Still owed',
} satisfies Partial<Record<Collection | 'timer' | 'adjustments', string>>;

const NAME_FIELDS = ['name', 'merchant', 'description', 'purpose'];
const shiftDateSchema = z.object({ workDate: calendarDateSchema });

/** `Entry · Northlight Pilot · Jan 4`, `Invoice 1042` */
export function describeRecord(
  { collection, fields, projectName }: RecordReference,
  formatter: Formatter,
): string {
  const label = COLLECTION_LABELS[collection] ?? 'Record';
  if (collection === 'invoices') {
    return `${label} ${z.int().safeParse(fields.number).data ?? ''}`.trim();
  }
  const name = NAME_FIELDS.map(field => fields[field]).find(
    value => typeof value === 'string' && value !== '',
  );
  const date =
    shiftDateSchema.safeParse(fields.shift ?? fields).data?.workDate ??
    calendarDateSchema.safeParse(fields.date).data;
  return [
    label,
    name ?? projectName,
    date && formatter.formatDate(date, 'monthDay'),
  ]
    .filter(Boolean)
    .join(' · ');
}
