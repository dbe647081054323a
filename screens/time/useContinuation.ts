import { useFindContinuableEntryQuery } from '../../store/entriesApi';
import { addDays } from '../../utils/calendarDate';
import { toWallClock } from '../../utils/wallClock';
import type { TimeEntry } from '../../models/records/timeEntry';
import type { CalendarDate } from '../../models/time';

type Continuation = {
  /** The date before the one on which the entry starts. */
  previousDate: CalendarDate;
  /** Whether the entry counts toward `previousDate`. */
  isContinuation: boolean;
  /** The last entry of `previousDate`, if it ended shortly before the start. */
  previousEntry: TimeEntry | null;
};

export function useContinuation({
  id,
  projectId,
  shift,
}: TimeEntry): Continuation {
  const { startMs, startOffsetMinutes, workDate } = shift;
  const { date } = toWallClock(startMs, startOffsetMinutes);
  const { data } = useFindContinuableEntryQuery({
    id,
    projectId,
    date,
    startMs,
  });
  return {
    previousDate: addDays(date, -1),
    isContinuation: workDate < date,
    previousEntry: data ?? null,
  };
}
