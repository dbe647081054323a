import type { TimeCardDay } from './listTimeCardDays';
import type { PayTerms } from '../../models/records/payTerms';
import type { DateRange } from '../../models/time';

/** One project's week. */
export type TimeCard = {
  week: DateRange;
  projectName: string;
  clientName: string;
  /** The different terms of the days, in date order. */
  terms: PayTerms[];
  /** The different rounding steps of the entries, in minutes, without 0. */
  roundingSteps: number[];
  days: TimeCardDay[];
};
