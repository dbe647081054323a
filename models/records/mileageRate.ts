import { z } from 'zod';
import { rateSchema } from '../money';
import { calendarDateSchema } from '../time';

export const mileageRateSchema = z.object({
  id: z.string(),
  effectiveFrom: calendarDateSchema,
  ratePerMile: rateSchema,
});
export type MileageRate = z.infer<typeof mileageRateSchema>;

/** A rate to save, which is new when it has no `id`. */
export type MileageRateDraft = Omit<MileageRate, 'id'> & { id?: string };
