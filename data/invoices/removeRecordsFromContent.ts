import { composeInvoiceContent } from './composeInvoiceContent';
import type { PayLine } from '../../models/payLine';
import type {
  InvoiceContent,
  InvoiceLine,
} from '../../models/records/invoiceContent';

const ITEM_KINDS: InvoiceLine['kind'][] = [
  'flatItem',
  'custom',
  'mileage',
  'expense',
];

function findDescription(lines: InvoiceLine[], payLine: PayLine): string {
  const line = lines.find(
    ({ kind, recordIds }) =>
      kind === payLine.kind && recordIds.includes(payLine.entryId),
  );
  return line?.description ?? '';
}

/**
 * Returns a draft's content without `recordIds`. It reads nothing but
 * `content`, so that every device reaches the same result.
 */
export function removeRecordsFromContent(
  content: InvoiceContent,
  recordIds: readonly string[],
): InvoiceContent {
  const removedIds = new Set(recordIds);
  const timeSheet = content.timeSheet.filter(({ id }) => !removedIds.has(id));
  return composeInvoiceContent({
    ...content,
    timeSheet,
    payLines: content.payLines.filter(line => !removedIds.has(line.entryId)),
    perDiemDays: content.perDiemDays.filter(day =>
      timeSheet.some(
        ({ projectId, shift, hasPerDiem }) =>
          hasPerDiem &&
          projectId === day.projectId &&
          shift.workDate === day.workDate,
      ),
    ),
    itemLines: content.lines.filter(
      line =>
        ITEM_KINDS.includes(line.kind) &&
        !line.recordIds.some(id => removedIds.has(id)),
    ),
    describePayLine: payLine => findDescription(content.lines, payLine),
  });
}
