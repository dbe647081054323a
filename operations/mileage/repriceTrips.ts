import { findMileageRate } from '../../data/mileage/findMileageRate';
import { priceMileage } from '../../data/mileage/priceMileage';
import { listUnbilledTrips } from '../../storage/mileage/listUnbilledTrips';
import { listMileageRates } from '../../storage/mileage/mileageRates';
import type { Context } from '../context';

/** Prices those of `tripIds` that are still unbilled from the rate table. */
export function repriceTrips({ database }: Context, tripIds: string[]): void {
  const selectedIds = new Set(tripIds);
  database.write(transaction => {
    const rates = listMileageRates(transaction);
    for (const { id, date, mileage } of listUnbilledTrips(transaction)) {
      const rate = findMileageRate(rates, date);
      if (rate && selectedIds.has(id)) {
        transaction.update('trips', id, {
          mileage: priceMileage(mileage.milesTenths, rate.ratePerMile),
        });
      }
    }
  });
}
