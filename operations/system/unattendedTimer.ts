import { formatDuration } from '../../data/format/text';
import { getPaidMinutes } from '../../data/pay/getPaidMinutes';
import { getProjectPath } from '../../data/system/titles';
import { isEndUncertain } from '../../data/timer/timerEntries';
import { findRecord } from '../../storage/records';
import { replaceTimerUndo } from '../../storage/system/timerUndo';
import { clockIn } from '../timer/clockIn';
import { clockOut } from '../timer/clockOut';
import { getClockFormatter } from './getClockFormatter';
import type { TimeEntry } from '../../models/records/timeEntry';
import type { LocalNotification } from '../../models/services/notifications';
import type { TimerUndo } from '../../models/timerUndo';
import type { Context } from '../context';

// Clock-in and clock-out with no screen. Each returns the notification that reports it.

/** Each report replaces the last, because only the last can be undone. */
const NOTIFICATION_ID = 'timerChange';

function recordUndo(
  { database }: Context,
  undo: TimerUndo,
): Omit<LocalNotification, 'title' | 'body'> {
  database.write(transaction => replaceTimerUndo(transaction, undo));
  return {
    id: NOTIFICATION_ID,
    path: getProjectPath(undo.timer.projectId),
    undoPath: `undo/${undo.timer.id}`,
  };
}

export function getProjectName({ database }: Context, id: string): string {
  return findRecord(database, 'projects', id)?.name ?? 'your project';
}

export function getEntryPath({ id, projectId }: TimeEntry): string {
  return `${getProjectPath(projectId)}/entries/${id}`;
}

function describeSavedEntry(entry: TimeEntry | null): string {
  if (!entry) {
    return 'Under a minute, so nothing was saved.';
  }
  if (entry.needsReview) {
    return 'Check the end time before it counts toward your pay.';
  }
  const savedText = `Saved ${formatDuration(getPaidMinutes(entry))}.`;
  return isEndUncertain(entry)
    ? `${savedText} If you finished earlier, set the real end.`
    : savedText;
}

export function clockInUnattended(
  context: Context,
  request: { projectId: string; source: 'geofence' | 'voice'; timeMs: number },
): LocalNotification {
  const { timer, previous } = clockIn(context, request);
  const sentences = [
    `Started at ${getClockFormatter(context).formatInstant(timer.start)}.`,
  ];
  if (previous) {
    const previousName = getProjectName(context, previous.timer.projectId);
    sentences.push(
      `Clocked out of ${previousName}.`,
      describeSavedEntry(previous.entry),
    );
  }
  return {
    ...recordUndo(context, { kind: 'clockIn', timer }),
    title: `Clocked in to ${getProjectName(context, timer.projectId)}`,
    body: sentences.join(' '),
  };
}

/** Returns `null` when no timer runs. */
export function clockOutUnattended(
  context: Context,
  timeMs: number,
): LocalNotification | null {
  const stopped = clockOut(context, { timeMs });
  if (!stopped) {
    return null;
  }
  const { timer, entry } = stopped;
  // During a break, the entry ends before `timeMs`.
  const endMs = entry && !entry.needsReview ? entry.shift.endMs : timeMs;
  const timeText = getClockFormatter(context).formatInstant(endMs);
  return {
    ...recordUndo(context, { kind: 'clockOut', timer }),
    ...(entry && isEndUncertain(entry) && { path: getEntryPath(entry) }),
    title: `Clocked out of ${getProjectName(context, timer.projectId)}`,
    body: `Stopped at ${timeText}. ${describeSavedEntry(entry)}`,
  };
}
