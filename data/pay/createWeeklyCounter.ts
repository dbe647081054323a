import { sumBy } from '../../utils/arithmetic';
import { getWeekRange } from '../../utils/calendarDate';
import { ORDINARY_DAY_PERCENT } from './getDayRules';
import type { DayRules } from './types';
import type { PayLine } from '../../models/payLine';
import type { CalendarDate } from '../../models/time';

type WeeklyCounter = {
  /** The regular minutes that weekly overtime still leaves to `date`. */
  getRegularLimit: (date: CalendarDate, rules: DayRules) => number;
  /** Counts nothing if one of the rules that priced `lines` exempts `date`. */
  countLines: (
    date: CalendarDate,
    ruleSets: DayRules[],
    lines: readonly PayLine[],
  ) => void;
};

function isCounted({ terms, dayPercent }: DayRules): boolean {
  return terms.pricing === 'hourly' && dayPercent <= ORDINARY_DAY_PERCENT;
}

/** Counts one project's regular minutes toward weekly overtime. Dates must ascend. */
export function createWeeklyCounter(weekStartDay: number): WeeklyCounter {
  let week = { to: '', regularMinutes: 0 };
  const getWeek = (date: CalendarDate): typeof week => {
    if (date > week.to) {
      week = { to: getWeekRange(date, weekStartDay).to, regularMinutes: 0 };
    }
    return week;
  };
  return {
    getRegularLimit: (date, rules) => {
      const threshold = rules.terms.weeklyOvertimeAfterMinutes;
      return threshold !== null && isCounted(rules)
        ? Math.max(threshold - getWeek(date).regularMinutes, 0)
        : Infinity;
    },
    countLines: (date, ruleSets, lines) => {
      if (ruleSets.every(isCounted)) {
        getWeek(date).regularMinutes += sumBy(lines, line =>
          line.kind === 'regular' ? line.workedMinutes : 0,
        );
      }
    },
  };
}
