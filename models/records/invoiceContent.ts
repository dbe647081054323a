import { z } from 'zod';
import { mediaIdSchema } from '../media';
import { amountSchema, rateSchema } from '../money';
import { payLineSchema } from '../payLine';
import { perDiemDaySchema } from '../perDiem';
import { calendarDateSchema } from '../time';
import { payTermsSchema } from './payTerms';
import { timeEntrySchema } from './timeEntry';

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
  /** The entries or adjustments, or the one flat item, expense or trip, behind the line. */
  recordIds: z.array(z.string()),
  description: z.string(),
  /** Holds no date or number, so that a line is the same in every locale. */
  detail: z.string(),
  /** Distinct and ascending. */
  dates: z.array(calendarDateSchema),
  unit: z.enum(['hour', 'halfHour', 'day', 'mile', 'item']),
  /** Minutes when `unit` is `hour`, otherwise hundredths of `unit`. */
  quantity: z.int(),
  rate: rateSchema,
  amount: amountSchema,
  /** Corrects a work date that an earlier invoice bills. */
  isAdjustment: z.boolean().default(false),
  receiptMediaId: mediaIdSchema.nullable(),
});
export type InvoiceLine = z.infer<typeof invoiceLineSchema>;

/** What the user changed in one project's per diem. */
const perDiemAdjustmentSchema = z.object({
  projectId: z.string(),
  /** Days added, or subtracted when negative. */
  dayAdjustment: z.int(),
  /** The daily amount for dates that have no rate. */
  fallbackAmount: amountSchema.nullable(),
});
export type PerDiemAdjustment = z.infer<typeof perDiemAdjustmentSchema>;

const timeSheetEntrySchema = timeEntrySchema.pick({
  id: true,
  projectId: true,
  shift: true,
  hasPerDiem: true,
});
export type TimeSheetEntry = z.infer<typeof timeSheetEntrySchema>;

/** The rules that priced some work dates of a project, without their waived rules. */
const payRulesSchema = z.object({
  projectId: z.string(),
  workDates: z.array(calendarDateSchema),
  terms: payTermsSchema,
  dayPercent: z.int(),
  weekStartDay: z.int(),
});
export type PayRules = z.infer<typeof payRulesSchema>;

/** Thousandths of a percent: 8.875% is 8875. */
export const percentThousandthsSchema = z.int().min(0);

const discountRuleSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('percent'),
    percentThousandths: percentThousandthsSchema,
  }),
  z.object({ kind: z.literal('amount'), amount: amountSchema }),
]);
export type DiscountRule = z.infer<typeof discountRuleSchema>;

/** One synced field, because the lines and totals are valid only together. */
export const invoiceContentSchema = z.object({
  clientId: z.string(),
  /** `null` when the invoice is for all of the client's projects. */
  projectId: z.string().nullable(),
  issueDate: calendarDateSchema,
  dueDate: calendarDateSchema,
  poNumber: z.string(),
  notes: z.string(),
  /** The entries, adjustments, flat items, expenses and trips that the invoice bills. */
  recordIds: z.array(z.string()),
  /** By record id. A differing fingerprint reveals an edit from another device. */
  recordFingerprints: z.record(z.string(), z.string()),
  /** What was billed for each entry, from which later invoices subtract. */
  payLines: z.array(payLineSchema),
  /** Later adjustments use these rules, so that new terms reprice no billed date. */
  payRules: z.array(payRulesSchema).default([]),
  perDiemDays: z.array(perDiemDaySchema),
  perDiemAdjustments: z.array(perDiemAdjustmentSchema),
  timeSheet: z.array(timeSheetEntrySchema),
  /** The projects of the lines, in printed order. */
  projects: z.array(z.object({ id: z.string(), name: z.string() })),
  lines: z.array(invoiceLineSchema),
  discountRule: discountRuleSchema.nullable(),
  salesTaxThousandths: percentThousandthsSchema,
  /** The sum of all lines. `total` is `subtotal` − `discount` + `salesTax`. */
  subtotal: amountSchema,
  discount: amountSchema,
  salesTax: amountSchema,
  total: amountSchema,
});
export type InvoiceContent = z.infer<typeof invoiceContentSchema>;
