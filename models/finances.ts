import type { Amount } from './money';
import type { PayTier } from './payLine';
import type { Project, ProjectColor } from './records/project';
import type { CalendarDate, DateRange } from './time';

export type PeriodKind = 'week' | 'month' | 'quarter' | 'year' | 'custom';
export type Period = DateRange & { kind: PeriodKind };

/** Without a `range`, the period of `kind` that follows today's date. */
export type PeriodSelection = { kind: PeriodKind; range?: DateRange };

export type BucketUnit = 'day' | 'week' | 'month' | 'year';

/** `other` is premiums, fees and flat items, which have no hours. */
export type EarningsKind = PayTier | 'other';

/** The work of one kind within one date, month or year. */
export type WorkTotal = {
  /** `2027-01-04`, `2027-01` or `2027`. */
  datePrefix: string;
  kind: EarningsKind;
  minutes: number;
  amount: Amount;
};

/** One bar of a chart. */
export type Bucket = DateRange & {
  minutes: Record<EarningsKind, number>;
  amounts: Record<EarningsKind, number>;
};

export type ProfitFigures = {
  minutes: number;
  earnings: Amount;
  /** Expenses that the client does not reimburse. */
  expenses: Amount;
  /** Trips that the client does not reimburse. */
  mileage: Amount;
};

export type ProfitSummary = ProfitFigures & {
  id: string;
  name: string;
  color: ProjectColor;
  profit: Amount;
  /** Profit per hour worked; `null` without hours. */
  hourlyProfit: Amount | null;
};

export type ProjectProfit = ProfitSummary &
  Pick<Project, 'clientId' | 'icon' | 'location'>;

/** A record behind a project's profit. Costs have a negative `amount`. */
export type ProfitRecord = {
  type: 'entry' | 'flatItem' | 'expense' | 'trip';
  id: string;
  date: CalendarDate;
  description: string;
  minutes: number;
  amount: Amount;
};
