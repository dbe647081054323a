export type InvoiceRoutes = {
  /** Edits the draft `invoiceId`, or starts one for a project, a client or neither. */
  InvoiceBuilder: { projectId?: string; clientId?: string; invoiceId?: string };
  InvoicePreview: { invoiceId: string };
  InvoiceDetail: { invoiceId: string };
  InvoiceReminder: { invoiceId: string };
  BusinessProfile: undefined;
  InvoiceBranding: undefined;
  NextInvoiceNumber: undefined;
  InvoiceDefaults: undefined;
};
