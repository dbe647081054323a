import type { Invoice, InvoiceContent } from '../../models/records/invoice';

export function getInvoiceContent(invoice: Invoice): InvoiceContent {
  return invoice.sent?.content ?? invoice.draftContent;
}
