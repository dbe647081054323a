import { eq } from 'drizzle-orm';

import { joinPayments } from '../../data/exports/joinPayments';
import { groupBy } from '../../utils/collections';
import { computeOnce } from '../../utils/computeOnce';
import { listRecords } from '../records';
import { expenses, trips } from '../tables/expenseTables';
import { billedRecords, invoices, payments } from '../tables/invoiceTables';
import { payLines } from '../tables/payTables';
import { flatItems } from '../tables/projectTables';
import { timeEntries } from '../tables/timeTables';
import {
  isInvoiceInScope,
  isPaymentInScope,
  isWorkInScope,
} from './exportConditions';

import type {
  ExportData,
  ExportScope,
  ExportedEntry,
  NamedRecord,
} from '../../data/exports/types';
import type { CalendarDate } from '../../models/time';
import type { Reader } from '../database/types';

type AddNames = <Value extends { id: string; projectId: string | null }>(row: {
  record: Value;
}) => NamedRecord<Value>;

function createAddNames(reader: Reader): AddNames {
  const clientNames = new Map(
    listRecords(reader, 'clients').map(({ id, name }) => [id, name]),
  );
  const projectsById = new Map(
    listRecords(reader, 'projects').map(project => [project.id, project]),
  );
  const invoiceNumbers = new Map(
    reader.orm
      .select({ recordId: billedRecords.recordId, number: invoices.number })
      .from(billedRecords)
      .innerJoin(invoices, eq(invoices.id, billedRecords.invoiceId))
      .all()
      .map(({ recordId, number }) => [recordId, number]),
  );
  return ({ record }) => {
    const project = projectsById.get(record.projectId ?? '');
    return {
      record,
      projectName: project?.name ?? '',
      clientName: clientNames.get(project?.clientId ?? '') ?? '',
      invoiceNumber: invoiceNumbers.get(record.id) ?? null,
    };
  };
}

function loadEntries(
  reader: Reader,
  scope: ExportScope,
  addNames: AddNames,
): ExportedEntry[] {
  const { projectId, workDate, startMs, record, id } = timeEntries;
  const condition = isWorkInScope(reader, scope, projectId, workDate);
  const linesByEntry = groupBy(
    reader.orm
      .select({ line: payLines })
      .from(timeEntries)
      .innerJoin(payLines, eq(payLines.entryId, id))
      .where(condition)
      .all()
      .map(({ line }) => line),
    line => line.entryId,
  );
  return reader.orm
    .select({ record })
    .from(timeEntries)
    .where(condition)
    .orderBy(workDate, startMs)
    .all()
    .map(row => ({
      ...addNames(row),
      lines: linesByEntry.get(row.record.id) ?? [],
    }));
}

type Billing = Pick<
  ExportData,
  'invoices' | 'payments' | 'earlierInvoices' | 'earlierPayments'
>;

function loadBilling(reader: Reader, scope: ExportScope): Billing {
  const { from, to } = scope.range;
  const isInRange = (date: CalendarDate) => date >= from && date <= to;
  const joined = joinPayments(
    reader.orm
      .select({ record: invoices.record })
      .from(invoices)
      .where(isInvoiceInScope(scope))
      .orderBy(invoices.issueDate, invoices.number)
      .all()
      .map(({ record }) => record),
    reader.orm
      .select({ record: payments.record })
      .from(payments)
      .where(isPaymentInScope(reader, scope))
      .orderBy(payments.date, payments.id)
      .all()
      .map(({ record }) => record),
    listRecords(reader, 'clients'),
  );
  return {
    invoices: joined.invoices.filter(row => isInRange(row.content.issueDate)),
    payments: joined.payments.filter(row => isInRange(row.record.date)),
    earlierInvoices: joined.invoices.filter(
      row => row.content.issueDate < from,
    ),
    earlierPayments: joined.payments.filter(row => row.record.date < from),
  };
}

/** Each list loads when a format first reads it, so read them all before an await. */
export function loadExportRecords(
  reader: Reader,
  scope: ExportScope,
): Omit<ExportData, 'currency' | 'range' | 'nowMs' | 'today'> {
  const getAddNames = computeOnce(() => createAddNames(reader));
  function loadDated<
    Table extends typeof expenses | typeof trips | typeof flatItems,
  >(table: Table): NamedRecord<Table['$inferSelect']['record']>[] {
    const rows: { record: Table['$inferSelect']['record'] }[] = reader.orm
      .select({ record: table.record })
      .from(table)
      .where(isWorkInScope(reader, scope, table.projectId, table.date))
      .orderBy(table.date, table.id)
      .all();
    return rows.map(getAddNames());
  }
  const getEntries = computeOnce(() =>
    loadEntries(reader, scope, getAddNames()),
  );
  const getFlatItems = computeOnce(() => loadDated(flatItems));
  const getExpenses = computeOnce(() => loadDated(expenses));
  const getTrips = computeOnce(() => loadDated(trips));
  const getBilling = computeOnce(() => loadBilling(reader, scope));
  return {
    get entries() {
      return getEntries();
    },
    get flatItems() {
      return getFlatItems();
    },
    get expenses() {
      return getExpenses();
    },
    get trips() {
      return getTrips();
    },
    get invoices() {
      return getBilling().invoices;
    },
    get payments() {
      return getBilling().payments;
    },
    get earlierInvoices() {
      return getBilling().earlierInvoices;
    },
    get earlierPayments() {
      return getBilling().earlierPayments;
    },
  };
}
