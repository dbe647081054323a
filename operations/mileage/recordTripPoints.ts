import { advanceOdometer, isAccurate } from '../../data/mileage/odometer';
import {
  findRecordingTrip,
  updateRecordingTrip,
} from '../../storage/mileage/recordingTrip';
import { insertTripPoints } from '../../storage/mileage/tripPoints';
import type { GpsPoint } from '../../models/recordingTrip';
import type { Context } from '../context';

/** Commits the points with the distance that they add, so a killed process loses neither. */
export function recordTripPoints(
  { database }: Context,
  points: GpsPoint[],
): void {
  database.write(transaction => {
    const trip = findRecordingTrip(transaction);
    // The system's first delivery can be a position cached before the trip.
    const usablePoints = points.filter(
      point => trip && point.timeMs >= trip.startMs && isAccurate(point),
    );
    if (trip && usablePoints.length > 0) {
      insertTripPoints(transaction, usablePoints);
      updateRecordingTrip(transaction, {
        odometer: usablePoints.reduce(advanceOdometer, trip.odometer),
      });
    }
  });
}
