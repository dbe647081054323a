import { sumBy } from '../../utils/arithmetic';
import { priceWorkDate } from '../pay/priceWorkDate';
import { getTierCapacities, sumTierMinutes } from '../pay/tiers';
import type { PayLine } from '../../models/payLine';
import type { WorkDateFault } from '../../models/sync';
import type { WorkDate } from '../pay/types';

const FULL_DAY_PERCENT = 100;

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

function hasRepeatedCharge(day: WorkDate, shares: WorkDateShare[]): boolean {
  const dueLines = priceWorkDate(day);
  const kinds: PayLine['kind'][] = ['dayRate', 'kitFee', 'mealPenalty'];
  // The whole-day premium is per entry, so it cannot repeat.
  if (day.terms.turnaround?.mode === 'shortfall') {
    kinds.push('turnaround');
  }
  return (
    isJointlyExceeded(
      shares.map(share => share.perDiemPercent),
      FULL_DAY_PERCENT,
    ) ||
    kinds.some(kind =>
      isJointlyExceeded(
        shares.map(({ lines }) => sumKindAmounts(lines, kind)),
        sumKindAmounts(dueLines, kind),
      ),
    )
  );
}

function hasMissedOvertime(day: WorkDate, shares: WorkDateShare[]): boolean {
  const capacities = getTierCapacities(day.terms);
  const minutes = shares.map(({ lines }) =>
    sumTierMinutes(lines.filter(line => line.kind !== 'imported')),
  );
  return (
    isJointlyExceeded(
      minutes.map(({ regular }) => regular),
      capacities.regular,
    ) ||
    isJointlyExceeded(
      minutes.map(({ regular, overtime }) => regular + overtime),
      capacities.regular + capacities.overtime,
    )
  );
}

/**
 * An invoice subtracts what earlier ones billed of a work date. Returns how
 * `shares` are wrong if offline devices priced them without each other.
 */
export function findWorkDateFault(
  day: WorkDate,
  shares: WorkDateShare[],
): WorkDateFault | null {
  if (hasRepeatedCharge(day, shares)) {
    return 'repeatedCharge';
  }
  return hasMissedOvertime(day, shares) ? 'missedOvertime' : null;
}
