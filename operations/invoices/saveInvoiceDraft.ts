import { AppError } from '../../data/errors/AppError';
import { getRecord } from '../../storage/records';
import { getSettings } from '../../storage/settings';
import { assertUnlocked } from '../purchase/assertUnlocked';
import { assertDraft, assertSendable } from './assertions';
import { takeInvoiceNumber } from './invoiceNumbers';
import { priceInvoice } from './priceInvoice';
import type { InvoiceDraft } from '../../models/invoiceDraft';
import type { InvoiceContent } from '../../models/records/invoiceContent';
import type { Context } from '../context';

/** Refuses a draft that would bill less than the user selected. */
function priceWholeDraft(
  context: Context,
  draft: InvoiceDraft,
): InvoiceContent {
  const { content, perDiemPrices } = priceInvoice(context, draft);
  const billedIds = new Set(content.recordIds);
  const unavailableId = draft.recordIds.find(id => !billedIds.has(id));
  if (unavailableId !== undefined) {
    throw new AppError(
      'invoiceRecordUnavailable',
      `recordIds must be billable; received ${unavailableId}`,
    );
  }
  const unpriced = perDiemPrices.find(({ status }) => status === 'missingRate');
  if (unpriced) {
    throw new AppError(
      'invoicePerDiemRateMissing',
      `project ${unpriced.projectId} has no per diem rate and no fallbackAmount`,
      { projectName: unpriced.projectName },
    );
  }
  assertSendable(content);
  return content;
}

/** Creates or updates a draft, which locks its records. Returns the invoice id. */
export function saveInvoiceDraft(
  context: Context,
  draft: InvoiceDraft,
): string {
  return context.database.write(transaction => {
    getRecord(transaction, 'clients', draft.clientId);
    if (draft.invoiceId !== null) {
      assertDraft(getRecord(transaction, 'invoices', draft.invoiceId));
      const draftContent = priceWholeDraft(context, draft);
      transaction.update('invoices', draft.invoiceId, { draftContent });
      return draft.invoiceId;
    }
    assertUnlocked(context);
    const id = context.services.createId();
    transaction.save('invoices', {
      id,
      draftContent: priceWholeDraft(context, draft),
      number: takeInvoiceNumber(transaction),
      sent: null,
      isVoid: false,
      reminderDays: getSettings(transaction).defaultReminderDays,
      pdfMediaId: null,
      lastReminderAtMs: null,
    });
    return id;
  });
}
