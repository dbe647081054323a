import { groupBy } from '../../utils/collections';
import { isDeleted } from '../merge/envelopes';
import { readRecord } from '../merge/readRecord';

import type { Collection } from '../../models/collections';
import type { Envelope } from '../../models/envelope';

export type RestoreMode = 'merge' | 'replace';

type ChangeKind = 'added' | 'changed' | 'removed';
export type RecordChange = { collection: string; kind: ChangeKind };
export type ChangeCounts = { collection: string; label: string } & Record<
  ChangeKind,
  number
>;

/** The collections that a preview lists, in order. The others are bookkeeping. */
const COLLECTION_LABELS: Partial<Record<Collection, string>> = {
  clients: 'Clients',
  groups: 'Groups',
  projects: 'Projects',
  timeEntries: 'Time entries',
  workDays: 'Day types and waivers',
  templates: 'Templates',
  recurrences: 'Recurring entries',
  flatItems: 'Flat-rate items',
  expenses: 'Expenses',
  trips: 'Trips',
  mileageRates: 'Mileage rates',
  invoices: 'Invoices',
  payments: 'Payments',
  taxRecords: 'Tax records',
  settings: 'Settings and logo',
};

function hasSameContent(first: Envelope, second: Envelope): boolean {
  // Field order and omitted defaults can differ between equal records.
  return (
    JSON.stringify(first.fields) === JSON.stringify(second.fields) ||
    JSON.stringify(readRecord(first)) === JSON.stringify(readRecord(second))
  );
}

/** Returns `null` when the user would see no difference. */
export function findRecordChange(
  before: Envelope | null,
  after: Envelope | null,
): RecordChange | null {
  const liveBefore = before && !isDeleted(before) ? before : null;
  const liveAfter = after && !isDeleted(after) ? after : null;
  if (!liveAfter) {
    return liveBefore && { collection: liveBefore.collection, kind: 'removed' };
  }
  const { collection } = liveAfter;
  if (!liveBefore) {
    return { collection, kind: 'added' };
  }
  return hasSameContent(liveBefore, liveAfter)
    ? null
    : { collection, kind: 'changed' };
}

/** Returns one row for each listed collection that has a change. */
export function countChanges(changes: (RecordChange | null)[]): ChangeCounts[] {
  const byCollection = groupBy(changes, change => change?.collection);
  return Object.entries(COLLECTION_LABELS)
    .filter(([collection]) => byCollection.has(collection))
    .map(([collection, label]) => {
      const countKind = (kind: ChangeKind) =>
        byCollection.get(collection)?.filter(change => change?.kind === kind)
          .length ?? 0;
      return {
        collection,
        label,
        added: countKind('added'),
        changed: countKind('changed'),
        removed: countKind('removed'),
      };
    });
}
