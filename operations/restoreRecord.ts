import type { Context } from './context';
import type { RecordKey } from '../models/collections';

/** Undoes a deletion. */
export function restoreRecord(
  { database }: Context,
  { collection, id }: RecordKey,
): void {
  database.write(transaction => transaction.restore(collection, id));
}
