import { removeRecordsFromContent } from '../../data/invoices/removeRecordsFromContent';
import { findUnusedInvoiceNumber } from '../../storage/invoices/invoiceNumbers';
import { getRecord } from '../../storage/records';
import { getSettings } from '../../storage/settings';
import {
  listInvoicesSharingNumber,
  listInvoicesSharingRecord,
  listRenumberedSentInvoices,
} from '../../storage/sync/invoiceCollisions';
import { groupBy } from '../../utils/collections';
import type { Reader, Transaction } from '../../storage/database/types';
import type { InvoiceKey } from '../../storage/sync/invoiceCollisions';

/** Drafts yield to a sent or void invoice, or else to the draft with the least id. */
export function listYieldingDrafts(invoices: InvoiceKey[]): InvoiceKey[] {
  const drafts = invoices.filter(({ isSent, isVoid }) => !isSent && !isVoid);
  return drafts.length < invoices.length ? drafts : drafts.slice(1);
}

export function findReplacementNumber(reader: Reader): number {
  const { nextInvoiceNumber } = getSettings(reader);
  return findUnusedInvoiceNumber(reader, nextInvoiceNumber);
}

export function repairInvoiceNumbers(transaction: Transaction): void {
  // One device renumbered a draft while another was sending it.
  for (const { id, sentNumber } of listRenumberedSentInvoices(transaction)) {
    transaction.update('invoices', id, { number: sentNumber });
  }
  const drafts =
    listInvoicesSharingNumber(transaction).flatMap(listYieldingDrafts);
  for (const { id } of drafts) {
    const number = findReplacementNumber(transaction);
    transaction.update('invoices', id, { number });
  }
}

export function repairDoubleBilling(transaction: Transaction): void {
  const removals = [...listInvoicesSharingRecord(transaction)].flatMap(
    ([recordId, invoices]) =>
      listYieldingDrafts(invoices).map(({ id }) => ({ id, recordId })),
  );
  for (const [id, rows] of groupBy(removals, removal => removal.id)) {
    const { draftContent } = getRecord(transaction, 'invoices', id);
    transaction.update('invoices', id, {
      draftContent: removeRecordsFromContent(
        draftContent,
        rows.map(({ recordId }) => recordId),
      ),
    });
  }
}
