import type { TimeEntry } from '../../models/records/timeEntry';

/** Counts the work dates of `entries` on which none has per diem. */
export function countUnmarkedDates(entries: TimeEntry[]): number {
  const dates = new Set(entries.map(entry => entry.shift.workDate));
  for (const entry of entries) {
    if (entry.hasPerDiem) {
      dates.delete(entry.shift.workDate);
    }
  }
  return dates.size;
}
