import { z } from 'zod';
import { amountSchema } from '../money';
import { calendarDateSchema } from '../time';

export const dayTypeSchema = z.enum([
  'travel',
  'half',
  'sixthDay',
  'seventhDay',
  'holiday',
]);
export type DayType = z.infer<typeof dayTypeSchema>;

/** Choices for one project's work date. The id is `<projectId>:<workDate>`. */
export const workDaySchema = z.object({
  id: z.string(),
  projectId: z.string(),
  workDate: calendarDateSchema,
  dayType: dayTypeSchema.nullable().default(null),
  isTurnaroundWaived: z.boolean().default(false),
  isMealPenaltyWaived: z.boolean().default(false),
  isKitFeeWaived: z.boolean().default(false),
  /** The date's adjustment is not billed while it has exactly this amount. */
  waivedAdjustmentAmount: amountSchema.nullable().default(null),
});
export type WorkDay = z.infer<typeof workDaySchema>;

/** The fields of a `WorkDay` that the user changed. */
export type WorkDayChanges = Partial<
  Omit<WorkDay, 'id' | 'projectId' | 'workDate'>
>;
