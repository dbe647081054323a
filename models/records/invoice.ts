import { z } from 'zod';
import { mediaIdSchema } from '../media';
import { amountSchema, currencySchema, rateSchema } from '../money';
import { payLineSchema } from '../payLine';
import { calendarDateSchema } from '../time';

/** A printed line: `quantity` × `rate` is `amount`. */
const invoiceLineSchema = z.object({
  kind: z.enum([
    ...payLineSchema.shape.kind.options,
    'flatItem',
    'custom',
    'perDiem',
    'mileage',
    'expense',
  ]),
  projectId: z.string().nullable(),
  description: z.string(),
  detail: z.string(),
  unit: z.enum(['hour', 'day', 'mile', 'item']),
  /** Minutes when `unit` is `hour`, otherwise hundredths of `unit`. */
  quantity: z.int(),
  rate: rateSchema,
  amount: amountSchema,
});
export type InvoiceLine = z.infer<typeof invoiceLineSchema>;

/** One synced field, because the lines and totals are valid only together. */
const invoiceContentSchema = z.object({
  clientId: z.string(),
  issueDate: calendarDateSchema,
  dueDate: calendarDateSchema,
  poNumber: z.string(),
  notes: z.string(),
  /** The entries, flat items, expenses and trips that the invoice bills. */
  recordIds: z.array(z.string()),
  /** What was billed for each entry, from which later invoices subtract. */
  payLines: z.array(payLineSchema),
  lines: z.array(invoiceLineSchema),
  subtotal: amountSchema,
  discount: amountSchema,
  salesTax: amountSchema,
  total: amountSchema,
});
export type InvoiceContent = z.infer<typeof invoiceContentSchema>;

const partySchema = z.object({
  name: z.string(),
  email: z.string(),
  address: z.string(),
});

export const invoiceSchema = z.object({
  id: z.string(),
  number: z.int().positive(),
  draftContent: invoiceContentSchema,
  /** Written once, so that a draft edit from another device cannot change a sent invoice. */
  sent: z
    .object({
      sentAtMs: z.int(),
      content: invoiceContentSchema,
      currency: currencySchema,
      business: partySchema,
      client: partySchema,
      logoMediaId: mediaIdSchema.nullable(),
    })
    .nullable(),
  isVoid: z.boolean(),
  reminderDays: z.array(z.int().min(0)),
  pdfMediaId: mediaIdSchema.nullable(),
});
export type Invoice = z.infer<typeof invoiceSchema>;
