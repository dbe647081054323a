import { z } from 'zod';
import { calendarDateSchema, weekdaySchema } from '../time';

export const recurrenceSchema = z.object({
  id: z.string(),
  templateId: z.string(),
  rule: z.enum(['daily', 'weekdays', 'weekly']),
  weekdays: z.array(weekdaySchema),
  startDate: calendarDateSchema,
  until: calendarDateSchema.nullable(),
  lastGenerated: calendarDateSchema.nullable(),
});
export type Recurrence = z.infer<typeof recurrenceSchema>;
