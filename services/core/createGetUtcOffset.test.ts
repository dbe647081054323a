import { getCalendars } from 'expo-localization';
import { createGetUtcOffset } from './createGetUtcOffset';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

const { DateTimeFormat } = Intl;
const CACHED_OFFSET = -480;

/** Changes the time zone as Hermes sees it: for `Intl`, and not for `Date`. */
function setSystemTimeZone(timeZone: string) {
  (getCalendars as jest.Mock).mockReturnValue([{ timeZone }]);
  jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation(
      (locale, options) => new DateTimeFormat(locale, { timeZone, ...options }),
    );
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 5000);
}

beforeEach(() => {
  jest
    .spyOn(Date.prototype, 'getTimezoneOffset')
    .mockReturnValue(-CACHED_OFFSET);
  setSystemTimeZone('America/Los_Angeles');
});

afterEach(() => {
  jest.restoreAllMocks();
});

test('returns the offset of the time zone that the process started in', () => {
  const getUtcOffset = createGetUtcOffset();

  expect(getUtcOffset(Date.parse('2027-01-14T12:00Z'))).toBe(CACHED_OFFSET);
});

test.each([
  ['America/New_York', '2027-01-14T05:00:30Z', -300],
  ['America/New_York', '2027-03-14T06:59:59Z', -300],
  ['America/New_York', '2027-03-14T07:00:00Z', -240],
  ['Asia/Kathmandu', '2026-12-31T20:00:00Z', 345],
  ['Europe/London', '2027-01-14T23:59:00Z', 0],
])('after a change to %s, the offset at %s is %i', (zone, time, expected) => {
  const getUtcOffset = createGetUtcOffset();

  setSystemTimeZone(zone);

  expect(getUtcOffset(Date.parse(time))).toBe(expected);
});

test('follows a second change of time zone', () => {
  const getUtcOffset = createGetUtcOffset();
  const timeMs = Date.parse('2027-01-14T12:00Z');
  setSystemTimeZone('America/New_York');
  getUtcOffset(timeMs);

  setSystemTimeZone('America/Chicago');

  expect(getUtcOffset(timeMs)).toBe(-360);
});
