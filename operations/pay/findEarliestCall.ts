import { isPayable } from '../../data/pay/getPaidMinutes';
import { getTermsOnDate } from '../../data/pay/getTermsOnDate';
import {
  loadPayScope,
  loadProjectWork,
} from '../../storage/pay/loadProjectWork';
import { findActiveTimer } from '../../storage/timer/activeTimer';
import { addDays } from '../../utils/calendarDate';
import { sortBy } from '../../utils/collections';
import { MINUTES_PER_HOUR, MS_PER_MINUTE } from '../../utils/duration';
import { getToday, toTimeMs } from '../../utils/wallClock';
import type { Context } from '../context';

export type EarliestCall = { timeMs: number; lastEndMs: number };

/** A rest that ends by this time on the next date restricts no ordinary start. */
const EARLY_START_MINUTE_OF_DAY = 5 * MINUTES_PER_HOUR;

/** The end of the rest after the project's latest work; `null` unless it restricts the next start. */
export function findEarliestCall(
  { database, services: { clock } }: Context,
  projectId: string,
): EarliestCall | null {
  const scope = loadPayScope(database, projectId);
  const today = getToday(clock);
  const { entries } = loadProjectWork(database, scope, {
    from: today,
    to: today,
  });
  const last = sortBy(entries.filter(isPayable), it => it.shift.endMs).at(-1);
  if (!last || findActiveTimer(database)?.projectId === projectId) {
    return null;
  }
  const { endMs, workDate } = last.shift;
  const nextDate = addDays(workDate, 1);
  const { turnaround, pricing } = getTermsOnDate(scope.history, nextDate);
  if (!turnaround || pricing === 'flat') {
    return null;
  }
  const timeMs = endMs + turnaround.minimumMinutes * MS_PER_MINUTE;
  const earlyStartMs = toTimeMs(
    { date: nextDate, minuteOfDay: EARLY_START_MINUTE_OF_DAY },
    clock.getUtcOffset,
  );
  return timeMs > Math.max(earlyStartMs, clock.getTimeMs())
    ? { timeMs, lastEndMs: endMs }
    : null;
}
