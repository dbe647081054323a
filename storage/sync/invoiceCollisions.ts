import { and, count, eq, gt, inArray, ne, sql } from 'drizzle-orm';
import { groupBy } from '../../utils/collections';
import {
  billedRecords,
  doubleBilledRecords,
  invoices,
  payments,
} from '../tables/invoiceTables';
import { timeEntries } from '../tables/timeTables';
import type { Reader } from '../database/types';

// Rows are ordered by id, so that every device reads them in the same order.

const INVOICE_COLUMNS = {
  id: invoices.id,
  number: invoices.number,
  isVoid: invoices.isVoid,
  isSent: sql`${invoices.sentAtMs} is not null`.mapWith(Boolean),
};

export type InvoiceKey = {
  id: string;
  number: number;
  isVoid: boolean;
  isSent: boolean;
};

/** Returns one group for each number that several invoices have. */
export function listInvoicesSharingNumber({ orm }: Reader): InvoiceKey[][] {
  const sharedNumbers = orm
    .select({ number: invoices.number })
    .from(invoices)
    .groupBy(invoices.number)
    .having(gt(count(), 1));
  const rows = orm
    .select(INVOICE_COLUMNS)
    .from(invoices)
    .where(inArray(invoices.number, sharedNumbers))
    .orderBy(invoices.number, invoices.id)
    .all();
  return [...groupBy(rows, ({ number }) => number).values()];
}

/** Returns, by record id, the invoices of each record that several bill. */
export function listInvoicesSharingRecord({
  orm,
}: Reader): Map<string, InvoiceKey[]> {
  const sharedIds = orm
    .select({ id: doubleBilledRecords.recordId })
    .from(doubleBilledRecords);
  const rows = orm
    .select({ ...INVOICE_COLUMNS, recordId: billedRecords.recordId })
    .from(billedRecords)
    .innerJoin(invoices, eq(invoices.id, billedRecords.invoiceId))
    .where(inArray(billedRecords.recordId, sharedIds))
    .orderBy(billedRecords.recordId, invoices.id)
    .all();
  return groupBy(rows, ({ recordId }) => recordId);
}

/** Returns the sent invoices whose number is no longer the one they were sent with. */
export function listRenumberedSentInvoices({
  orm,
}: Reader): { id: string; sentNumber: number }[] {
  return orm
    .select({
      id: invoices.id,
      sentNumber: sql<number>`${invoices.sentNumber}`,
    })
    .from(invoices)
    .where(ne(invoices.number, invoices.sentNumber))
    .all();
}

export function listPaidVoidInvoiceIds({ orm }: Reader): string[] {
  const paidIds = orm.select({ id: payments.invoiceId }).from(payments);
  return orm
    .select({ id: invoices.id })
    .from(invoices)
    .where(and(eq(invoices.isVoid, true), inArray(invoices.id, paidIds)))
    .all()
    .map(({ id }) => id);
}

export function listBilledEntryIdsInReview({ orm }: Reader): string[] {
  return orm
    .selectDistinct({ id: timeEntries.id })
    .from(timeEntries)
    .innerJoin(billedRecords, eq(billedRecords.recordId, timeEntries.id))
    .where(eq(timeEntries.needsReview, true))
    .all()
    .map(({ id }) => id);
}
