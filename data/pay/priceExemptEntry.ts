import { toRate } from '../money/arithmetic';
import { createAmountLine, createLine } from './createLine';
import { getPaidMinutes } from './getPaidMinutes';
import type { PricedLine } from './types';
import type { TimeEntry } from '../../models/records/timeEntry';

/** The lines of an entry that no pay rule prices: its hours, and an imported amount. */
export function priceExemptEntry(
  entry: TimeEntry,
  isBilled: boolean,
): PricedLine[] {
  if (entry.needsReview) {
    return [];
  }
  const workedMinutes = getPaidMinutes(entry);
  if (entry.imported && entry.isBillable) {
    const line = createAmountLine(entry, 'imported', entry.imported.amount);
    const isUnbilled = !isBilled && entry.imported.status === 'unbilled';
    return [{ ...line, workedMinutes, isUnbilled }];
  }
  const line = createLine(entry, {
    kind: 'regular',
    workedMinutes,
    unit: 'minute',
    quantity: workedMinutes,
    rate: toRate(0),
  });
  return [{ ...line, isUnbilled: false }];
}
