import { getPaperSize } from '../print/geometry';
import type { Client } from '../../models/records/client';
import type { Invoice, InvoiceSnapshot } from '../../models/records/invoice';
import type { Settings } from '../../models/records/settings';

export type SnapshotSources = {
  settings: Settings;
  /** `null` while the client has not reached this device. */
  client: Pick<Client, 'name' | 'email' | 'address'> | null;
  regionCode: string | null;
};

/** Returns what sending the draft now would freeze. */
export function createInvoiceSnapshot(
  { number, draftContent }: Pick<Invoice, 'number' | 'draftContent'>,
  { settings, client, regionCode }: SnapshotSources,
): InvoiceSnapshot {
  return {
    number,
    content: draftContent,
    currency: settings.currency,
    business: {
      name: settings.businessName,
      email: settings.businessEmail,
      address: settings.businessAddress,
      phone: settings.businessPhone,
      taxId: settings.businessTaxId,
    },
    client: {
      name: client?.name ?? '',
      email: client?.email ?? '',
      address: client?.address ?? '',
    },
    logoMediaId: settings.logoMediaId,
    paymentInstructions: settings.paymentInstructions,
    color: settings.invoiceColor,
    layout: settings.invoiceLayout,
    paperSize: getPaperSize(settings.paperSize, regionCode),
    hasTimeSheet: settings.hasInvoiceTimeSheet,
  };
}
