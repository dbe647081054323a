import { gte } from 'drizzle-orm';
import { findUnusedNumber } from '../../data/invoices/invoiceNumbers';
import { invoices } from '../tables/invoiceTables';
import type { Reader } from '../database/types';

/** Returns the first number from `startNumber` on that no invoice uses, void ones included. */
export function findUnusedInvoiceNumber(
  { orm }: Reader,
  startNumber: number,
): number {
  const rows = orm
    .select({ number: invoices.number })
    .from(invoices)
    .where(gte(invoices.number, startNumber))
    .all();
  return findUnusedNumber(startNumber, new Set(rows.map(row => row.number)));
}
