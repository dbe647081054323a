import { eq } from 'drizzle-orm';
import { advanceClock } from '../../data/merge/clocks';
import { getFieldClock } from '../../data/merge/envelopes';
import { findEnvelope } from '../records';
import { getDeviceState } from '../deviceState';
import { recurrences, templates } from '../tables/timeTables';
import type { Recurrence } from '../../models/records/recurrence';
import type { Template } from '../../models/records/template';
import type { CalendarDate } from '../../models/time';
import type { Reader, Transaction } from '../database/types';

export type RecurrenceRow = { recurrence: Recurrence; template: Template };

export function listRecurrences(
  { orm }: Reader,
  projectId: string,
): RecurrenceRow[] {
  return orm
    .select({ recurrence: recurrences.record, template: templates.record })
    .from(recurrences)
    .innerJoin(templates, eq(templates.id, recurrences.templateId))
    .where(eq(templates.projectId, projectId))
    .orderBy(recurrences.id)
    .all();
}

/**
 * Advances the field's clock by the least step. A current clock would restore
 * a recurrence that another device has deleted since the last sync.
 */
export function saveLastGenerated(
  transaction: Transaction,
  id: string,
  lastGenerated: CalendarDate,
): void {
  const stored = findEnvelope(transaction, 'recurrences', id);
  if (!stored) {
    throw new Error(`recurrences has no envelope ${id}`);
  }
  const updatedAt = advanceClock(
    getFieldClock(stored, 'lastGenerated'),
    0,
    getDeviceState(transaction).deviceId,
  );
  transaction.mergeEnvelope(
    { ...stored, fields: { lastGenerated }, updatedAt, fieldUpdatedAt: {} },
    { isQueued: true },
  );
}
