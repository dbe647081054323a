import { sumBy } from '../../utils/arithmetic';
import { scaleAmount, sumAmounts } from '../money/arithmetic';
import { createAmountLine, createLine } from './createLine';
import { getPaidMinutes } from './getPaidMinutes';
import { getHourlyRate } from './rates';
import type { WorkDate } from './types';
import type { PayLine } from '../../models/payLine';

/** The rest that is missing before the date's first start; 0 when the rule is off. */
export function getMissedRestMinutes({
  terms,
  restMinutes,
}: Pick<WorkDate, 'terms' | 'restMinutes'>): number {
  return terms.turnaround && restMinutes !== null
    ? Math.max(terms.turnaround.minimumMinutes - restMinutes, 0)
    : 0;
}

export function priceTurnaround(
  day: WorkDate,
  timeLines: PayLine[],
): PayLine[] {
  const { turnaround } = day.terms;
  const [firstEntry] = day.entries;
  const missedMinutes = getMissedRestMinutes(day);
  if (!turnaround || !firstEntry || missedMinutes === 0) {
    return [];
  }
  const premiumPercent = turnaround.multiplierPercent - 100;
  if (turnaround.mode === 'shortfall') {
    return [
      createLine(firstEntry, {
        kind: 'turnaround',
        workedMinutes: 0,
        unit: 'minute',
        quantity: Math.min(missedMinutes, sumBy(day.entries, getPaidMinutes)),
        rate: getHourlyRate(day, premiumPercent),
      }),
    ];
  }
  return day.entries.map(entry => {
    const pay = sumAmounts(timeLines.filter(line => line.entryId === entry.id));
    const premium = scaleAmount(pay, premiumPercent, 100);
    return createAmountLine(entry, 'turnaround', premium);
  });
}
