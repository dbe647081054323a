import { z } from 'zod';

export const groupSchema = z.object({
  id: z.string(),
  name: z.string(),
  sortOrder: z.int(),
});
export type Group = z.infer<typeof groupSchema>;
