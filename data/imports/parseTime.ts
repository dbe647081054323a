import { MINUTES_PER_DAY } from '../../utils/duration';

import type { BreakOffsets } from './types';

export const SECONDS_PER_MINUTE = 60;
export const SECONDS_PER_HOUR = 3600;
export const SECONDS_PER_DAY = 86_400;

/** No date or time is longer, and it bounds the patterns' backtracking. */
const MAXIMUM_TEXT_LENGTH = 80;

const MERIDIEM = String.raw`[ap]\.?\s?m\.?`;
const CLOCK = String.raw`\d\d?[:.]\d\d(?:[:.]\d\d(?:[.,]\d+)?)?`;
const TIME = String.raw`${CLOCK}(?:\s?${MERIDIEM})?|\d\d?\s?${MERIDIEM}`;
const DATE_TIME = new RegExp(
  String.raw`^(.*?\d)(?:T|,?\s+(?:at\s)?)(${TIME})\s?(Z|UTC|[+-]\d\d:?\d\d)?$`,
  'i',
);
const TIME_ONLY = new RegExp(`^(?:${TIME})$`, 'i');
const TIME_RANGE = new RegExp(
  String.raw`(${TIME})\s?(?:to|-|–)\s?(${TIME})`,
  'gi',
);

export type DateTimeParts = {
  dateText: string;
  timeText: string | null;
  /** `null` unless the text names a time zone. */
  offsetMinutes: number | null;
};

function parseOffsetMinutes(zoneText: string): number {
  const [, sign, hours = 0, minutes = 0] =
    /([+-])(\d\d):?(\d\d)/.exec(zoneText) ?? [];
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
}

/** Splits `01/15/24 8:00 AM`. Text with no time is all date. */
export function splitDateTime(text: string): DateTimeParts {
  const shortText = text.slice(0, MAXIMUM_TEXT_LENGTH);
  const [, dateText = shortText, timeText = null, zoneText] =
    DATE_TIME.exec(shortText) ?? [];
  const offsetMinutes = zoneText ? parseOffsetMinutes(zoneText) : null;
  return { dateText, timeText, offsetMinutes };
}

/** Returns the seconds since midnight of `13:08`, `1:08:30 PM` or `8 a.m.`. */
export function parseTimeOfDay(text: string): number | null {
  if (!TIME_ONLY.test(text)) {
    return null;
  }
  const [hours = 0, minutes = 0, seconds = 0] = (text.match(/\d+/g) ?? []).map(
    Number,
  );
  const meridiem = /[ap]/i.exec(text)?.[0].toLowerCase();
  const hourOfDay = meridiem
    ? (hours % 12) + (meridiem === 'p' ? 12 : 0)
    : hours;
  const secondOfDay =
    hourOfDay * SECONDS_PER_HOUR + minutes * SECONDS_PER_MINUTE + seconds;
  const isValid =
    minutes < 60 &&
    seconds < 60 &&
    secondOfDay <= SECONDS_PER_DAY &&
    !(meridiem && hours > 12);
  return isValid ? secondOfDay : null;
}

/** Returns the seconds of `9:45`, `01:00:01`, `8.25`, `6,68` or `1h 30m`. */
export function parseDuration(text: string): number | null {
  if (text.length > MAXIMUM_TEXT_LENGTH) {
    return null;
  }
  // A spreadsheet can reformat the duration 1:30:00 as the time 1:30:00 AM.
  if (/\d\s?[ap]m$/i.test(text)) {
    return parseTimeOfDay(text);
  }
  const match =
    /^(\d+):([0-5]\d)(?::([0-5]\d)(?:[.,]\d+)?)?$/.exec(text) ??
    /^(\d+[.,]?\d*|[.,]\d+)$/.exec(text) ??
    /^(?:(\d+(?:[.,]\d+)?)\s?h(?:rs?|ours?)?)?\s?(?:(\d+)\s?m(?:ins?)?)?$/i.exec(
      text,
    );
  if (!match) {
    return null;
  }
  const [, hours = '0', minutes = '0', seconds = '0'] = match;
  return Math.round(
    Number(hours.replace(',', '.')) * SECONDS_PER_HOUR +
      Number(minutes) * SECONDS_PER_MINUTE +
      Number(seconds),
  );
}

/** Finds each `12:00 PM to 12:30 PM` in `text`. A time before the start is on the next date. */
export function parseBreaks(text: string, startSecond: number): BreakOffsets[] {
  const toMinute = (second: number) => Math.floor(second / SECONDS_PER_MINUTE);
  const toOffset = (second: number) =>
    (toMinute(second) - toMinute(startSecond) + MINUTES_PER_DAY) %
    MINUTES_PER_DAY;
  return [...text.matchAll(TIME_RANGE)].flatMap(([, from = '', to = '']) => {
    const [fromSecond, toSecond] = [parseTimeOfDay(from), parseTimeOfDay(to)];
    return fromSecond === null || toSecond === null
      ? []
      : { startMinute: toOffset(fromSecond), endMinute: toOffset(toSecond) };
  });
}
