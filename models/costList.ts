import type { Amount } from './money';
import type { Expense } from './records/expense';
import type { Trip } from './records/trip';

/** What a list row shows besides its own record. */
export type CostLinks = {
  projectName: string | null;
  invoiceNumber: number | null;
};

export type ExpenseListItem = CostLinks & { expense: Expense };

export type TripListItem = CostLinks &
  Pick<Trip, 'id' | 'date' | 'purpose'> & {
    milesTenths: number;
    amount: Amount;
    isRecorded: boolean;
  };

/** `month` is `YYYY-MM`. */
export type MonthTotal = { month: string; amount: Amount };
export type TripMonthTotal = MonthTotal & { milesTenths: number };
