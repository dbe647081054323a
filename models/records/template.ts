import { z } from 'zod';

export const templateSchema = z.object({
  id: z.string(),
  projectId: z.string(),
  name: z.string(),
  startMinuteOfDay: z.int().min(0).max(1439),
  durationMinutes: z.int().positive(),
  breakMinutes: z.int().min(0),
});
export type Template = z.infer<typeof templateSchema>;
