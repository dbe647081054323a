import type { TaxRecord } from '../../models/records/taxRecord';
import type { Context } from '../context';

/** Creates a record when `id` is absent. */
export function saveTaxRecord(
  { database, services }: Context,
  {
    id = services.createId(),
    ...fields
  }: Omit<TaxRecord, 'id'> & { id?: string },
): void {
  database.write(transaction =>
    transaction.save('taxRecords', { id, ...fields }),
  );
}

export function deleteTaxRecord(
  { database }: Context,
  taxRecordId: string,
): void {
  database.write(transaction => transaction.remove('taxRecords', taxRecordId));
}
