import { sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

/** Sums an integer column, keeping its type. No rows sum to 0. */
export function sumColumn<Column extends SQLiteColumn>(
  column: Column,
): SQL<Column['_']['data']> {
  return sql`coalesce(sum(${column}), 0)`;
}

/** Like `inArray`, with one parameter however many `values` there are. */
export function isOneOf(column: SQLiteColumn, values: readonly string[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}
