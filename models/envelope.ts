import { z } from 'zod';

/**
 * A hybrid logical clock, `<13-digit ms>-<5-digit counter>-<deviceId>`.
 * Clocks compare as text, so the device id breaks ties.
 */
export type Clock = string;
const clockSchema = z.string().regex(/^\d{13}-\d{5}-[A-Za-z0-9-]{1,36}$/);

/** A record with its merge metadata, as stored, synced and backed up. */
export const envelopeSchema = z.object({
  collection: z.string(),
  id: z.string(),
  fields: z.record(z.string(), z.unknown()),
  /** The clock of every field that `fieldUpdatedAt` does not list. */
  updatedAt: clockSchema,
  fieldUpdatedAt: z.record(z.string(), clockSchema),
  deletedAt: clockSchema.nullable(),
});
export type Envelope = z.infer<typeof envelopeSchema>;

export type EnvelopeClocks = Pick<
  Envelope,
  'updatedAt' | 'fieldUpdatedAt' | 'deletedAt'
>;
