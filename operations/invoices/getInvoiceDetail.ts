import { createInvoiceSnapshot } from '../../data/invoices/createInvoiceSnapshot';
import { getInvoiceContent } from '../../data/invoices/getInvoiceContent';
import { getInvoiceState } from '../../data/invoices/invoiceStatus';
import { sumAmounts } from '../../data/money/arithmetic';
import { findBillingInvoice } from '../../storage/invoices/billedRecords';
import { listPayments } from '../../storage/invoices/payments';
import { findRecord, getRecord } from '../../storage/records';
import { getSettings } from '../../storage/settings';
import { getToday } from '../../utils/wallClock';
import type { InvoiceDetail } from '../../models/invoiceSummary';
import type { Invoice } from '../../models/records/invoice';
import type { Reader } from '../../storage/database/types';
import type { BillingInvoice } from '../../storage/invoices/billedRecords';
import type { Context } from '../context';

function findReplacement(
  reader: Reader,
  invoice: Invoice,
): BillingInvoice | null {
  const invoices = getInvoiceContent(invoice).recordIds.map(recordId =>
    findBillingInvoice(reader, recordId),
  );
  return invoices.includes(null) ? null : (invoices[0] ?? null);
}

function loadDetail(
  { database, services }: Context,
  invoice: Invoice,
): InvoiceDetail {
  const { clientId } = getInvoiceContent(invoice);
  const client = findRecord(database, 'clients', clientId);
  const payments = listPayments(database, invoice.id);
  const snapshot =
    invoice.sent ??
    createInvoiceSnapshot(invoice, {
      settings: getSettings(database),
      client,
      regionCode: services.locale.regionCode,
    });
  const today = getToday(services.clock);
  return {
    invoice,
    snapshot,
    state: getInvoiceState(invoice, sumAmounts(payments), today),
    payments,
    recipientEmail: client?.email || snapshot.client.email,
    replacement: invoice.isVoid ? findReplacement(database, invoice) : null,
  };
}

export function getInvoiceDetail(
  context: Context,
  invoiceId: string,
): InvoiceDetail {
  return loadDetail(
    context,
    getRecord(context.database, 'invoices', invoiceId),
  );
}

export function findInvoiceDetail(
  context: Context,
  invoiceId: string,
): InvoiceDetail | null {
  const invoice = findRecord(context.database, 'invoices', invoiceId);
  return invoice && loadDetail(context, invoice);
}
