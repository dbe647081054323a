import type { PayLine } from './payLine';
import type { Shift, TimeEntry } from './records/timeEntry';
import type { DayType, WorkDayChanges } from './records/workDay';

/** What the entry form saves. */
export type EntryEdit = { entry: TimeEntry; workDayChanges: WorkDayChanges };

export type Overlap = {
  /** `null` until sync delivers the project. */
  projectName: string | null;
  shift: Shift;
  isRunning: boolean;
};

export type EntryPreview = {
  entry: TimeEntry;
  lines: PayLine[];
  /** The day type that scales `lines`, and its percentage. */
  dayType: { name: DayType; percent: number } | null;
  overlaps: Overlap[];
};
