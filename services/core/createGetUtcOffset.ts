import { getCalendars } from 'expo-localization';
import { MS_PER_MINUTE, MS_PER_SECOND } from '../../utils/duration';
import { floorToMinute } from '../../utils/wallClock';
import type { GetUtcOffset } from '../../models/time';

const TIME_ZONE_CACHE_MS = MS_PER_SECOND;

function getTimeZone(): string | null {
  return getCalendars()[0].timeZone;
}

function getOffsetFromDate(timeMs: number): number {
  return 0 - new Date(timeMs).getTimezoneOffset();
}

/** A new `Intl.DateTimeFormat` takes the system's current time zone. */
function createGetOffsetFromIntl(): GetUtcOffset {
  const format = new Intl.DateTimeFormat('en-US', {
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
    hourCycle: 'h23',
  });
  return timeMs => {
    const [month = 0, day, year = 0, hour, minute] = format
      .format(timeMs)
      .split(/\D+/)
      .map(Number);
    const localMs = Date.UTC(year, month - 1, day, hour, minute);
    return (localMs - floorToMinute(timeMs)) / MS_PER_MINUTE;
  };
}

/**
 * Hermes's `Date` keeps the time zone that the process started in
 * (facebook/hermes#1751), so the slower `Intl` replaces it after a change.
 */
export function createGetUtcOffset(): GetUtcOffset {
  let timeZone = getTimeZone();
  let checkedAtMs = Date.now();
  let getOffset: GetUtcOffset = getOffsetFromDate;

  return timeMs => {
    if (Math.abs(Date.now() - checkedAtMs) >= TIME_ZONE_CACHE_MS) {
      checkedAtMs = Date.now();
      const currentTimeZone = getTimeZone();
      if (currentTimeZone !== timeZone) {
        timeZone = currentTimeZone;
        getOffset = createGetOffsetFromIntl();
      }
    }
    return getOffset(timeMs);
  };
}
