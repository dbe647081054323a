import { skipToken } from '@reduxjs/toolkit/query/react';
import type { ReactElement } from 'react';
import { useFormatter } from '../../context/useFormatter';
import { toExpenseFormValues } from '../../data/expenses/expenseForm';
import { useFindExpenseQuery } from '../../store/expensesApi';
import QueryView from '../shared/QueryView';
import { useLastFound } from '../shared/useLastFound';
import BilledExpense from './BilledExpense';
import ExpenseForm from './ExpenseForm';
import NewExpense from './NewExpense';
import type { ScreenProps } from '../../models/routes/routes';

export default function ExpenseEditScreen({
  route,
}: ScreenProps<'ExpenseEdit'>): ReactElement {
  const { expenseId, ...newExpenseProps } = route.params;
  const formatter = useFormatter();
  const query = useLastFound(useFindExpenseQuery(expenseId ?? skipToken));

  if (!expenseId) {
    return <NewExpense {...newExpenseProps} />;
  }
  return (
    <QueryView query={query} screen={{ variant: 'modal', title: 'Expense' }}>
      {({ record: expense, invoice }) =>
        invoice ? (
          <BilledExpense expense={expense} invoice={invoice} />
        ) : (
          <ExpenseForm
            key={expense.id}
            title="Expense"
            expenseId={expense.id}
            defaultValues={toExpenseFormValues(formatter, expense)}
          />
        )
      }
    </QueryView>
  );
}
