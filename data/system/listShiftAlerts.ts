import { MINUTES_PER_HOUR, MS_PER_MINUTE } from '../../utils/duration';
import { LINE_LABELS } from '../pay/labels';
import { findRunningBreak } from '../timer/timerDurations';
import {
  findMealDeadlineMs,
  getLimitMs,
  listTierChanges,
} from './forecastShift';
import { getProjectPath, getShiftName } from './titles';
import type { ClockFormatter } from './createClockFormatter';
import type { ScheduledNotification } from '../../models/services/notifications';
import type { TimerStatus } from '../timer/timerStatus';

const MEAL_WARNING_MINUTES = [30, 5];
const LONG_BREAK_MINUTES = 90;
const LONG_SHIFT_MINUTES = 14 * MINUTES_PER_HOUR;

type Alert = Omit<ScheduledNotification, 'path'>;

function listTierAlerts(status: TimerStatus): Alert[] {
  return listTierChanges(status).map(({ tier, timeMs }) => ({
    id: tier,
    timeMs,
    title: `${LINE_LABELS[tier]} has started`,
    body: `You’re now earning ${tier === 'overtime' ? '1.5×' : '2×'}.`,
  }));
}

function listMealAlerts(
  status: TimerStatus,
  { formatInstant }: ClockFormatter,
): Alert[] {
  const deadlineMs = findMealDeadlineMs(status);
  if (deadlineMs === null) {
    return [];
  }
  return MEAL_WARNING_MINUTES.map(minutes => ({
    id: `meal${minutes}`,
    timeMs: deadlineMs - minutes * MS_PER_MINUTE,
    title: `Meal due in ${minutes} minutes`,
    body: `Meal penalties start after ${formatInstant(deadlineMs)}.`,
  }));
}

function listForgottenTimerAlerts(
  status: TimerStatus,
  { formatInstant }: ClockFormatter,
): Alert[] {
  const { start } = status.timer;
  const runningBreak = findRunningBreak(status.timer);
  const reminder = runningBreak
    ? {
        id: 'longBreak',
        timeMs: runningBreak.startMs + LONG_BREAK_MINUTES * MS_PER_MINUTE,
        title: 'Still on break?',
        body: `No time has counted since ${formatInstant(runningBreak.startMs)}.`,
      }
    : {
        id: 'longShift',
        timeMs: start + LONG_SHIFT_MINUTES * MS_PER_MINUTE,
        title: 'Still working?',
        body: `You’ve been clocked in since ${formatInstant(start)}.`,
      };
  return [
    reminder,
    {
      id: 'over24Hours',
      timeMs: getLimitMs(status),
      title: 'Your timer has run for 24 hours',
      body: 'Clock out and set the time you really finished.',
    },
  ];
}

/** The alerts after `nowMs`, if the timer is not edited. */
export function listShiftAlerts(
  status: TimerStatus,
  nowMs: number,
  formatter: ClockFormatter,
): ScheduledNotification[] {
  return [
    ...listTierAlerts(status),
    ...listMealAlerts(status, formatter),
    ...listForgottenTimerAlerts(status, formatter),
  ]
    .filter(({ timeMs }) => timeMs > nowMs && timeMs <= getLimitMs(status))
    .map(alert => ({
      ...alert,
      body: `${getShiftName(status)}: ${alert.body}`,
      path: getProjectPath(status.timer.projectId),
    }));
}
