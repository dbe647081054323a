import type { Amount, Rate } from '../../models/money';
import type { Shift } from '../../models/records/timeEntry';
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
  | 'type'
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

/** `id` and `clientId` can name records that do not exist yet. */
export type ProjectMatch = {
  /** Depends only on the names in the file. */
  key: string;
  id: string;
  name: string;
  clientId: string;
  clientName: string;
};

export type PlannedEntry = {
  id: string;
  row: ImportedRow;
  project: ProjectMatch;
  shift: Shift;
};

export type ImportPlan = {
  source: ImportSource;
  /** The entries to add, in start order. */
  entries: PlannedEntry[];
  duplicateCount: number;
  emptyCount: number;
  timeOffCount: number;
  /** The entries to add that overlap a stored entry of their work date. */
  overlapCount: number;
  personCount: number;
  refusals: Refusal[];
};

/** Hourly rates by project id, for hours that the file does not price. */
export type ImportRates = Record<string, Rate | null>;

/** What the user has said about a file that could be read in more than one way. */
export type ImportAnswers = {
  dateOrder?: DateOrder;
  foreignAmounts?: 'keep' | 'omit';
  rates?: ImportRates;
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
