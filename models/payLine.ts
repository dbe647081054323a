import { z } from 'zod';
import { amountSchema, rateSchema } from './money';
import { calendarDateSchema } from './time';

export const PAY_TIERS = ['regular', 'overtime', 'doubleTime'] as const;
export type PayTier = (typeof PAY_TIERS)[number];

/** One priced part of a time entry. */
export const payLineSchema = z.object({
  entryId: z.string(),
  projectId: z.string(),
  workDate: calendarDateSchema,
  kind: z.enum([
    ...PAY_TIERS,
    'dayRate',
    'turnaround',
    'mealPenalty',
    'kitFee',
    'imported',
  ]),
  /** Worked minutes in the line; 0 on premiums and fees, so that they sum to hours worked. */
  workedMinutes: z.int(),
  /** `quantity` counts minutes at an hourly `rate`, or items at a `rate` each. */
  unit: z.enum(['minute', 'item']),
  quantity: z.int(),
  rate: rateSchema,
  amount: amountSchema,
  /** Set on a line that became due after `entryId` was billed. It can be negative. */
  adjustmentId: z.string().optional(),
});
export type PayLine = z.infer<typeof payLineSchema>;
