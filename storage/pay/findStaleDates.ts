import { getInvoiceContent } from '../../data/invoices/getInvoiceContent';
import { findFirstChangedDate } from '../../data/pay/termsHistory';
import { listVersions } from '../database/listVersions';
import { listRecords } from '../records';
import type { ProjectDate } from './priceWeeks';
import type { RecordChange } from '../../models/collections';
import type { Invoice } from '../../models/records/invoice';
import type { CalendarDate } from '../../models/time';
import type { ChangeSet, Reader } from '../database/types';

const SELECT_DATES = 'select distinct projectId, workDate from';
const IN_ID_LIST = 'in (select value from json_each(?))';

function selectDates(
  { executeSql }: Reader,
  source: string,
  parameters: string[],
): ProjectDate[] {
  return executeSql(source, parameters).rows.map(([projectId, workDate]) => ({
    projectId: String(projectId),
    workDate: String(workDate),
  }));
}

/** Dates that get their first lines in this transaction are stale for that reason. */
function selectProjectDates(
  reader: Reader,
  projectId: string,
  from: CalendarDate,
): ProjectDate[] {
  const source = `${SELECT_DATES} "payLines" where projectId = ? and workDate >= ?`;
  return selectDates(reader, source, [projectId, from]);
}

function findTermsDates(reader: Reader, changes: ChangeSet): ProjectDate[] {
  return changes.list('projects').flatMap(({ before, after }) => {
    const project = after ?? before;
    const from = findFirstChangedDate(before?.terms ?? [], after?.terms ?? []);
    return project && from !== null
      ? selectProjectDates(reader, project.id, from)
      : [];
  });
}

function findWeekStartDates(reader: Reader, changes: ChangeSet): ProjectDate[] {
  const isChanged = changes
    .list('settings')
    .some(({ before, after }) => before?.weekStartDay !== after?.weekStartDay);
  if (!isChanged) {
    return [];
  }
  return listRecords(reader, 'projects')
    .filter(({ terms }) =>
      terms.some(it => it.weeklyOvertimeAfterMinutes !== null),
    )
    .flatMap(({ id }) => selectProjectDates(reader, id, ''));
}

function getBilledContent(invoice: Invoice | null): string {
  const content = invoice && !invoice.isVoid && getInvoiceContent(invoice);
  return content
    ? JSON.stringify([
        content.recordIds,
        content.payLines,
        content.payRules,
        content.perDiemDays,
      ])
    : '';
}

/** Leaves out changes, such as sending, that bill the same lines as before. */
export function listBillingChanges(
  changes: ChangeSet,
): RecordChange<'invoices'>[] {
  return changes
    .list('invoices')
    .filter(
      ({ before, after }) =>
        !before || getBilledContent(before) !== getBilledContent(after),
    );
}

export function findInvoiceDates(
  reader: Reader,
  invoices: Invoice[],
): ProjectDate[] {
  const contents = invoices.map(getInvoiceContent);
  if (contents.length === 0) {
    return [];
  }
  const ids = [JSON.stringify(contents.flatMap(it => it.recordIds))];
  return [
    ...contents.flatMap(content => content.payLines),
    ...selectDates(
      reader,
      `${SELECT_DATES} "timeEntries" where id ${IN_ID_LIST}`,
      ids,
    ),
    ...selectDates(
      reader,
      `${SELECT_DATES} "billedPayLines" where recordId ${IN_ID_LIST}`,
      ids,
    ),
  ];
}

/** The work dates whose own records, terms or invoices are among `changes`. */
export function findStaleDates(
  reader: Reader,
  changes: ChangeSet,
): ProjectDate[] {
  return [
    ...listVersions(changes.list('timeEntries')).map(entry => ({
      projectId: entry.projectId,
      workDate: entry.shift.workDate,
    })),
    ...listVersions(changes.list('workDays')),
    ...findTermsDates(reader, changes),
    ...findWeekStartDates(reader, changes),
    ...findInvoiceDates(reader, listVersions(listBillingChanges(changes))),
  ];
}
