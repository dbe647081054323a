export type InvoiceRoutes = {
  InvoiceBuilder: { projectId?: string; clientId?: string; invoiceId?: string };
  InvoiceDetail: { invoiceId: string };
  InvoiceReminder: { invoiceId: string };
  BusinessProfile: undefined;
};
