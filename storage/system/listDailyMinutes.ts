import { between } from 'drizzle-orm';
import { sumColumn } from '../sqlExpressions';
import { payLines } from '../tables/payTables';
import type { WorkedLine } from '../../data/system/describeHours';
import type { DateRange } from '../../models/time';
import type { Reader } from '../database/types';

/** The worked minutes of confirmed entries, by work date and kind of line. */
export function listDailyMinutes(
  { orm }: Reader,
  { from, to }: DateRange,
): WorkedLine[] {
  return orm
    .select({
      workDate: payLines.workDate,
      kind: payLines.kind,
      workedMinutes: sumColumn(payLines.workedMinutes),
    })
    .from(payLines)
    .where(between(payLines.workDate, from, to))
    .groupBy(payLines.workDate, payLines.kind)
    .all();
}
