import { skipToken } from '@reduxjs/toolkit/query/react';
import { ActivityIndicator } from 'react-native';
import type { ReactElement } from 'react';
import Card from '../../components/Card';
import Screen from '../../components/Screen';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { useFormatter } from '../../context/useFormatter';
import { useTheme } from '../../context/useTheme';
import { useToday } from '../../context/useToday';
import { createNewExpenseValues } from '../../data/expenses/expenseForm';
import {
  useFindWorkedProjectQuery,
  useReadReceiptQuery,
} from '../../store/expensesApi';
import QueryView from '../shared/QueryView';
import ExpenseForm from './ExpenseForm';

type Props = { projectId?: string; imageMediaId?: string };

/** Reads the scanned receipt, if there is one, and then opens the form with it. */
export default function NewExpense({
  projectId,
  imageMediaId,
}: Props): ReactElement {
  const formatter = useFormatter();
  const { colors } = useTheme();
  const today = useToday();
  const { data: receipt, isLoading: isReading } = useReadReceiptQuery(
    imageMediaId ?? skipToken,
  );
  const workedProjectQuery = useFindWorkedProjectQuery(
    isReading ? skipToken : (receipt?.date ?? today),
  );
  const title = imageMediaId ? 'Review receipt' : 'New expense';

  if (isReading) {
    return (
      <Screen variant="modal" title={title}>
        <Card isPadded>
          <Stack direction="row">
            <ActivityIndicator color={colors.link} />
            <Text variant="rowTitle">Reading your receipt…</Text>
          </Stack>
        </Card>
      </Screen>
    );
  }
  return (
    <QueryView query={workedProjectQuery} screen={{ variant: 'modal', title }}>
      {worked => (
        <ExpenseForm
          title={title}
          receipt={receipt}
          defaultValues={createNewExpenseValues(
            formatter,
            {
              projectId: projectId ?? worked.projectId,
              imageMediaId: imageMediaId ?? null,
              date: today,
            },
            receipt ?? null,
          )}
        />
      )}
    </QueryView>
  );
}
