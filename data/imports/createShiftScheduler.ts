import { sumBy } from '../../utils/arithmetic';
import { groupBy } from '../../utils/collections';
import {
  MINUTES_PER_DAY,
  MS_PER_MINUTE,
  MS_PER_SECOND,
} from '../../utils/duration';
import { floorToMinute, toTimeMs } from '../../utils/wallClock';
import { findShiftProblem } from '../time/findShiftProblem';

import type { BreakOffsets, ImportedRow } from './types';
import type { Shift } from '../../models/records/timeEntry';
import type { CalendarDate, GetUtcOffset } from '../../models/time';

const DEFAULT_START_MINUTE = 9 * 60;

function createInterval(
  startMs: number,
  workedMinutes: number,
  breaks: BreakOffsets[],
): Pick<Shift, 'startMs' | 'endMs' | 'breaks'> {
  const getTimeMs = (minute: number) => startMs + minute * MS_PER_MINUTE;
  const breakMinutes = sumBy(breaks, item => item.endMinute - item.startMinute);
  return {
    startMs,
    endMs: getTimeMs(workedMinutes + breakMinutes),
    breaks: breaks.map(({ startMinute, endMinute }) => ({
      startMs: getTimeMs(startMinute),
      endMs: getTimeMs(endMinute),
    })),
  };
}

/** The end moves so that the hours are the file's own. Breaks that do not fit are left out. */
function createShift(
  row: ImportedRow,
  startMs: number,
  getUtcOffset: GetUtcOffset,
): Shift {
  const withBreaks = createInterval(startMs, row.workedMinutes, row.breaks);
  const interval = findShiftProblem(withBreaks)
    ? createInterval(startMs, row.workedMinutes, [])
    : withBreaks;
  return {
    ...interval,
    startOffsetMinutes: getUtcOffset(interval.startMs),
    endOffsetMinutes: getUtcOffset(interval.endMs),
    workDate: row.workDate,
  };
}

/** A date starts at 9:00, or early enough for its rows to end by midnight. */
function findDateStarts(
  rows: ImportedRow[],
  getUtcOffset: GetUtcOffset,
): Map<CalendarDate, number> {
  const rowsByDate = groupBy(
    rows.filter(({ startMs }) => startMs === null),
    row => row.workDate,
  );
  return new Map(
    [...rowsByDate].map(([date, dateRows]) => {
      const freeMinutes =
        MINUTES_PER_DAY - sumBy(dateRows, row => row.workedMinutes);
      const minuteOfDay = Math.max(
        Math.min(DEFAULT_START_MINUTE, freeMinutes),
        0,
      );
      return [date, toTimeMs({ date, minuteOfDay }, getUtcOffset)];
    }),
  );
}

/**
 * Returns a function to call with each of `rows`, in start order. Rows with no
 * clock times follow one another, and rounding to whole minutes adds no overlap.
 */
export function createShiftScheduler(
  rows: ImportedRow[],
  getUtcOffset: GetUtcOffset,
): (row: ImportedRow) => Shift {
  const nextStarts = findDateStarts(rows, getUtcOffset);
  let previous = { exactEndMs: -Infinity, endMs: -Infinity };

  return row => {
    if (row.startMs === null) {
      const startMs = nextStarts.get(row.workDate) ?? 0;
      const shift = createShift(row, startMs, getUtcOffset);
      nextStarts.set(row.workDate, shift.endMs);
      return shift;
    }
    const earliestMs =
      row.startMs >= previous.exactEndMs ? previous.endMs : -Infinity;
    const startMs = Math.max(floorToMinute(row.startMs), earliestMs);
    const shift = createShift(row, startMs, getUtcOffset);
    const breakMs = shift.endMs - startMs - row.workedMinutes * MS_PER_MINUTE;
    previous = {
      exactEndMs: row.startMs + row.workedSeconds * MS_PER_SECOND + breakMs,
      endMs: shift.endMs,
    };
    return shift;
  };
}
