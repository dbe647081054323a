import { createAmountLine } from './createLine';
import { priceMealPenalties } from './meals';
import { priceTime } from './priceTime';
import { priceTurnaround } from './priceTurnaround';
import { getDayRate } from './rates';
import type { WorkDate } from './types';
import type { PayLine } from '../../models/payLine';

function priceKitFee({ terms, entries: [firstEntry] }: WorkDate): PayLine[] {
  return firstEntry && terms.kitFee !== null
    ? [createAmountLine(firstEntry, 'kitFee', terms.kitFee)]
    : [];
}

/** Prices the whole date, as if nothing were billed. */
export function priceWorkDate(day: WorkDate): PayLine[] {
  const timeLines = priceTime(day, {
    entries: day.entries,
    tierCapacities: day.tierCapacities,
    dayRate: day.terms.pricing === 'dayRate' ? getDayRate(day) : null,
  });
  const charges = [
    ...priceTurnaround(day, timeLines),
    ...priceMealPenalties(day),
    ...priceKitFee(day),
  ];
  return [...timeLines, ...charges.filter(line => line.amount > 0)];
}
