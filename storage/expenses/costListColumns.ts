import { gte, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import { getMonthRange } from '../../utils/calendarDate';
import { billedRecords, invoices } from '../tables/invoiceTables';
import { projects } from '../tables/projectTables';
import type { CalendarDate } from '../../models/time';

// Shared by the expense and trip lists, which both left-join `projects`.

export function selectInvoiceNumber(
  idColumn: SQLiteColumn,
): SQL<number | null> {
  return sql`(
    select min(${invoices.number}) from ${billedRecords}
    join ${invoices} on ${invoices.id} = ${billedRecords.invoiceId}
    where ${billedRecords.recordId} = ${idColumn}
  )`;
}

export function selectMonth(dateColumn: SQLiteColumn): SQL<string> {
  return sql`substr(${dateColumn}, 1, 7)`;
}

export function isFromMonthOf(
  dateColumn: SQLiteColumn,
  date: CalendarDate,
): SQL {
  return gte(dateColumn, getMonthRange(date).from);
}

/** Holds for the rows whose `title` or project name contains `searchText`. */
export function matchesSearch(title: SQL, searchText: string): SQL | undefined {
  const needle = searchText.trim();
  return needle === ''
    ? undefined
    : sql`instr(lower(${title} || ' ' || coalesce(${projects.name}, '')), lower(${needle})) > 0`;
}
