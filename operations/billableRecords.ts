import {
  assertNotBilled,
  findBillingInvoice,
} from '../storage/invoices/billedRecords';
import { findRecord } from '../storage/records';
import type { Context } from './context';
import type { RecordOf } from '../models/collections';
import type { BillingInvoice } from '../storage/invoices/billedRecords';

type BillableCollection = 'expenses' | 'flatItems' | 'trips';

/** A record to save, which is new when it has no `id`. */
type Draft<C extends BillableCollection> = Omit<RecordOf<C>, 'id'> & {
  id?: string;
};

type BillableOperations<C extends BillableCollection> = {
  /** `invoice` is the one that locks `record`. */
  find: (
    context: Context,
    id: string,
  ) => { record: RecordOf<C>; invoice: BillingInvoice | null } | null;
  save: (context: Context, draft: Draft<C>) => void;
  remove: (context: Context, id: string) => void;
};

/** `save` and `remove` throw `recordBilled` while an invoice locks the record. */
export function createBillableOperations<C extends BillableCollection>(
  collection: C,
): BillableOperations<C> {
  return {
    find: ({ database }, id) => {
      const record = findRecord(database, collection, id);
      return record && { record, invoice: findBillingInvoice(database, id) };
    },
    save: ({ database, services }, draft) => {
      const id = draft.id ?? services.createId();
      database.write(transaction => {
        assertNotBilled(transaction, id);
        transaction.save(collection, { ...draft, id } as RecordOf<C>);
      });
    },
    remove: ({ database }, id) => {
      database.write(transaction => {
        assertNotBilled(transaction, id);
        transaction.remove(collection, id);
      });
    },
  };
}
