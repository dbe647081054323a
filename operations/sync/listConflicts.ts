import { getInvoiceContent } from '../../data/invoices/getInvoiceContent';
import { deriveId } from '../../data/sync/deriveId';
import { BILLABLE_COLLECTIONS } from '../../data/sync/getBillingFingerprint';
import { findRecord, getRecord } from '../../storage/records';
import {
  findAdjustmentReference,
  findRecordReference,
} from '../../storage/sync/findRecordReference';
import {
  listInvoicesSharingNumber,
  listInvoicesSharingRecord,
  listPaidVoidInvoiceIds,
} from '../../storage/sync/invoiceCollisions';
import { listMisbilledDates } from '../../storage/sync/misbilledDates';
import { changedBilledRecords } from '../../storage/tables/syncTables';
import { groupBy } from '../../utils/collections';
import type {
  ConflictInvoice,
  RecordReference,
  SyncConflict,
} from '../../models/sync';
import type { Reader } from '../../storage/database/types';
import type { InvoiceKey } from '../../storage/sync/invoiceCollisions';
import type { Context } from '../context';

type Collision = Pick<SyncConflict, 'kind' | 'records'> & {
  invoiceIds: string[];
  /** A dismissed conflict returns when this changes. */
  version: string;
};

/** Returns no reference for a record that has not arrived. */
function listReferences(reader: Reader, recordId: string): RecordReference[] {
  return [
    ...BILLABLE_COLLECTIONS.map(collection =>
      findRecordReference(reader, collection, recordId),
    ),
    findAdjustmentReference(reader, recordId),
  ].filter(reference => reference !== null);
}

/** Returns one collision for each kind and set of invoices. */
function combineCollisions(collisions: Collision[]): Collision[] {
  const groups = groupBy(collisions, ({ kind, invoiceIds }) =>
    [kind, ...invoiceIds].join(),
  );
  return [...groups.values()].flatMap(group =>
    group.slice(0, 1).map(first => ({
      ...first,
      records: group.flatMap(({ records }) => records),
    })),
  );
}

function listSentIds(invoices: InvoiceKey[]): string[] {
  return invoices
    .filter(({ isSent, isVoid }) => isSent && !isVoid)
    .map(({ id }) => id);
}

function listDuplicateNumbers(reader: Reader): Collision[] {
  return listInvoicesSharingNumber(reader)
    .map(listSentIds)
    .filter(invoiceIds => invoiceIds.length > 1)
    .map(invoiceIds => ({
      kind: 'duplicateNumber',
      invoiceIds,
      records: [],
      version: '',
    }));
}

function listDoubleBillings(reader: Reader): Collision[] {
  const collisions = [...listInvoicesSharingRecord(reader)]
    .map(([recordId, invoices]): Collision => ({
      kind: 'doubleBilling',
      invoiceIds: listSentIds(invoices),
      records: listReferences(reader, recordId),
      version: '',
    }))
    .filter(({ invoiceIds }) => invoiceIds.length > 1);
  return combineCollisions(collisions);
}

function listRepeatedCharges(reader: Reader): Collision[] {
  const collisions = listMisbilledDates(reader).map(
    ({ invoices, entryIds }): Collision => ({
      kind: 'repeatedCharge',
      invoiceIds: invoices.map(({ id }) => id),
      records: entryIds.flatMap(id => listReferences(reader, id)),
      version: '',
    }),
  );
  return combineCollisions(collisions);
}

function listBilledRecordChanges(reader: Reader): Collision[] {
  const changes = reader.orm
    .select()
    .from(changedBilledRecords)
    .orderBy(changedBilledRecords.recordId)
    .all();
  return [...groupBy(changes, ({ invoiceId }) => invoiceId)]
    .map<Collision>(([invoiceId, rows]) => ({
      kind: 'billedRecordChanged',
      invoiceIds: [invoiceId],
      records: rows.flatMap(({ recordId }) => listReferences(reader, recordId)),
      version: JSON.stringify(rows),
    }))
    .filter(({ records }) => records.length > 0);
}

function listPaidVoidInvoices(reader: Reader): Collision[] {
  return listPaidVoidInvoiceIds(reader).map(id => ({
    kind: 'paidVoidInvoice',
    invoiceIds: [id],
    records: [],
    version: '',
  }));
}

function getConflictInvoice(reader: Reader, id: string): ConflictInvoice {
  const invoice = getRecord(reader, 'invoices', id);
  const { clientId, total } = getInvoiceContent(invoice);
  const client =
    invoice.sent?.client ?? findRecord(reader, 'clients', clientId);
  return {
    id,
    number: invoice.number,
    clientName: client?.name ?? '',
    total,
    isSent: invoice.sent !== null,
  };
}

/** Conflicts derive from the records, so each ends as soon as its cause does. */
export function listConflicts({ database }: Context): SyncConflict[] {
  return [
    ...listDoubleBillings(database),
    ...listRepeatedCharges(database),
    ...listDuplicateNumbers(database),
    ...listBilledRecordChanges(database),
    ...listPaidVoidInvoices(database),
  ]
    .map(({ kind, invoiceIds, records, version }) => ({
      id: deriveId(kind, ...invoiceIds, version),
      kind,
      invoices: invoiceIds.map(id => getConflictInvoice(database, id)),
      records,
    }))
    .filter(({ id }) => !findRecord(database, 'dismissedConflicts', id));
}
