import { z } from 'zod';
import { amountSchema } from '../money';
import { calendarDateSchema } from '../time';

export const paymentSchema = z.object({
  id: z.string(),
  invoiceId: z.string(),
  amount: amountSchema,
  date: calendarDateSchema,
  method: z.enum(['bankTransfer', 'check', 'cash', 'other']),
});
export type Payment = z.infer<typeof paymentSchema>;
