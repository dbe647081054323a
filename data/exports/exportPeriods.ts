import { addMonths } from '../../utils/calendarDate';
import { getMonthsRange } from '../finances/periods';

import type { CalendarDate, DateRange } from '../../models/time';

export const ALL_DATES: DateRange = { from: '0000-01-01', to: '9999-12-31' };

/** The length of each period, and how many months ago it is. */
const PERIODS = {
  thisMonth: ['month', 0],
  lastMonth: ['month', 1],
  lastQuarter: ['quarter', 3],
  thisYear: ['year', 0],
  lastYear: ['year', 12],
} as const;

export type ExportPeriod = keyof typeof PERIODS | 'all';

export function getExportRange(
  period: ExportPeriod,
  today: CalendarDate,
): DateRange {
  if (period === 'all') {
    return ALL_DATES;
  }
  const [kind, monthsAgo] = PERIODS[period];
  return getMonthsRange(kind, addMonths(today, -monthsAgo));
}
