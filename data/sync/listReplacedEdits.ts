import { groupBy } from '../../utils/collections';
import { parseClock } from '../merge/clocks';
import { getFieldClock, isDeleted, isSameValue } from '../merge/envelopes';
import { deriveId } from './deriveId';
import type { Clock, Envelope, EnvelopeClocks } from '../../models/envelope';
import type { ReplacedEdit } from '../../models/records/replacedEdit';

/** Values that the app sets by itself, so that there is nothing to restore. */
const UNLISTED_COLLECTIONS = ['replacedEdits', 'dismissedConflicts'];
const UNLISTED_FIELDS = [
  'deviceId',
  'freePeriodStartMs',
  'isOnboarded',
  'lastGenerated',
  'lastReminderAtMs',
  'needsReview',
  'nextInvoiceNumber',
  'number',
  'pdfMediaId',
  'source',
];

/** A record that changed both on this device and on the server. */
export type ConcurrentVersions = {
  local: Envelope;
  remote: Envelope;
  /** The clocks that both last shared; `null` if they shared none. */
  base: EnvelopeClocks | null;
  deviceId: string;
};

/** Returns the fields that the user changed in `side` after `base`. */
export function listEditedFields(
  side: 'local' | 'remote',
  versions: ConcurrentVersions,
): string[] {
  const { base, deviceId, [side]: envelope } = versions;
  return Object.keys(envelope.fields).filter(name => {
    const clock = getFieldClock(envelope, name);
    const author = parseClock(clock);
    return (
      author.timeMs > 0 &&
      // After a lost response, the server's version holds this device's own edits.
      (author.deviceId === deviceId) === (side === 'local') &&
      (base === null || clock > getFieldClock(base, name))
    );
  });
}

/** Returns one edit per clock among the fields `names` of `envelope`. */
export function toReplacedEdits(
  envelope: Envelope,
  names: string[],
  isRecordDeleted = false,
): ReplacedEdit[] {
  const { collection, id: recordId, fields } = envelope;
  const namesByClock = groupBy(
    names.filter(name => !UNLISTED_FIELDS.includes(name)),
    (name): Clock => getFieldClock(envelope, name),
  );
  return [...namesByClock].map(([clock, editedNames]) => ({
    id: deriveId(collection, recordId, clock),
    collection,
    recordId,
    fields: Object.fromEntries(editedNames.map(name => [name, fields[name]])),
    isRecordDeleted,
    editedAtMs: parseClock(clock).timeMs,
  }));
}

/** Returns the edits of either side that a concurrent change keeps out of `merged`. */
export function listReplacedEdits(
  versions: ConcurrentVersions,
  merged: Envelope,
): ReplacedEdit[] {
  if (UNLISTED_COLLECTIONS.includes(merged.collection)) {
    return [];
  }
  const localNames = listEditedFields('local', versions);
  const remoteNames = listEditedFields('remote', versions);
  const { local, remote } = versions;
  if (isDeleted(merged)) {
    return [
      ...toReplacedEdits(local, isDeleted(local) ? [] : localNames, true),
      ...toReplacedEdits(remote, isDeleted(remote) ? [] : remoteNames, true),
    ];
  }
  const sharedNames = localNames.filter(name => remoteNames.includes(name));
  return [local, remote].flatMap(envelope =>
    toReplacedEdits(
      envelope,
      sharedNames.filter(
        name => !isSameValue(envelope.fields[name], merged.fields[name]),
      ),
    ),
  );
}
