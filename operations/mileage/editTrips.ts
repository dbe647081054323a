import { assertNotBilled } from '../../storage/invoices/billedRecords';
import type { TripDraft } from '../../models/records/trip';
import type { Context } from '../context';

/** Creates the trip when `id` is absent. Returns its id. */
export function saveTrip(
  { database, services }: Context,
  { id = services.createId(), ...fields }: TripDraft,
): string {
  database.write(transaction => {
    assertNotBilled(transaction, id);
    transaction.save('trips', { id, ...fields });
  });
  return id;
}

export function deleteTrip({ database }: Context, tripId: string): void {
  database.write(transaction => {
    assertNotBilled(transaction, tripId);
    transaction.remove('trips', tripId);
  });
}
