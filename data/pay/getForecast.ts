import { PAY_TIERS } from '../../models/payLine';
import { sumBy } from '../../utils/arithmetic';
import { MS_PER_MINUTE } from '../../utils/duration';
import { countMinutes, getPaidMinutes } from './getPaidMinutes';
import { isMeal, listStretches } from './meals';
import { splitIntoTiers } from './tiers';
import type { TierMinutes, WorkDate } from './types';
import type { PayTier } from '../../models/payLine';
import type { PayTerms } from '../../models/records/payTerms';
import type { TimeEntry } from '../../models/records/timeEntry';

export type TierChange = { tier: PayTier; timeMs: number };

/** What follows if work goes on from the end of an entry without a break. */
export type PayForecast = {
  tier: PayTier;
  /** In time order. */
  tierChanges: TierChange[];
  /** The date's tiers in order. `capacityMinutes` is `null` on the last one. */
  tierLengths: {
    tier: PayTier;
    workedMinutes: number;
    capacityMinutes: number | null;
  }[];
  /** When the next meal must start; in the past once it is late. */
  mealDeadlineMs: number | null;
};

const UNTIERED_CAPACITIES: TierMinutes = {
  regular: Infinity,
  overtime: 0,
  doubleTime: 0,
};

function getMealDeadlineMs(
  terms: PayTerms,
  entries: TimeEntry[],
  nowMs: number,
): number | null {
  if (!terms.mealPenalty) {
    return null;
  }
  const last = listStretches(entries.map(entry => entry.shift)).at(-1);
  const isContinued = last && !isMeal({ startMs: last.endMs, endMs: nowMs });
  const startMs = isContinued ? last.startMs : nowMs;
  return startMs + terms.mealPenalty.afterMinutes * MS_PER_MINUTE;
}

/** `entry` ends now. Its minutes are unrounded, so that a tier starts on the minute. */
export function getForecast(day: WorkDate, entry: TimeEntry): PayForecast {
  const { shift } = entry;
  const isPriced = entry.isBillable && day.terms.pricing !== 'flat';
  const capacities = isPriced ? day.tierCapacities : UNTIERED_CAPACITIES;
  const earlierEntries = day.entries.filter(
    other => other.id !== entry.id && other.shift.startMs <= shift.startMs,
  );
  const workedMinutes =
    sumBy(earlierEntries, getPaidMinutes) +
    countMinutes(shift) -
    sumBy(shift.breaks, countMinutes);
  const workedByTier = splitIntoTiers(workedMinutes, capacities);
  const tiers = PAY_TIERS.filter(tier => capacities[tier] > 0);

  const tierStarts = tiers.map((tier, index) => {
    const threshold = sumBy(tiers.slice(0, index), lower => capacities[lower]);
    const timeMs = shift.endMs + (threshold - workedMinutes) * MS_PER_MINUTE;
    return { tier, timeMs };
  });
  return {
    tier:
      tierStarts.findLast(it => it.timeMs <= shift.endMs)?.tier ?? 'regular',
    tierChanges: tierStarts.filter(it => it.timeMs > shift.endMs),
    tierLengths: tiers.map(tier => ({
      tier,
      workedMinutes: workedByTier[tier],
      capacityMinutes: capacities[tier] === Infinity ? null : capacities[tier],
    })),
    mealDeadlineMs: isPriced
      ? getMealDeadlineMs(day.terms, [...earlierEntries, entry], shift.endMs)
      : null,
  };
}
