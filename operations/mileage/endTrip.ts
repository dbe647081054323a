import {
  findRecordingTrip,
  removeRecordingTrip,
} from '../../storage/mileage/recordingTrip';
import { getRecordedRoute } from './getRecordedRoute';
import type { Trip } from '../../models/records/trip';
import type { Context } from '../context';

/** A failure is logged, and the next return to the foreground tries again. */
async function stopTracking({ services }: Context): Promise<void> {
  await services.tripTracker.stop().catch(services.logError);
}

/** Saves the recording trip. Returns `null` when none is recording. */
export async function endTrip(context: Context): Promise<Trip | null> {
  const endedTrip = context.database.write(transaction => {
    const recording = findRecordingTrip(transaction);
    if (!recording) {
      return null;
    }
    const { id, projectId, date, purpose, mileage, gapMilesTenths } = recording;
    const trip: Trip = {
      id,
      projectId,
      date,
      purpose,
      mileage,
      route: getRecordedRoute(context),
      gapMilesTenths,
      isReimbursable: projectId !== null,
    };
    transaction.save('trips', trip);
    removeRecordingTrip(transaction);
    return trip;
  });
  await stopTracking(context);
  return endedTrip;
}

export async function discardTrip(context: Context): Promise<void> {
  context.database.write(removeRecordingTrip);
  await stopTracking(context);
}
