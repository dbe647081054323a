import { z } from 'zod';
import { amountSchema } from '../money';
import { calendarDateSchema, roundingMinutesSchema } from '../time';

const intervalSchema = z.object({ startMs: z.int(), endMs: z.int() });
export type Interval = z.infer<typeof intervalSchema>;

/** One synced field, because its parts are valid only together. Instants are whole minutes. */
const shiftSchema = intervalSchema.extend({
  startOffsetMinutes: z.int(),
  endOffsetMinutes: z.int(),
  breaks: z.array(intervalSchema),
  workDate: calendarDateSchema,
});
export type Shift = z.infer<typeof shiftSchema>;

export const entrySourceSchema = z.enum([
  'manual',
  'timer',
  'template',
  'recurring',
  'geofence',
  'voice',
  'recoveredTimer',
  'import',
]);
export type EntrySource = z.infer<typeof entrySourceSchema>;

export const timeEntrySchema = z.object({
  id: z.string(),
  projectId: z.string(),
  shift: shiftSchema,
  roundingMinutes: roundingMinutesSchema,
  isBillable: z.boolean(),
  needsReview: z.boolean(),
  hasPerDiem: z.boolean(),
  notes: z.string(),
  source: entrySourceSchema,
  /** History from another app keeps its own amount and takes no part in pay rules. */
  imported: z
    .object({
      importId: z.string(),
      amount: amountSchema,
      status: z.enum(['unbilled', 'billed', 'paid']),
    })
    .nullable(),
});
export type TimeEntry = z.infer<typeof timeEntrySchema>;
