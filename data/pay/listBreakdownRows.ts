import { payLineSchema } from '../../models/payLine';
import { sumBy } from '../../utils/arithmetic';
import { groupBy, sortBy } from '../../utils/collections';
import { MINUTES_PER_HOUR } from '../../utils/duration';
import { formatCount, formatDuration } from '../format/text';
import { formatHoursInput } from '../forms/fieldSchemas';
import { multiplyRate, sumAmounts } from '../money/arithmetic';
import { LINE_LABELS } from './labels';
import { getLineTier } from './tiers';
import type { Amount } from '../../models/money';
import type { PayLine, PayTier } from '../../models/payLine';
import type { NumberFormatter } from '../format/createNumberFormatter';

type BreakdownRow = {
  key: string;
  label: string;
  /** The calculation of `amount`, such as `8 h × $50`. */
  detail: string;
  tier: PayTier | null;
  amount: Amount;
};

const KIND_ORDER: PayLine['kind'][] = [
  'dayRate',
  ...payLineSchema.shape.kind.options,
];

/** The kinds that cost one rate per work date. */
const DAILY_KINDS: PayLine['kind'][] = ['dayRate', 'kitFee'];

function countDates(lines: readonly PayLine[]): number {
  return new Set(lines.map(line => line.workDate)).size;
}

/** `0.5 h` where two decimals are exact, otherwise `8h 07m`. */
function formatHours(minutes: number, formatter: NumberFormatter): string {
  return minutes % 3 === 0
    ? `${formatHoursInput(formatter, minutes)} h`
    : formatDuration(minutes);
}

function describeTime(
  { rate }: PayLine,
  lines: PayLine[],
  formatter: NumberFormatter,
): string {
  const minutes = sumBy(lines, line => line.quantity);
  const hours = formatHours(minutes, formatter);
  // Each entry's line is rounded by itself, so their sum can be a cent off the product.
  return multiplyRate(rate, minutes, MINUTES_PER_HOUR) === sumAmounts(lines)
    ? `${hours} × ${formatter.formatShortRate(rate)}`
    : hours;
}

function describeOneDate(lines: PayLine[], formatter: NumberFormatter): string {
  const minutes = sumBy(lines, line => line.workedMinutes);
  const hours = minutes > 0 ? formatHours(minutes, formatter) : '';
  return lines.every(line => line.quantity === 0)
    ? `${hours}, paid with another entry`
    : hours;
}

function describeLines(
  first: PayLine,
  lines: PayLine[],
  isOneDate: boolean,
  formatter: NumberFormatter,
): string {
  if (first.unit === 'minute') {
    return describeTime(first, lines, formatter);
  }
  if (first.kind === 'mealPenalty') {
    return formatCount(lines.length, 'half hour');
  }
  if (isOneDate) {
    return describeOneDate(lines, formatter);
  }
  const days = formatCount(countDates(lines), 'day');
  return DAILY_KINDS.includes(first.kind) && lines.length === countDates(lines)
    ? `${days} × ${formatter.formatShortRate(first.rate)}`
    : days;
}

/** False for flat and non-billable work, which has only hours. */
export function isPaidWork(lines: readonly PayLine[]): boolean {
  return lines.some(line => line.rate > 0 || line.kind === 'dayRate');
}

/** One row per kind of line, and per rate where the rate is shown. */
export function listBreakdownRows(
  lines: readonly PayLine[],
  formatter: NumberFormatter,
): BreakdownRow[] {
  const isOneDate = countDates(lines) === 1;
  // Over several dates, hours that a day rate covers need no row of their own.
  const shownLines = isOneDate
    ? lines
    : lines.filter(line => line.amount !== 0);
  const getKey = ({ kind, unit, rate }: PayLine): string =>
    unit === 'minute' || (DAILY_KINDS.includes(kind) && !isOneDate)
      ? `${kind}:${rate}`
      : kind;
  const groups = groupBy(
    sortBy(shownLines, line => KIND_ORDER.indexOf(line.kind)),
    getKey,
  );
  return [...groups].flatMap(([key, group]) => {
    const [first] = group;
    // An adjustment can move every minute of a tier to another.
    const isCancelled =
      first?.unit === 'minute' && sumBy(group, line => line.quantity) === 0;
    return first && !isCancelled
      ? {
          key,
          label: LINE_LABELS[first.kind],
          detail: describeLines(first, group, isOneDate, formatter),
          tier: getLineTier(first.kind),
          amount: sumAmounts(group),
        }
      : [];
  });
}
