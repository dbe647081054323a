import { AppError } from '../../data/errors/AppError';
import { findUnusedInvoiceNumber } from '../../storage/invoices/invoiceNumbers';
import { listPayments } from '../../storage/invoices/payments';
import type { ErrorCode } from '../../data/errors/errorTexts';
import type { Invoice } from '../../models/records/invoice';
import type { InvoiceContent } from '../../models/records/invoiceContent';
import type { Reader } from '../../storage/database/types';

export function createInvoiceError(
  code: ErrorCode,
  { id, number }: Invoice,
  problem: string,
): AppError {
  return new AppError(code, `invoice ${id} ${problem}`, {
    invoiceNumber: number,
  });
}

export function assertNotVoid(invoice: Invoice): void {
  if (invoice.isVoid) {
    throw createInvoiceError('invoiceVoid', invoice, 'is void');
  }
}

export function assertDraft(invoice: Invoice): void {
  assertNotVoid(invoice);
  if (invoice.sent) {
    throw createInvoiceError('invoiceNotDraft', invoice, 'is already sent');
  }
}

export function assertPayable(invoice: Invoice): void {
  assertNotVoid(invoice);
  if (!invoice.sent) {
    throw createInvoiceError('invoiceNotSent', invoice, 'is a draft');
  }
}

export function assertNoPayments(reader: Reader, invoice: Invoice): void {
  if (listPayments(reader, invoice.id).length > 0) {
    throw createInvoiceError('invoiceHasPayments', invoice, 'has payments');
  }
}

export function assertSendable({ lines, total }: InvoiceContent): void {
  if (lines.length === 0) {
    throw new AppError('invoiceEmpty', 'content.lines must not be empty');
  }
  if (total < 0) {
    throw new AppError(
      'invoiceTotalNegative',
      `content.total must not be negative; received ${total}`,
    );
  }
}

export function assertNumberUnused(reader: Reader, number: number): void {
  if (findUnusedInvoiceNumber(reader, number) !== number) {
    throw new AppError('invoiceNumberInUse', `number ${number} is in use`, {
      invoiceNumber: number,
    });
  }
}
