import { eq } from 'drizzle-orm';
import { timeEntries } from '../tables/timeTables';
import { findActiveTimer } from '../timer/activeTimer';
import type { CalendarDate } from '../../models/time';
import type { Reader } from '../database/types';

/** Returns the project on the clock on `date`, or else the only one worked on it. */
export function findWorkedProjectId(
  reader: Reader,
  date: CalendarDate,
): string | null {
  const timer = findActiveTimer(reader);
  if (timer?.workDate === date) {
    return timer.projectId;
  }
  const [first, second] = reader.orm
    .selectDistinct({ projectId: timeEntries.projectId })
    .from(timeEntries)
    .where(eq(timeEntries.workDate, date))
    .all();
  return first && !second ? first.projectId : null;
}
