import { AppError } from '../../data/errors/AppError';
import { getRecord } from '../../storage/records';
import {
  findActiveTimer,
  saveActiveTimer,
} from '../../storage/timer/activeTimer';
import { toWallClock } from '../../utils/wallClock';
import { assertUnlocked } from '../purchase/assertUnlocked';
import { clockOut } from './clockOut';
import { assertNotPaused } from './timerGuards';
import type { StoppedTimer } from './clockOut';
import type { ActiveTimer } from '../../models/activeTimer';
import type { Context } from '../context';

export type ClockInRequest = {
  projectId: string;
  source?: 'timer' | 'geofence' | 'voice';
  timeMs?: number;
};

export type StartedTimer = {
  timer: ActiveTimer;
  /** The timer of another project, which was saved first. */
  previous: StoppedTimer | null;
};

/** Starts the timer. On the project that is already running, it changes nothing. */
export function clockIn(
  context: Context,
  { projectId, source = 'timer', timeMs }: ClockInRequest,
): StartedTimer {
  const { database, services } = context;
  const start = timeMs ?? services.clock.getTimeMs();
  return database.write(transaction => {
    const runningTimer = findActiveTimer(transaction);
    if (runningTimer?.projectId === projectId) {
      return { timer: runningTimer, previous: null };
    }
    assertNotPaused(transaction);
    assertUnlocked(context);
    if (getRecord(transaction, 'projects', projectId).isArchived) {
      throw new AppError(
        'clockInOnArchivedProject',
        `project ${projectId} is archived`,
      );
    }
    const previous = clockOut(context, { timeMs: start });
    const startOffsetMinutes = services.clock.getUtcOffset(start);
    const timer: ActiveTimer = {
      id: services.createId(),
      projectId,
      deviceId: database.deviceId,
      start,
      startOffsetMinutes,
      workDate: toWallClock(start, startOffsetMinutes).date,
      breaks: [],
      notes: '',
      source,
    };
    saveActiveTimer(transaction, timer);
    return { timer, previous };
  });
}
