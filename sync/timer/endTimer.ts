import { getLatestClock } from '../../data/merge/envelopes';
import { findUnseenShift } from '../../data/sync/findUnseenShift';
import { toReplacedEdits } from '../../data/sync/listReplacedEdits';
import { clockOut } from '../../operations/timer/clockOut';
import { findEnvelope, findRecord } from '../../storage/records';
import { addRecoveredTimerNotice } from '../../storage/sync/recoveredTimerNotices';
import {
  findActiveTimer,
  removeActiveTimer,
} from '../../storage/timer/activeTimer';
import { findTimerRow } from '../../storage/timer/timerQueue';
import { MS_PER_MINUTE } from '../../utils/duration';
import type { ActiveTimer } from '../../models/activeTimer';
import type { TimeEntry } from '../../models/records/timeEntry';
import type { Context } from '../../operations/context';

/** Only the device that started a timer notifies, however many devices show it. */
function queueNotice({ database }: Context, timer: ActiveTimer): void {
  if (timer.deviceId === database.deviceId) {
    database.write(transaction =>
      addRecoveredTimerNotice(transaction, timer.id),
    );
  }
}

/** Lists the edits of `timer` that `entry` lacks. If they change its times, it needs review. */
function keepUnseenEdits(
  { database, services }: Context,
  timer: ActiveTimer,
  entry: TimeEntry,
): void {
  database.write(transaction => {
    const row = findTimerRow(transaction);
    const entryClocks = findEnvelope(transaction, 'timeEntries', entry.id);
    if (!row || !entryClocks) {
      return;
    }
    const hasUnsentEdits = row.isQueued;
    const shift = findUnseenShift(
      { timer, hasUnsentEdits, savedShift: entry.shift, entryClocks },
      services.clock.getUtcOffset,
    );
    const { notes } = timer;
    const fields = {
      ...(shift && { shift }),
      ...(hasUnsentEdits && notes !== '' && notes !== entry.notes && { notes }),
    };
    const unseen = {
      ...row.envelope,
      collection: 'timeEntries',
      fields,
      updatedAt: getLatestClock(row.envelope),
      fieldUpdatedAt: {},
    };
    for (const edit of toReplacedEdits(unseen, Object.keys(fields))) {
      transaction.seed('replacedEdits', edit);
    }
    if (shift) {
      transaction.update('timeEntries', entry.id, { needsReview: true });
    }
  });
}

/** Removes the running timer if another device's entry for it has arrived. */
export function endTimerWithEntry(context: Context): void {
  context.database.write(transaction => {
    const timer = findActiveTimer(transaction);
    if (!timer || !findEnvelope(transaction, 'timeEntries', timer.id)) {
      return;
    }
    const entry = findRecord(transaction, 'timeEntries', timer.id);
    if (entry) {
      keepUnseenEdits(context, timer, entry);
    }
    if (entry?.source === 'recoveredTimer') {
      queueNotice(context, timer);
    }
    removeActiveTimer(transaction, timer.id);
  });
}

/** Saves the running timer, which lost to an earlier start, as an entry up to now. */
export function recoverTimer(context: Context, timer: ActiveTimer): void {
  const { database, services } = context;
  database.write(transaction => {
    // A clock-out within the first minute would leave no entry.
    const timeMs = Math.max(
      services.clock.getTimeMs(),
      timer.start + MS_PER_MINUTE,
    );
    clockOut(context, { timeMs });
    transaction.update('timeEntries', timer.id, {
      source: 'recoveredTimer',
      needsReview: true,
    });
    queueNotice(context, timer);
  });
}
