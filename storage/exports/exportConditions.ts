import { and, between, count, eq, inArray, isNotNull, sql } from 'drizzle-orm';

import type { SQL } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import { expenses, trips } from '../tables/expenseTables';
import { invoices, payments } from '../tables/invoiceTables';
import { flatItems, projects } from '../tables/projectTables';
import { timeEntries } from '../tables/timeTables';

import type { ExportCounts, ExportScope } from '../../data/exports/types';
import type { Reader } from '../database/types';

type Condition = SQL | undefined;

export function isWorkInScope(
  { orm }: Reader,
  { range, clientId, projectId }: ExportScope,
  projectColumn: SQLiteColumn,
  dateColumn: SQLiteColumn,
): Condition {
  return and(
    between(dateColumn, range.from, range.to),
    projectId ? eq(projectColumn, projectId) : undefined,
    clientId
      ? inArray(
          projectColumn,
          orm
            .select({ id: projects.id })
            .from(projects)
            .where(eq(projects.clientId, clientId)),
        )
      : undefined,
  );
}

/** Ignores the scope's dates. */
export function isInvoiceInScope({
  clientId,
  projectId,
}: ExportScope): Condition {
  const lines = sql`coalesce(${invoices.record} -> '$.sent.content.lines', ${invoices.record} -> '$.draftContent.lines')`;
  return and(
    clientId ? eq(invoices.clientId, clientId) : undefined,
    projectId
      ? sql`exists (select 1 from json_each(${lines}) where value ->> '$.projectId' = ${projectId})`
      : undefined,
  );
}

/** Ignores the scope's dates. */
export function isPaymentInScope(
  { orm }: Reader,
  scope: ExportScope,
): Condition {
  const condition = isInvoiceInScope(scope);
  return (
    condition &&
    inArray(
      payments.invoiceId,
      orm.select({ id: invoices.id }).from(invoices).where(condition),
    )
  );
}

export function countExportRecords(
  reader: Reader,
  scope: ExportScope,
): ExportCounts {
  const { from, to } = scope.range;
  const countRows = (table: SQLiteTable, ...conditions: Condition[]) =>
    reader.orm
      .select({ rowCount: count() })
      .from(table)
      .where(and(...conditions))
      .get()?.rowCount ?? 0;
  const countDated = (
    table: typeof expenses | typeof trips | typeof flatItems,
  ) =>
    countRows(table, isWorkInScope(reader, scope, table.projectId, table.date));
  const entryCondition = isWorkInScope(
    reader,
    scope,
    timeEntries.projectId,
    timeEntries.workDate,
  );
  const invoiceCondition = and(
    between(invoices.issueDate, from, to),
    isInvoiceInScope(scope),
  );
  return {
    entries: countRows(timeEntries, entryCondition),
    paidImportedEntries: countRows(
      timeEntries,
      entryCondition,
      eq(timeEntries.importStatus, 'paid'),
      sql`${timeEntries.record} ->> '$.imported.amount' > 0`,
    ),
    flatItems: countDated(flatItems),
    expenses: countDated(expenses),
    trips: countDated(trips),
    invoices: countRows(invoices, invoiceCondition),
    issuedInvoices: countRows(
      invoices,
      invoiceCondition,
      isNotNull(invoices.sentAtMs),
      eq(invoices.isVoid, false),
    ),
    payments: countRows(
      payments,
      between(payments.date, from, to),
      isPaymentInScope(reader, scope),
    ),
  };
}
