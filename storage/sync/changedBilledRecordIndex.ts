import { getInvoiceContent } from '../../data/invoices/getInvoiceContent';
import {
  BILLABLE_COLLECTIONS,
  getBillingFingerprint,
} from '../../data/sync/getBillingFingerprint';
import { groupBy } from '../../utils/collections';
import { forEachInSteps } from '../../utils/steps';
import { findRecord, getRecord } from '../records';
import { isOneOf } from '../sqlExpressions';
import { billedRecords } from '../tables/invoiceTables';
import { changedBilledRecords } from '../tables/syncTables';
import type { ChangeSet, DerivedIndex, Reader } from '../database/types';

function listAffectedRecordIds(changes: ChangeSet): string[] {
  const recordIds = BILLABLE_COLLECTIONS.flatMap(collection =>
    changes.list(collection),
  ).flatMap(({ before, after }) => (after ?? before)?.id ?? []);
  const billedIds = changes
    .list('invoices')
    .flatMap(({ before, after }) => [before, after])
    .flatMap(invoice => (invoice ? getInvoiceContent(invoice).recordIds : []));
  return [...recordIds, ...billedIds];
}

function findFingerprint(reader: Reader, recordId: string): string | null {
  for (const collection of BILLABLE_COLLECTIONS) {
    const record = findRecord(reader, collection, recordId);
    if (record) {
      return getBillingFingerprint(record);
    }
  }
  return null;
}

/** A billed record is locked, so only a merge can make it differ from its invoice. */
export const changedBilledRecordIndex: DerivedIndex = {
  tables: [changedBilledRecords],
  *update(transaction, changes) {
    const recordIds = listAffectedRecordIds(changes);
    if (recordIds.length === 0) {
      return;
    }
    const { orm, executeSql } = transaction;
    orm
      .delete(changedBilledRecords)
      .where(isOneOf(changedBilledRecords.recordId, recordIds))
      .run();
    const billings = orm
      .select()
      .from(billedRecords)
      .where(isOneOf(billedRecords.recordId, recordIds))
      .all();
    const billingsByInvoice = groupBy(billings, row => row.invoiceId);
    yield* forEachInSteps([...billingsByInvoice], ([invoiceId, rows]) => {
      const invoice = getRecord(transaction, 'invoices', invoiceId);
      const { recordFingerprints } = getInvoiceContent(invoice);
      for (const { recordId } of rows) {
        const fingerprint = findFingerprint(transaction, recordId);
        if (fingerprint !== (recordFingerprints[recordId] ?? fingerprint)) {
          executeSql(
            'insert into "changedBilledRecords" (recordId, invoiceId, fingerprint) values (?, ?, ?)',
            [recordId, invoiceId, fingerprint],
          );
        }
      }
    });
  },
};
