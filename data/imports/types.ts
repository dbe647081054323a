import type { Amount, Rate } from '../../models/money';
import type { CalendarDate } from '../../models/time';

export type ImportSource =
  'toggl' | 'clockify' | 'harvest' | 'hoursTracker' | 'straightTime' | 'other';

export type DateOrder = 'monthFirst' | 'dayFirst' | 'yearFirst';

export type ImportField =
  | 'client'
  | 'project'
  | 'task'
  | 'notes'
  | 'person'
  | 'workDate'
  | 'startDate'
  | 'startTime'
  | 'endDate'
  | 'endTime'
  | 'duration'
  | 'breaks'
  | 'rate'
  | 'amount'
  | 'currency'
  | 'billable'
  | 'invoiced'
  | 'perDiem'
  | 'needsReview';

export type TableRow = {
  /** As a spreadsheet numbers it. */
  rowNumber: number;
  /** Trimmed. A missing column or an empty cell is absent. */
  cells: Partial<Record<ImportField, string>>;
  hasExtraCells: boolean;
};

export type ImportTable = {
  source: ImportSource;
  /** From a header such as `Amount (EUR)`. */
  headerCurrency: string | null;
  rows: TableRow[];
};

/** Minutes from the start of the entry. */
export type BreakOffsets = { startMinute: number; endMinute: number };

export type ImportedTimes = {
  workDate: CalendarDate;
  /** Keeps its seconds. `null` when the file has no clock times. */
  startMs: number | null;
  workedSeconds: number;
  breaks: BreakOffsets[];
};

export type ImportedRow = ImportedTimes & {
  rowNumber: number;
  clientName: string;
  projectName: string;
  notes: string;
  workedMinutes: number;
  isBillable: boolean;
  isInvoiced: boolean;
  hasPerDiem: boolean;
  rate: Rate | null;
  amount: Amount | null;
};

export type Refusal = { rowNumber: number; cause: string };

/** What the user has said about a file that could be read in more than one way. */
export type ImportAnswers = {
  dateOrder?: DateOrder;
  foreignAmounts?: 'keep' | 'omit';
};

export type ImportQuestion =
  | {
      kind: 'dateOrder';
      example: string;
      readings: { order: DateOrder; date: CalendarDate }[];
    }
  | { kind: 'foreignAmounts'; currencies: string[] };

export type ImportBilling = {
  /** Work up to this date was billed before. `null` when none was. */
  billedThrough: CalendarDate | null;
  isPaid: boolean;
};
