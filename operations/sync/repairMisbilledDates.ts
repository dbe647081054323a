import { isSameValue } from '../../data/merge/envelopes';
import { getRecord } from '../../storage/records';
import { listMisbilledDates } from '../../storage/sync/misbilledDates';
import { priceInvoice } from '../invoices/priceInvoice';
import { startInvoiceDraft } from '../invoices/startInvoiceDraft';
import { listYieldingDrafts } from './repairInvoices';
import type { InvoiceContent } from '../../models/records/invoiceContent';
import type { Context } from '../context';

/** Returns `null` if repricing would also change or drop one of the draft's records. */
function repriceDraft(
  context: Context,
  invoiceId: string,
): InvoiceContent | null {
  const draft = startInvoiceDraft(context, { invoiceId });
  if (!draft) {
    return null;
  }
  const { draftContent } = getRecord(context.database, 'invoices', invoiceId);
  const { content, perDiemPrices } = priceInvoice(context, draft);
  const isComplete =
    isSameValue(content.recordFingerprints, draftContent.recordFingerprints) &&
    perDiemPrices.every(({ status }) => status === 'priced');
  return isComplete ? content : null;
}

/** Reprices drafts to the remainder of their dates. What stays wrong is a conflict. */
export function repairMisbilledDates(context: Context): void {
  context.database.write(transaction => {
    const drafts = listMisbilledDates(transaction).flatMap(({ invoices }) =>
      listYieldingDrafts(
        invoices.map(invoice => ({
          ...invoice,
          isSent: invoice.sent !== null,
        })),
      ),
    );
    for (const id of new Set(drafts.map(draft => draft.id))) {
      const draftContent = repriceDraft(context, id);
      if (draftContent) {
        transaction.update('invoices', id, { draftContent });
        transaction.updateIndexes();
      }
    }
  });
}
