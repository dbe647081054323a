import { INVOICE_INDEXES } from '../invoices/invoiceIndexes';
import { PAY_INDEXES } from '../pay/payIndexes';
import type { DerivedIndex } from './types';

/** In dependency order: pay lines depend on which entries are billed. */
export const DERIVED_INDEXES: DerivedIndex[] = [
  ...INVOICE_INDEXES,
  ...PAY_INDEXES,
];
