import { z } from 'zod';

export const purchaseSettingsSchema = z.object({
  freePeriodStartMs: z.int().nullable().default(null),
});
