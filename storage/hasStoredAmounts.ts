import type { Reader } from './database/types';
import type { Collection } from '../models/collections';

/** Every other record with an amount belongs to one of these. */
const COLLECTIONS_WITH_AMOUNTS: Collection[] = [
  'projects',
  'expenses',
  'trips',
  'invoices',
  'taxRecords',
];

export function hasStoredAmounts({ executeSql }: Reader): boolean {
  return COLLECTIONS_WITH_AMOUNTS.some(
    collection =>
      executeSql(`select 1 from "${collection}" limit 1`, []).rows.length > 0,
  );
}
