import { scaleSteps } from '../../utils/steps';
import { INVOICE_INDEXES } from '../invoices/invoiceIndexes';
import { PAY_INDEXES } from '../pay/payIndexes';
import { changedBilledRecordIndex } from '../sync/changedBilledRecordIndex';
import type { ChangeSet, DerivedIndex, Transaction } from './types';
import type { Steps } from '../../utils/steps';

/** In dependency order: the later ones depend on which records are billed. */
export const DERIVED_INDEXES: DerivedIndex[] = [
  ...INVOICE_INDEXES,
  ...PAY_INDEXES,
  changedBilledRecordIndex,
];

export function* updateDerivedIndexes(
  transaction: Transaction,
  changes: ChangeSet,
): Steps {
  for (const [position, index] of DERIVED_INDEXES.entries()) {
    const start = position / DERIVED_INDEXES.length;
    const end = (position + 1) / DERIVED_INDEXES.length;
    const steps = index.update(transaction, changes);
    if (steps) {
      yield* scaleSteps(steps, start, end);
    }
    yield end;
  }
}
