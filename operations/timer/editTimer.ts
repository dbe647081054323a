import { AppError } from '../../data/errors/AppError';
import { applyTimerValues, findTimerProblem } from '../../data/timer/timerForm';
import { saveActiveTimer } from '../../storage/timer/activeTimer';
import { addDays } from '../../utils/calendarDate';
import { toWallClock } from '../../utils/wallClock';
import { saveWorkDay } from '../pay/saveWorkDay';
import { getActiveTimer } from './timerGuards';
import type { TimerValues } from '../../data/timer/timerForm';
import type { WorkDayChanges } from '../../models/records/workDay';
import type { Context } from '../context';

type TimerEdit = {
  /** Keeps the edit off a timer that has replaced the edited one. */
  timerId: string;
  values: TimerValues;
  workDayChanges?: WorkDayChanges;
};

export function editTimer(
  context: Context,
  { timerId, values, workDayChanges }: TimerEdit,
): void {
  const { clock } = context.services;
  context.database.write(transaction => {
    const timer = getActiveTimer(transaction);
    if (timer.id !== timerId) {
      throw new AppError('recordNotFound', `timer ${timerId} has stopped`);
    }
    const edited = applyTimerValues(timer, values, clock.getUtcOffset);
    const problem = findTimerProblem(timer, edited, clock.getTimeMs());
    if (problem) {
      throw new AppError(
        problem.code,
        `values fail ${problem.code}; received ${JSON.stringify(values)}`,
      );
    }
    saveActiveTimer(transaction, edited);
    const { projectId, workDate } = edited;
    saveWorkDay(context, { projectId, workDate, ...workDayChanges });
  });
}

/** Counts the running timer toward the date before the one on which it started. */
export function continuePreviousShift({ database }: Context): void {
  database.write(transaction => {
    const timer = getActiveTimer(transaction);
    const { date } = toWallClock(timer.start, timer.startOffsetMinutes);
    saveActiveTimer(transaction, { ...timer, workDate: addDays(date, -1) });
  });
}
