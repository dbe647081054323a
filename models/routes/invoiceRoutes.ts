export type InvoiceRoutes = {
  /** Edits the draft `invoiceId`, or starts one for a project, a client, a void invoice or none. */
  InvoiceBuilder: {
    projectId?: string;
    clientId?: string;
    invoiceId?: string;
    voidInvoiceId?: string;
  };
  InvoicePreview: { invoiceId: string };
  InvoiceDetail: { invoiceId: string };
  InvoiceReminder: { invoiceId: string };
  BusinessProfile: undefined;
  InvoiceBranding: undefined;
  NextInvoiceNumber: undefined;
  InvoiceDefaults: undefined;
};
