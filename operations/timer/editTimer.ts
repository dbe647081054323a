import { AppError } from '../../data/errors/AppError';
import { applyTimerValues, findTimerProblem } from '../../data/timer/timerForm';
import { saveActiveTimer } from '../../storage/timer/activeTimer';
import { addDays } from '../../utils/calendarDate';
import { toWallClock } from '../../utils/wallClock';
import { getActiveTimer } from './timerGuards';
import type { TimerValues } from '../../data/timer/timerForm';
import type { Context } from '../context';

/** `timerId` keeps an edit off a timer that has replaced the edited one. */
export function editTimer(
  { database, services: { clock } }: Context,
  { timerId, values }: { timerId: string; values: TimerValues },
): void {
  database.write(transaction => {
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
