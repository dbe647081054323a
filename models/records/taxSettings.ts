import { z } from 'zod';
import { amountSchema } from '../money';

export const filingStatusSchema = z.enum([
  'single',
  'marriedJoint',
  'marriedSeparate',
  'headOfHousehold',
]);
export type FilingStatus = z.infer<typeof filingStatusSchema>;

const basisPointsSchema = z.int().min(0).max(10_000);

export const taxSettingsSchema = z.object({
  filingStatus: filingStatusSchema.default('single'),
  incomeTaxBasisPoints: basisPointsSchema.default(1200),
  stateTaxBasisPoints: basisPointsSchema.default(0),
  /** By tax year. Replaces the projection until that year ends. */
  expectedProfits: z.record(z.string(), amountSchema.nullable()).default({}),
});
export type TaxSettings = z.infer<typeof taxSettingsSchema>;
