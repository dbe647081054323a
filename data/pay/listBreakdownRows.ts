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

export type BreakdownRow = {
  key: string;
  label: string;
  /** How the amount comes about, such as `8 h × $50`. */
  detail: string;
  tier: PayTier | null;
  amount: Amount;
};

const KIND_ORDER: PayLine['kind'][] = [
  'dayRate',
  ...payLineSchema.shape.kind.options,
];

/** `0.5 h` where two decimals are exact, otherwise `8h 07m`. */
function formatHours(minutes: number, formatter: NumberFormatter): string {
  return minutes % 3 === 0
    ? `${formatHoursInput(formatter, minutes)} h`
    : formatDuration(minutes);
}

function describeLines(
  first: PayLine,
  lines: PayLine[],
  formatter: NumberFormatter,
): string {
  const quantity = sumBy(lines, line => line.quantity);
  if (first.unit === 'minute') {
    const hours = formatHours(quantity, formatter);
    // The lines of several entries are rounded one by one, so their sum can be a cent off the product.
    const isProduct =
      multiplyRate(first.rate, quantity, MINUTES_PER_HOUR) ===
      sumAmounts(lines);
    return isProduct
      ? `${hours} × ${formatter.formatShortRate(first.rate)}`
      : hours;
  }
  if (first.kind === 'mealPenalty') {
    return formatCount(quantity, 'half hour');
  }
  const dayCount = new Set(lines.map(line => line.workDate)).size;
  if (dayCount > 1) {
    return formatCount(dayCount, 'day');
  }
  const minutes = sumBy(lines, line => line.workedMinutes);
  const hours = minutes > 0 ? formatHours(minutes, formatter) : '';
  return quantity === 0 ? `${hours}, paid with another entry` : hours;
}

/** False for flat and non-billable work, which has only hours. */
export function isPaidWork(lines: readonly PayLine[]): boolean {
  return lines.some(line => line.rate > 0 || line.kind === 'dayRate');
}

/** One row per kind of line, and per rate where hours are priced. */
export function listBreakdownRows(
  lines: readonly PayLine[],
  formatter: NumberFormatter,
): BreakdownRow[] {
  const groups = groupBy(
    sortBy(lines, line => KIND_ORDER.indexOf(line.kind)),
    line => `${line.kind}:${line.unit === 'minute' ? line.rate : line.unit}`,
  );
  return [...groups].flatMap(([key, group]) =>
    group.slice(0, 1).map(first => ({
      key,
      label: LINE_LABELS[first.kind],
      detail: describeLines(first, group, formatter),
      tier: getLineTier(first.kind),
      amount: sumAmounts(group),
    })),
  );
}
