import { isSameValue, mergeEnvelopes } from '../../data/merge/envelopes';
import { activeTimerSchema } from '../../models/activeTimer';
import { activeTimer } from '../tables/timerTables';
import { findTimerRow, putTimerRow, queueTimerStop } from './timerQueue';
import type { ActiveTimer } from '../../models/activeTimer';
import type { Envelope } from '../../models/envelope';
import type { Reader, Transaction } from '../database/types';

/** The `collection` of a timer's envelope. The server stores timers apart from records. */
export const TIMER_COLLECTION = 'timer';

export function findActiveTimer(reader: Reader): ActiveTimer | null {
  const envelope = findTimerRow(reader)?.envelope;
  return envelope
    ? activeTimerSchema.parse({ ...envelope.fields, id: envelope.id })
    : null;
}

/** Starts `timer`, or edits it if it is running. Only changed fields get a new clock. */
export function saveActiveTimer(
  transaction: Transaction,
  timer: ActiveTimer,
): void {
  const { id, ...fields } = activeTimerSchema.parse(timer);
  const row = findTimerRow(transaction);
  const stored = row?.envelope;
  if (stored && stored.id !== id) {
    throw new Error(`timer ${stored.id} must stop before timer ${id} starts`);
  }
  const changedFields = Object.entries(fields).filter(
    ([name, value]) => !isSameValue(value, stored?.fields[name]),
  );
  if (changedFields.length === 0) {
    return;
  }
  const edit: Envelope = {
    collection: TIMER_COLLECTION,
    id,
    fields: Object.fromEntries(changedFields),
    updatedAt: transaction.createClock(),
    fieldUpdatedAt: {},
    deletedAt: null,
  };
  putTimerRow(transaction, {
    envelope: stored ? mergeEnvelopes(stored, edit) : edit,
    isQueued: true,
    baseClocks: row?.baseClocks ?? null,
  });
}

/** Removes the running timer, and queues its id so that it stops on every device. */
export function removeActiveTimer(
  transaction: Transaction,
  timerId: string,
): void {
  transaction.orm.delete(activeTimer).run();
  queueTimerStop(transaction, timerId);
}
