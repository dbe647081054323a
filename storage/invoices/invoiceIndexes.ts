import { eq } from 'drizzle-orm';
import { getInvoiceContent } from '../../data/invoices/getInvoiceContent';
import { billedRecords } from '../tables/invoiceTables';
import type { DerivedIndex } from '../database/types';

const billedRecordIndex: DerivedIndex = {
  tables: [billedRecords],
  update: ({ orm, executeSql }, changes) => {
    for (const { before, after } of changes.list('invoices')) {
      if (before) {
        orm
          .delete(billedRecords)
          .where(eq(billedRecords.invoiceId, before.id))
          .run();
      }
      if (after && !after.isVoid) {
        executeSql(
          'insert into "billedRecords" (recordId, invoiceId) select distinct value, ? from json_each(?)',
          [after.id, JSON.stringify(getInvoiceContent(after).recordIds)],
        );
      }
    }
  },
};

export const INVOICE_INDEXES: DerivedIndex[] = [billedRecordIndex];
