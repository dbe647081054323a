import { sumBy } from '../../utils/arithmetic';
import { MINUTES_PER_HOUR } from '../../utils/duration';
import { scaleAmount, toAmount } from '../money/arithmetic';
import type { ProfitFigures, ProfitSummary } from '../../models/finances';

export function summarizeProfit(
  identity: Pick<ProfitSummary, 'id' | 'name' | 'color'>,
  parts: Partial<ProfitFigures>[],
): ProfitSummary {
  const sumFigure = (name: keyof ProfitFigures) =>
    sumBy(parts, part => part[name] ?? 0);
  const minutes = sumFigure('minutes');
  const profit = toAmount(
    sumFigure('earnings') - sumFigure('expenses') - sumFigure('mileage'),
  );
  return {
    id: identity.id,
    name: identity.name,
    color: identity.color,
    minutes,
    earnings: toAmount(sumFigure('earnings')),
    expenses: toAmount(sumFigure('expenses')),
    mileage: toAmount(sumFigure('mileage')),
    profit,
    hourlyProfit:
      minutes > 0 ? scaleAmount(profit, MINUTES_PER_HOUR, minutes) : null,
  };
}
