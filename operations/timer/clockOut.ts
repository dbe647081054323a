import {
  findReviewReason,
  toStoppedEntry,
} from '../../data/timer/timerEntries';
import { findBillingInvoice } from '../../storage/invoices/billedRecords';
import { findRecord } from '../../storage/records';
import { getSettings } from '../../storage/settings';
import {
  findActiveTimer,
  removeActiveTimer,
} from '../../storage/timer/activeTimer';
import type { ReviewReason } from '../../data/timer/timerEntries';
import type { ActiveTimer } from '../../models/activeTimer';
import type { TimeEntry } from '../../models/records/timeEntry';
import type { Transaction } from '../../storage/database/types';
import type { Context } from '../context';

export type StoppedTimer = {
  timer: ActiveTimer;
  stoppedAtMs: number;
  /** `null` when the timer ran for less than a minute. */
  entry: TimeEntry | null;
  reviewReason: ReviewReason | null;
};

/** When another device has already stopped the timer, the earlier end is kept for review. */
function saveTimerEntry(transaction: Transaction, entry: TimeEntry): TimeEntry {
  const existing = findRecord(transaction, 'timeEntries', entry.id);
  if (existing && findBillingInvoice(transaction, existing.id)) {
    return existing;
  }
  const earlier =
    existing && existing.shift.endMs <= entry.shift.endMs ? existing : entry;
  const saved = existing
    ? { ...existing, shift: earlier.shift, needsReview: true }
    : entry;
  transaction.save('timeEntries', saved);
  return saved;
}

/**
 * Stops the timer and saves its entry, or returns `null` when none runs. It is
 * never refused: an invalid end is saved as `needsReview`.
 */
export function clockOut(
  { database, services: { clock } }: Context,
  { timeMs = clock.getTimeMs() }: { timeMs?: number } = {},
): StoppedTimer | null {
  return database.write(transaction => {
    const timer = findActiveTimer(transaction);
    if (!timer) {
      return null;
    }
    removeActiveTimer(transaction, timer.id);
    const entry = toStoppedEntry(timer, timeMs, clock.getUtcOffset);
    const { roundingMinutes } = getSettings(transaction);
    return {
      timer,
      stoppedAtMs: timeMs,
      entry:
        entry && saveTimerEntry(transaction, { ...entry, roundingMinutes }),
      reviewReason: findReviewReason(timer, timeMs),
    };
  });
}
