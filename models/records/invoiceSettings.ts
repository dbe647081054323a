import { z } from 'zod';
import { mediaIdSchema } from '../media';
import { PAPER_SIZES } from '../print';
import { percentThousandthsSchema } from './invoiceContent';
import { PROJECT_COLORS } from './project';

export const INVOICE_LAYOUTS = ['classic', 'compact'] as const;
export type InvoiceLayout = (typeof INVOICE_LAYOUTS)[number];

export const invoiceSettingsSchema = z.object({
  businessName: z.string().default(''),
  businessEmail: z.string().default(''),
  businessAddress: z.string().default(''),
  businessPhone: z.string().default(''),
  businessTaxId: z.string().default(''),
  logoMediaId: mediaIdSchema.nullable().default(null),
  nextInvoiceNumber: z.int().positive().default(1),
  paymentInstructions: z.string().default(''),
  invoiceColor: z.enum(PROJECT_COLORS).default('blue'),
  invoiceLayout: z.enum(INVOICE_LAYOUTS).default('classic'),
  /** `null` follows the device's region. */
  paperSize: z.enum(PAPER_SIZES).nullable().default(null),
  hasInvoiceTimeSheet: z.boolean().default(true),
  /** What a new invoice starts with. */
  defaultReminderDays: z.array(z.int().min(0)).default([1, 7, 14]),
  defaultSalesTaxThousandths: percentThousandthsSchema.default(0),
});
