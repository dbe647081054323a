import { countDaysBetween } from '../../utils/calendarDate';
import { ZERO_AMOUNT, toAmount } from '../money/arithmetic';
import { getInvoiceContent } from './getInvoiceContent';
import type { InvoiceState } from '../../models/invoiceSummary';
import type { Amount } from '../../models/money';
import type { Invoice, InvoiceStatus } from '../../models/records/invoice';
import type { CalendarDate } from '../../models/time';

export type InvoiceFigures = {
  isSent: boolean;
  isVoid: boolean;
  total: Amount;
  paid: Amount;
  dueDate: CalendarDate;
};

function getStatus({
  isSent,
  isVoid,
  total,
  paid,
}: InvoiceFigures): InvoiceStatus {
  if (isVoid) {
    return 'void';
  }
  if (!isSent) {
    return 'draft';
  }
  if (paid >= total) {
    return 'paid';
  }
  return paid > 0 ? 'partial' : 'sent';
}

/** Whether the client owes money on an invoice with this status. */
export function isAwaitingPayment(status: InvoiceStatus): boolean {
  return status === 'sent' || status === 'partial';
}

export function computeInvoiceState(
  figures: InvoiceFigures,
  today: CalendarDate,
): InvoiceState {
  const { total, paid, dueDate, isVoid } = figures;
  const status = getStatus(figures);
  return {
    status,
    paid,
    balance: isVoid ? ZERO_AMOUNT : toAmount(Math.max(total - paid, 0)),
    overpayment: toAmount(Math.max(paid - total, 0)),
    overdueDayCount: isAwaitingPayment(status)
      ? Math.max(countDaysBetween(dueDate, today), 0)
      : 0,
  };
}

/** `paid` is the sum of the invoice's payments. */
export function getInvoiceState(
  invoice: Invoice,
  paid: Amount,
  today: CalendarDate,
): InvoiceState {
  const { total, dueDate } = getInvoiceContent(invoice);
  const isSent = invoice.sent !== null;
  return computeInvoiceState(
    { isSent, isVoid: invoice.isVoid, total, paid, dueDate },
    today,
  );
}
