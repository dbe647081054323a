import { advanceClock } from './clocks';

const LAST_CLOCK = '1800000000000-00004-b';

test.each([
  ['advances', 1_800_000_000_001, '1800000000001-00000-a'],
  ['stalls', 1_800_000_000_000, '1800000000000-00005-a'],
  ['regresses', 1_700_000_000_000, '1800000000000-00005-a'],
])('returns a greater clock when the device time %s', (_, nowMs, expected) => {
  expect(advanceClock(LAST_CLOCK, nowMs, 'a')).toBe(expected);
});

test('carries a full counter into the time', () => {
  expect(advanceClock('1800000000000-99999-a', 0, 'a')).toBe(
    '1800000000001-00000-a',
  );
});
