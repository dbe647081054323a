import { getWeekRange } from '../../utils/calendarDate';
import { ORDINARY_DAY_PERCENT } from './getDayRules';
import type { DayRules } from './types';
import type { PayLine } from '../../models/payLine';
import type { CalendarDate } from '../../models/time';

type WeeklyCounter = {
  /** The regular minutes that weekly overtime still leaves to `date`. */
  getRegularLimit: (date: CalendarDate, rules: DayRules) => number;
  /** Replaces the regular minutes counted for `date` with those of `lines`. */
  count: (
    date: CalendarDate,
    rules: DayRules,
    lines: readonly PayLine[],
  ) => void;
};

function isCounted({ terms, dayPercent }: DayRules): boolean {
  return terms.pricing === 'hourly' && dayPercent <= ORDINARY_DAY_PERCENT;
}

/** Counts one project's regular minutes toward weekly overtime. */
export function createWeeklyCounter(weekStartDay: number): WeeklyCounter {
  const minutesByWeek = new Map<CalendarDate, Map<CalendarDate, number>>();
  const getWeekMinutes = (date: CalendarDate): Map<CalendarDate, number> => {
    const { from } = getWeekRange(date, weekStartDay);
    const minutesByDate = minutesByWeek.get(from) ?? new Map();
    minutesByWeek.set(from, minutesByDate);
    return minutesByDate;
  };
  return {
    getRegularLimit: (date, rules) => {
      let limit = rules.terms.weeklyOvertimeAfterMinutes;
      if (limit === null || !isCounted(rules)) {
        return Infinity;
      }
      for (const [otherDate, minutes] of getWeekMinutes(date)) {
        limit -= otherDate === date ? 0 : minutes;
      }
      return Math.max(limit, 0);
    },
    count: (date, rules, lines) => {
      if (isCounted(rules)) {
        const minutes = lines
          .filter(line => line.kind === 'regular')
          .reduce((sum, line) => sum + line.workedMinutes, 0);
        getWeekMinutes(date).set(date, minutes);
      }
    },
  };
}
