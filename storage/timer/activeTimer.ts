import { mergeEnvelopes } from '../../data/merge/envelopes';
import { activeTimerSchema } from '../../models/activeTimer';
import { activeTimer, stoppedTimers } from '../tables/timerTables';
import type { ActiveTimer } from '../../models/activeTimer';
import type { Envelope } from '../../models/envelope';
import type { Reader, Transaction } from '../database/types';

function findTimerEnvelope({ orm }: Reader): Envelope | null {
  return orm.select().from(activeTimer).get()?.envelope ?? null;
}

export function findActiveTimer(reader: Reader): ActiveTimer | null {
  const envelope = findTimerEnvelope(reader);
  return (
    envelope && activeTimerSchema.parse({ ...envelope.fields, id: envelope.id })
  );
}

/** Starts `timer`, or edits it if it is running. Only changed fields get a new clock. */
export function saveActiveTimer(
  transaction: Transaction,
  timer: ActiveTimer,
): void {
  const { id, ...fields } = activeTimerSchema.parse(timer);
  const stored = findTimerEnvelope(transaction);
  if (stored && stored.id !== id) {
    throw new Error(`timer ${stored.id} must stop before timer ${id} starts`);
  }
  const changedFields = Object.entries(fields).filter(
    ([name, value]) =>
      JSON.stringify(value) !== JSON.stringify(stored?.fields[name]),
  );
  if (changedFields.length === 0) {
    return;
  }
  const edit: Envelope = {
    collection: 'timer',
    id,
    fields: Object.fromEntries(changedFields),
    updatedAt: transaction.createClock(),
    fieldUpdatedAt: {},
    deletedAt: null,
  };
  const envelope = stored ? mergeEnvelopes(stored, edit) : edit;
  transaction.orm.delete(activeTimer).run();
  transaction.orm
    .insert(activeTimer)
    .values({ envelope, isQueued: true })
    .run();
}

/** Removes the running timer, and queues its id so that it stops on every device. */
export function removeActiveTimer({ orm }: Transaction, timerId: string): void {
  orm.delete(activeTimer).run();
  orm.insert(stoppedTimers).values({ id: timerId }).onConflictDoNothing().run();
}
