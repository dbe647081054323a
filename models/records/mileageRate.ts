import { z } from 'zod';
import { rateSchema } from '../money';
import { calendarDateSchema } from '../time';

export const mileageRateSchema = z.object({
  id: z.string(),
  effectiveFrom: calendarDateSchema,
  ratePerMile: rateSchema,
});
export type MileageRate = z.infer<typeof mileageRateSchema>;
