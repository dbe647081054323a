import { formatDuration } from '../format/text';
import { LINE_LABELS } from '../pay/labels';
import { formatLineDetail, formatQuantity } from './formatLine';
import { formatShiftTimes } from './formatShiftTimes';
import type { BillableItem } from '../../models/invoiceDraft';
import type { PayLine } from '../../models/payLine';
import type { Formatter } from '../format/createFormatter';

const NO_BREAK_SPACE = '\u00a0';

function joinParts(parts: (string | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** `2h now overtime`, `Short turnaround` */
function describeAdjustmentLine({ kind, unit, quantity }: PayLine): string {
  return unit === 'minute'
    ? `${formatDuration(quantity)} now ${LINE_LABELS[kind].toLowerCase()}`
    : LINE_LABELS[kind];
}

export function describeBillableItem(
  formatter: Formatter,
  item: BillableItem,
): { label: string; description: string } {
  if (item.kind === 'entry') {
    const { start, end } = formatShiftTimes(formatter, item.shift);
    return {
      label: joinParts([
        formatter.formatDate(item.date, 'weekdayMonthDay'),
        formatDuration(item.workedMinutes).replace(' ', NO_BREAK_SPACE),
      ]),
      description: joinParts([
        item.hasOverlap && 'Overlaps',
        `${start} – ${end}`,
      ]),
    };
  }
  if (item.kind === 'adjustment') {
    return {
      label: formatter.formatDate(item.date, 'weekdayMonthDay'),
      description: joinParts(
        item.payLines
          .filter(line => line.amount > 0)
          .map(describeAdjustmentLine),
      ),
    };
  }
  const { line } = item;
  return {
    label:
      item.kind === 'trip' ? formatQuantity(formatter, line) : line.description,
    description: joinParts([
      formatLineDetail(formatter, line),
      line.receiptMediaId !== null && 'with receipt',
    ]),
  };
}
