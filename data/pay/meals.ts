import { sortBy } from '../../utils/collections';
import { MS_PER_MINUTE } from '../../utils/duration';
import { createAmountLine } from './createLine';
import { countMinutes } from './getPaidMinutes';
import type { WorkDate } from './types';
import type { PayLine } from '../../models/payLine';
import type { Interval, Shift } from '../../models/records/timeEntry';

export const MINIMUM_MEAL_MINUTES = 30;
const PENALTY_INTERVAL_MS = 30 * MS_PER_MINUTE;

export function isMeal(interval: Interval): boolean {
  return countMinutes(interval) >= MINIMUM_MEAL_MINUTES;
}

function splitAtMeals(shift: Shift): Interval[] {
  const meals = sortBy(shift.breaks.filter(isMeal), meal => meal.startMs);
  return [shift.startMs, ...meals.map(meal => meal.endMs)].map(
    (startMs, index) => ({
      startMs,
      endMs: meals[index]?.startMs ?? shift.endMs,
    }),
  );
}

/** The stretches of work between meals, with shorter breaks and gaps included. */
export function listStretches(shifts: readonly Shift[]): Interval[] {
  const stretches: Interval[] = [];
  for (const part of sortBy(shifts.flatMap(splitAtMeals), it => it.startMs)) {
    const last = stretches.at(-1);
    if (last && !isMeal({ startMs: last.endMs, endMs: part.startMs })) {
      last.endMs = Math.max(last.endMs, part.endMs);
    } else {
      stretches.push(part);
    }
  }
  return stretches.filter(stretch => stretch.endMs > stretch.startMs);
}

/** One line per penalty, on the entry that was being worked when it fell due. */
export function priceMealPenalties({ terms, entries }: WorkDate): PayLine[] {
  if (!terms.mealPenalty) {
    return [];
  }
  const { afterMinutes, amounts } = terms.mealPenalty;
  return listStretches(entries.map(entry => entry.shift)).flatMap(stretch => {
    const deadlineMs = stretch.startMs + afterMinutes * MS_PER_MINUTE;
    const penaltyCount = Math.ceil(
      (stretch.endMs - deadlineMs) / PENALTY_INTERVAL_MS,
    );
    return Array.from({ length: penaltyCount }).flatMap((_, index) => {
      const dueMs = deadlineMs + index * PENALTY_INTERVAL_MS;
      const entry = entries.find(({ shift }) => shift.endMs > dueMs);
      const amount = amounts[Math.min(index, amounts.length - 1)];
      return entry && amount
        ? [createAmountLine(entry, 'mealPenalty', amount)]
        : [];
    });
  });
}
