import { ACTION_PATHS, LINK_PREFIX } from '../../models/links';
import { addDays } from '../../utils/calendarDate';
import { sortBy } from '../../utils/collections';
import { MS_PER_MINUTE } from '../../utils/duration';
import { toTimeMs, toWallClock } from '../../utils/wallClock';
import { describeHours } from './describeHours';
import { describeShift } from './describeShift';
import {
  findMealDeadlineMs,
  getLimitMs,
  listTierChanges,
} from './forecastShift';
import { getProjectPath, getShiftName, toTitle } from './titles';
import type { ClockFormatter } from './createClockFormatter';
import type { HoursState } from './describeHours';
import type { Frame, Snapshot } from '../../models/snapshot';
import type { TimerStatus } from '../timer/timerStatus';

/** The frames extend into the next week, so that the totals reset without the app. */
export const FORECAST_DAY_COUNT = 7;
/** Bars and Android's texts do not tick, so a running shift gets a frame this often. */
const PROGRESS_INTERVAL_MS = 60 * MS_PER_MINUTE;
const CLOCK_IN_LINK_COUNT = 2;

export type SnapshotState = HoursState & {
  nowMs: number;
  isPaused: boolean;
  projects: Snapshot['projects'];
};

function listShiftTimes(status: TimerStatus): number[] {
  const { startMs } = status.entry.shift;
  const limitMs = getLimitMs(status);
  const progressTimes = Array.from(
    { length: (limitMs - startMs) / PROGRESS_INTERVAL_MS },
    (_, index) => startMs + (index + 1) * PROGRESS_INTERVAL_MS,
  );
  return [
    ...progressTimes,
    ...listTierChanges(status).map(({ timeMs }) => timeMs),
    findMealDeadlineMs(status) ?? limitMs,
  ];
}

function listLaterTimes(
  { nowMs, status }: SnapshotState,
  { getUtcOffset }: ClockFormatter,
): number[] {
  const today = toWallClock(nowMs, getUtcOffset(nowMs)).date;
  const midnights = Array.from({ length: FORECAST_DAY_COUNT }, (_, index) =>
    toTimeMs({ date: addDays(today, index + 1), minuteOfDay: 0 }, getUtcOffset),
  );
  const times = new Set([
    ...midnights,
    ...(status ? listShiftTimes(status) : []),
  ]);
  return sortBy(times, timeMs => timeMs).filter(timeMs => timeMs > nowMs);
}

/** The part of a frame that time does not change. */
function describeState({
  isPaused,
  projects,
  status,
}: SnapshotState): Omit<Frame, 'timeMs' | 'timeText' | 'shift' | 'hours'> {
  const defaults = {
    url: `${LINK_PREFIX}projects`,
    message: null,
    clockInLinks: [],
  };
  if (isPaused) {
    const message = 'Reopen Straight Time to finish resetting sync.';
    return { ...defaults, ...toTitle('Paused'), message };
  }
  if (status) {
    const url = LINK_PREFIX + getProjectPath(status.timer.projectId);
    return { ...defaults, ...toTitle(getShiftName(status)), url };
  }
  if (!projects[0]) {
    const message = 'Add your first project to start clocking in.';
    return { ...defaults, ...toTitle('Straight Time'), message };
  }
  return {
    ...defaults,
    ...toTitle('Off the clock'),
    url: LINK_PREFIX + getProjectPath(projects[0].id),
    clockInLinks: projects.slice(0, CLOCK_IN_LINK_COUNT).map(project => ({
      projectName: toTitle(project.name).title,
      url: `${LINK_PREFIX}${ACTION_PATHS.clockIn}?projectId=${encodeURIComponent(project.id)}`,
    })),
  };
}

/** Everything that widgets, live status and Siri show, now and until the app next runs. */
export function createSnapshot(
  state: SnapshotState,
  formatter: ClockFormatter,
): Snapshot {
  const { nowMs, status, isPaused, projects } = state;
  const constantFields = describeState(state);
  const createFrame = (timeMs: number): Frame => ({
    ...constantFields,
    timeMs,
    timeText: formatter.formatInstant(timeMs),
    shift:
      status && !isPaused ? describeShift(status, timeMs, formatter) : null,
    hours: describeHours(state, timeMs, formatter),
  });
  return {
    frames: [
      createFrame(nowMs),
      ...listLaterTimes(state, formatter).map(createFrame),
    ],
    projects,
  };
}
