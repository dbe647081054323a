import { AppError } from '../../data/errors/AppError';
import { findMileageRate } from '../../data/mileage/findMileageRate';
import { listUnbilledTrips } from '../../storage/mileage/listUnbilledTrips';
import { listMileageRates } from '../../storage/mileage/mileageRates';
import type { MileageRateDraft } from '../../models/records/mileageRate';
import type { Transaction } from '../../storage/database/types';
import type { Context } from '../context';

export type RateTableChange = {
  /** The unbilled trips that use the rate that the table had for their date. */
  outdatedTripIds: string[];
};

function changeRateTable(
  { database }: Context,
  change: (transaction: Transaction) => void,
): RateTableChange {
  return database.write(transaction => {
    const ratesBefore = listMileageRates(transaction);
    change(transaction);
    const ratesAfter = listMileageRates(transaction);
    const outdatedTrips = listUnbilledTrips(transaction).filter(
      ({ date, mileage: { ratePerMile } }) => {
        const before = findMileageRate(ratesBefore, date)?.ratePerMile;
        const after = findMileageRate(ratesAfter, date)?.ratePerMile;
        // A rate typed for one trip was agreed with the client, and stays.
        return (
          ratePerMile === before && after !== undefined && after !== before
        );
      },
    );
    return { outdatedTripIds: outdatedTrips.map(trip => trip.id) };
  });
}

/** Creates the rate when `id` is absent. Changes no trip. */
export function saveMileageRate(
  context: Context,
  { id = context.services.createId(), ...fields }: MileageRateDraft,
): RateTableChange {
  return changeRateTable(context, transaction => {
    const isDateTaken = listMileageRates(transaction).some(
      rate => rate.id !== id && rate.effectiveFrom === fields.effectiveFrom,
    );
    if (isDateTaken) {
      throw new AppError(
        'mileageRateDuplicate',
        `effectiveFrom must be unique; received ${fields.effectiveFrom}`,
      );
    }
    transaction.save('mileageRates', { id, ...fields });
  });
}

export function deleteMileageRate(
  context: Context,
  rateId: string,
): RateTableChange {
  return changeRateTable(context, transaction =>
    transaction.remove('mileageRates', rateId),
  );
}
