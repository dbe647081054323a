import { scaleHalfUp } from '../../utils/arithmetic';
import { MINUTES_PER_HOUR } from '../../utils/duration';
import { toRate } from '../money/arithmetic';
import { ORDINARY_DAY_PERCENT } from './getDayRules';
import { splitIntoTiers, TIER_PERCENTS } from './tiers';
import type { DayRules } from './types';
import type { Rate } from '../../models/money';
import type { PayTerms } from '../../models/records/payTerms';

/** A day rate that includes overtime assumes 1.5× past 8 hours and 2× past 12. */
const INCLUDED_TIER_CAPACITIES = {
  regular: 480,
  overtime: 240,
  doubleTime: Infinity,
};

/** The straight-time minutes that the day rate pays for, in hundredths. */
function getDayRateDivisor(terms: PayTerms): number {
  if (!terms.dayRateIncludesOvertime) {
    return terms.dayRateMinutes * TIER_PERCENTS.regular;
  }
  const minutes = splitIntoTiers(
    terms.dayRateMinutes,
    INCLUDED_TIER_CAPACITIES,
  );
  return (
    minutes.regular * TIER_PERCENTS.regular +
    minutes.overtime * TIER_PERCENTS.overtime +
    minutes.doubleTime * TIER_PERCENTS.doubleTime
  );
}

/** Returns `percent` of the date's base hourly rate, from unrounded inputs. */
export function getHourlyRate(
  { terms, dayPercent }: DayRules,
  percent: number,
): Rate {
  return toRate(
    terms.pricing === 'dayRate'
      ? scaleHalfUp(
          terms.dayRate,
          MINUTES_PER_HOUR * dayPercent * percent,
          getDayRateDivisor(terms) * 100,
        )
      : scaleHalfUp(terms.hourlyRate, dayPercent * percent, 100 * 100),
  );
}

/** The hourly rate of regular time on an ordinary day. */
export function getBaseRate(terms: PayTerms): Rate {
  return getHourlyRate(
    { terms, dayPercent: ORDINARY_DAY_PERCENT },
    TIER_PERCENTS.regular,
  );
}

export function getDayRate({ terms, dayPercent }: DayRules): Rate {
  return toRate(scaleHalfUp(terms.dayRate, dayPercent, 100));
}
