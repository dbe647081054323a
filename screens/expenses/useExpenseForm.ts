import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import type { UseFormReturn } from 'react-hook-form';
import { useFormatter } from '../../context/useFormatter';
import { createExpenseFormSchema } from '../../data/expenses/expenseForm';
import { useStoredValues } from '../shared/useStoredValues';
import type {
  ExpenseFields,
  ExpenseFormValues,
} from '../../data/expenses/expenseForm';

export type ExpenseFormHandle = UseFormReturn<
  ExpenseFormValues,
  unknown,
  ExpenseFields
>;

/** With `isStored`, a change of `values` replaces the fields that the user has not edited. */
export function useExpenseForm(
  values: ExpenseFormValues,
  isStored: boolean,
): ExpenseFormHandle {
  const schema = createExpenseFormSchema(useFormatter());
  const form = useForm({
    defaultValues: values,
    resolver: zodResolver(schema),
  });
  useStoredValues(form, isStored ? values : null);
  return form;
}
