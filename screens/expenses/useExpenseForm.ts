import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import type { UseFormReturn } from 'react-hook-form';
import { useFormatter } from '../../context/useFormatter';
import { createExpenseFormSchema } from '../../data/expenses/expenseForm';
import type {
  ExpenseFields,
  ExpenseFormValues,
} from '../../data/expenses/expenseForm';

export type ExpenseFormHandle = UseFormReturn<
  ExpenseFormValues,
  unknown,
  ExpenseFields
>;

/** A change that syncs in while the form is open replaces only the untouched fields. */
export function useExpenseForm(values: ExpenseFormValues): ExpenseFormHandle {
  const schema = createExpenseFormSchema(useFormatter());
  return useForm({
    values,
    resetOptions: { keepDirtyValues: true },
    resolver: zodResolver(schema),
  });
}
