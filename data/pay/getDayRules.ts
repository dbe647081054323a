import { getTermsOnDate } from './getTermsOnDate';
import type { DayRules } from './types';
import type { PayTerms } from '../../models/records/payTerms';
import type { WorkDay } from '../../models/records/workDay';
import type { CalendarDate } from '../../models/time';

export const ORDINARY_DAY_PERCENT = 100;

export function getDayRules(
  history: readonly PayTerms[],
  date: CalendarDate,
  workDay?: WorkDay,
): DayRules {
  const terms = getTermsOnDate(history, date);
  if (!workDay) {
    return { terms, dayPercent: ORDINARY_DAY_PERCENT };
  }
  const typePercent =
    workDay.dayType && terms.dayTypePercents?.[workDay.dayType];
  return {
    terms: {
      ...terms,
      turnaround: workDay.isTurnaroundWaived ? null : terms.turnaround,
      mealPenalty: workDay.isMealPenaltyWaived ? null : terms.mealPenalty,
      kitFee: workDay.isKitFeeWaived ? null : terms.kitFee,
    },
    dayPercent: typePercent ?? ORDINARY_DAY_PERCENT,
  };
}
