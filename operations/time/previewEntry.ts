import { isPayable } from '../../data/pay/getPaidMinutes';
import { isOverlapping } from '../../data/time/overlaps';
import { toRunningEntry } from '../../data/timer/timerEntries';
import { getWorkDay } from '../../storage/pay/workDays';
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
  const {
    projectId,
    shift: { workDate },
  } = entry;
  const workDay = {
    ...getWorkDay(database, { projectId, workDate }),
    ...workDayChanges,
  };
  const { lines, terms, dayPercent } = previewWorkDate(context, entry, workDay);
  const isScaled =
    isPayable(entry) &&
    terms.pricing !== 'flat' &&
    terms.dayTypePercents !== null;
  return {
    entry,
    lines: lines.filter(line => line.entryId === entry.id),
    dayType:
      isScaled && workDay.dayType
        ? { name: workDay.dayType, percent: dayPercent }
        : null,
    overlaps: overlappingEntries.map(other => ({
      projectName:
        findRecord(database, 'projects', other.projectId)?.name ?? null,
      shift: other.shift,
      isRunning: other.id === timer?.id,
    })),
  };
}
