import { and, eq, inArray, or } from 'drizzle-orm';
import { isOneOf, sumColumn } from '../sqlExpressions';
import { expenses, trips } from '../tables/expenseTables';
import { payLines } from '../tables/payTables';
import { timeEntries } from '../tables/timeTables';
import { isNotBilled } from './billedRecords';
import type { Amount } from '../../models/money';
import type { TimeEntry } from '../../models/records/timeEntry';
import type { Reader } from '../database/types';

/** The reimbursable expenses and trips that no invoice bills; up to two rows per project. */
export function listUnbilledCosts(
  reader: Reader,
): { projectId: string | null; amount: Amount }[] {
  return [expenses, trips].flatMap(table =>
    reader.orm
      .select({ projectId: table.projectId, amount: sumColumn(table.amount) })
      .from(table)
      .where(and(eq(table.isReimbursable, true), isNotBilled(reader, table.id)))
      .groupBy(table.projectId)
      .all(),
  );
}

/** The entries of `flatProjectIds` have no unbilled pay line to be found by. */
export function listUnbilledPerDiemEntries(
  reader: Reader,
  flatProjectIds: string[],
): TimeEntry[] {
  const { orm } = reader;
  const unbilledEntryIds = orm
    .select({ id: payLines.entryId })
    .from(payLines)
    .where(eq(payLines.isUnbilled, true));
  return orm
    .select({ record: timeEntries.record })
    .from(timeEntries)
    .where(
      and(
        or(
          inArray(timeEntries.id, unbilledEntryIds),
          isOneOf(timeEntries.projectId, flatProjectIds),
        ),
        eq(timeEntries.hasPerDiem, true),
        isNotBilled(reader, timeEntries.id),
      ),
    )
    .all()
    .map(({ record }) => record);
}
