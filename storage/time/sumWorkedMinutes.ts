import { between } from 'drizzle-orm';
import { getTimerWorkedMs } from '../../data/timer/timerDurations';
import { MS_PER_MINUTE } from '../../utils/duration';
import { sumColumn } from '../sqlExpressions';
import { payLines } from '../tables/payTables';
import { findActiveTimer } from '../timer/activeTimer';
import type { DateRange } from '../../models/time';
import type { Reader } from '../database/types';

/** Sums the confirmed entries whose work date is in `range`, and the timer up to `nowMs`. */
export function sumWorkedMinutes(
  reader: Reader,
  { from, to }: DateRange,
  nowMs: number,
): number {
  const stored = reader.orm
    .select({ minutes: sumColumn(payLines.workedMinutes) })
    .from(payLines)
    .where(between(payLines.workDate, from, to))
    .get();
  const timer = findActiveTimer(reader);
  const timerMs =
    timer && timer.workDate >= from && timer.workDate <= to
      ? getTimerWorkedMs(timer, nowMs)
      : 0;
  return (stored?.minutes ?? 0) + Math.floor(timerMs / MS_PER_MINUTE);
}
