import { MS_PER_DAY } from '../../utils/duration';
import { isOverlapping } from './overlaps';
import type { Interval } from '../../models/records/timeEntry';

export const MAXIMUM_SHIFT_MS = MS_PER_DAY;

/** `code` is an error code. `breakIndex` is `null` when the end is invalid. */
export type ShiftProblem = {
  code:
    | 'shiftEmpty'
    | 'shiftTooLong'
    | 'breakEmpty'
    | 'breakOutsideShift'
    | 'breaksOverlap';
  breakIndex: number | null;
};

type ShiftInterval = Interval & { breaks: Interval[] };

export function findBreakProblem({
  startMs,
  endMs,
  breaks,
}: ShiftInterval): ShiftProblem | null {
  for (const [breakIndex, current] of breaks.entries()) {
    const isInside = (timeMs: number) => timeMs >= startMs && timeMs <= endMs;
    if (!isInside(current.startMs) || !isInside(current.endMs)) {
      return { code: 'breakOutsideShift', breakIndex };
    }
    if (current.endMs <= current.startMs) {
      return { code: 'breakEmpty', breakIndex };
    }
    const earlierBreaks = breaks.slice(0, breakIndex);
    if (earlierBreaks.some(earlier => isOverlapping(earlier, current))) {
      return { code: 'breaksOverlap', breakIndex };
    }
  }
  return null;
}

export function findShiftProblem(shift: ShiftInterval): ShiftProblem | null {
  if (shift.endMs <= shift.startMs) {
    return { code: 'shiftEmpty', breakIndex: null };
  }
  if (shift.endMs - shift.startMs > MAXIMUM_SHIFT_MS) {
    return { code: 'shiftTooLong', breakIndex: null };
  }
  return findBreakProblem(shift);
}
