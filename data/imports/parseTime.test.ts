import {
  parseBreaks,
  parseDuration,
  parseTimeOfDay,
  splitDateTime,
} from './parseTime';

test.each([
  ['13:08', 47_280],
  ['1:08:30 PM', 47_310],
  ['12:00 AM', 0],
  ['12:00 pm', 43_200],
  ['8 a.m.', 28_800],
  ['8.30', 30_600],
  ['25:00', null],
  ['13:00 PM', null],
  ['8:60', null],
  ['0.4326', null],
])('reads the time %s as second %p', (text, second) => {
  expect(parseTimeOfDay(text)).toBe(second);
});

test.each([
  ['8.25', 29_700],
  ['6,68', 24_048],
  ['9:45', 35_100],
  ['01:00:01', 3601],
  ['1h 30m', 5400],
  ['45 min', 2700],
  ['12:30:00 AM', 1800],
  ['-1', null],
  ['1:75', null],
  ['n/a', null],
])('reads the duration %s as %p seconds', (text, seconds) => {
  expect(parseDuration(text)).toBe(seconds);
});

test.each([
  ['01/15/24 8:00 AM', '01/15/24', '8:00 AM', null],
  ['Jan 15, 2024 at 8:00 AM', 'Jan 15, 2024', '8:00 AM', null],
  ['2024-01-15T08:00:00-05:30', '2024-01-15', '08:00:00', -330],
  ['15.01.2024', '15.01.2024', null, null],
])('splits %s', (text, dateText, timeText, offsetMinutes) => {
  expect(splitDateTime(text)).toEqual({ dateText, timeText, offsetMinutes });
});

test('places a break after midnight on the next date', () => {
  const tenPm = 22 * 3600;

  expect(parseBreaks('0.5h (11:45 PM to 12:15 AM)', tenPm)).toEqual([
    { startMinute: 105, endMinute: 135 },
  ]);
});
