import { between, sql } from 'drizzle-orm';
import { getLineTier } from '../../data/pay/tiers';
import { sumColumn } from '../sqlExpressions';
import { payLines } from '../tables/payTables';
import { flatItems } from '../tables/projectTables';
import type { WorkTotal } from '../../models/finances';
import type { DateRange } from '../../models/time';
import type { Reader } from '../database/types';

/** Sums the work in `range` by kind and by the first `prefixLength` characters of its date. */
export function listWorkTotals(
  { orm }: Reader,
  { from, to }: DateRange,
  prefixLength: number,
): WorkTotal[] {
  const linePrefix = sql<string>`substr(${payLines.workDate}, 1, ${prefixLength})`;
  const itemPrefix = sql<string>`substr(${flatItems.date}, 1, ${prefixLength})`;
  const lineTotals = orm
    .select({
      datePrefix: linePrefix,
      kind: payLines.kind,
      minutes: sumColumn(payLines.workedMinutes),
      amount: sumColumn(payLines.amount),
    })
    .from(payLines)
    .where(between(payLines.workDate, from, to))
    .groupBy(linePrefix, payLines.kind)
    .all();
  const itemTotals = orm
    .select({ datePrefix: itemPrefix, amount: sumColumn(flatItems.amount) })
    .from(flatItems)
    .where(between(flatItems.date, from, to))
    .groupBy(itemPrefix)
    .all();
  return [
    ...lineTotals.map(total => ({
      ...total,
      kind: getLineTier(total.kind) ?? ('other' as const),
    })),
    ...itemTotals.map(total => ({
      ...total,
      kind: 'other' as const,
      minutes: 0,
    })),
  ];
}
