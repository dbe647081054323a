import { assertNotBilled } from '../../storage/invoices/billedRecords';
import type { Context } from '../context';

export function deleteFlatItem(
  { database }: Context,
  flatItemId: string,
): void {
  database.write(transaction => {
    assertNotBilled(transaction, flatItemId);
    transaction.remove('flatItems', flatItemId);
  });
}
