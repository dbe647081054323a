import type { z } from 'zod';
import { floorToMinute } from '../../utils/wallClock';
import { editShift } from '../time/editShift';
import { entryFormSchema, getWorkDate, toEntryValues } from '../time/entryForm';
import { findBreakProblem, MAXIMUM_SHIFT_MS } from '../time/findShiftProblem';
import { toShiftTimes } from '../time/shiftTimes';
import { findRunningBreak, getLastRecordedMs } from './timerDurations';
import { toRunningEntry } from './timerEntries';
import type { ActiveTimer } from '../../models/activeTimer';
import type { TimeEntry } from '../../models/records/timeEntry';
import type { GetUtcOffset } from '../../models/time';
import type { ShiftProblem } from '../time/findShiftProblem';

/** `breaks` are the finished ones. A running break is not edited. */
export const timerFormSchema = entryFormSchema.pick({
  date: true,
  startMinuteOfDay: true,
  breaks: true,
  isContinuation: true,
  notes: true,
});
export type TimerValues = z.infer<typeof timerFormSchema>;

export type TimerProblem = {
  code:
    | ShiftProblem['code']
    | 'timerStartInFuture'
    | 'timerStartAfterBreak'
    | 'timerStartTooEarly'
    | 'breakOutsideTimer'
    | 'breakAfterRunningBreak';
  /** `null` when the start is invalid. */
  breakIndex: number | null;
};

/** The timer up to its last finished break, which does not depend on the current time. */
function toRecordedEntry(
  timer: ActiveTimer,
  getUtcOffset: GetUtcOffset,
): TimeEntry {
  const breaks = timer.breaks.filter(({ endMs }) => endMs !== null);
  const recorded = { ...timer, breaks };
  return toRunningEntry(recorded, getLastRecordedMs(recorded), getUtcOffset);
}

export function toTimerValues(
  timer: ActiveTimer,
  getUtcOffset: GetUtcOffset,
): TimerValues {
  const { date, startMinuteOfDay, breaks, isContinuation, notes } =
    toEntryValues(toRecordedEntry(timer, getUtcOffset), getUtcOffset);
  return { date, startMinuteOfDay, breaks, isContinuation, notes };
}

/** An unchanged start or list of breaks keeps its seconds. */
export function applyTimerValues(
  timer: ActiveTimer,
  values: TimerValues,
  getUtcOffset: GetUtcOffset,
): ActiveTimer {
  const { shift } = toRecordedEntry(timer, getUtcOffset);
  const times = { ...toShiftTimes(shift, getUtcOffset), ...values };
  const edited = editShift(shift, times, getUtcOffset);
  const runningBreak = findRunningBreak(timer);
  const isStartUnchanged = edited.startMs === shift.startMs;
  const areBreaksUnchanged =
    JSON.stringify(edited.breaks) === JSON.stringify(shift.breaks);
  return {
    ...timer,
    start: isStartUnchanged ? timer.start : edited.startMs,
    startOffsetMinutes: edited.startOffsetMinutes,
    workDate: getWorkDate(values),
    breaks:
      isStartUnchanged && areBreaksUnchanged
        ? timer.breaks
        : [...edited.breaks, ...(runningBreak ? [runningBreak] : [])],
    notes: values.notes,
  };
}

function findStartProblemCode(
  timer: ActiveTimer,
  nowMs: number,
): TimerProblem['code'] | null {
  const runningBreak = findRunningBreak(timer);
  if (timer.start > nowMs) {
    return 'timerStartInFuture';
  }
  if (runningBreak && timer.start > runningBreak.startMs) {
    return 'timerStartAfterBreak';
  }
  return nowMs - timer.start > MAXIMUM_SHIFT_MS ? 'timerStartTooEarly' : null;
}

function findFinishedBreakProblem(
  timer: ActiveTimer,
  nowMs: number,
): TimerProblem | null {
  const breaks = timer.breaks.flatMap(({ startMs, endMs }) =>
    endMs === null ? [] : [{ startMs, endMs }],
  );
  const startMs = floorToMinute(timer.start);
  const problem = findBreakProblem({ startMs, endMs: nowMs, breaks });
  if (problem) {
    return problem.code === 'breakOutsideShift'
      ? { ...problem, code: 'breakOutsideTimer' }
      : problem;
  }
  const runningBreakStartMs = findRunningBreak(timer)?.startMs ?? Infinity;
  const breakIndex = breaks.findIndex(it => it.endMs > runningBreakStartMs);
  return breakIndex === -1
    ? null
    : { code: 'breakAfterRunningBreak', breakIndex };
}

/** Checks only an edit of the times, so that notes can be added to any timer. */
export function findTimerProblem(
  original: ActiveTimer,
  edited: ActiveTimer,
  nowMs: number,
): TimerProblem | null {
  if (edited.start === original.start && edited.breaks === original.breaks) {
    return null;
  }
  const code = findStartProblemCode(edited, nowMs);
  return code
    ? { code, breakIndex: null }
    : findFinishedBreakProblem(edited, nowMs);
}
