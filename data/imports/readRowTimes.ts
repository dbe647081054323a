import { sumBy } from '../../utils/arithmetic';
import { addDays } from '../../utils/calendarDate';
import { MS_PER_SECOND } from '../../utils/duration';
import { toTimeMs, toWallClock } from '../../utils/wallClock';
import { createRowError } from './createRowError';
import { parseDate } from './parseDate';
import {
  SECONDS_PER_DAY,
  SECONDS_PER_HOUR,
  SECONDS_PER_MINUTE,
  parseBreaks,
  parseDuration,
  parseTimeOfDay,
  splitDateTime,
} from './parseTime';

import type { BreakOffsets, DateOrder, ImportedTimes, TableRow } from './types';
import type { CalendarDate, GetUtcOffset } from '../../models/time';

/** Rounding or a clock change in another time zone explains a difference up to this. */
const DURATION_TOLERANCE_SECONDS = SECONDS_PER_HOUR;

export type TimeOptions = {
  dateOrder: DateOrder;
  getUtcOffset: GetUtcOffset;
  /** Whether the source's duration can differ from its clock times by any amount. */
  hasAdjustedDurations: boolean;
};

type Cells = TableRow['cells'];
type Time = { secondOfDay: number; offsetMinutes: number | null };

function readDate(text: string, { dateOrder }: TimeOptions): CalendarDate {
  const date = parseDate(splitDateTime(text).dateText, dateOrder);
  if (!date) {
    throw createRowError('importRowDate', text);
  }
  return date;
}

/** The time is in its own cell, or else follows the date. */
function readTime(dateCell = '', timeCell = ''): Time | null {
  const parts = splitDateTime(timeCell || dateCell);
  const timeText = parts.timeText ?? timeCell;
  if (!timeText) {
    return null;
  }
  const secondOfDay = parseTimeOfDay(timeText);
  if (secondOfDay === null) {
    throw createRowError('importRowTime', timeText);
  }
  return { secondOfDay, offsetMinutes: parts.offsetMinutes };
}

function getTimeMs(
  date: CalendarDate,
  { secondOfDay, offsetMinutes }: Time,
  { getUtcOffset }: TimeOptions,
): number {
  const minuteOfDay = Math.floor(secondOfDay / SECONDS_PER_MINUTE);
  const minuteMs = toTimeMs(
    { date, minuteOfDay },
    offsetMinutes === null ? getUtcOffset : () => offsetMinutes,
  );
  return minuteMs + (secondOfDay % SECONDS_PER_MINUTE) * MS_PER_SECOND;
}

function readSpanSeconds(
  cells: Cells,
  start: Time & { date: CalendarDate; timeMs: number },
  options: TimeOptions,
): number | null {
  const end = readTime(cells.endDate, cells.endTime);
  if (!end) {
    return null;
  }
  const endDate = cells.endDate
    ? readDate(cells.endDate, options)
    : addDays(start.date, end.secondOfDay < start.secondOfDay ? 1 : 0);
  return (getTimeMs(endDate, end, options) - start.timeMs) / MS_PER_SECOND;
}

/** The file's own duration counts. Without one, it is the span less the breaks. */
function readWorkedSeconds(
  { duration, breaks: breaksText }: Cells,
  spanSeconds: number | null,
  breaks: BreakOffsets[],
  { hasAdjustedDurations }: TimeOptions,
): number {
  if (duration === undefined) {
    if (spanSeconds === null || (breaksText && breaks.length === 0)) {
      throw createRowError('importRowNoHours');
    }
    const breakMinutes = sumBy(
      breaks,
      item => item.endMinute - item.startMinute,
    );
    return spanSeconds - breakMinutes * SECONDS_PER_MINUTE;
  }
  const seconds = parseDuration(duration);
  if (seconds === null) {
    throw createRowError('importRowDuration', duration);
  }
  const difference = Math.abs(seconds - (spanSeconds ?? seconds));
  const isAdjusted = hasAdjustedDurations || breaksText !== undefined;
  if (difference > DURATION_TOLERANCE_SECONDS && !isAdjusted) {
    throw createRowError('importRowMismatch', duration);
  }
  return seconds;
}

function checkWorkedSeconds(times: ImportedTimes): ImportedTimes {
  if (times.workedSeconds < 0) {
    throw createRowError('importRowEndBeforeStart');
  }
  if (times.workedSeconds > SECONDS_PER_DAY) {
    throw createRowError('importRowTooLong');
  }
  return times;
}

export function readRowTimes(
  cells: Cells,
  options: TimeOptions,
): ImportedTimes {
  if (!cells.startDate) {
    throw createRowError('importRowNoDate');
  }
  const date = readDate(cells.startDate, options);
  const workDate = cells.workDate ? readDate(cells.workDate, options) : null;
  const time = readTime(cells.startDate, cells.startTime);
  // A spreadsheet can append midnight to a plain date.
  const isDateOnly =
    time?.secondOfDay === 0 && !cells.startTime && !cells.endDate;
  if (!time || isDateOnly) {
    return checkWorkedSeconds({
      workDate: workDate ?? date,
      startMs: null,
      workedSeconds: readWorkedSeconds(cells, null, [], options),
      breaks: [],
    });
  }

  const timeMs = getTimeMs(date, time, options);
  const spanSeconds = readSpanSeconds(
    cells,
    { ...time, date, timeMs },
    options,
  );
  const breaks = parseBreaks(cells.breaks ?? '', time.secondOfDay);
  return checkWorkedSeconds({
    workDate:
      workDate ?? toWallClock(timeMs, options.getUtcOffset(timeMs)).date,
    startMs: timeMs,
    workedSeconds: readWorkedSeconds(cells, spanSeconds, breaks, options),
    breaks,
  });
}
