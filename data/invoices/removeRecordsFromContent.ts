import { getBilledRecordId } from '../pay/billing';
import { composeInvoiceContent } from './composeInvoiceContent';
import { HUNDREDTHS_PER_UNIT, priceLine } from './mergeLines';
import type { PayLine } from '../../models/payLine';
import type {
  InvoiceContent,
  InvoiceLine,
  TimeSheetEntry,
} from '../../models/records/invoiceContent';
import type { CalendarDate } from '../../models/time';

const ITEM_KINDS: InvoiceLine['kind'][] = [
  'flatItem',
  'custom',
  'mileage',
  'expense',
];

type IsRemovedDay = (projectId: string | null, date: CalendarDate) => boolean;

function findDescription(lines: InvoiceLine[], payLine: PayLine): string {
  const line = lines.find(
    ({ kind, recordIds }) =>
      kind === payLine.kind && recordIds.includes(getBilledRecordId(payLine)),
  );
  return line?.description ?? '';
}

function hasEntryOnDate(
  entries: TimeSheetEntry[],
  projectId: string | null,
  date: CalendarDate,
): boolean {
  return entries.some(
    entry => entry.projectId === projectId && entry.shift.workDate === date,
  );
}

function hasPerDiem(entry: TimeSheetEntry): boolean {
  return entry.hasPerDiem;
}

function removePerDiemDays(
  line: InvoiceLine,
  isRemovedDay: IsRemovedDay,
): InvoiceLine[] {
  const dates = line.dates.filter(date => !isRemovedDay(line.projectId, date));
  const removedDayCount = line.dates.length - dates.length;
  const quantity = line.quantity - removedDayCount * HUNDREDTHS_PER_UNIT;
  const amount = priceLine({ ...line, quantity });
  return quantity > 0 ? [{ ...line, dates, quantity, amount }] : [];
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
  const isRemovedDay: IsRemovedDay = (projectId, date) =>
    hasEntryOnDate(content.timeSheet.filter(hasPerDiem), projectId, date) &&
    !hasEntryOnDate(timeSheet.filter(hasPerDiem), projectId, date);
  const itemLines = content.lines.filter(
    line =>
      ITEM_KINDS.includes(line.kind) &&
      !line.recordIds.some(id => removedIds.has(id)),
  );
  const perDiemLines = content.lines
    .filter(line => line.kind === 'perDiem')
    .flatMap(line => removePerDiemDays(line, isRemovedDay));

  return {
    ...composeInvoiceContent({
      ...content,
      timeSheet,
      payLines: content.payLines.filter(
        line => !removedIds.has(getBilledRecordId(line)),
      ),
      payRules: content.payRules.map(rules => ({
        ...rules,
        workDates: rules.workDates.filter(date =>
          hasEntryOnDate(timeSheet, rules.projectId, date),
        ),
      })),
      perDiemDays: content.perDiemDays.filter(
        day => !isRemovedDay(day.projectId, day.workDate),
      ),
      itemLines: [...itemLines, ...perDiemLines],
      describePayLine: payLine => findDescription(content.lines, payLine),
    }),
    recordIds: content.recordIds.filter(id => !removedIds.has(id)),
    recordFingerprints: Object.fromEntries(
      Object.entries(content.recordFingerprints).filter(
        ([id]) => !removedIds.has(id),
      ),
    ),
  };
}
