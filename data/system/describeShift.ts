import { sumBy } from '../../utils/arithmetic';
import { MS_PER_MINUTE } from '../../utils/duration';
import { formatDuration } from '../format/text';
import { LINE_LABELS } from '../pay/labels';
import { findRunningBreak } from '../timer/timerDurations';
import {
  countAddedMinutes,
  findMealDeadlineMs,
  findTierStartMs,
  getLimitMs,
  getTierAt,
  getWorkedMsAt,
  listTierChanges,
} from './forecastShift';
import type { ClockFormatter } from './createClockFormatter';
import type { ShiftState, ShiftView, TierSegment } from '../../models/snapshot';
import type { TimerStatus } from '../timer/timerStatus';

/** The length drawn for the last tier, which has no end. */
const LAST_TIER_MINUTES = 120;

const STATE_LABELS: Record<
  ShiftState,
  Pick<ShiftView, 'label' | 'shortLabel'>
> = {
  regular: { label: 'Regular', shortLabel: 'Reg' },
  overtime: { label: 'Overtime 1.5×', shortLabel: 'OT' },
  doubleTime: { label: 'Double time 2×', shortLabel: 'DT' },
  break: { label: 'On break', shortLabel: 'Break' },
  over24Hours: { label: 'Over 24 hours', shortLabel: 'Check' },
};

/** A single tier has no bar. */
function listSegments(status: TimerStatus, timeMs: number): TierSegment[] {
  const lengths = status.tierLengths.map(length => ({
    ...length,
    capacityMinutes: length.capacityMinutes ?? LAST_TIER_MINUTES,
  }));
  if (lengths.length < 2) {
    return [];
  }
  const totalMinutes = sumBy(lengths, length => length.capacityMinutes);
  return lengths.map(({ tier, workedMinutes, capacityMinutes }) => {
    const minutes = workedMinutes + countAddedMinutes(status, tier, timeMs);
    const startMs = findTierStartMs(status, tier);
    const isFilling = startMs !== null && minutes < capacityMinutes;
    return {
      tier,
      share: capacityMinutes / totalMinutes,
      fraction: Math.min(1, minutes / capacityMinutes),
      interval: isFilling
        ? {
            startMs: startMs - workedMinutes * MS_PER_MINUTE,
            endMs: startMs + (capacityMinutes - workedMinutes) * MS_PER_MINUTE,
          }
        : null,
    };
  });
}

function describeMeal(
  status: TimerStatus,
  timeMs: number,
  { formatInstant }: ClockFormatter,
): ShiftView['meal'] {
  const deadlineMs = findMealDeadlineMs(status);
  if (deadlineMs === null) {
    return null;
  }
  const isLate = timeMs >= deadlineMs;
  const text = `Meal ${isLate ? 'was due' : 'by'} ${formatInstant(deadlineMs)}`;
  return { deadlineMs, isLate, text };
}

function getState(status: TimerStatus, timeMs: number): ShiftState {
  if (timeMs >= getLimitMs(status)) {
    return 'over24Hours';
  }
  return findRunningBreak(status.timer) ? 'break' : getTierAt(status, timeMs);
}

export function describeShift(
  status: TimerStatus,
  timeMs: number,
  formatter: ClockFormatter,
): ShiftView {
  const { timer } = status;
  const { formatInstant } = formatter;
  const state = getState(status, timeMs);
  const workedMs = getWorkedMsAt(status, timeMs);
  const breakStartMs =
    state === 'break' ? (findRunningBreak(timer)?.startMs ?? null) : null;
  const isTicking = state !== 'break' && state !== 'over24Hours';
  return {
    timerId: timer.id,
    state,
    ...STATE_LABELS[state],
    ticking: isTicking
      ? { startMs: timeMs - workedMs, endMs: getLimitMs(status) }
      : null,
    breakStartMs,
    workedText: formatDuration(Math.floor(workedMs / MS_PER_MINUTE)),
    startText:
      breakStartMs === null
        ? `Since ${formatInstant(timer.start)}`
        : `Break since ${formatInstant(breakStartMs)}`,
    tierChangeTexts: listTierChanges(status)
      .filter(change => change.timeMs > timeMs)
      .map(it => `${LINE_LABELS[it.tier]} at ${formatInstant(it.timeMs)}`),
    meal: isTicking ? describeMeal(status, timeMs, formatter) : null,
    segments: listSegments(status, timeMs),
  };
}
