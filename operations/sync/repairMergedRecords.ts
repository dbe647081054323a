import { listBilledEntryIdsInReview } from '../../storage/sync/invoiceCollisions';
import { repairDoubleBilling, repairInvoiceNumbers } from './repairInvoices';
import { repairMisbilledDates } from './repairMisbilledDates';
import { restoreDeletedParents } from './restoreDeletedParents';
import type { Context } from '../context';

/**
 * Restores the invariants that a merge of two devices' records can break. It
 * depends only on the stored records, so every device makes the same repairs.
 */
export function repairMergedRecords(context: Context): void {
  context.database.write(transaction => {
    restoreDeletedParents(transaction);
    transaction.updateIndexes();
    repairInvoiceNumbers(transaction);
    repairDoubleBilling(transaction);
    // A billed entry is locked, so it could never be confirmed. If its times
    // changed, it is listed as a conflict instead.
    for (const id of listBilledEntryIdsInReview(transaction)) {
      transaction.update('timeEntries', id, { needsReview: false });
    }
    transaction.updateIndexes();
    repairMisbilledDates(context);
  });
}
