import { and, eq, isNull, notExists, or, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import { priceExemptEntry } from '../../data/pay/priceExemptEntry';
import { sortByName } from '../../utils/collections';
import { listUnbilledLines } from '../pay/listUnbilledLines';
import { findRecord } from '../records';
import { isOneOf } from '../sqlExpressions';
import { expenses, trips } from '../tables/expenseTables';
import { billedRecords } from '../tables/invoiceTables';
import { flatItems, projects } from '../tables/projectTables';
import { timeEntries } from '../tables/timeTables';
import { hasOverlap } from '../time/entryRows';
import type { InvoiceScope } from '../../models/invoiceDraft';
import type { PayLine } from '../../models/payLine';
import type { Expense } from '../../models/records/expense';
import type { FlatItem } from '../../models/records/flatItem';
import type { Invoice } from '../../models/records/invoice';
import type { Project } from '../../models/records/project';
import type { TimeEntry } from '../../models/records/timeEntry';
import type { Trip } from '../../models/records/trip';
import type { Reader } from '../database/types';
import type { UnbilledScope } from '../pay/listUnbilledLines';
import type { ProjectDate } from '../pay/priceWeeks';

type BillableEntry = TimeEntry & { payLines: PayLine[] };

/** What became due on one work date after it was billed. */
type Adjustment = ProjectDate & { id: string; payLines: PayLine[] };

/** Each list of records is in date order. */
export type Billables = {
  projects: Project[];
  entries: BillableEntry[];
  adjustments: Adjustment[];
  flatItems: FlatItem[];
  expenses: Expense[];
  trips: Trip[];
};

type BillableTable =
  typeof timeEntries | typeof flatItems | typeof expenses | typeof trips;

type Source = UnbilledScope & { reader: Reader };

/** A draft keeps its projects, even one that has since moved to another client. */
function listScopeProjects(
  { orm }: Reader,
  { clientId, projectId }: InvoiceScope,
  draft: Invoice | null,
): Project[] {
  const content = draft?.draftContent;
  const draftProjects = content?.clientId === clientId ? content.projects : [];
  const draftProjectIds = draftProjects.map(project => project.id);
  const rows = orm
    .select({ record: projects.record })
    .from(projects)
    .where(
      projectId === null
        ? or(
            eq(projects.clientId, clientId),
            isOneOf(projects.id, draftProjectIds),
          )
        : eq(projects.id, projectId),
    )
    .all();
  return sortByName(rows.map(({ record }) => record));
}

/** Holds for the rows of the projects that no other invoice bills. */
function isAvailable(
  { reader, projectIds, draft, recordIds }: Source,
  table: BillableTable,
): SQL | undefined {
  const otherInvoices = reader.orm
    .select()
    .from(billedRecords)
    .where(
      and(
        eq(billedRecords.recordId, table.id),
        sql`${billedRecords.invoiceId} is not ${draft?.id ?? null}`,
      ),
    );
  return and(
    recordIds ? isOneOf(table.id, recordIds) : undefined,
    isOneOf(table.projectId, projectIds),
    notExists(otherInvoices),
  );
}

function listItems<Table extends Exclude<BillableTable, typeof timeEntries>>(
  source: Source,
  table: Table,
  condition?: SQL,
): Table['$inferSelect']['record'][] {
  return source.reader.orm
    .select({ record: table.record })
    .from(table as BillableTable)
    .where(and(isAvailable(source, table), condition))
    .orderBy(table.date, table.id)
    .all()
    .map(({ record }) => record);
}

/** An entry with no pay, on a flat project for example, is billable for its per diem. */
function listEntries(
  source: Source,
  linesByEntry: Map<string, PayLine[]>,
): BillableEntry[] {
  const hasBillablePerDiem = and(
    eq(timeEntries.hasPerDiem, true),
    eq(timeEntries.needsReview, false),
    isNull(timeEntries.importId),
  );
  return source.reader.orm
    .select({ record: timeEntries.record })
    .from(timeEntries)
    .where(
      and(
        or(
          isOneOf(timeEntries.id, [...linesByEntry.keys()]),
          hasBillablePerDiem,
        ),
        isAvailable(source, timeEntries),
      ),
    )
    .orderBy(timeEntries.workDate, timeEntries.startMs, timeEntries.id)
    .all()
    .filter(({ record }) => record.isBillable)
    .map(({ record }) => ({
      ...record,
      payLines: linesByEntry.get(record.id) ?? priceExemptEntry(record, false),
    }));
}

export function listOverlappingIds(
  reader: Reader,
  entryIds: string[],
): string[] {
  return reader.orm
    .select({ id: timeEntries.id })
    .from(timeEntries)
    .where(and(isOneOf(timeEntries.id, entryIds), hasOverlap(reader)))
    .all()
    .map(({ id }) => id);
}

function listAdjustments(
  { recordIds }: Source,
  linesByAdjustment: Map<string, PayLine[]>,
): Adjustment[] {
  return [...linesByAdjustment].flatMap(([id, payLines]) => {
    const [line] = payLines;
    return line && (recordIds?.includes(id) ?? true)
      ? { id, projectId: line.projectId, workDate: line.workDate, payLines }
      : [];
  });
}

/**
 * Loads the unbilled records of `scope`, with those of the draft being edited.
 * `recordIds` limits the result to those records.
 */
export function loadBillables(
  reader: Reader,
  scope: InvoiceScope,
  recordIds: string[] | null = null,
): Billables {
  const draft = findRecord(reader, 'invoices', scope.invoiceId ?? '');
  const scopeProjects = listScopeProjects(reader, scope, draft);
  const projectIds = scopeProjects.map(project => project.id);
  const source = { reader, projectIds, draft, recordIds };
  const { linesByEntry, linesByAdjustment } = listUnbilledLines(reader, source);
  return {
    projects: scopeProjects,
    entries: listEntries(source, linesByEntry),
    adjustments: listAdjustments(source, linesByAdjustment),
    flatItems: listItems(source, flatItems),
    expenses: listItems(source, expenses, eq(expenses.isReimbursable, true)),
    trips: listItems(source, trips, eq(trips.isReimbursable, true)),
  };
}
