import { z } from 'zod';
import { envelopeSchema } from '../../models/envelope';
import type { ServerSchemas } from '../../models/sync';

// A captive portal also answers 200, so a response counts only once it parses.

const timerSchema = envelopeSchema
  .omit({ collection: true, deletedAt: true })
  .nullable();

export const healthSchema = z.object({
  status: z.literal('ok'),
}) satisfies z.ZodType<ServerSchemas['Health']>;

export const errorSchema = z.object({ code: z.string() });

export const keyStatusSchema = z.object({
  deviceCount: z.int(),
}) satisfies z.ZodType<Partial<ServerSchemas['KeyStatus']>>;

export const pullResponseSchema = z.object({
  records: z.array(envelopeSchema),
  cursor: z.string(),
  remainingCount: z.int(),
  timer: timerSchema,
  serverTime: z.int(),
}) satisfies z.ZodType<ServerSchemas['PullResponse']>;

export const pushResponseSchema = z.object({
  cursor: z.string(),
  acknowledgement: z.string(),
  // `code` is any text, so that a newer server's codes block only their record.
  rejections: z.array(z.object({ index: z.int(), code: z.string() })),
  serverTime: z.int(),
}) satisfies z.ZodType<Omit<ServerSchemas['PushResponse'], 'rejections'>>;

export const timerResponseSchema = z.object({
  timer: timerSchema,
  submittedStatus: z.enum(['running', 'stopped', 'superseded']).nullable(),
  serverTime: z.int(),
}) satisfies z.ZodType<ServerSchemas['TimerResponse']>;

export const mediaIdListSchema = z.object({
  mediaIds: z.array(z.string()),
}) satisfies z.ZodType<ServerSchemas['MediaIdList']>;
