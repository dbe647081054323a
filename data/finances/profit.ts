import { sumBy } from '../../utils/arithmetic';
import { MINUTES_PER_HOUR } from '../../utils/duration';
import { scaleAmount, toAmount } from '../money/arithmetic';
import type { ProfitFigures, ProfitSummary } from '../../models/finances';

export function summarizeProfit(
  identity: Pick<ProfitSummary, 'id' | 'name' | 'color'>,
  parts: Partial<ProfitFigures>[],
): ProfitSummary {
  const sum = (name: keyof ProfitFigures) =>
    sumBy(parts, part => part[name] ?? 0);
  const minutes = sum('minutes');
  const profit = toAmount(sum('earnings') - sum('expenses') - sum('mileage'));
  return {
    id: identity.id,
    name: identity.name,
    color: identity.color,
    minutes,
    earnings: toAmount(sum('earnings')),
    expenses: toAmount(sum('expenses')),
    mileage: toAmount(sum('mileage')),
    profit,
    hourlyProfit:
      minutes > 0 ? scaleAmount(profit, MINUTES_PER_HOUR, minutes) : null,
  };
}
