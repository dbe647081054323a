import { groupBy, sortBy } from '../../utils/collections';
import { getInvoiceContent } from '../invoices/getInvoiceContent';
import { sumAmounts, toAmount } from '../money/arithmetic';

import type { ExportedInvoice, ExportedPayment } from './types';
import type { Client } from '../../models/records/client';
import type { Invoice } from '../../models/records/invoice';
import type { Payment } from '../../models/records/payment';

const MISSING_CLIENT = { name: '', email: '', address: '' };

/** Applies each invoice's payments in date order, up to its total. */
function applyPayments(
  payments: Payment[],
  invoice: ExportedInvoice | undefined,
): ExportedPayment[] {
  let balance = invoice?.isIssued ? Math.max(invoice.content.total, 0) : 0;
  return payments.map(record => {
    const applied = toAmount(Math.min(record.amount, balance));
    balance -= applied;
    return {
      record,
      applied,
      clientName: invoice?.client.name ?? '',
      invoiceNumber: invoice?.number ?? null,
    };
  });
}

/** `payments` are in date order. A payment can arrive before its invoice. */
export function joinPayments(
  invoices: Invoice[],
  payments: Payment[],
  clients: Client[],
): { invoices: ExportedInvoice[]; payments: ExportedPayment[] } {
  const clientsById = new Map(clients.map(client => [client.id, client]));
  const paymentsByInvoice = groupBy(payments, payment => payment.invoiceId);
  const invoicesById = new Map(
    invoices.map((invoice): [string, ExportedInvoice] => {
      const content = getInvoiceContent(invoice);
      return [
        invoice.id,
        {
          invoice,
          content,
          number: invoice.sent?.number ?? invoice.number,
          // The current name, so that a renamed client stays one account.
          client:
            clientsById.get(content.clientId) ??
            invoice.sent?.client ??
            MISSING_CLIENT,
          isIssued: invoice.sent !== null && !invoice.isVoid,
          paid: sumAmounts(paymentsByInvoice.get(invoice.id) ?? []),
        },
      ];
    }),
  );
  return {
    invoices: [...invoicesById.values()],
    payments: sortBy(
      [...paymentsByInvoice].flatMap(([invoiceId, invoicePayments]) =>
        applyPayments(invoicePayments, invoicesById.get(invoiceId)),
      ),
      ({ record }) => record.date,
    ),
  };
}
