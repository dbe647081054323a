import { StackActions, useNavigation } from '@react-navigation/native';
import Button from '../../../components/Button';
import HeroCard from '../../../components/HeroCard';
import Stack from '../../../components/Stack';
import Tag from '../../../components/Tag';
import Text from '../../../components/Text';
import TierBar from '../../../components/TierBar';
import { useFormatter } from '../../../context/useFormatter';
import { describeBalance } from '../../../data/invoices/describeBalance';
import {
  getHeadlineAmount,
  getStatusTag,
} from '../../../data/invoices/describeSummary';
import { isAwaitingPayment } from '../../../data/invoices/invoiceStatus';
import { useRequireUnlock } from '../../purchase/useRequireUnlock';
import { useSendReminder } from '../useSendReminder';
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
  const requireUnlock = useRequireUnlock();
  // `popTo` after saving would otherwise return to this route, with the new invoice's id.
  const openReissue = (): void =>
    navigation.dispatch(
      StackActions.replace('InvoiceBuilder', { voidInvoiceId: invoice.id }),
    );

  return (
    <HeroCard>
      <Stack gap="xxs">
        <Stack direction="row" justify="space-between" align="flex-start">
          <Stack isFlexible>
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
      {state.status === 'void' && (
        <Button
          label="Reissue"
          icon="copy"
          variant="secondary"
          onPress={() => requireUnlock(openReissue)}
        />
      )}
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
