import { getRecord } from '../../storage/records';
import { findReplacementNumber } from './repairInvoices';
import type { Context } from '../context';

export function dismissConflict(
  { database, services }: Context,
  conflictId: string,
): void {
  const dismissedAtMs = services.clock.getTimeMs();
  database.write(transaction =>
    transaction.save('dismissedConflicts', { id: conflictId, dismissedAtMs }),
  );
}

/** Undoes `dismissConflict`. */
export function restoreConflict(
  { database }: Context,
  conflictId: string,
): void {
  database.write(transaction =>
    transaction.remove('dismissedConflicts', conflictId),
  );
}

/** Gives an invoice the next unused number, and returns it. Its PDF has the old number and is removed. */
export function renumberInvoice(
  { database }: Context,
  invoiceId: string,
): number {
  return database.write(transaction => {
    const { sent } = getRecord(transaction, 'invoices', invoiceId);
    const number = findReplacementNumber(transaction);
    transaction.update('invoices', invoiceId, {
      number,
      sent: sent && { ...sent, number },
      pdfMediaId: null,
    });
    return number;
  });
}
