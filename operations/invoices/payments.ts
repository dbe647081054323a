import { getRecord } from '../../storage/records';
import { assertPayable } from './assertions';
import type { Payment } from '../../models/records/payment';
import type { Context } from '../context';

/** Creates a payment when `id` is absent. An overpayment is recorded as it is. */
export function savePayment(
  { database, services }: Context,
  { id, ...fields }: Omit<Payment, 'id'> & { id?: string },
): void {
  if (fields.amount <= 0) {
    throw new RangeError(`amount must be positive; received ${fields.amount}`);
  }
  database.write(transaction => {
    assertPayable(getRecord(transaction, 'invoices', fields.invoiceId));
    transaction.save('payments', { ...fields, id: id ?? services.createId() });
  });
}

export function deletePayment({ database }: Context, paymentId: string): void {
  database.write(transaction => transaction.remove('payments', paymentId));
}

/** Undoes `deletePayment`, unless the invoice has since been voided or deleted. */
export function restorePayment({ database }: Context, payment: Payment): void {
  database.write(transaction => {
    assertPayable(getRecord(transaction, 'invoices', payment.invoiceId));
    transaction.restore('payments', payment.id);
  });
}
