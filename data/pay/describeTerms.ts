import { formatHoursInput } from '../forms/fieldSchemas';
import type { PayTerms } from '../../models/records/payTerms';
import type { NumberFormatter } from '../format/createNumberFormatter';

/** `Overtime after 8 h · double time after 12 h · kit fee $75.00` */
export function describeTerms(
  terms: PayTerms,
  formatter: NumberFormatter,
): string {
  if (terms.pricing === 'flat') {
    return 'Hours are recorded without pay';
  }
  const formatHours = (minutes: number): string =>
    `${formatHoursInput(formatter, minutes)}\u00a0h`;
  const { overtimeAfterMinutes, doubleTimeAfterMinutes, turnaround } = terms;
  const { weeklyOvertimeAfterMinutes, mealPenalty, kitFee } = terms;
  const isDayRate = terms.pricing === 'dayRate';
  return [
    overtimeAfterMinutes === null
      ? 'No daily overtime'
      : `Overtime after ${formatHours(isDayRate ? terms.dayRateMinutes : overtimeAfterMinutes)}`,
    overtimeAfterMinutes !== null &&
      doubleTimeAfterMinutes !== null &&
      `double time after ${formatHours(doubleTimeAfterMinutes)}`,
    weeklyOvertimeAfterMinutes !== null &&
      `weekly overtime after ${formatHours(weeklyOvertimeAfterMinutes)}`,
    isDayRate && terms.dayRateIncludesOvertime && 'rate includes overtime',
    turnaround &&
      `${formatter.formatNumber(turnaround.multiplierPercent, 2)}× ${turnaround.mode === 'shortfall' ? 'on missed rest ' : ''}under ${formatHours(turnaround.minimumMinutes)} of rest`,
    mealPenalty && `meal due after ${formatHours(mealPenalty.afterMinutes)}`,
    kitFee !== null && `kit fee ${formatter.formatAmount(kitFee)}`,
    terms.dayTypePercents && 'day types',
  ]
    .filter(Boolean)
    .join(' · ');
}
