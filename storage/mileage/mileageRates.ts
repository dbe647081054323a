import { isIrsRate } from '../../data/mileage/irsRates';
import { sortBy } from '../../utils/collections';
import { listRecords } from '../records';
import { getSettings } from '../settings';
import type { MileageRate } from '../../models/records/mileageRate';
import type { Reader } from '../database/types';

/** In effective order. Rates seeded before a change of currency are left out. */
export function listMileageRates(reader: Reader): MileageRate[] {
  const isUsd = getSettings(reader).currency === 'USD';
  const rates = listRecords(reader, 'mileageRates').filter(
    rate => isUsd || !isIrsRate(rate),
  );
  // Of two rates on one date, which two devices can create, the user's own is last.
  return sortBy(rates, rate =>
    [rate.effectiveFrom, Number(!isIrsRate(rate)), rate.id].join(),
  );
}
