import { restoreDeletedParents } from './restoreDeletedParents';
import type { Context } from '../context';

/**
 * Restores the invariants that a merge of two devices' records can break. It
 * depends only on the stored records, so every device makes the same repairs.
 */
export function repairMergedRecords({ database }: Context): void {
  database.write(transaction => {
    transaction.updateIndexes();
    restoreDeletedParents(transaction);
  });
}
