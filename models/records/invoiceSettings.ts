import { z } from 'zod';
import { mediaIdSchema } from '../media';

export const invoiceSettingsSchema = z.object({
  businessName: z.string().default(''),
  businessEmail: z.string().default(''),
  businessAddress: z.string().default(''),
  logoMediaId: mediaIdSchema.nullable().default(null),
  nextInvoiceNumber: z.int().positive().default(1),
});
