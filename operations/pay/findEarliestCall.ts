import { getEarliestCallMs } from '../../data/pay/getForecast';
import { isPayable } from '../../data/pay/getPaidMinutes';
import { getTermsOnDate } from '../../data/pay/getTermsOnDate';
import {
  loadPayScope,
  loadProjectWork,
} from '../../storage/pay/loadProjectWork';
import { findActiveTimer } from '../../storage/timer/activeTimer';
import { addDays } from '../../utils/calendarDate';
import { sortBy } from '../../utils/collections';
import { getToday } from '../../utils/wallClock';
import type { Context } from '../context';

export type EarliestCall = { timeMs: number; lastEndMs: number };

/** The end of the rest that follows the project's latest work; `null` on the clock or once rested. */
export function findEarliestCall(
  { database, services }: Context,
  projectId: string,
): EarliestCall | null {
  const scope = loadPayScope(database, projectId);
  const today = getToday(services.clock);
  const { entries } = loadProjectWork(database, scope, {
    from: today,
    to: today,
  });
  const last = sortBy(entries.filter(isPayable), it => it.shift.endMs).at(-1);
  if (!last || findActiveTimer(database)?.projectId === projectId) {
    return null;
  }
  const { endMs, workDate } = last.shift;
  const nextTerms = getTermsOnDate(scope.history, addDays(workDate, 1));
  const timeMs = getEarliestCallMs(nextTerms, endMs);
  return timeMs !== null && timeMs > services.clock.getTimeMs()
    ? { timeMs, lastEndMs: endMs }
    : null;
}
