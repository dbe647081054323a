import { z } from 'zod';
import { amountSchema, rateSchema } from '../money';
import { calendarDateSchema } from '../time';
import { dayTypeSchema } from './workDay';

const minutesSchema = z.int().positive();

/** What a project pays from `effectiveFrom` on. `null` turns a rule off. */
export const payTermsSchema = z.object({
  /** `null` on the project's first terms. */
  effectiveFrom: calendarDateSchema.nullable(),
  pricing: z.enum(['hourly', 'dayRate', 'flat']),
  hourlyRate: rateSchema,
  dayRate: rateSchema,
  dayRateMinutes: minutesSchema,
  dayRateIncludesOvertime: z.boolean(),
  overtimeAfterMinutes: minutesSchema.nullable(),
  doubleTimeAfterMinutes: minutesSchema.nullable(),
  weeklyOvertimeAfterMinutes: minutesSchema.nullable(),
  turnaround: z
    .object({
      minimumMinutes: minutesSchema,
      /** 1.5× is 150. */
      multiplierPercent: z.int().min(100),
      mode: z.enum(['wholeDay', 'shortfall']),
    })
    .nullable(),
  mealPenalty: z
    .object({
      afterMinutes: minutesSchema,
      amounts: z.array(amountSchema).min(1),
    })
    .nullable(),
  kitFee: amountSchema.nullable(),
  dayTypePercents: z.record(dayTypeSchema, z.int().min(0)).nullable(),
});
export type PayTerms = z.infer<typeof payTermsSchema>;
