import { IRS_RATES } from '../../data/mileage/irsRates';
import { getSettings } from '../../storage/settings';
import type { Context } from '../context';

/** Adds each IRS rate once, so that an edited or deleted row stays that way. */
export function seedMileageRates({ database }: Context): void {
  const { isOnboarded, currency } = getSettings(database);
  if (isOnboarded && currency === 'USD') {
    database.write(transaction =>
      IRS_RATES.forEach(rate => transaction.seed('mileageRates', rate)),
    );
  }
}
