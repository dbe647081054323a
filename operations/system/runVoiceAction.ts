import { AppError } from '../../data/errors/AppError';
import { formatDuration } from '../../data/format/text';
import { getPaidMinutes } from '../../data/pay/getPaidMinutes';
import {
  parseRequestedEntry,
  toRequestedTimes,
} from '../../data/system/requestedEntry';
import { createShift } from '../../data/time/createShift';
import { createTimeEntry } from '../../data/time/createTimeEntry';
import { formatShift } from '../../data/time/shiftTexts';
import { getSettings } from '../../storage/settings';
import { listRecentProjects } from '../../storage/system/listRecentProjects';
import { findActiveTimer } from '../../storage/timer/activeTimer';
import { toWallClock } from '../../utils/wallClock';
import { previewEntry } from '../time/previewEntry';
import { saveTimeEntry } from '../time/saveTimeEntry';
import { getActiveTimer } from '../timer/timerGuards';
import { getClockFormatter } from './getClockFormatter';
import {
  clockInUnattended,
  clockOutUnattended,
  getEntryPath,
  getProjectName,
} from './unattendedTimer';
import type { ActiveTimer } from '../../models/activeTimer';
import type { LocalNotification } from '../../models/services/notifications';
import type { QueuedVoiceAction } from '../../models/services/systemServices';
import type { Context } from '../context';

type VoiceHandler = (
  context: Context,
  action: QueuedVoiceAction,
) => LocalNotification | null;

/** The named project, or else the most recently worked. */
function getProjectId(
  { database }: Context,
  { parameters: { projectId } }: QueuedVoiceAction,
): string {
  const id =
    typeof projectId === 'string'
      ? projectId
      : listRecentProjects(database)[0]?.id;
  if (id === undefined) {
    throw new AppError('voiceProjectMissing', 'there is no open project');
  }
  return id;
}

/** An action that waited in the queue must not stop a timer that began after it. */
function assertNotOutdated(timer: ActiveTimer, timeMs: number): void {
  if (timeMs < timer.start) {
    throw new AppError(
      'voiceActionOutdated',
      `timeMs must not precede timer.start ${timer.start}; received ${timeMs}`,
    );
  }
}

const clockInByVoice: VoiceHandler = (context, action) => {
  const { timeMs } = action;
  const projectId = getProjectId(context, action);
  const timer = findActiveTimer(context.database);
  if (timer) {
    assertNotOutdated(timer, timeMs);
  }
  return timer?.projectId === projectId
    ? null
    : clockInUnattended(context, { projectId, source: 'voice', timeMs });
};

const clockOutByVoice: VoiceHandler = (context, { timeMs }) => {
  assertNotOutdated(getActiveTimer(context.database), timeMs);
  return clockOutUnattended(context, timeMs);
};

const addEntryByVoice: VoiceHandler = (context, action) => {
  const { getUtcOffset } = context.services.clock;
  const received = JSON.stringify(action.parameters);
  const request = parseRequestedEntry(action.parameters);
  if (!request) {
    throw new AppError(
      'voiceActionInvalid',
      `malformed parameters ${received}`,
    );
  }
  const now = toWallClock(action.timeMs, getUtcOffset(action.timeMs));
  const times = toRequestedTimes(request, now);
  if (!times) {
    throw new AppError(
      'voiceBreakTooLong',
      `breakMinutes must be less than the span; received ${received}`,
    );
  }
  const entry = createTimeEntry({
    id: context.services.createId(),
    projectId: getProjectId(context, action),
    shift: createShift(times, getUtcOffset),
    roundingMinutes: getSettings(context.database).roundingMinutes,
    source: 'voice',
  });
  saveTimeEntry(context, entry);

  const duration = formatDuration(getPaidMinutes(entry));
  const shiftText = formatShift(getClockFormatter(context), entry.shift);
  const hasOverlap = previewEntry(context, entry).overlaps.length > 0;
  return {
    id: action.id,
    title: `Added ${duration} to ${getProjectName(context, entry.projectId)}`,
    body: hasOverlap ? `${shiftText}. It overlaps other work.` : shiftText,
    path: getEntryPath(entry),
  };
};

/** The keys are the names that app-intents/ dispatches. */
export const VOICE_ACTIONS = new Map([
  ['clockIn', { run: clockInByVoice, verb: 'clock in' }],
  ['clockOut', { run: clockOutByVoice, verb: 'clock out' }],
  ['addEntry', { run: addEntryByVoice, verb: 'add your entry' }],
]);
