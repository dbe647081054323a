import { eq } from 'drizzle-orm';
import { isDeleted } from '../../data/merge/envelopes';
import { findEnvelope, findRecord } from '../records';
import { billedPayLines } from '../tables/payTables';
import { TIMER_COLLECTION } from '../timer/activeTimer';
import { findTimerRow } from '../timer/timerQueue';
import type { Envelope } from '../../models/envelope';
import type { RecordReference } from '../../models/sync';
import type { Reader } from '../database/types';

function findTimerEnvelope(reader: Reader, id: string): Envelope | null {
  const envelope = findTimerRow(reader)?.envelope;
  return envelope?.id === id ? envelope : null;
}

/** Returns `null` if the record has never reached this device. */
export function findRecordReference(
  reader: Reader,
  collection: string,
  id: string,
): RecordReference | null {
  const envelope =
    collection === TIMER_COLLECTION
      ? findTimerEnvelope(reader, id)
      : findEnvelope(reader, collection, id);
  if (!envelope) {
    return null;
  }
  const { fields } = envelope;
  const project = findRecord(reader, 'projects', String(fields.projectId));
  return {
    collection,
    id,
    fields,
    isDeleted: isDeleted(envelope),
    projectName: project?.name ?? null,
  };
}

/** An adjustment has no record, so it is described by an invoice line that bills it. */
export function findAdjustmentReference(
  reader: Reader,
  id: string,
): RecordReference | null {
  const line = reader.orm
    .select()
    .from(billedPayLines)
    .where(eq(billedPayLines.recordId, id))
    .get()?.line;
  if (line?.adjustmentId !== id) {
    return null;
  }
  return {
    collection: 'adjustments',
    id,
    fields: { workDate: line.workDate },
    isDeleted: false,
    projectName: findRecord(reader, 'projects', line.projectId)?.name ?? null,
  };
}
