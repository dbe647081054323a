import { z } from 'zod';

/** Settings that are neither synced nor backed up. */
export const deviceSettingsSchema = z.object({
  serverAddress: z.string().nullable().default(null),
  isGeofencingEnabled: z.boolean().default(true),
  lastBackupAtMs: z.int().nullable().default(null),
});
export type DeviceSettings = z.infer<typeof deviceSettingsSchema>;
