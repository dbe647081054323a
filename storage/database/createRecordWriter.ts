import { createMinimumClock } from '../../data/merge/clocks';
import { isDeleted, isSameValue } from '../../data/merge/envelopes';
import { RECORD_SCHEMAS } from '../../models/collections';
import { findEnvelope, findRecord } from '../records';
import type { EnvelopeWriter, Reader, RecordWriter } from './types';
import type { Collection } from '../../models/collections';
import type { Clock } from '../../models/envelope';

type Fields = Record<string, unknown>;

/** Turns the app's edits into envelopes. */
export function createRecordWriter(
  reader: Reader,
  { createClock, mergeEnvelope }: EnvelopeWriter,
  deviceId: string,
): RecordWriter {
  function stampFields(
    collection: string,
    id: string,
    fields: Fields,
    updatedAt: Clock,
  ): void {
    mergeEnvelope(
      {
        collection,
        id,
        fields,
        updatedAt,
        fieldUpdatedAt: {},
        deletedAt: null,
      },
      { isQueued: true },
    );
  }

  /** Validates the resulting record and returns those of `fields` that differ. */
  function findChangedFields(
    collection: Collection,
    id: string,
    fields: Fields,
  ): Fields {
    const current: Fields | null = findRecord(reader, collection, id);
    const next: Fields = RECORD_SCHEMAS[collection].parse({
      ...current,
      ...fields,
      id,
    });
    return Object.fromEntries(
      Object.entries(next).filter(
        ([name, value]) =>
          name !== 'id' &&
          name in fields &&
          (current ? !isSameValue(value, current[name]) : value !== undefined),
      ),
    );
  }

  function update(collection: Collection, id: string, fields: Fields): void {
    const changedFields = findChangedFields(collection, id, fields);
    if (Object.keys(changedFields).length > 0) {
      stampFields(collection, id, changedFields, createClock());
    }
  }

  return {
    update,
    save: (collection, record) => update(collection, record.id, record),
    seed: (collection, record) => {
      if (!findEnvelope(reader, collection, record.id)) {
        const fields = findChangedFields(collection, record.id, record);
        stampFields(
          collection,
          record.id,
          fields,
          createMinimumClock(deviceId),
        );
      }
    },
    remove: (collection, id) => {
      const stored = findEnvelope(reader, collection, id);
      if (stored && !isDeleted(stored)) {
        const tombstone = { ...stored, deletedAt: createClock() };
        mergeEnvelope(tombstone, { isQueued: true });
      }
    },
    restore: (collection, id) => {
      const stored = findEnvelope(reader, collection, id);
      if (stored && isDeleted(stored)) {
        stampFields(collection, id, stored.fields, createClock());
      }
    },
  };
}
