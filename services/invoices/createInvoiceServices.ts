import type { InvoiceServices } from '../../models/services/invoiceServices';

export function createInvoiceServices(): InvoiceServices {
  return {};
}
