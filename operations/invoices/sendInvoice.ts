import { AppError } from '../../data/errors/AppError';
import { createFormatter } from '../../data/format/createFormatter';
import { getInvoiceTitle } from '../../data/invoices/document/renderInvoiceDocument';
import { isAwaitingPayment } from '../../data/invoices/invoiceStatus';
import {
  createInvoiceMail,
  createReminderMail,
} from '../../data/invoices/mailTexts';
import { getRecord } from '../../storage/records';
import { PDF_MIME_TYPE, getPdfUri, writePdf } from '../writePdf';
import {
  assertSendable,
  assertNotVoid,
  createInvoiceError,
} from './assertions';
import { getInvoiceDetail } from './getInvoiceDetail';
import { markInvoiceSent } from './markInvoiceSent';
import { printInvoice } from './printInvoice';
import type { InvoiceDetail } from '../../models/invoiceSummary';
import type { Delivery } from '../../models/records/invoice';
import type { MailOutcome } from '../../models/services/invoiceServices';
import type { Context } from '../context';

export type MailResult =
  { outcome: 'noAccount' } | { outcome: MailOutcome; delivery: Delivery };

async function createDelivery(
  context: Context,
  detail: InvoiceDetail,
): Promise<Delivery> {
  assertSendable(detail.snapshot.content);
  const { document } = await printInvoice(context, detail);
  return {
    snapshot: detail.snapshot,
    pdfUri: await writePdf(context, document),
  };
}

async function composeMail(
  context: Context,
  detail: InvoiceDetail,
  createMail: typeof createInvoiceMail,
): Promise<MailResult> {
  const { mail, locale } = context.services;
  if (!(await mail.isAvailable())) {
    return { outcome: 'noAccount' };
  }
  const delivery = await createDelivery(context, detail);
  const outcome = await mail.compose({
    ...createMail(createFormatter(locale, detail.snapshot.currency), detail),
    attachmentUris: [delivery.pdfUri],
  });
  return { outcome, delivery };
}

/** Opens the mail composer. A draft stays one unless the composer confirms sending. */
export async function emailInvoice(
  context: Context,
  invoiceId: string,
): Promise<MailResult> {
  const detail = getInvoiceDetail(context, invoiceId);
  assertNotVoid(detail.invoice);
  const result = await composeMail(context, detail, createInvoiceMail);
  if (result.outcome === 'sent') {
    await markInvoiceSent(context, { invoiceId, delivery: result.delivery });
  }
  return result;
}

/** The share sheet reports no outcome, so this changes no record. */
export async function shareInvoice(
  context: Context,
  invoiceId: string,
): Promise<Delivery> {
  const detail = getInvoiceDetail(context, invoiceId);
  const delivery = await createDelivery(context, detail);
  await context.services.shareFile(delivery.pdfUri, PDF_MIME_TYPE);
  return delivery;
}

/** Shares the file that the client received, without later payments. */
export async function shareSentPdf(
  context: Context,
  invoiceId: string,
): Promise<void> {
  const { files, shareFile } = context.services;
  const { invoice, snapshot } = getInvoiceDetail(context, invoiceId);
  const mediaUri =
    invoice.pdfMediaId && files.getUri('media', invoice.pdfMediaId);
  if (!mediaUri || files.getSizeBytes(mediaUri) === null) {
    throw new AppError(
      'invoicePdfMissing',
      `pdfMediaId ${invoice.pdfMediaId} has no file`,
    );
  }
  const uri = getPdfUri(context, getInvoiceTitle(snapshot));
  await files.copy(mediaUri, uri);
  await shareFile(uri, PDF_MIME_TYPE);
}

export function markReminderSent(
  { database, services }: Context,
  invoiceId: string,
): void {
  database.write(transaction =>
    transaction.save('invoices', {
      ...getRecord(transaction, 'invoices', invoiceId),
      lastReminderAtMs: services.clock.getTimeMs(),
    }),
  );
}

export async function emailReminder(
  context: Context,
  invoiceId: string,
): Promise<MailResult> {
  const detail = getInvoiceDetail(context, invoiceId);
  const { status } = detail.state;
  if (!isAwaitingPayment(status)) {
    throw createInvoiceError(
      'invoiceNotAwaitingPayment',
      detail.invoice,
      `has status ${status}`,
    );
  }
  const result = await composeMail(context, detail, createReminderMail);
  if (result.outcome === 'sent') {
    markReminderSent(context, invoiceId);
  }
  return result;
}
