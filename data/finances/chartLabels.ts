import { getYear } from '../../utils/calendarDate';
import { toAmount } from '../money/arithmetic';
import { getMinorUnitDigits } from '../money/currencies';
import type { BucketUnit, EarningsKind, Period } from '../../models/finances';
import type { CalendarDate, DateRange } from '../../models/time';
import type { Formatter } from '../format/createFormatter';

export const EARNINGS_KIND_LABELS: Record<EarningsKind, string> = {
  regular: 'Regular',
  overtime: 'Overtime',
  doubleTime: 'Double time',
  other: 'Extras',
};

const AXIS_STEP_FACTORS = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8, 10];
const MAGNITUDES = [
  { divisor: 1_000_000, suffix: 'M' },
  { divisor: 1000, suffix: 'k' },
];

/** Returns the least round whole number of `unit`s that is at least `minimum`. */
export function findAxisStep(minimum: number, unit: number): number {
  const unitCount = Math.max(minimum / unit, 1);
  const magnitude = 10 ** Math.floor(Math.log10(unitCount));
  const step = AXIS_STEP_FACTORS.map(factor => factor * magnitude).find(
    candidate => candidate >= unitCount && Number.isInteger(candidate),
  );
  return (step ?? unitCount) * unit;
}

/** `$10k`. Intl has no compact notation on iOS. */
export function formatAxisAmount(formatter: Formatter, value: number): string {
  const majorUnit = 10 ** getMinorUnitDigits(formatter.currency);
  const { divisor = 1, suffix = '' } =
    MAGNITUDES.find(magnitude => value >= magnitude.divisor * majorUnit) ?? {};
  const tenths = Math.round((10 * value) / (divisor * majorUnit));
  return formatter
    .formatWholeAmount(toAmount(0))
    .replace(
      formatter.formatNumber(0),
      formatter.formatNumber(tenths, 1) + suffix,
    );
}

/** Names the years too, unless the range lies in the year of `today`. */
export function describeRange(
  formatter: Formatter,
  { from, to }: DateRange,
  today: CalendarDate,
): string {
  if (getYear(from) !== getYear(to)) {
    return `${formatter.formatDate(from, 'full')} – ${formatter.formatDate(to, 'full')}`;
  }
  const text = formatter.formatDateRange({ from, to });
  return getYear(from) === getYear(today) ? text : `${text}, ${getYear(from)}`;
}

export function describePeriod(
  formatter: Formatter,
  period: Period,
  today: CalendarDate,
): string {
  const { kind, from, to } = period;
  switch (kind) {
    case 'month':
      return formatter.formatDate(from, 'monthYear');
    case 'quarter':
      return `${formatter.formatDate(from, 'month')} – ${formatter.formatDate(to, 'month')} ${getYear(from)}`;
    case 'year':
      return String(getYear(from));
    default:
      return describeRange(formatter, period, today);
  }
}

export function getAxisLabel(
  formatter: Formatter,
  date: CalendarDate,
  { unit, bucketCount }: { unit: BucketUnit; bucketCount: number },
): string {
  switch (unit) {
    case 'day':
      return bucketCount <= 7
        ? formatter.formatDate(date, 'weekday')
        : String(Number(date.slice(8)));
    case 'week':
      return formatter.formatDate(date, 'monthDay');
    case 'month':
      return formatter.formatDate(date, 'month');
    case 'year':
      return String(getYear(date));
  }
}

/** Returns `null` when there is nothing to compare with. */
export function describeChange(value: number, previous: number): string | null {
  if (previous <= 0) {
    return null;
  }
  const percent = Math.round((100 * Math.abs(value - previous)) / previous);
  if (percent === 0) {
    return 'Same as';
  }
  return `${percent}% ${value > previous ? 'more' : 'less'} than`;
}
