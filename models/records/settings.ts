import { z } from 'zod';
import { currencySchema } from '../money';
import { roundingMinutesSchema, weekdaySchema } from '../time';
import { invoiceSettingsSchema } from './invoiceSettings';
import { payTermsSchema } from './payTerms';
import { purchaseSettingsSchema } from './purchaseSettings';
import { taxSettingsSchema } from './taxSettings';

export const SETTINGS_ID = 'settings';

/** Only changed fields are stored, so a default never wins a merge. */
export const settingsSchema = z.object({
  id: z.string(),
  isOnboarded: z.boolean().default(false),
  currency: currencySchema.default('USD'),
  roundingMinutes: roundingMinutesSchema.default(0),
  weekStartDay: weekdaySchema.default(1),
  projectGrouping: z.enum(['client', 'group']).default('client'),
  /** The rules that a new project starts with. */
  defaultPayRules: payTermsSchema
    .pick({
      overtimeAfterMinutes: true,
      doubleTimeAfterMinutes: true,
      turnaround: true,
    })
    .default({
      overtimeAfterMinutes: 480,
      doubleTimeAfterMinutes: 720,
      turnaround: {
        minimumMinutes: 600,
        multiplierPercent: 150,
        mode: 'wholeDay',
      },
    }),
  ...invoiceSettingsSchema.shape,
  ...taxSettingsSchema.shape,
  ...purchaseSettingsSchema.shape,
});
export type Settings = z.infer<typeof settingsSchema>;
