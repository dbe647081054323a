import { sumBy } from '../../utils/arithmetic';
import { groupBy, sortBy } from '../../utils/collections';
import { toWallClock } from '../../utils/wallClock';
import { formatCount, formatDuration } from '../format/text';
import { countMinutes } from '../pay/getPaidMinutes';
import { DAY_TYPE_LABELS, LINE_LABELS } from '../pay/labels';
import { isMeal, listStretches } from '../pay/meals';
import { isInDeviceZone } from '../time/shiftTimes';
import type { PayLine } from '../../models/payLine';
import type { Shift, TimeEntry } from '../../models/records/timeEntry';
import type { DayType } from '../../models/records/workDay';
import type { CalendarDate, GetUtcOffset } from '../../models/time';
import type { ClockInterval } from '../time/createShift';

export type TimeCardDay = {
  date: CalendarDate;
  callMinuteOfDay: number;
  wrapMinuteOfDay: number;
  meals: ClockInterval[];
  lines: PayLine[];
  /** The day type, premiums, penalties and short breaks, in the user's words. */
  remarks: string[];
};

type TimeCardRecords = {
  entries: TimeEntry[];
  lines: PayLine[];
  getDayType: (date: CalendarDate) => DayType | null;
  getUtcOffset: GetUtcOffset;
};

function listRemarks(
  shifts: Shift[],
  lines: PayLine[],
  dayType: DayType | null,
): string[] {
  const penaltyCount = lines.filter(it => it.kind === 'mealPenalty').length;
  const shortBreakMinutes = sumBy(
    shifts.flatMap(shift => shift.breaks).filter(it => !isMeal(it)),
    countMinutes,
  );
  return [
    dayType !== null && DAY_TYPE_LABELS[dayType],
    lines.some(it => it.kind === 'turnaround') && LINE_LABELS.turnaround,
    penaltyCount > 0 &&
      formatCount(penaltyCount, 'meal penalty', 'meal penalties'),
    shortBreakMinutes > 0 && `${formatDuration(shortBreakMinutes)} break`,
  ].filter(remark => remark !== false);
}

/** The clock time at which `timeMs`, an instant of one of `shifts`, was worked. */
function getMinuteOfDay(
  timeMs: number,
  shifts: Shift[],
  getUtcOffset: GetUtcOffset,
): number {
  const shift = shifts.find(it => it.startMs <= timeMs && timeMs <= it.endMs);
  if (!shift || isInDeviceZone(shift, getUtcOffset)) {
    return toWallClock(timeMs, getUtcOffset(timeMs)).minuteOfDay;
  }
  const offset =
    timeMs === shift.endMs ? shift.endOffsetMinutes : shift.startOffsetMinutes;
  return toWallClock(timeMs, offset).minuteOfDay;
}

/** One day per work date of `entries`, in date order. */
export function listTimeCardDays({
  entries,
  lines,
  getDayType,
  getUtcOffset,
}: TimeCardRecords): TimeCardDay[] {
  const entriesByDate = groupBy(entries, entry => entry.shift.workDate);
  return sortBy(entriesByDate, ([date]) => date).map(([date, dayEntries]) => {
    const shifts = dayEntries.map(entry => entry.shift);
    const toMinute = (timeMs: number): number =>
      getMinuteOfDay(timeMs, shifts, getUtcOffset);
    const callMs = Math.min(...shifts.map(shift => shift.startMs));
    const wrapMs = Math.max(...shifts.map(shift => shift.endMs));
    const stretches = listStretches(shifts);
    const meals = [callMs, ...stretches.map(stretch => stretch.endMs)]
      .map((startMs, index) => ({
        startMs,
        endMs: stretches[index]?.startMs ?? wrapMs,
      }))
      .filter(isMeal);
    const dayLines = lines.filter(line =>
      dayEntries.some(entry => entry.id === line.entryId),
    );
    return {
      date,
      callMinuteOfDay: toMinute(callMs),
      wrapMinuteOfDay: toMinute(wrapMs),
      meals: meals.map(meal => ({
        startMinuteOfDay: toMinute(meal.startMs),
        endMinuteOfDay: toMinute(meal.endMs),
      })),
      lines: dayLines,
      remarks: listRemarks(shifts, dayLines, getDayType(date)),
    };
  });
}
