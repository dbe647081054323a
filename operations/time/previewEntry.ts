import { isOverlapping } from '../../data/time/overlaps';
import { toRunningEntry } from '../../data/timer/timerEntries';
import { findRecord } from '../../storage/records';
import { listOverlappingEntries } from '../../storage/time/entries';
import { findActiveTimer } from '../../storage/timer/activeTimer';
import { previewWorkDate } from '../pay/previewWorkDate';
import type { EntryPreview } from '../../models/entryPreview';
import type { TimeEntry } from '../../models/records/timeEntry';
import type { WorkDayChanges } from '../../models/records/workDay';
import type { Context } from '../context';

/** What saving `entry` would pay, and what it would overlap, the running timer included. */
export function previewEntry(
  context: Context,
  entry: TimeEntry,
  workDayChanges: WorkDayChanges = {},
): EntryPreview {
  const { database, services } = context;
  const { getTimeMs, getUtcOffset } = services.clock;
  const timer = findActiveTimer(database);
  const runningEntries = timer
    ? [toRunningEntry(timer, getTimeMs(), getUtcOffset)]
    : [];
  const overlappingEntries = [
    ...listOverlappingEntries(database, entry),
    ...runningEntries.filter(({ shift }) => isOverlapping(shift, entry.shift)),
  ];
  const { lines } = previewWorkDate(context, entry, workDayChanges);
  return {
    entry,
    lines: lines.filter(line => line.entryId === entry.id),
    overlaps: overlappingEntries.map(({ id, projectId, shift }) => ({
      projectName: findRecord(database, 'projects', projectId)?.name ?? null,
      shift,
      isRunning: id === timer?.id,
    })),
  };
}
