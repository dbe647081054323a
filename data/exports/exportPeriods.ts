import { addMonths, getMonthRange, getYear } from '../../utils/calendarDate';

import type { CalendarDate, DateRange } from '../../models/time';

export const ALL_DATES: DateRange = { from: '0000-01-01', to: '9999-12-31' };

const MONTHS_PER_QUARTER = 3;

export type ExportPeriod =
  'thisMonth' | 'lastMonth' | 'lastQuarter' | 'thisYear' | 'lastYear' | 'all';

function getYearRange(year: number): DateRange {
  return { from: `${year}-01-01`, to: `${year}-12-31` };
}

function getLastQuarterRange(today: CalendarDate): DateRange {
  const elapsedMonths = (Number(today.slice(5, 7)) - 1) % MONTHS_PER_QUARTER;
  const lastMonth = addMonths(today, -elapsedMonths - 1);
  return {
    from: getMonthRange(addMonths(lastMonth, 1 - MONTHS_PER_QUARTER)).from,
    to: getMonthRange(lastMonth).to,
  };
}

export function getExportRange(
  period: ExportPeriod,
  today: CalendarDate,
): DateRange {
  switch (period) {
    case 'thisMonth':
      return getMonthRange(today);
    case 'lastMonth':
      return getMonthRange(addMonths(today, -1));
    case 'lastQuarter':
      return getLastQuarterRange(today);
    case 'thisYear':
      return getYearRange(getYear(today));
    case 'lastYear':
      return getYearRange(getYear(today) - 1);
    case 'all':
      return ALL_DATES;
  }
}
