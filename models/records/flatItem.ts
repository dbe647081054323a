import { z } from 'zod';
import { amountSchema, rateSchema } from '../money';
import { calendarDateSchema } from '../time';

export const flatItemSchema = z.object({
  id: z.string(),
  projectId: z.string(),
  date: calendarDateSchema,
  description: z.string(),
  /** One synced field, because `amount` is the quantity times `unitRate`. */
  price: z.object({
    quantityHundredths: z.int().positive(),
    unitRate: rateSchema,
    amount: amountSchema,
  }),
});
export type FlatItem = z.infer<typeof flatItemSchema>;
