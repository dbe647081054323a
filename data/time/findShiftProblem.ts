import { MS_PER_DAY } from '../../utils/duration';
import { isOverlapping } from './overlaps';
import type { Interval } from '../../models/records/timeEntry';

export const MAXIMUM_SHIFT_MS = MS_PER_DAY;

/** `code` is an error code. `breakIndex` is `null` when the end is at fault. */
export type ShiftProblem = {
  code:
    | 'shiftEmpty'
    | 'shiftTooLong'
    | 'breakEmpty'
    | 'breakOutsideShift'
    | 'breaksOverlap';
  breakIndex: number | null;
};

export function findShiftProblem(
  shift: Interval & { breaks: Interval[] },
): ShiftProblem | null {
  const { startMs, endMs, breaks } = shift;
  if (endMs <= startMs) {
    return { code: 'shiftEmpty', breakIndex: null };
  }
  if (endMs - startMs > MAXIMUM_SHIFT_MS) {
    return { code: 'shiftTooLong', breakIndex: null };
  }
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
