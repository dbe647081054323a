import type { Amount } from './money';
import type { Expense } from './records/expense';
import type { Trip } from './records/trip';
import type { CalendarDate } from './time';

/** What the rows of the expense and trip lists have in common. */
export type CostListItem = Pick<Expense, 'id' | 'date' | 'amount'> & {
  projectName: string | null;
  invoiceNumber: number | null;
};

export type ExpenseListItem = CostListItem &
  Pick<Expense, 'merchant' | 'category'>;

export type TripListItem = CostListItem &
  Pick<Trip, 'purpose'> & { milesTenths: number; isRecorded: boolean };

/** Months before that of `oldestDate` are not loaded, and need no total. */
export type MonthTotalScope = { searchText: string; oldestDate: CalendarDate };

/** `month` is `YYYY-MM`. */
export type MonthTotal = { month: string; amount: Amount };
export type TripMonthTotal = MonthTotal & { milesTenths: number };

/** An earlier trip that a new one can repeat. */
export type RecentTrip = Pick<
  Trip,
  'purpose' | 'projectId' | 'isReimbursable'
> & {
  milesTenths: number;
};
