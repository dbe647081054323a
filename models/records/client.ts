import { z } from 'zod';

export const DEFAULT_TERMS_DAYS = 30;

export const clientSchema = z.object({
  id: z.string(),
  name: z.string(),
  email: z.string(),
  address: z.string(),
  defaultTermsDays: z.int().min(0),
  isArchived: z.boolean(),
});
export type Client = z.infer<typeof clientSchema>;
