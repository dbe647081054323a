import { getTermsOnDate } from '../../data/pay/getTermsOnDate';
import {
  findReviewReason,
  toRunningEntry,
} from '../../data/timer/timerEntries';
import { findRecord } from '../../storage/records';
import { findActiveTimer } from '../../storage/timer/activeTimer';
import { getPayForecast } from '../pay/getPayForecast';
import type { TimerStatus } from '../../data/timer/timerStatus';
import type { Context } from '../context';

/** Returns `null` when no timer runs. */
export function getTimerStatus(
  context: Context,
  nowMs: number,
): TimerStatus | null {
  const { database, services } = context;
  const timer = findActiveTimer(database);
  if (!timer) {
    return null;
  }
  const project = findRecord(database, 'projects', timer.projectId);
  const entry = toRunningEntry(timer, nowMs, services.clock.getUtcOffset);
  return {
    ...getPayForecast(context, entry),
    timer,
    entry,
    projectName: project?.name ?? null,
    terms: project && getTermsOnDate(project.terms, timer.workDate),
    isOver24Hours: findReviewReason(timer, nowMs) === 'over24Hours',
  };
}
