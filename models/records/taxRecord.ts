import { z } from 'zod';
import { amountSchema } from '../money';
import { calendarDateSchema } from '../time';

export const TAX_RECORD_TYPES = [
  'quarterlyPayment',
  'depreciation',
  'form1099',
] as const;

export const taxRecordSchema = z.object({
  id: z.string(),
  type: z.enum(TAX_RECORD_TYPES),
  taxYear: z.int(),
  amount: amountSchema,
  quarter: z.int().min(1).max(4).nullable(),
  paidDate: calendarDateSchema.nullable(),
  /** The payer of a 1099, or the depreciated asset. */
  description: z.string(),
  clientId: z.string().nullable(),
});
export type TaxRecord = z.infer<typeof taxRecordSchema>;
