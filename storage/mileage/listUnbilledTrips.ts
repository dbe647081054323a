import { sql } from 'drizzle-orm';
import { isNotBilled } from '../invoices/billedRecords';
import { trips } from '../tables/expenseTables';
import type { Trip } from '../../models/records/trip';
import type { Reader } from '../database/types';

export type TripPrice = Pick<Trip, 'id' | 'date' | 'mileage'>;

/** Leaves out the routes, which are most of a trip's size. */
export function listUnbilledTrips(reader: Reader): TripPrice[] {
  return reader.orm
    .select({
      id: trips.id,
      date: trips.date,
      mileage: sql`${trips.record} -> '$.mileage'`.mapWith(
        json => JSON.parse(json) as Trip['mileage'],
      ),
    })
    .from(trips)
    .where(isNotBilled(reader, trips.id))
    .all();
}
