import { MS_PER_MINUTE } from '../../utils/duration';
import { createTimeEntry } from '../time/createTimeEntry';
import { NO_BILLING } from './billing';
import { getDayRules } from './getDayRules';
import { MINIMUM_MEAL_MINUTES } from './meals';
import { priceProject } from './priceProject';
import type { PayLine } from '../../models/payLine';
import type { PayTerms } from '../../models/records/payTerms';

/** Prices one day of `paidMinutes` after full rest, with one meal taken on time. */
export function priceSampleDay(
  terms: PayTerms,
  paidMinutes: number,
): PayLine[] {
  const mealStart = Math.min(terms.mealPenalty?.afterMinutes ?? 0, paidMinutes);
  const entry = createTimeEntry({
    id: 'sample',
    projectId: 'sample',
    roundingMinutes: 0,
    source: 'manual',
    shift: {
      startMs: 0,
      endMs: (paidMinutes + MINIMUM_MEAL_MINUTES) * MS_PER_MINUTE,
      startOffsetMinutes: 0,
      endOffsetMinutes: 0,
      workDate: '1970-01-01',
      breaks: [
        {
          startMs: mealStart * MS_PER_MINUTE,
          endMs: (mealStart + MINIMUM_MEAL_MINUTES) * MS_PER_MINUTE,
        },
      ],
    },
  });
  return priceProject({
    entries: [entry],
    getRules: date => getDayRules([terms], date),
    weekStartDay: 1,
    billing: NO_BILLING,
  }).flatMap(day => day.lines);
}
