import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query/react';
import type { ReactElement } from 'react';
import EmptyState from '../../components/EmptyState';
import Row from '../../components/Row';
import { useFormatter } from '../../context/useFormatter';
import { useToday } from '../../context/useToday';
import { EXPENSE_CATEGORY_LABELS } from '../../data/expenses/categories';
import { describeLinks, formatRowDate } from '../../data/expenses/costListText';
import {
  useDeleteExpenseMutation,
  useListExpensesInfiniteQuery,
  useSumExpensesByMonthQuery,
} from '../../store/expensesApi';
import { CATEGORY_GLYPHS } from './categoryGlyphs';
import DeletableRow from './DeletableRow';
import MonthList from './MonthList';
import { useRecordDeletion } from '../shared/useRecordDeletion';
import type { ListProps } from './MonthList';
import type { ExpenseListItem } from '../../models/costList';

export default function ExpenseList({
  searchText,
  header,
}: ListProps): ReactElement {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const today = useToday();
  const query = useListExpensesInfiniteQuery(searchText);
  const oldestDate = query.data?.pages.flat().at(-1)?.expense.date;
  const { data: totals } = useSumExpensesByMonthQuery(
    oldestDate ? { searchText, oldestDate } : skipToken,
  );
  const [deleteExpense] = useDeleteExpenseMutation();
  const runDeletion = useRecordDeletion();

  const renderItem = ({ expense, ...links }: ExpenseListItem) => (
    <DeletableRow
      isBilled={links.invoiceNumber !== null}
      onDelete={() =>
        runDeletion({
          name: 'expense',
          recordKey: { collection: 'expenses', id: expense.id },
          deleteRecord: deleteExpense,
        })
      }
    >
      <Row
        glyph={CATEGORY_GLYPHS[expense.category]}
        title={expense.merchant}
        subtitle={`${EXPENSE_CATEGORY_LABELS[expense.category]} · ${describeLinks(links)}`}
        value={formatter.formatAmount(expense.amount)}
        valueCaption={formatRowDate(formatter, expense.date, today)}
        onPress={() =>
          navigation.navigate('ExpenseEdit', { expenseId: expense.id })
        }
      />
    </DeletableRow>
  );

  return (
    <MonthList
      query={query}
      searchText={searchText}
      header={header}
      getKey={({ expense }) => expense.id}
      getDate={({ expense }) => expense.date}
      getTotalText={month => {
        const total = totals?.find(item => item.month === month);
        return total && formatter.formatAmount(total.amount);
      }}
      renderItem={renderItem}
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
