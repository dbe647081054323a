import { isNotNull, isNull } from 'drizzle-orm';
import { getInvoiceContent } from '../../data/invoices/getInvoiceContent';
import { hasPayablePerDiem } from '../../data/perDiem/hasPayablePerDiem';
import { splitIntoChunks } from '../../utils/collections';
import { forEachInSteps } from '../../utils/steps';
import { listVersions } from '../database/listVersions';
import { sumColumn } from '../sqlExpressions';
import { unbilledReimbursements } from '../tables/invoiceTables';
import type { Amount } from '../../models/money';
import type { TimeEntry } from '../../models/records/timeEntry';
import type { CalendarDate } from '../../models/time';
import type { ChangeSet, DerivedIndex, Reader } from '../database/types';

const IDS_PER_STEP = 500;

const IN_ID_LIST = 'in (select value from json_each(?))';
const IS_UNBILLED = `id ${IN_ID_LIST} and not exists (select 1 from "billedRecords" where recordId = id)`;
const DELETE_ROWS = `delete from "unbilledReimbursements" where recordId ${IN_ID_LIST}`;
const INSERT =
  'insert into "unbilledReimbursements" (recordId, projectId, date, amount)';
const INSERT_COSTS = ['expenses', 'trips'].map(
  tableName => `${INSERT} select id, projectId, date, amount from "${tableName}"
    where ${IS_UNBILLED} and isReimbursable and projectId is not null`,
);
const SELECT_ENTRIES = `select record from "timeEntries" where ${IS_UNBILLED} and hasPerDiem`;
const INSERT_PER_DIEM = `${INSERT} values (?, ?, ?, null)`;

function listAffectedIds(changes: ChangeSet): string[] {
  const records = [
    ...listVersions(changes.list('expenses')),
    ...listVersions(changes.list('trips')),
    ...listVersions(changes.list('timeEntries')).filter(it => it.hasPerDiem),
  ];
  const billedIds = listVersions(changes.list('invoices')).flatMap(
    invoice => getInvoiceContent(invoice).recordIds,
  );
  return [...new Set([...records.map(record => record.id), ...billedIds])];
}

export const unbilledReimbursementIndex: DerivedIndex = {
  tables: [unbilledReimbursements],
  update: ({ executeSql }, changes) =>
    forEachInSteps(
      splitIntoChunks(listAffectedIds(changes), IDS_PER_STEP),
      ids => {
        const idList = [JSON.stringify(ids)];
        executeSql(DELETE_ROWS, idList);
        INSERT_COSTS.forEach(source => executeSql(source, idList));
        executeSql(SELECT_ENTRIES, idList)
          .rows.map(([json]) => JSON.parse(String(json)) as TimeEntry)
          .filter(hasPayablePerDiem)
          .forEach(({ id, projectId, shift }) =>
            executeSql(INSERT_PER_DIEM, [id, projectId, shift.workDate]),
          );
      },
    ),
};

/** The sum of each project's reimbursable expenses and trips that no invoice bills. */
export function listUnbilledCosts({
  orm,
}: Reader): { projectId: string; amount: Amount }[] {
  const { projectId, amount } = unbilledReimbursements;
  return orm
    .select({ projectId, amount: sumColumn(amount) })
    .from(unbilledReimbursements)
    .where(isNotNull(amount))
    .groupBy(projectId)
    .all();
}

/** Each project's dates with a per diem entry that no invoice bills, in ascending order. */
export function listUnbilledPerDiemDates({
  orm,
}: Reader): { projectId: string; date: CalendarDate }[] {
  const { projectId, date, amount } = unbilledReimbursements;
  return orm
    .selectDistinct({ projectId, date })
    .from(unbilledReimbursements)
    .where(isNull(amount))
    .orderBy(projectId, date)
    .all();
}
