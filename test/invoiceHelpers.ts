import { formatQuantity } from '../data/invoices/formatLine';
import { getInvoiceDetail } from '../operations/invoices/getInvoiceDetail';
import { listBillableItems } from '../operations/invoices/listBillableItems';
import { saveInvoiceDraft } from '../operations/invoices/saveInvoiceDraft';
import {
  createInvoiceDraft,
  startInvoiceDraft,
} from '../operations/invoices/startInvoiceDraft';
import { createTestContext } from './createTestContext';
import { buildClient, buildProject } from './factories';
import { testFormatter } from './testFormatter';
import type { TestContext, TestRecords } from './createTestContext';
import type { FakeCoreOptions } from '../dev/fakes/core/createFakeCoreServices';
import type { InvoiceDraft } from '../models/invoiceDraft';
import type { InvoiceContent } from '../models/records/invoiceContent';
import type { Context } from '../operations/context';

/** Holds the default client and project unless `records` replaces them. */
export function createBillingContext(
  records: TestRecords = {},
  options: Partial<FakeCoreOptions> = {},
): Promise<TestContext> {
  return createTestContext(
    { clients: [buildClient()], projects: [buildProject()], ...records },
    options,
  );
}

/** Saves a draft for the default client, with everything unbilled unless `recordIds` is given. */
export function billRecords(
  context: Context,
  fields: Partial<InvoiceDraft> = {},
): string {
  const draft = {
    ...createInvoiceDraft(context, { clientId: 'client' }),
    ...fields,
  };
  const recordIds =
    fields.recordIds ?? listBillableItems(context, draft).map(item => item.id);
  return saveInvoiceDraft(context, { ...draft, recordIds });
}

/** Opens a draft as the builder does, and saves it with `fields` changed. */
export function editDraft(
  context: Context,
  invoiceId: string,
  fields: Partial<InvoiceDraft> = {},
): void {
  const draft = startInvoiceDraft(context, { invoiceId });
  if (!draft) {
    throw new Error(`invoiceId ${invoiceId} does not exist`);
  }
  saveInvoiceDraft(context, { ...draft, ...fields });
}

export function getContent(
  context: Context,
  invoiceId: string,
): InvoiceContent {
  return getInvoiceDetail(context, invoiceId).snapshot.content;
}

/** `Overtime, 1.5×: 2 h × $75.00 = $150.00` */
export function listLineTexts(context: Context, invoiceId: string): string[] {
  const { formatAmount, formatRate } = testFormatter;
  return getContent(context, invoiceId).lines.map(
    line =>
      `${line.description}: ${formatQuantity(testFormatter, line)} × ${formatRate(line.rate)} = ${formatAmount(line.amount)}`,
  );
}

/** Matches the `AppError` with `code` in `toThrow`. */
export function hasErrorCode(code: string): Error {
  return expect.objectContaining({ code });
}
