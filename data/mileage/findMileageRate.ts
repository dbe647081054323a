import { getYear } from '../../utils/calendarDate';
import type { MileageRate } from '../../models/records/mileageRate';
import type { CalendarDate } from '../../models/time';

export type AppliedRate = MileageRate & {
  /** True when no row of the date's year has started by that date. */
  isFallback: boolean;
};

/** `rates` are in effective order. Returns `null` only when there are none. */
export function findMileageRate(
  rates: MileageRate[],
  date: CalendarDate,
): AppliedRate | null {
  const rate =
    rates.filter(({ effectiveFrom }) => effectiveFrom <= date).at(-1) ??
    rates.find(
      ({ effectiveFrom }) => getYear(effectiveFrom) === getYear(date),
    ) ??
    rates.at(-1);
  if (!rate) {
    return null;
  }
  const isFallback =
    rate.effectiveFrom > date || getYear(rate.effectiveFrom) !== getYear(date);
  return { ...rate, isFallback };
}
