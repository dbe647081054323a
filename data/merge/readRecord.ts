import { isKnownCollection } from '../../models/collections';
import { getRecordSchema } from '../../models/getRecordSchema';
import { isDeleted } from './envelopes';
import type { Collection, RecordOf } from '../../models/collections';
import type { Envelope } from '../../models/envelope';

/** Returns `null` for a tombstone and for a record that this version cannot read. */
export function readRecord(envelope: Envelope): RecordOf<Collection> | null {
  const { collection, id, fields } = envelope;
  if (!isKnownCollection(collection) || isDeleted(envelope)) {
    return null;
  }
  return getRecordSchema(collection).safeParse({ ...fields, id }).data ?? null;
}
