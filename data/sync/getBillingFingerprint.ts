import type { RecordOf } from '../../models/collections';

export const BILLABLE_COLLECTIONS = [
  'timeEntries',
  'flatItems',
  'expenses',
  'trips',
] as const;
export type BillableRecord = RecordOf<(typeof BILLABLE_COLLECTIONS)[number]>;

function listBilledValues(record: BillableRecord): unknown[] {
  if ('shift' in record) {
    const { startMs, endMs, breaks, workDate } = record.shift;
    return [
      workDate,
      startMs,
      endMs,
      breaks.flatMap(interval => [interval.startMs, interval.endMs]),
      record.roundingMinutes,
      Number(record.isBillable),
      Number(record.hasPerDiem),
    ];
  }
  if ('price' in record) {
    return [record.date, record.price.amount];
  }
  const amount = 'mileage' in record ? record.mileage.amount : record.amount;
  return [record.date, amount, Number(record.isReimbursable)];
}

/**
 * Returns text that changes when an edit of `record` would change its invoice.
 * Invoices store it, so the format is part of the sync and backup formats.
 */
export function getBillingFingerprint(record: BillableRecord): string {
  return [record.projectId, ...listBilledValues(record)].join('|');
}
