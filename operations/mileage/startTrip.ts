import { AppError } from '../../data/errors/AppError';
import { findMileageRate } from '../../data/mileage/findMileageRate';
import { INITIAL_ODOMETER } from '../../data/mileage/odometer';
import { getDeviceState } from '../../storage/deviceState';
import { listMileageRates } from '../../storage/mileage/mileageRates';
import {
  findRecordingTrip,
  insertRecordingTrip,
  removeRecordingTrip,
} from '../../storage/mileage/recordingTrip';
import { getToday } from '../../utils/wallClock';
import { requestPermission } from '../permissions';
import type { TripDetails } from '../../models/recordingTrip';
import type { Context } from '../context';

async function assertLocationAvailable(context: Context): Promise<void> {
  const status = await requestPermission(context, 'location');
  if (status !== 'granted') {
    throw new AppError(
      'tripLocationDenied',
      `location permission must be granted; received ${status}`,
    );
  }
  if (!(await context.services.tripTracker.isLocationEnabled())) {
    throw new AppError('tripLocationDisabled', 'location services are off');
  }
}

function createRecordingTrip(
  { database, services }: Context,
  details: TripDetails,
): void {
  database.write(transaction => {
    if (findRecordingTrip(transaction)) {
      throw new AppError('tripAlreadyRecording', 'a trip is already recording');
    }
    if (getDeviceState(transaction).isPaused) {
      throw new AppError('tripPaused', 'deviceState.isPaused is true');
    }
    const date = getToday(services.clock);
    const rate = findMileageRate(listMileageRates(transaction), date);
    if (!rate) {
      throw new AppError('mileageRateMissing', 'mileageRates is empty');
    }
    insertRecordingTrip(transaction, {
      ...details,
      id: services.createId(),
      date,
      startMs: services.clock.getTimeMs(),
      ratePerMile: rate.ratePerMile,
      odometer: INITIAL_ODOMETER,
    });
  });
}

/** Leaves no trip behind when location updates cannot start. */
export async function startTrip(
  context: Context,
  details: TripDetails,
): Promise<void> {
  await assertLocationAvailable(context);
  createRecordingTrip(context, details);
  try {
    await context.services.tripTracker.start();
  } catch (error) {
    context.database.write(removeRecordingTrip);
    throw error;
  }
}
