import type { z } from 'zod';
import { clientSchema } from './records/client';
import { dismissedConflictSchema } from './records/dismissedConflict';
import { expenseSchema } from './records/expense';
import { flatItemSchema } from './records/flatItem';
import { groupSchema } from './records/group';
import { invoiceSchema } from './records/invoice';
import { mileageRateSchema } from './records/mileageRate';
import { paymentSchema } from './records/payment';
import { projectSchema } from './records/project';
import { recurrenceSchema } from './records/recurrence';
import { replacedEditSchema } from './records/replacedEdit';
import { settingsSchema } from './records/settings';
import { taxRecordSchema } from './records/taxRecord';
import { templateSchema } from './records/template';
import { timeEntrySchema } from './records/timeEntry';
import { tripSchema } from './records/trip';
import { workDaySchema } from './records/workDay';

/** Every synced collection. The keys are part of the sync and backup formats. */
export const RECORD_SCHEMAS = {
  settings: settingsSchema,
  clients: clientSchema,
  groups: groupSchema,
  projects: projectSchema,
  timeEntries: timeEntrySchema,
  workDays: workDaySchema,
  templates: templateSchema,
  recurrences: recurrenceSchema,
  flatItems: flatItemSchema,
  expenses: expenseSchema,
  trips: tripSchema,
  mileageRates: mileageRateSchema,
  invoices: invoiceSchema,
  payments: paymentSchema,
  taxRecords: taxRecordSchema,
  replacedEdits: replacedEditSchema,
  dismissedConflicts: dismissedConflictSchema,
};

export type Collection = keyof typeof RECORD_SCHEMAS;
export type RecordOf<C extends Collection> = z.infer<
  (typeof RECORD_SCHEMAS)[C]
>;

export type RecordKey = { collection: Collection; id: string };

/** `before` is `null` for a created record, and `after` for a deleted one. */
export type RecordChange<C extends Collection> = {
  before: RecordOf<C> | null;
  after: RecordOf<C> | null;
};

export function isKnownCollection(name: string): name is Collection {
  return Object.hasOwn(RECORD_SCHEMAS, name);
}
