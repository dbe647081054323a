import { z } from 'zod';

export const FILING_STATUSES = [
  'single',
  'marriedJoint',
  'marriedSeparate',
  'headOfHousehold',
] as const;
export type FilingStatus = (typeof FILING_STATUSES)[number];

export const taxSettingsSchema = z.object({
  filingStatus: z.enum(FILING_STATUSES).default('single'),
});
