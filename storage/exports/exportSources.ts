import { and, between, count, eq, inArray, isNotNull, sql } from 'drizzle-orm';

import type { SQL } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import { getMonthRange } from '../../utils/calendarDate';
import { expenses, trips } from '../tables/expenseTables';
import { invoices, payments } from '../tables/invoiceTables';
import { flatItems, projects } from '../tables/projectTables';
import { timeEntries } from '../tables/timeTables';

import type {
  ExportCounts,
  ExportScope,
  ExportSource,
} from '../../data/exports/types';
import type { DateRange } from '../../models/time';
import type { Reader } from '../database/types';

export type Condition = SQL | undefined;

type SourceTable = {
  table: SQLiteTable;
  date: SQLiteColumn;
  /** Ignores the scope's dates. */
  isInScope: (scope: ExportScope) => Condition;
};

function isProjectInScope(
  projectColumn: SQLiteColumn,
  { clientId, projectId }: ExportScope,
): Condition {
  const clientProjectIds = sql`(select id from ${projects} where clientId = ${clientId})`;
  return and(
    projectId ? eq(projectColumn, projectId) : undefined,
    clientId ? inArray(projectColumn, clientProjectIds) : undefined,
  );
}

export function isInvoiceInScope({
  clientId,
  projectId,
}: ExportScope): Condition {
  return and(
    clientId ? eq(invoices.clientId, clientId) : undefined,
    projectId
      ? sql`exists (select 1 from json_each(${invoices.projectsJson}) where value ->> '$.id' = ${projectId})`
      : undefined,
  );
}

function isPaymentInScope(scope: ExportScope): Condition {
  const condition = isInvoiceInScope(scope);
  return (
    condition &&
    sql`exists (select 1 from ${invoices} where ${invoices.id} = ${payments.invoiceId} and ${condition})`
  );
}

export const IS_ISSUED = sql`(${isNotNull(invoices.sentAtMs)} and not ${invoices.isVoid})`;

function describeDatedTable(
  table: typeof flatItems | typeof expenses | typeof trips,
): SourceTable {
  return {
    table,
    date: table.date,
    isInScope: scope => isProjectInScope(table.projectId, scope),
  };
}

const SOURCE_TABLES: Record<ExportSource, SourceTable> = {
  entries: {
    table: timeEntries,
    date: timeEntries.workDate,
    isInScope: scope => isProjectInScope(timeEntries.projectId, scope),
  },
  paidImportedEntries: {
    table: timeEntries,
    date: timeEntries.workDate,
    isInScope: scope =>
      and(
        isProjectInScope(timeEntries.projectId, scope),
        eq(timeEntries.importStatus, 'paid'),
        sql`${timeEntries.record} ->> '$.imported.amount' > 0`,
      ),
  },
  flatItems: describeDatedTable(flatItems),
  expenses: describeDatedTable(expenses),
  trips: describeDatedTable(trips),
  invoices: {
    table: invoices,
    date: invoices.issueDate,
    isInScope: isInvoiceInScope,
  },
  issuedInvoices: {
    table: invoices,
    date: invoices.issueDate,
    isInScope: scope => and(IS_ISSUED, isInvoiceInScope(scope)),
  },
  payments: {
    table: payments,
    date: payments.date,
    isInScope: isPaymentInScope,
  },
};

export function createSourceCondition(
  source: ExportSource,
  scope: ExportScope,
): Condition {
  const { date, isInScope } = SOURCE_TABLES[source];
  return and(between(date, scope.range.from, scope.range.to), isInScope(scope));
}

export function countExportRecords(
  { orm }: Reader,
  scope: ExportScope,
): ExportCounts {
  const countRows = (source: ExportSource) =>
    orm
      .select({ rowCount: count() })
      .from(SOURCE_TABLES[source].table)
      .where(createSourceCondition(source, scope))
      .get()?.rowCount ?? 0;
  const sources = Object.keys(SOURCE_TABLES) as ExportSource[];
  return Object.fromEntries(
    sources.map(source => [source, countRows(source)]),
  ) as ExportCounts;
}

/** The months in which `sources` have records, in order and cut to the scope's dates. */
export function listExportMonths(
  { orm }: Reader,
  sources: ExportSource[],
  scope: ExportScope,
): DateRange[] {
  const { range } = scope;
  const months = sources.flatMap(source => {
    const { table, date } = SOURCE_TABLES[source];
    return orm
      .selectDistinct({ month: sql<string>`substr(${date}, 1, 7)` })
      .from(table)
      .where(createSourceCondition(source, scope))
      .all()
      .map(({ month }) => month);
  });
  return [...new Set(months)].sort().map(month => {
    const { from, to } = getMonthRange(`${month}-01`);
    return {
      from: from < range.from ? range.from : from,
      to: to > range.to ? range.to : to,
    };
  });
}
