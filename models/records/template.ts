import { z } from 'zod';

export const templateSchema = z.object({
  id: z.string(),
  projectId: z.string(),
  name: z.string(),
  startMinuteOfDay: z.int().min(0).max(1439),
  /** On the clock, so the entry is an hour longer or shorter when clocks change. */
  durationMinutes: z.int().positive(),
  breakMinutes: z.int().min(0),
  /** From the start to the break, which decides meal penalties. */
  breakAfterMinutes: z.int().min(0),
});
export type Template = z.infer<typeof templateSchema>;
