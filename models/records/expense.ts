import { z } from 'zod';
import { mediaIdSchema } from '../media';
import { amountSchema } from '../money';
import { calendarDateSchema } from '../time';

export const EXPENSE_CATEGORIES = [
  'meals',
  'travel',
  'equipment',
  'supplies',
  'lodging',
  'other',
] as const;
export type ExpenseCategory = (typeof EXPENSE_CATEGORIES)[number];

export const expenseSchema = z.object({
  id: z.string(),
  projectId: z.string().nullable(),
  date: calendarDateSchema,
  amount: amountSchema,
  merchant: z.string(),
  category: z.enum(EXPENSE_CATEGORIES),
  imageMediaId: mediaIdSchema.nullable(),
  isReimbursable: z.boolean(),
  isDeductible: z.boolean(),
});
export type Expense = z.infer<typeof expenseSchema>;
