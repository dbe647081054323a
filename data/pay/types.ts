import type { Amount } from '../../models/money';
import type { PayLine, PayTier } from '../../models/payLine';
import type { PayRules } from '../../models/records/invoiceContent';
import type { PayTerms } from '../../models/records/payTerms';
import type { TimeEntry } from '../../models/records/timeEntry';
import type { CalendarDate } from '../../models/time';

/** The terms of one work date, without the rules that are waived on it. */
export type DayRules = {
  terms: PayTerms;
  /** Scales the day rate and the hourly rates; 100 on an ordinary day. */
  dayPercent: number;
};

export type TierMinutes = Record<PayTier, number>;

/** What the pay of one project's work date depends on. */
export type WorkDate = DayRules & {
  date: CalendarDate;
  /** The entries that take part in pay rules, in start order. */
  entries: TimeEntry[];
  /** The paid minutes that each tier holds; the last tier in use is `Infinity`. */
  tierCapacities: TierMinutes;
  /** Minutes since the previous work date's last end; `null` without one. */
  restMinutes: number | null;
};

/** What non-void invoices hold. */
export type Billing = {
  entryIds: ReadonlySet<string>;
  lines: readonly PayLine[];
  /** For each billed date, the rules of every invoice that bills its entries. */
  rulesByDate: ReadonlyMap<CalendarDate, PayRules[]>;
  waivedAmountsByDate: ReadonlyMap<CalendarDate, Amount | null>;
};

export type PricedLine = PayLine & { isUnbilled: boolean };

export type PricedWorkDate = WorkDate & {
  lines: PricedLine[];
  /** The date under the rules of each invoice that bills its entries. */
  billedDays: WorkDate[];
  /** The kinds of line that are billed in excess, while the date as a whole is. */
  overbilledKinds: PayLine['kind'][];
};
