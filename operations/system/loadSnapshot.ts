import {
  FORECAST_DAY_COUNT,
  createSnapshot,
} from '../../data/system/createSnapshot';
import { getDeviceState } from '../../storage/deviceState';
import { getSettings } from '../../storage/settings';
import { listDailyMinutes } from '../../storage/system/listDailyMinutes';
import { listRecentProjects } from '../../storage/system/listRecentProjects';
import { addDays, getWeekRange } from '../../utils/calendarDate';
import { getToday } from '../../utils/wallClock';
import { getTimerStatus } from '../timer/getTimerStatus';
import { getClockFormatter } from './getClockFormatter';
import type { SnapshotState } from '../../data/system/createSnapshot';
import type { Snapshot } from '../../models/snapshot';
import type { Context } from '../context';

/** A running shift that continues the previous one can count toward a date this far back. */
const MAXIMUM_WORK_DATE_AGE_DAYS = 2;

export function loadSnapshotState(context: Context): SnapshotState {
  const { database, services } = context;
  const nowMs = services.clock.getTimeMs();
  const today = getToday(services.clock);
  const { weekStartDay } = getSettings(database);
  const getWeek = (dayCount: number) =>
    getWeekRange(addDays(today, dayCount), weekStartDay);
  return {
    nowMs,
    weekStartDay,
    isPaused: getDeviceState(database).isPaused,
    status: getTimerStatus(context, nowMs),
    projects: listRecentProjects(database).map(({ id, name }) => ({
      id,
      name,
    })),
    workedLines: listDailyMinutes(database, {
      from: getWeek(-MAXIMUM_WORK_DATE_AGE_DAYS).from,
      to: getWeek(FORECAST_DAY_COUNT).to,
    }),
  };
}

export function loadSnapshot(context: Context): Snapshot {
  return createSnapshot(loadSnapshotState(context), getClockFormatter(context));
}
