import * as fc from 'fast-check';
import { createGetUtcOffset } from '../../dev/fakes/core/createFakeClock';
import { buildTimeEntry, getTestUtcOffset } from '../../test/factories';
import { buildClockInterval, parseMinuteOfDay } from '../../test/timeFactories';
import { MS_PER_MINUTE } from '../../utils/duration';
import { toWallClock } from '../../utils/wallClock';
import { countMinutes } from '../pay/getPaidMinutes';
import { applyEntryValues, toEntryValues } from './entryForm';
import { explainTimeZone } from './shiftTexts';
import type { TimeEntry } from '../../models/records/timeEntry';
import type { GetUtcOffset } from '../../models/time';
import type { EntryValues } from './entryForm';

const getTokyoOffset = createGetUtcOffset('Asia/Tokyo');

function editEntry(
  entry: TimeEntry,
  fields: Partial<EntryValues>,
  getUtcOffset: GetUtcOffset = getTestUtcOffset,
): TimeEntry {
  const values = { ...toEntryValues(entry, getUtcOffset), ...fields };
  return applyEntryValues(entry, values, getUtcOffset);
}

function buildEntryBetween(start: string, end: string, fields = {}): TimeEntry {
  const [startMs, endMs] = [Date.parse(start), Date.parse(end)];
  const shift = {
    startMs,
    endMs,
    startOffsetMinutes: getTestUtcOffset(startMs),
    endOffsetMinutes: getTestUtcOffset(endMs),
    breaks: [],
    workDate: start.slice(0, 10),
    ...fields,
  };
  return { ...buildTimeEntry(), shift };
}

describe('in another time zone', () => {
  const entry = buildTimeEntry({
    date: '2027-01-04',
    start: '09:00',
    end: '17:00',
    breaks: [{ start: '12:00', end: '12:30' }],
  });

  test('shows the clock times at which the entry was worked', () => {
    expect(toEntryValues(entry, getTokyoOffset)).toMatchObject({
      date: '2027-01-04',
      ...buildClockInterval('09:00', '17:00'),
      breaks: [buildClockInterval('12:00', '12:30')],
    });
  });

  test('names the offset of those times', () => {
    expect(explainTimeZone(entry.shift, getTokyoOffset)).toBe(
      'These are the local times where you worked (UTC−8).',
    );
  });

  test('names both offsets when the end has another', () => {
    const shift = { ...entry.shift, endOffsetMinutes: 540 };

    expect(explainTimeZone(shift, getTokyoOffset)).toBe(
      'These are local times: the start in UTC−8 and the end in UTC+9.',
    );
  });

  test('reads a new end in the time zone of the entry', () => {
    const { shift } = editEntry(
      entry,
      { endMinuteOfDay: parseMinuteOfDay('18:00') },
      getTokyoOffset,
    );

    expect(shift).toEqual({
      ...entry.shift,
      endMs: Date.parse('2027-01-04T18:00-08:00'),
    });
  });

  test('keeps the time zone of the entry on a new date', () => {
    const { shift } = editEntry(entry, { date: '2027-01-05' }, getTokyoOffset);

    expect(shift.startMs).toBe(Date.parse('2027-01-05T09:00-08:00'));
  });

  test('reads the end of a westward trip in the offset where it ended', () => {
    const trip = buildEntryBetween(
      '2027-01-04T10:00-05:00',
      '2027-01-04T09:30-08:00',
      {
        startOffsetMinutes: -300,
      },
    );

    const { shift } = editEntry(trip, {
      endMinuteOfDay: parseMinuteOfDay('09:45'),
    });

    expect(countMinutes(shift)).toBe(165);
  });
});

test('keeps an end in the repeated hour when the start is edited', () => {
  const entry = buildEntryBetween(
    '2026-10-31T20:00-07:00',
    '2026-11-01T01:30-08:00',
  );

  const { shift } = editEntry(entry, {
    startMinuteOfDay: parseMinuteOfDay('19:00'),
  });

  expect(countMinutes(shift)).toBe(450);
});

test('shortens a 24-hour entry to the end that is entered', () => {
  const entry = buildEntryBetween(
    '2027-01-04T07:00-08:00',
    '2027-01-05T07:00-08:00',
  );

  const { shift } = editEntry(entry, {
    endMinuteOfDay: parseMinuteOfDay('18:00'),
  });

  expect(countMinutes(shift)).toBe(660);
});

test('brings the end back to the same date when the start moves before it', () => {
  const entry = buildTimeEntry({ start: '22:00', end: '06:00' });

  const { shift } = editEntry(entry, {
    startMinuteOfDay: parseMinuteOfDay('01:00'),
  });

  expect(countMinutes(shift)).toBe(300);
});

test('moves a continuation to the previous work date without moving its times', () => {
  const entry = buildTimeEntry({
    date: '2027-01-05',
    start: '01:00',
    end: '03:00',
  });

  const { shift } = editEntry(entry, { isContinuation: true });

  expect(shift).toEqual({ ...entry.shift, workDate: '2027-01-04' });
});

test('confirms an entry that needs review', () => {
  expect(editEntry(buildTimeEntry({ needsReview: true }), {}).needsReview).toBe(
    false,
  );
});

test('leaves any shift unchanged when only the notes are edited, in any time zone', () => {
  const zoneArbitrary = fc.constantFrom(
    ...[
      'America/Los_Angeles',
      'America/New_York',
      'Asia/Kolkata',
      'Pacific/Auckland',
    ].map(createGetUtcOffset),
  );
  const shiftArbitrary = fc
    .record({
      firstMs: fc.constantFrom(
        Date.parse('2026-10-31'),
        Date.parse('2027-03-13'),
      ),
      startMinute: fc.integer({ min: 0, max: 2880 }),
      spanMinutes: fc.oneof(
        fc.integer({ min: 1, max: 1440 }),
        fc.constant(1440),
      ),
      breakMinutes: fc.integer({ min: 1, max: 120 }),
      getStartOffset: zoneArbitrary,
      getEndOffset: zoneArbitrary,
    })
    .map(
      ({
        firstMs,
        startMinute,
        spanMinutes,
        breakMinutes,
        getStartOffset,
        getEndOffset,
      }) => {
        const startMs = firstMs + startMinute * MS_PER_MINUTE;
        const endMs = startMs + spanMinutes * MS_PER_MINUTE;
        return {
          startMs,
          endMs,
          startOffsetMinutes: getStartOffset(startMs),
          endOffsetMinutes: getEndOffset(endMs),
          breaks: [
            {
              startMs: Math.max(startMs, endMs - breakMinutes * MS_PER_MINUTE),
              endMs,
            },
          ],
          workDate: toWallClock(startMs, getStartOffset(startMs)).date,
        };
      },
    );

  fc.assert(
    fc.property(shiftArbitrary, zoneArbitrary, (shift, getUtcOffset) => {
      const edited = editEntry(
        { ...buildTimeEntry(), shift },
        { notes: 'Edited' },
        getUtcOffset,
      );

      expect(edited.shift).toEqual(shift);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test.each([
  ['01:45', 465],
  ['00:45', 345],
  ['02:15', 495],
])(
  'moves an end in the repeated hour’s second occurrence to %s',
  (end, expectedMinutes) => {
    const entry = buildEntryBetween(
      '2026-10-31T19:00-07:00',
      '2026-11-01T01:39-08:00',
    );

    const { shift } = editEntry(entry, {
      endMinuteOfDay: parseMinuteOfDay(end),
    });

    expect(countMinutes(shift)).toBe(expectedMinutes);
  },
);

describe('on the night that clocks go forward', () => {
  test.each([
    ['07:45', 1425],
    ['08:00', 1440],
    ['07:00', 1380],
    ['06:30', 1350],
    ['08:01', 61],
    ['18:00', 660],
  ])(
    'moves the end of an entry of 23.5 hours from 07:30 to %s',
    (end, expectedMinutes) => {
      const entry = buildEntryBetween(
        '2027-03-13T07:00-08:00',
        '2027-03-14T07:30-07:00',
      );

      const { shift } = editEntry(entry, {
        endMinuteOfDay: parseMinuteOfDay(end),
      });

      expect(countMinutes(shift)).toBe(expectedMinutes);
    },
  );

  test('shortens a night shift to an end on its first date', () => {
    const entry = buildEntryBetween(
      '2027-03-13T22:00-08:00',
      '2027-03-14T06:00-07:00',
    );

    const { shift } = editEntry(entry, {
      endMinuteOfDay: parseMinuteOfDay('22:30'),
    });

    expect(countMinutes(shift)).toBe(30);
  });
});
