import { sql } from 'drizzle-orm';
import { integer, text } from 'drizzle-orm/sqlite-core';
import type { Collection, RecordOf } from '../../models/collections';

// A collection's table holds each live record as JSON. SQLite generates the
// columns that queries filter, sort or sum on from that JSON.

const STORED = { mode: 'stored' } as const;

/** `paths` are tried in order, and the first that is not null is the value. */
function extractJson(paths: string[]) {
  const values = paths.map(path => `record ->> '$.${path}'`);
  return sql.raw(
    paths.length > 1 ? `coalesce(${values.join()})` : values.join(),
  );
}

export function extractText(...paths: string[]) {
  return text().generatedAlwaysAs(extractJson(paths), STORED);
}

export function extractInteger(...paths: string[]) {
  return integer().generatedAlwaysAs(extractJson(paths), STORED);
}

export function extractBoolean(path: string) {
  return integer({ mode: 'boolean' })
    .generatedAlwaysAs(extractJson([path]), STORED)
    .notNull();
}

/** Goes last, so that SQLite reads the other columns without reading the JSON. */
export function createRecordColumns<C extends Collection>() {
  return {
    id: text().primaryKey(),
    record: text({ mode: 'json' }).$type<RecordOf<C>>().notNull(),
  };
}
