import { z } from 'zod';

const MONTHS_PER_YEAR = 12;
const MAXIMUM_DOLLARS = 5000;

const dollarsSchema = z.int().min(1).max(MAXIMUM_DOLLARS);

const fiscalYearSchema = z.object({
  zones: z.array(z.string()),
  areas: z.record(
    z.string(),
    z.object({
      name: z.string().min(1),
      state: z.string(),
      mie: dollarsSchema,
      lodging: z.array(dollarsSchema).length(MONTHS_PER_YEAR),
    }),
  ),
});

/** The format is described in docs/per-diem-data.md. */
export const perDiemFileSchema = z.object({
  formatVersion: z.literal(1),
  zipPrefixes: z.record(
    z.string().regex(/^\d{3}$/),
    z.tuple([z.string().regex(/^[.\da-z]{0,100}$/), z.array(z.int().min(0))]),
  ),
  fiscalYears: z.record(z.string().regex(/^\d{4}$/), fiscalYearSchema),
});
export type PerDiemFile = z.infer<typeof perDiemFileSchema>;
