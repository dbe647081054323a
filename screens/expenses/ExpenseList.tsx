import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import EmptyState from '../../components/EmptyState';
import { useFormatter } from '../../context/useFormatter';
import { EXPENSE_CATEGORY_LABELS } from '../../data/expenses/categories';
import {
  useDeleteExpenseMutation,
  useListExpensesInfiniteQuery,
  useSumExpensesByMonthQuery,
} from '../../store/expensesApi';
import { CATEGORY_GLYPHS } from './categoryGlyphs';
import CostList from './CostList';
import { getMonthTotalScope } from './getMonthTotalScope';
import type { ListProps } from './CostList';

export default function ExpenseList({
  searchText,
  header,
}: ListProps): ReactElement {
  const navigation = useNavigation();
  const { formatAmount } = useFormatter();
  const query = useListExpensesInfiniteQuery(searchText);
  const { data: totals } = useSumExpensesByMonthQuery(
    getMonthTotalScope(searchText, query.data?.pages),
  );
  const [deleteRecord] = useDeleteExpenseMutation();

  return (
    <CostList
      query={query}
      searchText={searchText}
      header={header}
      totals={totals}
      formatTotal={({ amount }) => formatAmount(amount)}
      describeItem={({ category, merchant }) => ({
        glyph: CATEGORY_GLYPHS[category],
        title: merchant,
        detail: EXPENSE_CATEGORY_LABELS[category],
      })}
      getDeletion={id => ({
        name: 'expense',
        recordKey: { collection: 'expenses', id },
        deleteRecord,
      })}
      onOpen={expenseId => navigation.navigate('ExpenseEdit', { expenseId })}
      empty={
        <EmptyState
          icon="camera"
          title="No receipts yet"
          message="Scan one, and it goes on the project’s next invoice with its photo."
        />
      }
    />
  );
}
