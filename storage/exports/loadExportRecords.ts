import { eq, sql } from 'drizzle-orm';

import { groupBy } from '../../utils/collections';
import { expenses, trips } from '../tables/expenseTables';
import { billedRecords, invoices } from '../tables/invoiceTables';
import { payLines } from '../tables/payTables';
import { clients, flatItems, projects } from '../tables/projectTables';
import { timeEntries } from '../tables/timeTables';
import { createSourceCondition } from './exportSources';
import { loadInvoices, loadPayments } from './loadBillingRecords';

import type { Condition } from './exportSources';
import type {
  ExportRecords,
  ExportScope,
  ExportSource,
  ExportedEntry,
  NamedRecord,
} from '../../data/exports/types';
import type { Reader } from '../database/types';

type ProjectTable =
  typeof timeEntries | typeof flatItems | typeof expenses | typeof trips;

function loadNamedRecords<Table extends ProjectTable>(
  { orm }: Reader,
  table: Table,
  condition: Condition,
): NamedRecord<Table['$inferSelect']['record']>[] {
  const source: ProjectTable = table;
  return orm
    .select({
      record: source.record,
      projectName: sql<string>`coalesce(${projects.record} ->> '$.name', '')`,
      clientName: sql<string>`coalesce(${clients.record} ->> '$.name', '')`,
      invoiceNumber: sql<number | null>`(
        select max(${invoices.number}) from ${billedRecords}
        join ${invoices} on ${invoices.id} = ${billedRecords.invoiceId}
        where ${billedRecords.recordId} = ${source.id})`,
    })
    .from(source)
    .leftJoin(projects, eq(projects.id, source.projectId))
    .leftJoin(clients, eq(clients.id, projects.clientId))
    .where(condition)
    .orderBy(
      ...('workDate' in source
        ? [source.workDate, source.startMs]
        : [source.date, source.id]),
    )
    .all();
}

function loadEntries(reader: Reader, condition: Condition): ExportedEntry[] {
  const linesByEntry = groupBy(
    reader.orm
      .select({ line: payLines })
      .from(timeEntries)
      .innerJoin(payLines, eq(payLines.entryId, timeEntries.id))
      .where(condition)
      .all()
      .map(({ line }) => line),
    line => line.entryId,
  );
  return loadNamedRecords(reader, timeEntries, condition).map(entry => ({
    ...entry,
    lines: linesByEntry.get(entry.record.id) ?? [],
  }));
}

/** The lists that `sources` does not name are empty. */
export function loadExportRecords(
  reader: Reader,
  sources: ExportSource[],
  scope: ExportScope,
): ExportRecords {
  function loadSource<Row>(
    source: ExportSource,
    load: (condition: Condition) => Row[],
  ): Row[] {
    return sources.includes(source)
      ? load(createSourceCondition(source, scope))
      : [];
  }
  return {
    entries: loadSource('entries', where => loadEntries(reader, where)),
    paidImportedEntries: loadSource('paidImportedEntries', where =>
      loadEntries(reader, where),
    ),
    flatItems: loadSource('flatItems', where =>
      loadNamedRecords(reader, flatItems, where),
    ),
    expenses: loadSource('expenses', where =>
      loadNamedRecords(reader, expenses, where),
    ),
    trips: loadSource('trips', where => loadNamedRecords(reader, trips, where)),
    invoices: loadSource('invoices', where => loadInvoices(reader, where)),
    issuedInvoices: loadSource('issuedInvoices', where =>
      loadInvoices(reader, where),
    ),
    payments: loadSource('payments', where => loadPayments(reader, where)),
  };
}
