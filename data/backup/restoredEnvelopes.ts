import { SETTINGS_ID, settingsSchema } from '../../models/records/settings';
import { isDeleted } from '../merge/envelopes';
import { readRecord } from '../merge/readRecord';

import type { Clock, Envelope } from '../../models/envelope';
import type { Settings } from '../../models/records/settings';

export function getEnvelopeKey({
  collection,
  id,
}: Pick<Envelope, 'collection' | 'id'>): string {
  return `${collection}/${id}`;
}

/** Returns the defaults when `fields` are missing or unreadable. */
export function readBackupSettings(fields?: Envelope['fields']): Settings {
  return (
    settingsSchema.safeParse({ ...fields, id: SETTINGS_ID }).data ??
    settingsSchema.parse({ id: SETTINGS_ID })
  );
}

/**
 * Returns an envelope that wins every merge with older clocks. It spells out
 * the defaults, because a merge keeps any field that only one side has.
 */
export function restampEnvelope(
  envelope: Envelope,
  createClock: () => Clock,
): Envelope {
  const recordFields = Object.entries(readRecord(envelope) ?? {}).filter(
    ([name]) => name !== 'id',
  );
  return {
    ...envelope,
    fields: { ...Object.fromEntries(recordFields), ...envelope.fields },
    updatedAt: createClock(),
    fieldUpdatedAt: {},
    deletedAt: isDeleted(envelope) ? createClock() : null,
  };
}
