import { sumBy } from '../../utils/arithmetic';
import { groupBy } from '../../utils/collections';
import { MINUTES_PER_HOUR } from '../../utils/duration';
import { multiplyRate, sumAmounts } from '../money/arithmetic';
import type { Amount } from '../../models/money';
import type { InvoiceLine } from '../../models/records/invoiceContent';

export const HUNDREDTHS_PER_UNIT = 100;

/** Returns the line's quantity × rate. */
export function priceLine({
  unit,
  quantity,
  rate,
}: Pick<InvoiceLine, 'unit' | 'quantity' | 'rate'>): Amount {
  const quantityPerUnit =
    unit === 'hour' ? MINUTES_PER_HOUR : HUNDREDTHS_PER_UNIT;
  return multiplyRate(rate, quantity, quantityPerUnit);
}

/** Returns `null` if rounding would make quantity × rate differ from the summed amount. */
function mergeExactly(lines: InvoiceLine[]): InvoiceLine[] | null {
  const [firstLine] = lines;
  if (!firstLine) {
    return [];
  }
  const merged = {
    ...firstLine,
    recordIds: [...new Set(lines.flatMap(line => line.recordIds))],
    dates: [...new Set(lines.flatMap(line => line.dates))].sort(),
    quantity: sumBy(lines, line => line.quantity),
    amount: sumAmounts(lines),
  };
  return priceLine(merged) === merged.amount ? [merged] : null;
}

function mergeByDate(lines: InvoiceLine[]): InvoiceLine[] {
  return [...groupBy(lines, line => line.dates.join()).values()].flatMap(
    dateLines => mergeExactly(dateLines) ?? dateLines,
  );
}

/**
 * Merges lines that differ only in quantity and dates. Where the merged line
 * would not multiply out, it merges by date, and failing that not at all.
 */
export function mergeLines(lines: InvoiceLine[]): InvoiceLine[] {
  const groups = groupBy(lines, line =>
    JSON.stringify([
      line.projectId,
      line.kind,
      line.description,
      line.detail,
      line.unit,
      line.rate,
    ]),
  );
  return [...groups.values()].flatMap(
    group => mergeExactly(group) ?? mergeByDate(group),
  );
}
