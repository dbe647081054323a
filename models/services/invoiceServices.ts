export type InvoiceServices = object;
