import { sumAmounts } from '../money/arithmetic';
import type { ProjectPerDiemPrice } from '../../models/invoiceDraft';
import type { Formatter } from '../format/createFormatter';

/** `2 × $86 + 2 × $64.50 = $301.00`, or `$86 a day` while no day is billed. */
export function describePerDiemPrice(
  { formatAmount, formatShortRate }: Formatter,
  price: ProjectPerDiemPrice,
): string {
  if (price.status === 'missingRate') {
    return 'Needs a rate';
  }
  if (price.charges.length === 0) {
    return price.firstDayRate === null
      ? ''
      : `${formatShortRate(price.firstDayRate)} a day`;
  }
  const products = price.charges.map(
    ({ dayCount, rate }) => `${dayCount} × ${formatShortRate(rate)}`,
  );
  return `${products.join(' + ')} = ${formatAmount(sumAmounts(price.charges))}`;
}
