import { z } from 'zod';
import { RECORD_SCHEMAS } from './collections';
import type { Collection } from './collections';

type RecordSchema = (typeof RECORD_SCHEMAS)[Collection];

const compiledSchemas = new Map<Collection, RecordSchema>();

/** Compiles on first use, so that start-up pays nothing. A compiled schema parses several times faster. */
export function getRecordSchema(collection: Collection): RecordSchema {
  const schema =
    compiledSchemas.get(collection) ?? z.compile(RECORD_SCHEMAS[collection]);
  compiledSchemas.set(collection, schema);
  return schema;
}
