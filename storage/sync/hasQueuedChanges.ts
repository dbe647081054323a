import { findTimerRow, listQueuedTimerStops } from '../timer/timerQueue';
import { hasQueuedRecords } from './outbox';
import type { Reader } from '../database/types';

/** Whether a record, the timer or a timer's stop is waiting to be sent. */
export function hasQueuedChanges(reader: Reader): boolean {
  return (
    hasQueuedRecords(reader) ||
    findTimerRow(reader)?.isQueued === true ||
    listQueuedTimerStops(reader).length > 0
  );
}
