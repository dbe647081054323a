import { PAY_TIERS } from '../../models/payLine';
import { sumBy } from '../../utils/arithmetic';
import { sortBy } from '../../utils/collections';
import { sumAmounts, toAmount } from '../money/arithmetic';
import { ADJUSTMENT_ID_PREFIX } from './billing';
import { createAmountLine, createLine } from './createLine';
import { getPaidMinutes } from './getPaidMinutes';
import { priceWorkDate } from './priceWorkDate';
import { getHourlyRate } from './rates';
import {
  CHARGE_KINDS,
  getLineTier,
  sumTierMinutes,
  TIER_PERCENTS,
} from './tiers';
import type { WorkDate } from './types';
import type { Amount } from '../../models/money';
import type { PayLine } from '../../models/payLine';
import type { TimeEntry } from '../../models/records/timeEntry';

type Comparison = {
  day: WorkDate;
  /** The billed entry that carries the adjustment. */
  entry: TimeEntry;
  dueLines: PayLine[];
  pricedLines: PayLine[];
};

function subtractAmounts(
  { dueLines, pricedLines }: Comparison,
  isIncluded: (line: PayLine) => boolean,
): number {
  return (
    sumAmounts(dueLines.filter(isIncluded)) -
    sumAmounts(pricedLines.filter(isIncluded))
  );
}

/** Moves minutes between tiers, with a negative line for the tier that they leave. */
function adjustTime(comparison: Comparison): PayLine[] {
  const { day, entry } = comparison;
  const dueMinutes = sumTierMinutes(comparison.dueLines);
  const pricedMinutes = sumTierMinutes(comparison.pricedLines);
  return PAY_TIERS.flatMap(tier => {
    const minutes = dueMinutes[tier] - pricedMinutes[tier];
    if (tier === 'regular' && day.terms.pricing === 'dayRate') {
      const amount = toAmount(
        subtractAmounts(comparison, line => getLineTier(line.kind) === tier),
      );
      const line = createAmountLine(entry, 'dayRate', amount);
      return minutes === 0 && amount === 0
        ? []
        : { ...line, workedMinutes: minutes };
    }
    return minutes === 0
      ? []
      : createLine(entry, {
          kind: tier,
          workedMinutes: minutes,
          unit: 'minute',
          quantity: minutes,
          rate: getHourlyRate(day, TIER_PERCENTS[tier]),
        });
  });
}

function adjustCharges(comparison: Comparison): PayLine[] {
  return CHARGE_KINDS.flatMap(kind => {
    const amount = subtractAmounts(comparison, line => line.kind === kind);
    return amount === 0
      ? []
      : createAmountLine(comparison.entry, kind, toAmount(amount));
  });
}

/** Offline devices derive the same id, so that billing it on both is detected. */
function getAdjustmentId(entry: TimeEntry, pricedLines: PayLine[]): string {
  const billedIds = new Set(pricedLines.map(line => line.adjustmentId));
  const prefix = `${ADJUSTMENT_ID_PREFIX}${entry.projectId}:${entry.shift.workDate}:`;
  let sequence = 1;
  while (billedIds.has(prefix + sequence)) {
    sequence += 1;
  }
  return prefix + sequence;
}

/**
 * Returns what a billed date is due less `pricedLines`, as lines of `entry` whose
 * sum can be negative. `days` holds the date under each set of rules that priced
 * it. The result nearest zero counts, so that a change of terms alone adjusts nothing.
 */
export function priceAdjustment(
  days: WorkDate[],
  entry: TimeEntry,
  pricedLines: PayLine[],
): PayLine[] {
  const pricedMinutes = sumBy(pricedLines, line => line.workedMinutes);
  const adjustments = days.map(day => {
    // The minutes differ after another device edits a billed entry, which is a sync conflict.
    if (
      day.terms.pricing === 'flat' ||
      sumBy(day.entries, getPaidMinutes) !== pricedMinutes
    ) {
      return [];
    }
    const dueLines = priceWorkDate(day);
    const comparison = { day, entry, dueLines, pricedLines };
    return [...adjustTime(comparison), ...adjustCharges(comparison)];
  });
  const signs = new Set(adjustments.map(it => Math.sign(sumAmounts(it))));
  if (signs.size > 1 || signs.has(0)) {
    return [];
  }
  const [lines = []] = sortBy(adjustments, it => Math.abs(sumAmounts(it)));
  return lines.map(line => ({
    ...line,
    adjustmentId: getAdjustmentId(entry, pricedLines),
  }));
}

/** An adjustment is billed only if it is positive and its amount is not waived. */
export function listDueLines(
  adjustment: PayLine[],
  waivedAmount: Amount | null = null,
): PayLine[] {
  const amount = sumAmounts(adjustment);
  return amount > 0 && amount !== waivedAmount ? adjustment : [];
}

export function listOverbilledKinds(adjustment: PayLine[]): PayLine['kind'][] {
  return sumAmounts(adjustment) < 0
    ? adjustment.filter(line => line.amount < 0).map(line => line.kind)
    : [];
}
