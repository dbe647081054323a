import {
  ADJUSTMENT_ID_PREFIX,
  getBilledRecordId,
  isAdjustment,
} from '../../data/pay/billing';
import { groupBy } from '../../utils/collections';
import { findInvoiceDates } from './findStaleDates';
import { priceWeeks } from './priceWeeks';
import type { ProjectDate } from './priceWeeks';
import type { PayLine } from '../../models/payLine';
import type { Invoice } from '../../models/records/invoice';
import type { Reader } from '../database/types';

export type UnbilledScope = {
  projectIds: string[];
  /** Its weeks are priced as if it did not exist. */
  draft: Invoice | null;
  /** `null` for all records. Otherwise the result holds at least these. */
  recordIds: string[] | null;
};

type UnbilledLines = {
  linesByEntry: Map<string, PayLine[]>;
  linesByAdjustment: Map<string, PayLine[]>;
};

const IN_ID_LIST = 'in (select value from json_each(?))';
const IS_ENTRY_BILLED =
  'exists (select 1 from "billedRecords" where recordId = entryId)';

/**
 * SQLite builds the objects, which is several times faster than drizzle without
 * a JIT. Selecting by `rowid` returns them in insertion order with no sort;
 * the plus keeps SQLite from using the index of `isUnbilled` instead.
 */
function createLineQuery(condition: string): string {
  return `select json_group_array(json_object('entryId', entryId,
      'projectId', projectId, 'workDate', workDate, 'kind', kind, 'workedMinutes', workedMinutes,
      'unit', unit, 'quantity', quantity, 'rate', rate, 'amount', amount))
    from (select * from "payLines"
      where rowid in (select rowid from "payLines" where ${condition})
        and +isUnbilled = 1 and not ${IS_ENTRY_BILLED}
      order by rowid)`;
}

const SELECT_PROJECT_LINES = createLineQuery(
  `isUnbilled = 1 and projectId ${IN_ID_LIST}`,
);
const SELECT_ENTRY_LINES = createLineQuery(`entryId ${IN_ID_LIST}`);
const SELECT_ADJUSTMENT_DATES = `select distinct projectId, workDate from "payLines"
  where isUnbilled = 1 and projectId ${IN_ID_LIST} and ${IS_ENTRY_BILLED}`;

function listStoredLines(
  { executeSql }: Reader,
  { projectIds, recordIds }: UnbilledScope,
): PayLine[] {
  const { rows } = recordIds
    ? executeSql(SELECT_ENTRY_LINES, [JSON.stringify(recordIds)])
    : executeSql(SELECT_PROJECT_LINES, [JSON.stringify(projectIds)]);
  return JSON.parse(String(rows[0]?.[0])) as PayLine[];
}

function listAdjustmentDates(
  { executeSql }: Reader,
  { projectIds, recordIds }: UnbilledScope,
): ProjectDate[] {
  if (recordIds?.every(id => !id.startsWith(ADJUSTMENT_ID_PREFIX))) {
    return [];
  }
  const parameters = [JSON.stringify(projectIds)];
  return executeSql(SELECT_ADJUSTMENT_DATES, parameters).rows.map(
    ([projectId, workDate]) => ({
      projectId: String(projectId),
      workDate: String(workDate),
    }),
  );
}

export function listUnbilledLines(
  reader: Reader,
  scope: UnbilledScope,
): UnbilledLines {
  const { projectIds, draft } = scope;
  // `payLines` stores no `adjustmentId`, so the dates of adjustments are priced again.
  const dates = [
    ...listAdjustmentDates(reader, scope),
    ...findInvoiceDates(reader, draft ? [draft] : []),
  ].filter(({ projectId }) => projectIds.includes(projectId));
  const repricedLines = priceWeeks(reader, dates, draft?.id)
    .flatMap(weeks => weeks.days.flatMap(day => day.lines))
    .filter(line => line.isUnbilled);

  return {
    linesByEntry: new Map([
      ...groupBy(listStoredLines(reader, scope), line => line.entryId),
      ...groupBy(
        repricedLines.filter(line => !isAdjustment(line)),
        line => line.entryId,
      ),
    ]),
    linesByAdjustment: groupBy(
      repricedLines.filter(isAdjustment),
      getBilledRecordId,
    ),
  };
}
