import { eq, notExists } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import { AppError } from '../../data/errors/AppError';
import { billedRecords, invoices } from '../tables/invoiceTables';
import type { Reader } from '../database/types';

export type BillingInvoice = { id: string; number: number };

export function findBillingInvoice(
  { orm }: Reader,
  recordId: string,
): BillingInvoice | null {
  return (
    orm
      .select({ id: invoices.id, number: invoices.number })
      .from(billedRecords)
      .innerJoin(invoices, eq(invoices.id, billedRecords.invoiceId))
      .where(eq(billedRecords.recordId, recordId))
      .get() ?? null
  );
}

export function assertNotBilled(reader: Reader, recordId: string): void {
  const invoice = findBillingInvoice(reader, recordId);
  if (invoice) {
    throw new AppError(
      'recordBilled',
      `record ${recordId} is locked by invoice ${invoice.id}`,
      { invoiceNumber: invoice.number },
    );
  }
}

/** A condition that holds for the rows whose `idColumn` no invoice bills. */
export function isNotBilled({ orm }: Reader, idColumn: SQLiteColumn): SQL {
  return notExists(
    orm
      .select()
      .from(billedRecords)
      .where(eq(billedRecords.recordId, idColumn)),
  );
}
