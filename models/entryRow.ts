import type { Amount } from './money';
import type { PayLine } from './payLine';
import type { TimeEntry } from './records/timeEntry';
import type { WorkDay } from './records/workDay';
import type { DateRange } from './time';

/** An entry with what a list derives for it. */
export type EntryRow = {
  entry: TimeEntry;
  lines: PayLine[];
  invoice: { id: string; number: number } | null;
  /** What became due after `invoice` billed the entry, and no invoice bills yet. */
  unbilledAdjustment: Amount;
  hasOverlap: boolean;
  workDay: WorkDay | null;
};

/** The totals of a project's whole week, whichever of its entries a page holds. */
type WeekTotals = {
  range: DateRange;
  workedMinutes: number;
  amount: Amount;
};

export type WeekEntryRow = EntryRow & { week: WeekTotals };
