import * as fc from 'fast-check';
import { formatClock } from './clocks';
import { isDeleted, mergeEnvelopes } from './envelopes';
import type { Envelope } from '../../models/envelope';

function buildClock(timeMs: number, deviceId = 'a') {
  return formatClock({ timeMs, counter: 0, deviceId });
}

function buildEnvelope(
  fields: Envelope['fields'],
  updatedAt: string,
  deletedAt: string | null = null,
): Envelope {
  return {
    collection: 'clients',
    id: 'client',
    fields,
    updatedAt,
    fieldUpdatedAt: {},
    deletedAt,
  };
}

test('keeps edits of different fields from both devices', () => {
  const base = buildEnvelope({ name: 'Old', email: 'old' }, buildClock(1));
  const first = mergeEnvelopes(
    base,
    buildEnvelope({ name: 'New' }, buildClock(2)),
  );
  const second = mergeEnvelopes(
    base,
    buildEnvelope({ email: 'new' }, buildClock(3)),
  );

  expect(mergeEnvelopes(first, second).fields).toEqual({
    name: 'New',
    email: 'new',
  });
});

test('breaks a tie by device id', () => {
  const first = buildEnvelope({ name: 'A' }, buildClock(1, 'a'));
  const second = buildEnvelope({ name: 'B' }, buildClock(1, 'b'));

  expect(mergeEnvelopes(second, first).fields.name).toBe('B');
});

test.each([
  ['newer', 4, true],
  ['older', 2, false],
])('applies a %s delete: %i ms gives %s', (_, deletedAtMs, expected) => {
  const edit = buildEnvelope({ name: 'New' }, buildClock(3));
  const tombstone = buildEnvelope(
    { name: 'Old' },
    buildClock(1),
    buildClock(deletedAtMs),
  );

  expect(isDeleted(mergeEnvelopes(edit, tombstone))).toBe(expected);
});

test('converges in any order and with repeats', () => {
  const clocks = fc
    .integer({ min: 1, max: 6 })
    .map(timeMs => buildClock(timeMs));
  const writes = fc
    .tuple(
      fc.subarray(['x', 'y', 'z'], { minLength: 1 }),
      clocks,
      fc.option(clocks),
    )
    .map(([names, clock, deletedAt]) =>
      buildEnvelope(
        Object.fromEntries(names.map(name => [name, clock])),
        clock,
        deletedAt,
      ),
    );

  fc.assert(
    fc.property(fc.array(writes, { minLength: 2 }), envelopes => {
      const reordered = [...envelopes].reverse().concat(envelopes);

      expect(reordered.reduce(mergeEnvelopes)).toEqual(
        envelopes.reduce(mergeEnvelopes),
      );
    }),
    { seed: 1 },
  );
});
