import { z } from 'zod';
import { calendarDateSchema } from './time';
import type { Amount, Rate } from './money';
import type { CalendarDate } from './time';

/** The share of a work date's per diem that an invoice bills. Later invoices subtract it. */
export const perDiemDaySchema = z.object({
  projectId: z.string(),
  workDate: calendarDateSchema,
  percent: z.int(),
});
export type PerDiemDay = z.infer<typeof perDiemDaySchema>;

/** A GSA area's daily rates in one month. */
export type PerDiemArea = {
  id: string;
  placeName: string;
  mie: Amount;
  lodging: Amount;
};

/** `placeName` is `null` for an amount that the user typed. */
export type DailyRate = { amount: Amount; placeName: string | null };

export type MissingRateReason =
  'noLocation' | 'zipNotFound' | 'dateNotCovered' | 'areaNotChosen';

export type DailyRateResult = DailyRate | { reason: MissingRateReason };

/** One printed line: `dayCount` × `rate` is `amount`. */
export type PerDiemCharge = {
  placeName: string | null;
  /** Of the daily rate. `rate` already includes it. */
  percent: number;
  /** Differs from the length of `workDates` by the user's adjustment. */
  dayCount: number;
  workDates: CalendarDate[];
  rate: Rate;
  amount: Amount;
};

export type PerDiemPrice =
  | {
      status: 'priced';
      /** The unbilled work dates, before the user's adjustment. */
      dayCount: number;
      days: PerDiemDay[];
      charges: PerDiemCharge[];
    }
  | {
      status: 'missingRate';
      dayCount: number;
      reason: MissingRateReason;
      date: CalendarDate;
    };
