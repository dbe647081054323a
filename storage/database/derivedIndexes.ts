import { INVOICE_INDEXES } from '../invoices/invoiceIndexes';
import { PAY_INDEXES } from '../pay/payIndexes';
import { changedBilledRecordIndex } from '../sync/changedBilledRecordIndex';
import type { DerivedIndex } from './types';

/** In dependency order: the later ones depend on which records are billed. */
export const DERIVED_INDEXES: DerivedIndex[] = [
  ...INVOICE_INDEXES,
  ...PAY_INDEXES,
  changedBilledRecordIndex,
];
