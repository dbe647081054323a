import { sumBy } from '../../utils/arithmetic';
import { sumAmounts } from '../money/arithmetic';
import { isAdjustment } from '../pay/billing';
import { priceWorkDate } from '../pay/priceWorkDate';
import { sumTierMinutes } from '../pay/tiers';
import { FULL_DAY_PERCENT } from '../perDiem/listUnbilledDays';
import type { PayLine } from '../../models/payLine';
import type { WorkDate } from '../pay/types';

/** What one invoice bills of one project's work date. */
export type WorkDateShare = { lines: PayLine[]; perDiemPercent: number };

/** One invoice that exceeds `limit` by itself was priced under other terms. */
function isJointlyExceeded(quantities: number[], limit: number): boolean {
  const positiveQuantities = quantities.filter(quantity => quantity > 0);
  return (
    positiveQuantities.length > 1 &&
    sumBy(positiveQuantities, quantity => quantity) > limit
  );
}

function sumKindAmounts(lines: PayLine[], kind: PayLine['kind']): number {
  return sumBy(lines, line => (line.kind === kind ? line.amount : 0));
}

/**
 * An invoice subtracts what earlier ones billed of a work date. Offline devices
 * price their `shares` without each other, and can both bill one charge.
 */
export function hasRepeatedCharge(
  day: WorkDate,
  shares: WorkDateShare[],
): boolean {
  const dueLines = priceWorkDate(day);
  const kinds: PayLine['kind'][] = ['dayRate', 'kitFee', 'mealPenalty'];
  // Each invoice has a part of a whole-day premium, so one that has lapsed is no repeat.
  if (
    day.terms.turnaround?.mode === 'shortfall' ||
    dueLines.some(line => line.kind === 'turnaround')
  ) {
    kinds.push('turnaround');
  }
  const billedLines = shares
    .flatMap(share => share.lines)
    .filter(line => line.kind !== 'imported');
  // Each line is rounded once, so sums can differ by one minor unit per line.
  const tolerance = billedLines.length;
  // Another device can bill an adjustment's overtime with an entry, under another record id.
  const isAdjustmentRepeated =
    billedLines.some(isAdjustment) &&
    (['overtime', 'doubleTime'] as const).some(tier =>
      isJointlyExceeded(
        shares.map(({ lines }) => sumTierMinutes(lines)[tier]),
        sumTierMinutes(dueLines)[tier],
      ),
    ) &&
    sumAmounts(billedLines) > sumAmounts(dueLines) + tolerance;
  return (
    isAdjustmentRepeated ||
    isJointlyExceeded(
      shares.map(share => share.perDiemPercent),
      FULL_DAY_PERCENT,
    ) ||
    kinds.some(kind =>
      isJointlyExceeded(
        shares.map(({ lines }) => sumKindAmounts(lines, kind)),
        sumKindAmounts(dueLines, kind) + tolerance,
      ),
    )
  );
}
