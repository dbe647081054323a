import { formatDuration } from '../format/text';
import { formatLineDetail, formatQuantity } from './formatLine';
import { formatShiftTimes } from './formatShiftTimes';
import type { BillableItem } from '../../models/invoiceDraft';
import type { Formatter } from '../format/createFormatter';

function joinParts(parts: (string | false)[]): string {
  return parts.filter(Boolean).join(' · ');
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
        formatDuration(item.workedMinutes),
      ]),
      description: joinParts([
        item.hasOverlap && 'Overlaps',
        `${start} – ${end}`,
      ]),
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
