import { z } from 'zod';
import { coordinatesSchema } from '../coordinates';
import { payTermsSchema } from './payTerms';
import { projectPerDiemSchema } from './projectPerDiem';

export const PROJECT_COLORS = [
  'blue',
  'purple',
  'orange',
  'green',
  'pink',
  'gray',
] as const;
export type ProjectColor = (typeof PROJECT_COLORS)[number];

/** Feather glyph names. */
export const PROJECT_ICONS = [
  'briefcase',
  'film',
  'video',
  'camera',
  'mic',
  'speaker',
  'tool',
  'truck',
  'code',
  'pen-tool',
  'home',
  'heart',
] as const;
export type ProjectIcon = (typeof PROJECT_ICONS)[number];

export const projectSchema = z.object({
  id: z.string(),
  clientId: z.string(),
  groupId: z.string().nullable(),
  name: z.string(),
  color: z.enum(PROJECT_COLORS).catch('blue'),
  icon: z.enum(PROJECT_ICONS).catch('briefcase'),
  /** In effective order. */
  terms: z.array(payTermsSchema).min(1),
  perDiem: projectPerDiemSchema.nullable(),
  location: coordinatesSchema.nullable(),
  geofence: z
    .object({
      radiusMeters: z.int().min(100).max(1000),
      isAutoClockOutEnabled: z.boolean(),
    })
    .nullable(),
  isArchived: z.boolean(),
});
export type Project = z.infer<typeof projectSchema>;
