import { z } from 'zod';
import { calendarDateSchema, weekdaySchema } from '../time';

export const recurrenceSchema = z.object({
  id: z.string(),
  templateId: z.string(),
  rule: z.enum(['daily', 'weekdays', 'weekly']),
  /** Used by the `weekly` rule. */
  weekdays: z.array(weekdaySchema),
  startDate: calendarDateSchema,
  until: calendarDateSchema.nullable(),
  /** No entry is generated on or before this date again. */
  lastGenerated: calendarDateSchema.nullable(),
});
export type Recurrence = z.infer<typeof recurrenceSchema>;
