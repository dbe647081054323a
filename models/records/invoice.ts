import { z } from 'zod';
import { mediaIdSchema } from '../media';
import { currencySchema } from '../money';
import { PAPER_SIZES } from '../print';
import { invoiceContentSchema } from './invoiceContent';
import { INVOICE_LAYOUTS } from './invoiceSettings';
import { PROJECT_COLORS } from './project';

export type { InvoiceContent, InvoiceLine } from './invoiceContent';

const partySchema = z.object({
  name: z.string(),
  email: z.string(),
  address: z.string(),
});

/** Everything that an invoice prints, except its payments. */
const invoiceSnapshotSchema = z.object({
  number: z.int().positive(),
  content: invoiceContentSchema,
  currency: currencySchema,
  business: partySchema.extend({ phone: z.string(), taxId: z.string() }),
  client: partySchema,
  logoMediaId: mediaIdSchema.nullable(),
  paymentInstructions: z.string(),
  color: z.enum(PROJECT_COLORS).catch('blue'),
  layout: z.enum(INVOICE_LAYOUTS).catch('classic'),
  paperSize: z.enum(PAPER_SIZES).catch('letter'),
  hasTimeSheet: z.boolean(),
});
export type InvoiceSnapshot = z.infer<typeof invoiceSnapshotSchema>;

/** What left the device. The draft may have changed since it was printed. */
export type Delivery = { snapshot: InvoiceSnapshot; pdfUri: string };

export const invoiceSchema = z.object({
  id: z.string(),
  number: z.int().positive(),
  draftContent: invoiceContentSchema,
  /** Written once, so that a draft edit from another device cannot change a sent invoice. */
  sent: invoiceSnapshotSchema.extend({ sentAtMs: z.int() }).nullable(),
  isVoid: z.boolean(),
  /** Days after the due date. */
  reminderDays: z.array(z.int().min(0)),
  /** The PDF that the client received. */
  pdfMediaId: mediaIdSchema.nullable(),
  lastReminderAtMs: z.int().nullable().default(null),
});
export type Invoice = z.infer<typeof invoiceSchema>;

export type InvoiceStatus = 'draft' | 'sent' | 'partial' | 'paid' | 'void';
