import { readRecord } from '../merge/readRecord';
import { listEditedFields } from './listReplacedEdits';
import type { ConcurrentVersions } from './listReplacedEdits';
import type { Envelope } from '../../models/envelope';
import type { EntrySource, TimeEntry } from '../../models/records/timeEntry';

const TIMER_SOURCES: EntrySource[] = [
  'timer',
  'geofence',
  'voice',
  'recoveredTimer',
];

function readTimerEntry(envelope: Envelope): TimeEntry | null {
  const record = readRecord({ ...envelope, deletedAt: null });
  return record && 'shift' in record && TIMER_SOURCES.includes(record.source)
    ? record
    : null;
}

/**
 * When two devices each made an entry of one timer, returns the fields that the
 * merged entry gets. Otherwise returns `null`.
 */
export function resolveDoubleStop(
  versions: ConcurrentVersions,
): Pick<TimeEntry, 'shift' | 'needsReview' | 'notes'> | null {
  // Only the creation of an entry sets its source.
  const isCreatedTwice =
    versions.base === null &&
    listEditedFields('local', versions).includes('source') &&
    listEditedFields('remote', versions).includes('source');
  const local = isCreatedTwice && readTimerEntry(versions.local);
  const remote = isCreatedTwice && readTimerEntry(versions.remote);
  if (!local || !remote) {
    return null;
  }
  const [earlier, later] =
    local.shift.endMs < remote.shift.endMs ? [local, remote] : [remote, local];
  return {
    shift: earlier.shift,
    notes: earlier.notes || later.notes,
    needsReview: true,
  };
}
