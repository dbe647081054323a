import { useEffect, useEffectEvent } from 'react';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { useFormatter } from '../../context/useFormatter';
import { createReminderMail } from '../../data/invoices/mailTexts';
import { useSendReminder } from './useSendReminder';
import type { InvoiceDetail } from '../../models/invoiceSummary';

type Props = { detail: InvoiceDetail; onOpenInvoice: () => void };

/** Opens the mail composer at once, and stays behind it in case the user cancels. */
export default function ReminderMail({ detail, onOpenInvoice }: Props) {
  const { recipients, subject, body } = createReminderMail(
    useFormatter(),
    detail,
  );
  const { sendReminder, isRunning } = useSendReminder(
    detail.invoice.id,
    onOpenInvoice,
  );
  const openComposer = useEffectEvent(sendReminder);
  useEffect(() => {
    openComposer();
  }, []);

  return (
    <Screen
      variant="pushed"
      title="Reminder"
      footer={
        <Stack gap="sm">
          <Button
            label="Send reminder"
            icon="send"
            isLoading={isRunning}
            onPress={sendReminder}
          />
          <Button
            label="View invoice"
            variant="plain"
            isCompact
            onPress={onOpenInvoice}
          />
        </Stack>
      }
    >
      <Card>
        <Row
          title="To"
          subtitle={recipients[0] ?? detail.snapshot.client.name}
        />
        <Row title="Subject" subtitle={subject} />
      </Card>
      <Card isPadded>
        <Text selectable>{body}</Text>
      </Card>
    </Screen>
  );
}
