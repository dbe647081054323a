import { PAY_TIERS } from '../../models/payLine';
import type { TierMinutes } from './types';
import type { PayLine, PayTier } from '../../models/payLine';
import type { PayTerms } from '../../models/records/payTerms';

export const TIER_PERCENTS: Record<PayTier, number> = {
  regular: 100,
  overtime: 150,
  doubleTime: 200,
};

/** The kinds of line that hold no worked minutes. */
export const CHARGE_KINDS = ['turnaround', 'mealPenalty', 'kitFee'] as const;

/** The tier of a line's worked minutes; `null` for a premium or a fee. */
export function getLineTier(kind: PayLine['kind']): PayTier | null {
  switch (kind) {
    case 'dayRate':
    case 'imported':
      return 'regular';
    case 'turnaround':
    case 'mealPenalty':
    case 'kitFee':
      return null;
    default:
      return kind;
  }
}

export function sumTierMinutes(
  lines: readonly Pick<PayLine, 'kind' | 'workedMinutes'>[],
): TierMinutes {
  const minutes = { regular: 0, overtime: 0, doubleTime: 0 };
  for (const { kind, workedMinutes } of lines) {
    const tier = getLineTier(kind);
    if (tier) {
      minutes[tier] += workedMinutes;
    }
  }
  return minutes;
}

/** The paid minutes after which daily overtime starts; `Infinity` when it is off. */
function getOvertimeThreshold(terms: PayTerms): number {
  if (terms.pricing === 'flat' || terms.overtimeAfterMinutes === null) {
    return Infinity;
  }
  return terms.pricing === 'dayRate'
    ? terms.dayRateMinutes
    : terms.overtimeAfterMinutes;
}

/** `regularLimit` is what weekly overtime leaves of the date's regular minutes. */
export function getTierCapacities(
  terms: PayTerms,
  regularLimit = Infinity,
): TierMinutes {
  const overtimeThreshold = getOvertimeThreshold(terms);
  const doubleTimeThreshold = Math.max(
    overtimeThreshold,
    terms.doubleTimeAfterMinutes ?? Infinity,
  );
  const regular = Math.min(overtimeThreshold, regularLimit);
  return {
    regular,
    overtime: regular === Infinity ? 0 : doubleTimeThreshold - regular,
    doubleTime: doubleTimeThreshold === Infinity ? 0 : Infinity,
  };
}

/** Fills the tiers in order with `paidMinutes`. */
export function splitIntoTiers(
  paidMinutes: number,
  capacities: TierMinutes,
): TierMinutes {
  const regular = Math.min(paidMinutes, capacities.regular);
  const overtime = Math.min(paidMinutes - regular, capacities.overtime);
  return { regular, overtime, doubleTime: paidMinutes - regular - overtime };
}

/**
 * Subtracts `used` per tier. Minutes that their own tier cannot hold come out
 * of the higher tiers, then of the lower ones, so that the sum stays exact.
 */
export function subtractTierMinutes(
  available: TierMinutes,
  used: TierMinutes,
): TierMinutes {
  const remaining = { ...available };
  let excessMinutes = 0;
  const takeFromTier = (tier: PayTier): void => {
    const takenMinutes = Math.min(remaining[tier], excessMinutes);
    remaining[tier] -= takenMinutes;
    excessMinutes -= takenMinutes;
  };
  for (const tier of PAY_TIERS) {
    excessMinutes += used[tier];
    takeFromTier(tier);
  }
  takeFromTier('overtime');
  takeFromTier('regular');
  return remaining;
}
