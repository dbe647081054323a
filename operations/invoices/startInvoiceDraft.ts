import { getInvoiceContent } from '../../data/invoices/getInvoiceContent';
import { getTermsDays } from '../../data/invoices/labels';
import { DEFAULT_TERMS_DAYS } from '../../models/records/client';
import { findRecord } from '../../storage/records';
import { getSettings } from '../../storage/settings';
import { getToday } from '../../utils/wallClock';
import { assertDraft } from './assertions';
import { priceInvoice } from './priceInvoice';
import type {
  InvoiceDraft,
  InvoiceQuote,
  InvoiceSelection,
} from '../../models/invoiceDraft';
import type { Invoice } from '../../models/records/invoice';
import type { InvoiceRoutes } from '../../models/routes/invoiceRoutes';
import type { Context } from '../context';

function toDraft(invoice: Invoice): InvoiceDraft {
  const content = getInvoiceContent(invoice);
  return {
    invoiceId: invoice.id,
    clientId: content.clientId,
    projectId: content.projectId,
    recordIds: content.recordIds,
    perDiemAdjustments: content.perDiemAdjustments,
    customLines: content.lines
      .filter(line => line.kind === 'custom')
      .map(({ description, quantity, rate }) => ({
        description,
        quantityHundredths: quantity,
        rate,
      })),
    discountRule: content.discountRule,
    salesTaxThousandths: content.salesTaxThousandths,
    issueDate: content.issueDate,
    termsDays: getTermsDays(content),
    poNumber: content.poNumber,
    notes: content.notes,
  };
}

/** A draft with nothing selected. `clientId` is empty while no client is chosen. */
export function createInvoiceDraft(
  { database, services }: Context,
  origin: { projectId?: string; clientId?: string },
): InvoiceDraft {
  const project = findRecord(database, 'projects', origin.projectId ?? '');
  const clientId = project?.clientId ?? origin.clientId ?? '';
  const client = findRecord(database, 'clients', clientId);
  return {
    invoiceId: null,
    clientId,
    projectId: project?.id ?? null,
    recordIds: [],
    perDiemAdjustments: [],
    customLines: [],
    discountRule: null,
    salesTaxThousandths: getSettings(database).defaultSalesTaxThousandths,
    issueDate: getToday(services.clock),
    termsDays: client?.defaultTermsDays ?? DEFAULT_TERMS_DAYS,
    poNumber: '',
    notes: '',
  };
}

/** Returns what the builder opens with, or `null` when its invoice was deleted. */
export function startInvoiceDraft(
  context: Context,
  { invoiceId, voidInvoiceId, ...origin }: InvoiceRoutes['InvoiceBuilder'],
): InvoiceDraft | null {
  if (voidInvoiceId !== undefined) {
    const invoice = findRecord(context.database, 'invoices', voidInvoiceId);
    const issueDate = getToday(context.services.clock);
    return invoice && { ...toDraft(invoice), invoiceId: null, issueDate };
  }
  if (invoiceId === undefined) {
    return createInvoiceDraft(context, origin);
  }
  const invoice = findRecord(context.database, 'invoices', invoiceId);
  if (!invoice) {
    return null;
  }
  assertDraft(invoice);
  return toDraft(invoice);
}

export function quoteInvoice(
  context: Context,
  selection: InvoiceSelection,
): InvoiceQuote {
  const draft = { ...createInvoiceDraft(context, {}), ...selection };
  const { content, perDiemPrices } = priceInvoice(context, draft);
  return { lines: content.lines, perDiemPrices };
}
