import { getInvoiceContent } from '../../data/invoices/getInvoiceContent';
import { assertNotBilled } from '../../storage/invoices/billedRecords';
import { getRecord } from '../../storage/records';
import { assertNoPayments, assertNumberUnused } from './assertions';
import type { Invoice } from '../../models/records/invoice';
import type { Context } from '../context';

/** Releases the invoice's records and keeps its number. */
export function voidInvoice({ database }: Context, invoiceId: string): void {
  database.write(transaction => {
    const invoice = getRecord(transaction, 'invoices', invoiceId);
    assertNoPayments(transaction, invoice);
    transaction.update('invoices', invoiceId, { isVoid: true });
  });
}

/** Releases the invoice's records and its number. */
export function deleteInvoice({ database }: Context, invoiceId: string): void {
  database.write(transaction => {
    const invoice = getRecord(transaction, 'invoices', invoiceId);
    assertNoPayments(transaction, invoice);
    transaction.remove('invoices', invoiceId);
  });
}

/** Undoes `deleteInvoice`, unless another invoice has taken its number or a record. */
export function restoreInvoice({ database }: Context, invoice: Invoice): void {
  database.write(transaction => {
    assertNumberUnused(transaction, invoice.number);
    if (!invoice.isVoid) {
      getInvoiceContent(invoice).recordIds.forEach(recordId =>
        assertNotBilled(transaction, recordId),
      );
    }
    transaction.restore('invoices', invoice.id);
  });
}
