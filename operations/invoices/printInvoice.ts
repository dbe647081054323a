import { createFormatter } from '../../data/format/createFormatter';
import { renderInvoiceDocument } from '../../data/invoices/document/renderInvoiceDocument';
import { listMediaIds } from '../../data/merge/listMediaIds';
import { readMediaDataUri } from '../media';
import type { InvoiceDetail } from '../../models/invoiceSummary';
import type { PrintDocument } from '../../models/print';
import type { Context } from '../context';

export type PrintedInvoice = {
  document: PrintDocument;
  /** The logo and receipts that have not reached this device. */
  missingImageCount: number;
};

export async function printInvoice(
  context: Context,
  detail: Pick<InvoiceDetail, 'snapshot' | 'state' | 'payments'>,
): Promise<PrintedInvoice> {
  const mediaIds = new Set(listMediaIds(detail.snapshot));
  const images = new Map<string, string>();
  for (const mediaId of mediaIds) {
    const dataUri = await readMediaDataUri(context, mediaId);
    if (dataUri !== null) {
      images.set(mediaId, dataUri);
    }
  }
  const { locale } = context.services;
  const formatter = createFormatter(locale, detail.snapshot.currency);
  return {
    document: renderInvoiceDocument({ ...detail, formatter, images }),
    missingImageCount: mediaIds.size - images.size,
  };
}
