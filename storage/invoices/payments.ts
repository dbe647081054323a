import { eq } from 'drizzle-orm';
import { payments } from '../tables/invoiceTables';
import type { Payment } from '../../models/records/payment';
import type { Reader } from '../database/types';

export function listPayments({ orm }: Reader, invoiceId: string): Payment[] {
  return orm
    .select({ record: payments.record })
    .from(payments)
    .where(eq(payments.invoiceId, invoiceId))
    .orderBy(payments.date, payments.id)
    .all()
    .map(({ record }) => record);
}
