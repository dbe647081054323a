import { isDeleted } from '../../data/merge/envelopes';
import { findEnvelope } from '../../storage/records';
import { listDeletedParentIds } from '../../storage/sync/listDeletedParentIds';
import type { Transaction } from '../../storage/database/types';

/**
 * The one field whose new clock restores each parent; the others keep theirs, so
 * a concurrent edit still wins. In this order, because a restored invoice or
 * project is a child of its client.
 */
const RESTORING_FIELDS = [
  ['invoices', { isVoid: false }],
  ['projects', { isArchived: true }],
  ['clients', { isArchived: true }],
] as const;

/** Undoes each deletion of a record that has a new child from another device. */
export function restoreDeletedParents(transaction: Transaction): void {
  for (const [collection, fields] of RESTORING_FIELDS) {
    for (const id of listDeletedParentIds(transaction, collection)) {
      const stored = findEnvelope(transaction, collection, id);
      if (stored && isDeleted(stored)) {
        const updatedAt = transaction.createClock();
        transaction.mergeEnvelope(
          { ...stored, fields, updatedAt, fieldUpdatedAt: {} },
          { isQueued: true },
        );
      }
    }
  }
}
