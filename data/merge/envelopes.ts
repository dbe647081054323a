import { getLaterClock } from './clocks';
import type { Clock, Envelope, EnvelopeClocks } from '../../models/envelope';

export function getFieldClock(clocks: EnvelopeClocks, name: string): Clock {
  return clocks.fieldUpdatedAt[name] ?? clocks.updatedAt;
}

export function getClocks(envelope: EnvelopeClocks): EnvelopeClocks {
  const { updatedAt, fieldUpdatedAt, deletedAt } = envelope;
  return { updatedAt, fieldUpdatedAt, deletedAt };
}

/** Returns the clocks of the fields and of the deletion. */
export function listClocks(clocks: EnvelopeClocks): Clock[] {
  const { updatedAt, fieldUpdatedAt, deletedAt } = clocks;
  return [
    updatedAt,
    ...Object.values(fieldUpdatedAt),
    ...(deletedAt ? [deletedAt] : []),
  ];
}

export function replaceClocks(
  envelope: Envelope,
  replacements: Map<Clock, Clock>,
): Envelope {
  const replaceClock = (clock: Clock) => replacements.get(clock) ?? clock;
  return {
    ...envelope,
    updatedAt: replaceClock(envelope.updatedAt),
    fieldUpdatedAt: Object.fromEntries(
      Object.entries(envelope.fieldUpdatedAt).map(([name, clock]) => [
        name,
        replaceClock(clock),
      ]),
    ),
    deletedAt: envelope.deletedAt && replaceClock(envelope.deletedAt),
  };
}

export function isSameValue(first: unknown, second: unknown): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

/** Equal clocks mean the same write, so values need no comparison. */
export function isSameVersion(first: Envelope, second: Envelope): boolean {
  const names = Object.keys(first.fields);
  return (
    first.deletedAt === second.deletedAt &&
    names.length === Object.keys(second.fields).length &&
    names.every(
      name =>
        Object.hasOwn(second.fields, name) &&
        getFieldClock(first, name) === getFieldClock(second, name),
    )
  );
}

/** Returns the latest clock of any field or of the deletion. */
export function getLatestClock(clocks: EnvelopeClocks): Clock {
  return listClocks(clocks).reduce(getLaterClock);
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
