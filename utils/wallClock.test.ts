import { getTestUtcOffset } from '../test/factories';
import { toTimeMs, toWallClock } from './wallClock';

test.each([
  ['an ordinary time', '2027-01-04', 7 * 60, '2027-01-04T07:00-08:00'],
  ['a repeated time', '2026-11-01', 90, '2026-11-01T01:30-07:00'],
  ['a skipped time', '2027-03-14', 150, '2027-03-14T03:30-07:00'],
  ['a time after the change', '2027-03-14', 360, '2027-03-14T06:00-07:00'],
])('resolves %s', (_, date, minuteOfDay, expected) => {
  expect(toTimeMs({ date, minuteOfDay }, getTestUtcOffset)).toBe(
    Date.parse(expected),
  );
});

test('shows an instant at its stored offset', () => {
  expect(toWallClock(Date.parse('2027-01-05T06:00Z'), -480)).toEqual({
    date: '2027-01-04',
    minuteOfDay: 22 * 60,
  });
});
