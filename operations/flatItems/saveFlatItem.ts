import { assertNotBilled } from '../../storage/invoices/billedRecords';
import type { FlatItem } from '../../models/records/flatItem';
import type { Context } from '../context';

/** Creates an item when `id` is absent. */
export function saveFlatItem(
  { database, services }: Context,
  {
    id = services.createId(),
    ...fields
  }: Omit<FlatItem, 'id'> & { id?: string },
): void {
  database.write(transaction => {
    assertNotBilled(transaction, id);
    transaction.save('flatItems', { id, ...fields });
  });
}
