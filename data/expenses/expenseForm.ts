import { z } from 'zod';
import { EXPENSE_CATEGORIES } from '../../models/records/expense';
import { calendarDateSchema } from '../../models/time';
import { createAmountField, createNameField } from '../forms/fieldSchemas';
import { negateAmount, toAmount } from '../money/arithmetic';
import type { Amount } from '../../models/money';
import type { ReceiptFields } from '../../models/receipt';
import type { Expense } from '../../models/records/expense';
import type { NumberFormatter } from '../format/createNumberFormatter';

export type ExpenseFields = Omit<Expense, 'id'>;

export type ExpenseFormValues = Omit<ExpenseFields, 'amount'> & {
  amount: string;
  isRefund: boolean;
};

export function toAmountValues(
  formatter: NumberFormatter,
  amount: Amount | null,
): Pick<ExpenseFormValues, 'amount' | 'isRefund'> {
  return {
    amount: amount
      ? formatter.formatAmountInput(toAmount(Math.abs(amount)))
      : '',
    isRefund: (amount ?? 0) < 0,
  };
}

export function toExpenseFormValues(
  formatter: NumberFormatter,
  { id: _id, ...expense }: Expense,
): ExpenseFormValues {
  return {
    ...expense,
    ...toAmountValues(formatter, expense.amount),
    // Without a project the switch is hidden, and choosing one starts it on.
    isReimbursable: expense.isReimbursable || expense.projectId === null,
  };
}

export function createNewExpenseValues(
  formatter: NumberFormatter,
  defaults: Pick<Expense, 'projectId' | 'imageMediaId' | 'date'>,
  receipt: ReceiptFields | null,
): ExpenseFormValues {
  return {
    ...defaults,
    ...toAmountValues(formatter, receipt?.amount ?? null),
    date: receipt?.date ?? defaults.date,
    merchant: receipt?.merchant ?? '',
    category: receipt?.category ?? 'other',
    isReimbursable: true,
    isDeductible: true,
  };
}

export function createExpenseFormSchema(
  formatter: NumberFormatter,
): z.ZodType<ExpenseFields, ExpenseFormValues> {
  return z
    .object({
      amount: createAmountField(formatter),
      isRefund: z.boolean(),
      merchant: createNameField('Enter where you paid.'),
      date: calendarDateSchema,
      category: z.enum(EXPENSE_CATEGORIES),
      projectId: z.string().nullable(),
      imageMediaId: z.string().nullable(),
      isReimbursable: z.boolean(),
      isDeductible: z.boolean(),
    })
    .transform(({ isRefund, ...form }) => ({
      ...form,
      amount: isRefund ? negateAmount(form.amount) : form.amount,
      isReimbursable: form.isReimbursable && form.projectId !== null,
    }));
}
