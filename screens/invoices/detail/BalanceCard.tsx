import { useNavigation } from '@react-navigation/native';
import Button from '../../../components/Button';
import HeroCard from '../../../components/HeroCard';
import Stack from '../../../components/Stack';
import Tag from '../../../components/Tag';
import Text from '../../../components/Text';
import TierBar from '../../../components/TierBar';
import { useIsLargeText } from '../../../components/useIsLargeText';
import { useFormatter } from '../../../context/useFormatter';
import { describeBalance } from '../../../data/invoices/describeBalance';
import {
  getHeadlineAmount,
  getStatusTag,
} from '../../../data/invoices/describeSummary';
import { isAwaitingPayment } from '../../../data/invoices/invoiceStatus';
import { useSendReminder } from '../useSendReminder';
import ReissueButton from './ReissueButton';
import type { InvoiceDetail } from '../../../models/invoiceSummary';

type Props = { detail: InvoiceDetail; onRecordPayment: () => void };

/** The balance, and the invoice's next action. */
export default function BalanceCard({ detail, onRecordPayment }: Props) {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { invoice, snapshot, state } = detail;
  const { total } = snapshot.content;
  const { sendReminder, isRunning } = useSendReminder(invoice.id);
  const isOverdue = state.overdueDayCount > 0;
  const isLargeText = useIsLargeText();

  return (
    <HeroCard>
      <Stack gap="xxs">
        <Stack
          direction={isLargeText ? 'column' : 'row'}
          gap="sm"
          align="flex-start"
        >
          <Stack isFlexible={!isLargeText}>
            <Text variant="section">{snapshot.client.name}</Text>
          </Stack>
          <Tag {...getStatusTag(state)} />
        </Stack>
        <Text variant="amount" isFitted>
          {formatter.formatAmount(getHeadlineAmount(state, total))}
        </Text>
        <Text variant="secondary">{describeBalance(formatter, detail)}</Text>
      </Stack>
      {state.status === 'partial' && (
        <Stack gap="sm">
          <TierBar
            segments={[{ tier: 'regular', value: state.paid, capacity: total }]}
          />
          <Text variant="secondary">
            {formatter.formatAmount(state.paid)} of{' '}
            {formatter.formatAmount(total)} paid
          </Text>
        </Stack>
      )}
      {state.status === 'draft' && (
        <Button
          label="Preview and send"
          icon="send"
          onPress={() =>
            navigation.navigate('InvoicePreview', { invoiceId: invoice.id })
          }
        />
      )}
      {state.status === 'void' && <ReissueButton detail={detail} />}
      {isAwaitingPayment(state.status) && (
        <Stack gap="sm">
          {isOverdue && (
            <Button
              label="Send reminder"
              icon="send"
              isLoading={isRunning}
              onPress={sendReminder}
            />
          )}
          <Button
            label="Record payment"
            icon="check"
            variant={isOverdue ? 'secondary' : 'primary'}
            onPress={onRecordPayment}
          />
        </Stack>
      )}
    </HeroCard>
  );
}
