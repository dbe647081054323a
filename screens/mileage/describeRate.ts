import { getYear } from '../../utils/calendarDate';
import type { Formatter } from '../../data/format/createFormatter';
import type { AppliedRate } from '../../data/mileage/findMileageRate';
import type { CalendarDate } from '../../models/time';

/** Says where the rate in a trip's form comes from. */
export function describeRate(
  formatter: Formatter,
  tableRate: AppliedRate | null,
  date: CalendarDate,
  rateText: string,
): string {
  if (!tableRate) {
    return 'Save a rate in Settings to reuse it';
  }
  if (rateText !== formatter.formatRateInput(tableRate.ratePerMile)) {
    return `Your rate table says ${formatter.formatRate(tableRate.ratePerMile)}`;
  }
  const fromText = formatter.formatDate(tableRate.effectiveFrom, 'full');
  const year = getYear(date);
  if (!tableRate.isFallback) {
    return `In effect from ${fromText}`;
  }
  return year === getYear(tableRate.effectiveFrom)
    ? `No rate for this date, so this is the first, from ${fromText}`
    : `No rate for ${year}, so this is the latest, from ${fromText}`;
}
