import { sortBy } from '../../utils/collections';
import { convertAmountToRate, toAmount } from '../money/arithmetic';
import { createLine } from './createLines';
import { HUNDREDTHS_PER_UNIT, mergeLines } from './mergeLines';
import type {
  InvoiceLine,
  PerDiemAdjustment,
  PerDiemDay,
} from '../../models/records/invoiceContent';

function createPerDiemLine(
  day: Omit<PerDiemDay, 'workDate'>,
  dayCount: number,
): InvoiceLine {
  return createLine({
    kind: 'perDiem',
    projectId: day.projectId,
    description:
      day.amount === day.dailyAmount ? 'Per diem' : 'Per diem, part day',
    detail: ['Meals and incidentals', day.placeName].filter(Boolean).join(', '),
    unit: 'day',
    quantity: dayCount * HUNDREDTHS_PER_UNIT,
    rate: convertAmountToRate(day.amount),
    amount: toAmount(day.amount * dayCount),
  });
}

/** Subtracting takes full days first, and of those the latest. */
function listSubtractedDays(
  days: PerDiemDay[],
  { projectId, dayCount }: PerDiemAdjustment,
): PerDiemDay[] {
  const projectDays = days.filter(day => day.projectId === projectId);
  return sortBy(
    projectDays,
    day => `${Number(day.amount === day.dailyAmount)} ${day.workDate}`,
  )
    .reverse()
    .slice(0, Math.max(-dayCount, 0));
}

/** Per diem lines name no dates, since days added by hand have none. */
export function createPerDiemLines(
  days: PerDiemDay[],
  adjustments: PerDiemAdjustment[],
): InvoiceLine[] {
  const paidDays = days.filter(day => day.amount !== 0);
  const subtractedDays = new Set(
    adjustments.flatMap(adjustment => listSubtractedDays(paidDays, adjustment)),
  );
  return mergeLines([
    ...paidDays
      .filter(day => !subtractedDays.has(day))
      .map(day => createPerDiemLine(day, 1)),
    ...adjustments
      .filter(({ dayCount }) => dayCount > 0)
      .map(added =>
        createPerDiemLine(
          { ...added, amount: added.dailyAmount },
          added.dayCount,
        ),
      ),
  ]);
}
