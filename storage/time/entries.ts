import { and, desc, eq, gt, lt, ne } from 'drizzle-orm';
import { MAXIMUM_SHIFT_MS } from '../../data/time/findShiftProblem';
import { addDays } from '../../utils/calendarDate';
import { MS_PER_MINUTE } from '../../utils/duration';
import { timeEntries } from '../tables/timeTables';
import type { TimeEntry } from '../../models/records/timeEntry';
import type { CalendarDate } from '../../models/time';
import type { Reader } from '../database/types';

const CONTINUATION_WINDOW_MS = 240 * MS_PER_MINUTE;

export function findLatestEntry(
  { orm }: Reader,
  projectId: string,
): TimeEntry | null {
  return (
    orm
      .select({ entry: timeEntries.record })
      .from(timeEntries)
      .where(eq(timeEntries.projectId, projectId))
      .orderBy(desc(timeEntries.workDate), desc(timeEntries.startMs))
      .limit(1)
      .get()?.entry ?? null
  );
}

/** Lists the other entries, of any project, that share time with `entry`. */
export function listOverlappingEntries(
  { orm }: Reader,
  { id, shift }: TimeEntry,
): TimeEntry[] {
  return orm
    .select({ entry: timeEntries.record })
    .from(timeEntries)
    .where(
      and(
        gt(timeEntries.startMs, shift.startMs - MAXIMUM_SHIFT_MS),
        lt(timeEntries.startMs, shift.endMs),
        gt(timeEntries.endMs, shift.startMs),
        ne(timeEntries.id, id),
      ),
    )
    .orderBy(timeEntries.startMs)
    .all()
    .map(({ entry }) => entry);
}

export type ContinuationRequest = {
  /** The entry or timer that starts, which cannot continue itself. */
  id: string;
  projectId: string;
  /** The local date of `startMs`. */
  date: CalendarDate;
  startMs: number;
};

/** Returns the previous date's last entry if it ended within 4 hours of `startMs`. */
export function findContinuableEntry(
  { orm }: Reader,
  { id, projectId, date, startMs }: ContinuationRequest,
): TimeEntry | null {
  const entry = orm
    .select({ entry: timeEntries.record })
    .from(timeEntries)
    .where(
      and(
        eq(timeEntries.projectId, projectId),
        eq(timeEntries.workDate, addDays(date, -1)),
        ne(timeEntries.id, id),
      ),
    )
    .orderBy(desc(timeEntries.endMs))
    .get()?.entry;
  return entry &&
    !entry.needsReview &&
    startMs - entry.shift.endMs <= CONTINUATION_WINDOW_MS
    ? entry
    : null;
}
