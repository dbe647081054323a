import { z } from 'zod';
import { amountSchema } from '../money';

export const projectPerDiemSchema = z.object({
  zip: z.string().nullable(),
  /** The chosen GSA area of a ZIP that lies in several. */
  areaId: z.string().nullable(),
  /** Replaces the GSA rate. */
  agreedAmount: amountSchema.nullable(),
  /** Pays 75% on the first and last date of a run of consecutive dates. */
  isTravelDayReduced: z.boolean(),
});
export type ProjectPerDiem = z.infer<typeof projectPerDiemSchema>;
