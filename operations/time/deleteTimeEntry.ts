import { assertNotBilled } from '../../storage/invoices/billedRecords';
import type { Context } from '../context';

export function deleteTimeEntry({ database }: Context, entryId: string): void {
  database.write(transaction => {
    assertNotBilled(transaction, entryId);
    transaction.remove('timeEntries', entryId);
  });
}
