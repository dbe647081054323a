import { AppError } from '../../data/errors/AppError';
import { assertNotBilled } from '../../storage/invoices/billedRecords';
import {
  findActiveTimer,
  saveActiveTimer,
} from '../../storage/timer/activeTimer';
import { discardTimer } from './discardTimer';
import { assertNotPaused } from './timerGuards';
import type { ActiveTimer } from '../../models/activeTimer';
import type { Context } from '../context';

/**
 * Undoes a clock-out or a discard: removes the entry of `timer` and runs it again
 * from its start. It gets a new id, because a stopped id never runs again.
 */
export function resumeTimer(
  { database, services }: Context,
  timer: ActiveTimer,
): void {
  database.write(transaction => {
    const runningTimer = findActiveTimer(transaction);
    if (runningTimer) {
      throw new AppError(
        'timerAlreadyRunning',
        `timer ${timer.id} cannot resume while timer ${runningTimer.id} runs`,
      );
    }
    assertNotPaused(transaction);
    assertNotBilled(transaction, timer.id);
    transaction.remove('timeEntries', timer.id);
    saveActiveTimer(transaction, {
      ...timer,
      id: services.createId(),
      deviceId: database.deviceId,
    });
  });
}

/** Undoes a switch of projects: discards the timer `timerId` and resumes the one that it stopped. */
export function undoSwitch(
  context: Context,
  { timerId, previous }: { timerId: string; previous: ActiveTimer },
): void {
  context.database.write(() => {
    discardTimer(context, timerId);
    resumeTimer(context, previous);
  });
}
