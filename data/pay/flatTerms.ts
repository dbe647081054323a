import { toRate } from '../money/arithmetic';
import type { PayTerms } from '../../models/records/payTerms';

/** Terms with no rate and every rule off: entries record hours and no pay. */
export const FLAT_TERMS: PayTerms = {
  effectiveFrom: null,
  pricing: 'flat',
  hourlyRate: toRate(0),
  dayRate: toRate(0),
  dayRateMinutes: 600,
  dayRateIncludesOvertime: false,
  overtimeAfterMinutes: null,
  doubleTimeAfterMinutes: null,
  weeklyOvertimeAfterMinutes: null,
  turnaround: null,
  mealPenalty: null,
  kitFee: null,
  dayTypePercents: null,
};
