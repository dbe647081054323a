import { addDays } from '../../utils/calendarDate';
import { MINUTES_PER_HOUR } from '../../utils/duration';
import { HUNDREDTHS_PER_UNIT } from './mergeLines';
import type { InvoiceLine } from '../../models/records/invoiceContent';
import type { CalendarDate, DateRange } from '../../models/time';
import type { Formatter } from '../format/createFormatter';

const MAXIMUM_LISTED_RANGE_COUNT = 4;

/** `0:40`, `12:30` */
export function formatClockHours(minutes: number): string {
  const hours = Math.floor(Math.abs(minutes) / MINUTES_PER_HOUR);
  const remainder = String(Math.abs(minutes) % MINUTES_PER_HOUR);
  return `${minutes < 0 ? '−' : ''}${hours}:${remainder.padStart(2, '0')}`;
}

/** `5.5 h`, `0:40`, `4 days`, `100 mi`, `1` */
export function formatQuantity(
  formatter: Formatter,
  { unit, quantity }: Pick<InvoiceLine, 'unit' | 'quantity'>,
): string {
  if (unit === 'hour') {
    const hundredths = (quantity * HUNDREDTHS_PER_UNIT) / MINUTES_PER_HOUR;
    return Number.isInteger(hundredths)
      ? `${formatter.formatNumber(hundredths, 2)} h`
      : formatClockHours(quantity);
  }
  const isOne = quantity === HUNDREDTHS_PER_UNIT;
  const suffix = {
    halfHour: isOne ? ' half hour' : ' half hours',
    day: isOne ? ' day' : ' days',
    mile: ' mi',
    item: '',
  }[unit];
  return formatter.formatNumber(quantity, 2) + suffix;
}

/** `5.5 h × $97.50`. Empty for one item, whose rate is its amount. */
export function formatProduct(formatter: Formatter, line: InvoiceLine): string {
  return line.unit === 'item' && line.quantity === HUNDREDTHS_PER_UNIT
    ? ''
    : `${formatQuantity(formatter, line)} × ${formatter.formatShortRate(line.rate)}`;
}

function listConsecutiveRanges(dates: CalendarDate[]): DateRange[] {
  const ranges: DateRange[] = [];
  for (const date of dates) {
    const lastRange = ranges.at(-1);
    if (lastRange && addDays(lastRange.to, 1) === date) {
      lastRange.to = date;
    } else {
      ranges.push({ from: date, to: date });
    }
  }
  return ranges;
}

/** `Jan 4 – 7, Jan 11`, or `12 days, Jan 4 – Feb 2` when the dates are scattered. */
function formatDates(formatter: Formatter, dates: CalendarDate[]): string {
  const ranges = listConsecutiveRanges(dates);
  const [from, to] = [dates[0], dates.at(-1)];
  if (from && to && ranges.length > MAXIMUM_LISTED_RANGE_COUNT) {
    return `${dates.length} days, ${formatter.formatDateRange({ from, to })}`;
  }
  return ranges.map(formatter.formatDateRange).join(', ');
}

/** `Jan 4 · Studio to canyon location` */
export function formatLineDetail(
  formatter: Formatter,
  { dates, detail }: InvoiceLine,
): string {
  return [formatDates(formatter, dates), detail].filter(Boolean).join(' · ');
}
