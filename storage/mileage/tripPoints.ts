import { max, sql } from 'drizzle-orm';
import { tripPoints } from '../tables/expenseTables';
import type { GpsPoint } from '../../models/recordingTrip';
import type { Reader, Transaction } from '../database/types';

const INSERT_SQL =
  'insert into "tripPoints" (timeMs, latitude, longitude, accuracyMeters) values (?, ?, ?, ?)';

export function insertTripPoints(
  { executeSql }: Transaction,
  points: GpsPoint[],
): void {
  for (const { timeMs, latitude, longitude, accuracyMeters } of points) {
    executeSql(INSERT_SQL, [timeMs, latitude, longitude, accuracyMeters]);
  }
}

/** Returns about `sampleSize` evenly spaced points at most, with the first and the last. */
export function sampleTripPoints(
  { orm }: Reader,
  sampleSize: number,
): GpsPoint[] {
  const lastSequence =
    orm
      .select({ value: max(tripPoints.sequence) })
      .from(tripPoints)
      .get()?.value ?? 1;
  const stride = Math.ceil(lastSequence / sampleSize);
  return orm
    .select()
    .from(tripPoints)
    .where(
      sql`(${tripPoints.sequence} - 1) % ${stride} = 0 or ${tripPoints.sequence} = ${lastSequence}`,
    )
    .orderBy(tripPoints.sequence)
    .all();
}
