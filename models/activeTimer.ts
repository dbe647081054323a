import { z } from 'zod';
import { entrySourceSchema } from './records/timeEntry';
import { calendarDateSchema } from './time';

/** `endMs` is `null` while the break runs. */
const timerBreakSchema = z.object({
  startMs: z.int(),
  endMs: z.int().nullable(),
});
export type TimerBreak = z.infer<typeof timerBreakSchema>;

/** The running timer. Its instants keep their seconds until it becomes an entry. */
export const activeTimerSchema = z.object({
  /** Becomes the id of the entry. */
  id: z.string(),
  projectId: z.string(),
  /** The device that started it. */
  deviceId: z.string(),
  /** Epoch milliseconds. The sync protocol fixes the name. */
  start: z.int(),
  startOffsetMinutes: z.int(),
  workDate: calendarDateSchema,
  breaks: z.array(timerBreakSchema).default([]),
  notes: z.string().default(''),
  source: entrySourceSchema.catch('timer'),
});
export type ActiveTimer = z.infer<typeof activeTimerSchema>;
