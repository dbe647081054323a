import { isKnownCollection, RECORD_SCHEMAS } from '../../models/collections';
import { isDeleted } from './envelopes';
import type { Collection, RecordOf } from '../../models/collections';
import type { Envelope } from '../../models/envelope';

/** Returns `null` for a tombstone and for a record that this version cannot read. */
export function readRecord(envelope: Envelope): RecordOf<Collection> | null {
  const { collection, id, fields } = envelope;
  if (!isKnownCollection(collection) || isDeleted(envelope)) {
    return null;
  }
  return RECORD_SCHEMAS[collection].safeParse({ ...fields, id }).data ?? null;
}
