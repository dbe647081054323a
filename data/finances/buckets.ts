import { PAY_TIERS } from '../../models/payLine';
import { sumBy } from '../../utils/arithmetic';
import {
  addDays,
  countDaysBetween,
  getWeekRange,
} from '../../utils/calendarDate';
import { getMonthsRange } from './periods';
import type {
  Bucket,
  BucketUnit,
  EarningsKind,
  WorkTotal,
} from '../../models/finances';
import type { CalendarDate, DateRange } from '../../models/time';

export const EARNINGS_KINDS: EarningsKind[] = [...PAY_TIERS, 'other'];

/** How many characters of a date identify the work that SQL sums for a unit. */
export const DATE_PREFIX_LENGTHS: Record<BucketUnit, number> = {
  day: 10,
  week: 10,
  month: 7,
  year: 4,
};

export function chooseBucketUnit({ from, to }: DateRange): BucketUnit {
  const dayCount = countDaysBetween(from, to) + 1;
  if (dayCount <= 31) {
    return 'day';
  }
  if (dayCount <= 120) {
    return 'week';
  }
  return dayCount <= 731 ? 'month' : 'year';
}

function getUnitEnd(
  unit: BucketUnit,
  date: CalendarDate,
  weekStartDay: number,
): CalendarDate {
  if (unit === 'day') {
    return date;
  }
  return unit === 'week'
    ? getWeekRange(date, weekStartDay).to
    : getMonthsRange(unit, date).to;
}

/** Covers `range` without gaps; the first and last bucket are cut to it. */
export function fillBuckets(
  range: DateRange,
  totals: WorkTotal[],
  weekStartDay: number,
): Bucket[] {
  const unit = chooseBucketUnit(range);
  const buckets: Bucket[] = [];
  for (let { from } = range; from <= range.to;) {
    const unitEnd = getUnitEnd(unit, from, weekStartDay);
    const zeros = { regular: 0, overtime: 0, doubleTime: 0, other: 0 };
    buckets.push({
      from,
      to: unitEnd < range.to ? unitEnd : range.to,
      minutes: { ...zeros },
      amounts: { ...zeros },
    });
    from = addDays(unitEnd, 1);
  }
  for (const { datePrefix, kind, minutes, amount } of totals) {
    const bucket = buckets.find(({ to }) => datePrefix <= to);
    if (bucket) {
      bucket.minutes[kind] += minutes;
      bucket.amounts[kind] += amount;
    }
  }
  return buckets;
}

export function sumKinds(values: Record<EarningsKind, number>): number {
  return sumBy(EARNINGS_KINDS, kind => values[kind]);
}
