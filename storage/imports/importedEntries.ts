import { count, desc, eq, isNotNull } from 'drizzle-orm';

import { billedRecords, invoices } from '../tables/invoiceTables';
import { timeEntries } from '../tables/timeTables';

import type { Reader } from '../database/types';

export type PastImport = { importId: string; entryCount: number };

/** The imports that still have entries, newest first. */
export function listPastImports({ orm }: Reader): PastImport[] {
  return orm
    .select({
      importId: timeEntries.importId,
      entryCount: count(),
    })
    .from(timeEntries)
    .where(isNotNull(timeEntries.importId))
    .groupBy(timeEntries.importId)
    .orderBy(desc(timeEntries.importId))
    .all() as PastImport[];
}

export function listImportedEntries(
  { orm }: Reader,
  importId: string,
): { id: string; projectId: string }[] {
  return orm
    .select({ id: timeEntries.id, projectId: timeEntries.projectId })
    .from(timeEntries)
    .where(eq(timeEntries.importId, importId))
    .all();
}

/** Returns the number of an invoice that bills an entry of the import. */
export function findImportInvoiceNumber(
  { orm }: Reader,
  importId: string,
): number | null {
  const row = orm
    .select({ number: invoices.number })
    .from(billedRecords)
    .innerJoin(timeEntries, eq(timeEntries.id, billedRecords.recordId))
    .innerJoin(invoices, eq(invoices.id, billedRecords.invoiceId))
    .where(eq(timeEntries.importId, importId))
    .limit(1)
    .get();
  return row?.number ?? null;
}
