import { addMedia } from '../media';
import { assertSendable, assertNotVoid } from './assertions';
import { getInvoiceDetail } from './getInvoiceDetail';
import type { Delivery } from '../../models/records/invoice';
import type { Context } from '../context';

type Request = { invoiceId: string; delivery?: Delivery };

/** Returns `false`, and changes nothing, if the invoice was already sent. */
export function freezeInvoice(
  context: Context,
  { invoiceId, delivery }: Request,
): boolean {
  return context.database.write(transaction => {
    const detail = getInvoiceDetail(context, invoiceId);
    assertNotVoid(detail.invoice);
    if (detail.invoice.sent) {
      return false;
    }
    const snapshot = delivery?.snapshot ?? detail.snapshot;
    assertSendable(snapshot.content);
    transaction.update('invoices', invoiceId, {
      number: snapshot.number,
      sent: { ...snapshot, sentAtMs: context.services.clock.getTimeMs() },
    });
    return true;
  });
}

export async function markInvoiceSent(
  context: Context,
  { invoiceId, delivery }: Request,
): Promise<void> {
  if (!freezeInvoice(context, { invoiceId, delivery }) || !delivery) {
    return;
  }
  try {
    const pdfMediaId = await addMedia(context, delivery.pdfUri, 'pdf');
    context.database.write(transaction =>
      transaction.update('invoices', invoiceId, { pdfMediaId }),
    );
  } catch (error) {
    // The invoice is sent either way, and its snapshot prints it again.
    context.services.logError(error);
  }
}
