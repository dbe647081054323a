import { AppError } from '../../data/errors/AppError';
import {
  findReviewReason,
  toRunningEntry,
} from '../../data/timer/timerEntries';
import { findRecord } from '../../storage/records';
import {
  findTimerUndo,
  replaceTimerUndo,
} from '../../storage/system/timerUndo';
import { listOverlappingEntries } from '../../storage/time/entries';
import { findActiveTimer } from '../../storage/timer/activeTimer';
import { discardTimer } from '../timer/discardTimer';
import { resumeTimer } from '../timer/resumeTimer';
import { getProjectName } from './unattendedTimer';
import type { ActiveTimer } from '../../models/activeTimer';
import type { TimerUndo } from '../../models/timerUndo';
import type { Context } from '../context';

/** A resumed timer must not run past 24 hours or over work recorded since it stopped. */
function isResumable(
  { database, services: { clock } }: Context,
  timer: ActiveTimer,
): boolean {
  const nowMs = clock.getTimeMs();
  const resumed = toRunningEntry(timer, nowMs, clock.getUtcOffset);
  const saved = findRecord(database, 'timeEntries', timer.id);
  const stoppedMs = saved?.shift.endMs ?? timer.start;
  return (
    findReviewReason(timer, nowMs) === null &&
    listOverlappingEntries(database, resumed).every(
      ({ shift }) => shift.startMs < stoppedMs,
    )
  );
}

/** Returns `null` once the change to timer `timerId` cannot be undone. */
export function findAvailableUndo(
  context: Context,
  timerId: string,
): (TimerUndo & { projectName: string }) | null {
  const undo = findTimerUndo(context.database);
  const runningTimer = findActiveTimer(context.database);
  if (undo?.timer.id !== timerId) {
    return null;
  }
  const projectName = getProjectName(context, undo.timer.projectId);
  if (undo.kind === 'clockIn') {
    return runningTimer?.id === timerId
      ? { ...undo, timer: runningTimer, projectName }
      : null;
  }
  return !runningTimer && isResumable(context, undo.timer)
    ? { ...undo, projectName }
    : null;
}

export function undoTimerChange(context: Context, timerId: string): void {
  context.database.write(transaction => {
    const undo = findAvailableUndo(context, timerId);
    if (!undo) {
      throw new AppError('undoUnavailable', `timer ${timerId} has changed`);
    }
    if (undo.kind === 'clockIn') {
      discardTimer(context, timerId);
    } else {
      resumeTimer(context, undo.timer);
    }
    replaceTimerUndo(transaction, null);
  });
}
