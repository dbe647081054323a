import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useFormatter } from '../../context/useFormatter';
import { createExpenseFormSchema } from '../../data/expenses/expenseForm';
import type { UseFormReturn } from 'react-hook-form';
import type {
  ExpenseFields,
  ExpenseFormValues,
} from '../../data/expenses/expenseForm';

export type ExpenseFormHandle = UseFormReturn<
  ExpenseFormValues,
  unknown,
  ExpenseFields
>;

export function useExpenseForm(
  defaultValues: ExpenseFormValues,
): ExpenseFormHandle {
  const schema = createExpenseFormSchema(useFormatter());
  return useForm({ defaultValues, resolver: zodResolver(schema) });
}
