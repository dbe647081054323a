import {
  getClocks,
  getLatestClock,
  isDeleted,
  isSameValue,
  isSameVersion,
  mergeEnvelopes,
} from '../../data/merge/envelopes';
import { readRecord } from '../../data/merge/readRecord';
import { isKnownCollection } from '../../models/collections';
import { findEnvelope, findRecord } from '../records';
import type { ChangeLog } from './createChangeLog';
import type { ClockSource } from './createClockSource';
import type { EnvelopeWriter, Reader } from './types';
import type { Envelope } from '../../models/envelope';

// These statements run once per record of an import or a first sync, where
// building each with drizzle would cost more than running it.
const PUT_ENVELOPE =
  'insert or replace into "envelopes" (collection, id, envelope) values (?, ?, ?)';
const QUEUE_RECORD = `insert into "outbox" (collection, id, queuedAt, baseClocks) values (?, ?, ?, ?)
  on conflict do update set queuedAt = excluded.queuedAt, rejectionCode = null`;
const MARK_UNREADABLE =
  'insert or ignore into "unreadableRecords" (collection, id) values (?, ?)';

/** The only code that writes envelopes and collection tables, and that queues an edit. */
export function createEnvelopeWriter(
  reader: Reader,
  clockSource: ClockSource,
  changeLog: ChangeLog,
): EnvelopeWriter {
  const { executeSql } = reader;

  function indexEnvelope(envelope: Envelope): void {
    const { collection, id } = envelope;
    if (!isKnownCollection(collection)) {
      return;
    }
    const before = findRecord(reader, collection, id);
    const after = readRecord(envelope);
    if (before && isSameValue(before, after)) {
      // Only clocks changed, as in most records of a restore, so no index is affected.
      return;
    }
    if (after) {
      executeSql(
        `insert or replace into "${collection}" (id, record) values (?, ?)`,
        [id, JSON.stringify(after)],
      );
    } else {
      executeSql(`delete from "${collection}" where id = ?`, [id]);
    }
    if (!after && !isDeleted(envelope)) {
      executeSql(MARK_UNREADABLE, [collection, id]);
    }
    changeLog.add(collection, id, { before, after });
  }

  function storeEnvelope(
    envelope: Envelope,
    previous: Envelope | null,
    isQueued: boolean,
  ): void {
    const { collection, id } = envelope;
    clockSource.observe(getLatestClock(envelope));
    executeSql(PUT_ENVELOPE, [collection, id, JSON.stringify(envelope)]);
    indexEnvelope(envelope);
    if (isQueued) {
      const baseClocks = previous && JSON.stringify(getClocks(previous));
      const queuedAt = clockSource.createClock();
      executeSql(QUEUE_RECORD, [collection, id, queuedAt, baseClocks]);
    }
  }

  return {
    indexEnvelope,
    createClock: clockSource.createClock,
    observeClock: clockSource.observe,
    putEnvelope: (envelope, { isQueued }) => {
      const stored = findEnvelope(reader, envelope.collection, envelope.id);
      storeEnvelope(envelope, stored, isQueued);
    },
    mergeEnvelope: (incoming, { isQueued }) => {
      const stored = findEnvelope(reader, incoming.collection, incoming.id);
      if (!stored) {
        storeEnvelope(incoming, null, isQueued);
        return true;
      }
      const merged = mergeEnvelopes(stored, incoming);
      const isChanged = !isSameVersion(merged, stored);
      if (isChanged) {
        storeEnvelope(merged, stored, isQueued);
      }
      return isChanged;
    },
  };
}
