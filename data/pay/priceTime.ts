import { PAY_TIERS } from '../../models/payLine';
import { toRate } from '../money/arithmetic';
import { createLine } from './createLine';
import { getPaidMinutes } from './getPaidMinutes';
import { getHourlyRate } from './rates';
import { splitIntoTiers, subtractTierMinutes, TIER_PERCENTS } from './tiers';
import type { DayRules, TierMinutes } from './types';
import type { Rate } from '../../models/money';
import type { PayLine, PayTier } from '../../models/payLine';
import type { TimeEntry } from '../../models/records/timeEntry';

type TimeToPrice = {
  /** In start order. */
  entries: TimeEntry[];
  tierCapacities: TierMinutes;
  /** The day rate that the first entry carries; `null` when none is due. */
  dayRate: Rate | null;
};

/** Returns each entry's lines, one per tier. */
export function priceTime(
  rules: DayRules,
  { entries, tierCapacities, dayRate }: TimeToPrice,
): PayLine[] {
  const lines: PayLine[] = [];
  let remaining = tierCapacities;
  entries.forEach((entry, index) => {
    const minutes = splitIntoTiers(getPaidMinutes(entry), remaining);
    remaining = subtractTierMinutes(remaining, minutes);
    const dueDayRate = index === 0 ? dayRate : null;

    const createTierLine = (tier: PayTier): PayLine =>
      tier === 'regular' && rules.terms.pricing === 'dayRate'
        ? createLine(entry, {
            kind: 'dayRate',
            workedMinutes: minutes.regular,
            unit: 'item',
            quantity: dueDayRate === null ? 0 : 1,
            rate: dueDayRate ?? toRate(0),
          })
        : createLine(entry, {
            kind: tier,
            workedMinutes: minutes[tier],
            unit: 'minute',
            quantity: minutes[tier],
            rate: getHourlyRate(rules, TIER_PERCENTS[tier]),
          });

    const tiers = PAY_TIERS.filter(
      tier => minutes[tier] > 0 || (tier === 'regular' && dueDayRate !== null),
    );
    lines.push(...tiers.map(createTierLine));
  });
  return lines;
}
