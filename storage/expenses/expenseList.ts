import { and, desc, eq, sql } from 'drizzle-orm';
import { sumColumn } from '../sqlExpressions';
import { expenses } from '../tables/expenseTables';
import { projects } from '../tables/projectTables';
import {
  isFromMonthOf,
  matchesSearch,
  selectInvoiceNumber,
  selectMonth,
} from './costListColumns';
import type {
  ExpenseListItem,
  MonthTotal,
  MonthTotalScope,
} from '../../models/costList';
import type { Page } from '../../models/page';
import type { Expense } from '../../models/records/expense';
import type { Reader } from '../database/types';

const MERCHANT = sql<string>`(${expenses.record} ->> '$.merchant')`;
const SEARCHED_TEXT = sql`${MERCHANT} || ' ' || ${expenses.category}`;

/** The newest date first, and within a date the last added. */
export function listExpenses(
  { orm }: Reader,
  searchText: string,
  { offset, limit }: Page,
): ExpenseListItem[] {
  return orm
    .select({
      id: expenses.id,
      date: expenses.date,
      amount: expenses.amount,
      merchant: MERCHANT,
      category: expenses.category,
      projectName: projects.name,
      invoiceNumber: selectInvoiceNumber(expenses.id),
    })
    .from(expenses)
    .leftJoin(projects, eq(projects.id, expenses.projectId))
    .where(matchesSearch(SEARCHED_TEXT, searchText))
    .orderBy(desc(expenses.date), desc(sql`${expenses}.rowid`))
    .limit(limit)
    .offset(offset)
    .all();
}

export function sumExpensesByMonth(
  { orm }: Reader,
  { searchText, oldestDate }: MonthTotalScope,
): MonthTotal[] {
  const month = selectMonth(expenses.date);
  return orm
    .select({ month, amount: sumColumn(expenses.amount) })
    .from(expenses)
    .leftJoin(projects, eq(projects.id, expenses.projectId))
    .where(
      and(
        isFromMonthOf(expenses.date, oldestDate),
        matchesSearch(SEARCHED_TEXT, searchText),
      ),
    )
    .groupBy(month)
    .all();
}

export type DuplicateRequest = Pick<Expense, 'date' | 'amount'>;

/** Returns an expense with the same date and amount, as a receipt scanned twice has. */
export function findDuplicateExpense(
  { orm }: Reader,
  { date, amount }: DuplicateRequest,
): Expense | null {
  return (
    orm
      .select({ record: expenses.record })
      .from(expenses)
      .where(and(eq(expenses.date, date), eq(expenses.amount, amount)))
      .get()?.record ?? null
  );
}
