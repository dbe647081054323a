import type { Amount } from './money';
import type { Expense } from './records/expense';
import type { Trip } from './records/trip';
import type { CalendarDate } from './time';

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

/** Months before that of `oldestDate` are not loaded, and need no total. */
export type MonthTotalScope = { searchText: string; oldestDate: CalendarDate };

/** `month` is `YYYY-MM`. */
export type MonthTotal = { month: string; amount: Amount };
export type TripMonthTotal = MonthTotal & { milesTenths: number };
