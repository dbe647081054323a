import { getGapMeters, getOdometerMeters } from '../../data/mileage/odometer';
import { priceMileage, toMilesTenths } from '../../data/mileage/priceMileage';
import { recordingTrips, tripPoints } from '../tables/expenseTables';
import type { LiveTrip, RecordingTrip } from '../../models/recordingTrip';
import type { Reader, Transaction } from '../database/types';

/** Returns the trip that this device is recording, with its distance so far. */
export function findRecordingTrip({ orm }: Reader): LiveTrip | null {
  const trip = orm.select().from(recordingTrips).get();
  if (!trip) {
    return null;
  }
  const milesTenths = toMilesTenths(getOdometerMeters(trip.odometer));
  return {
    ...trip,
    mileage: priceMileage(milesTenths, trip.ratePerMile),
    gapMilesTenths: toMilesTenths(getGapMeters(trip.odometer)),
  };
}

export function insertRecordingTrip(
  { orm }: Transaction,
  trip: RecordingTrip,
): void {
  orm.insert(recordingTrips).values(trip).run();
}

export function updateRecordingTrip(
  { orm }: Transaction,
  fields: Partial<RecordingTrip>,
): void {
  orm.update(recordingTrips).set(fields).run();
}

export function removeRecordingTrip({ orm }: Transaction): void {
  orm.delete(recordingTrips).run();
  orm.delete(tripPoints).run();
}
