import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import Card from '../../components/Card';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { useFormatter } from '../../context/useFormatter';
import { EXPENSE_CATEGORY_LABELS } from '../../data/expenses/categories';
import BilledBanner from '../shared/BilledBanner';
import ProjectNameRow from './ProjectNameRow';
import ReceiptTile from './ReceiptTile';
import type { Expense } from '../../models/records/expense';

type Props = { expense: Expense; invoice: { id: string; number: number } };

export default function BilledExpense({
  expense,
  invoice,
}: Props): ReactElement {
  const navigation = useNavigation();
  const { formatAmount, formatDate } = useFormatter();
  const { imageMediaId } = expense;

  return (
    <Screen variant="modal" title="Expense" cancelLabel="Close">
      <BilledBanner invoice={invoice} />
      <Card isPadded>
        <Stack direction="row" gap="lg">
          {!!imageMediaId && (
            <ReceiptTile
              imageMediaId={imageMediaId}
              onPress={() =>
                navigation.navigate('ReceiptImage', { imageMediaId })
              }
            />
          )}
          <Stack gap="xs" isFlexible>
            <Text variant="amount" isFitted>
              {formatAmount(expense.amount)}
            </Text>
            <Text variant="rowTitle">{expense.merchant}</Text>
          </Stack>
        </Stack>
      </Card>
      <Card>
        <Row title="Date" detail={formatDate(expense.date, 'full')} />
        <Row
          title="Category"
          detail={EXPENSE_CATEGORY_LABELS[expense.category]}
        />
        <ProjectNameRow projectId={expense.projectId} />
      </Card>
    </Screen>
  );
}
