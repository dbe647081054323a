import { isSameVersion, mergeEnvelopes } from '../data/merge/envelopes';
import { listReplacedEdits } from '../data/sync/listReplacedEdits';
import { resolveDoubleStop } from '../data/sync/resolveDoubleStop';
import { findEnvelope, findRecord } from '../storage/records';
import { queueRecordMedia } from '../storage/sync/mediaTransfers';
import {
  dequeueRecord,
  findOutboxRow,
  setBaseClocks,
} from '../storage/sync/outbox';
import type { Envelope } from '../models/envelope';
import type { Transaction } from '../storage/database/types';

/** Merges the server's version of a record, and lists the concurrent edits that lose. */
export function mergePulledRecord(
  transaction: Transaction,
  remote: Envelope,
  deviceId: string,
): void {
  const { collection, id } = remote;
  const outboxRow = findOutboxRow(transaction, remote);
  const local = outboxRow && findEnvelope(transaction, collection, id);
  transaction.mergeEnvelope(remote, { isQueued: false });
  queueRecordMedia(transaction, remote);
  if (!local) {
    return;
  }

  const versions = { local, remote, base: outboxRow.baseClocks, deviceId };
  const entryFields = resolveDoubleStop(versions);
  if (entryFields && findRecord(transaction, 'timeEntries', id)) {
    transaction.update('timeEntries', id, entryFields);
  }
  const merged =
    findEnvelope(transaction, collection, id) ?? mergeEnvelopes(local, remote);
  for (const edit of listReplacedEdits(versions, merged)) {
    transaction.seed('replacedEdits', edit);
  }
  if (isSameVersion(merged, remote)) {
    dequeueRecord(transaction, remote);
  } else {
    setBaseClocks(transaction, remote);
  }
}
