import { getLaterClock } from './clocks';
import type { Clock, Envelope, EnvelopeClocks } from '../../models/envelope';

export function getFieldClock(clocks: EnvelopeClocks, name: string): Clock {
  return clocks.fieldUpdatedAt[name] ?? clocks.updatedAt;
}

/** Returns the latest clock of any field or of the deletion. */
export function getLatestClock(clocks: EnvelopeClocks): Clock {
  return Object.values(clocks.fieldUpdatedAt).reduce(
    getLaterClock,
    getLaterClock(clocks.updatedAt, clocks.deletedAt ?? ''),
  );
}

/** A deletion holds only while it is newer than every field. */
export function isDeleted(clocks: EnvelopeClocks): boolean {
  const { deletedAt, updatedAt, fieldUpdatedAt } = clocks;
  return (
    deletedAt !== null &&
    [updatedAt, ...Object.values(fieldUpdatedAt)].every(
      clock => deletedAt > clock,
    )
  );
}

/**
 * Returns the newest value of each field and the newest deletion. The merge is
 * commutative, associative and idempotent, so devices converge in any order.
 */
export function mergeEnvelopes(first: Envelope, second: Envelope): Envelope {
  const names = Object.keys({ ...first.fields, ...second.fields });
  const winners = names.map(name => {
    const isSecondNewer =
      Object.hasOwn(second.fields, name) &&
      (!Object.hasOwn(first.fields, name) ||
        getFieldClock(second, name) > getFieldClock(first, name));
    const winner = isSecondNewer ? second : first;
    return {
      name,
      value: winner.fields[name],
      clock: getFieldClock(winner, name),
    };
  });
  const [oldestClock = getLaterClock(first.updatedAt, second.updatedAt)] =
    winners.map(({ clock }) => clock).sort();
  return {
    collection: first.collection,
    id: first.id,
    fields: Object.fromEntries(winners.map(({ name, value }) => [name, value])),
    updatedAt: oldestClock,
    fieldUpdatedAt: Object.fromEntries(
      winners
        .filter(({ clock }) => clock !== oldestClock)
        .map(({ name, clock }) => [name, clock]),
    ),
    deletedAt:
      getLaterClock(first.deletedAt ?? '', second.deletedAt ?? '') || null,
  };
}
