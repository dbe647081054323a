import { floorToMinute } from '../../utils/wallClock';
import { parseClock } from '../merge/clocks';
import { getFieldClock, isSameValue } from '../merge/envelopes';
import { toRunningEntry } from '../timer/timerEntries';
import type { ActiveTimer } from '../../models/activeTimer';
import type { EnvelopeClocks } from '../../models/envelope';
import type { Shift } from '../../models/records/timeEntry';
import type { GetUtcOffset } from '../../models/time';

/** A timer that is running here, and the entry that another device saved for it. */
type RemoteStop = {
  timer: ActiveTimer;
  hasUnsentEdits: boolean;
  savedShift: Shift;
  entryClocks: EnvelopeClocks;
};

function hasMissingBreak(timerShift: Shift, savedShift: Shift): boolean {
  return timerShift.breaks.some(
    ({ startMs }) =>
      startMs >= savedShift.startMs &&
      savedShift.breaks.every(saved => saved.startMs !== startMs),
  );
}

/** Returns the shift of `timer` if it has edits that the stopping device never received. */
export function findUnseenShift(
  { timer, hasUnsentEdits, savedShift, entryClocks }: RemoteStop,
  getUtcOffset: GetUtcOffset,
): Shift | null {
  // Only the creation of an entry sets its source.
  const stopClock = getFieldClock(entryClocks, 'source');
  const stopMs = parseClock(stopClock).timeMs;
  // A clock-out during a break ends the entry at the break, which may have ended here.
  const hasLaterWork = timer.breaks.some(
    ({ startMs, endMs }) =>
      floorToMinute(startMs) === savedShift.endMs &&
      endMs !== null &&
      endMs < stopMs,
  );
  const shiftEndMs = hasLaterWork ? stopMs : savedShift.endMs;
  const { shift } = toRunningEntry(timer, shiftEndMs, getUtcOffset);

  const isEntryUnedited = ['shift', 'needsReview'].every(
    name => getFieldClock(entryClocks, name) === stopClock,
  );
  // Without unsent edits, any other difference is an edit by the stopping device.
  const isUnseen = hasUnsentEdits
    ? hasLaterWork ||
      shift.startMs !== savedShift.startMs ||
      !isSameValue(shift.breaks, savedShift.breaks)
    : isEntryUnedited && (hasLaterWork || hasMissingBreak(shift, savedShift));
  return isUnseen && shift.endMs > shift.startMs ? shift : null;
}
