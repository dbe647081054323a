import { z } from 'zod';
import { amountSchema } from '../money';
import { calendarDateSchema } from '../time';

export const PAYMENT_METHODS = [
  'bankTransfer',
  'check',
  'cash',
  'other',
] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

export const paymentSchema = z.object({
  id: z.string(),
  invoiceId: z.string(),
  amount: amountSchema,
  date: calendarDateSchema,
  method: z.enum(PAYMENT_METHODS),
});
export type Payment = z.infer<typeof paymentSchema>;
