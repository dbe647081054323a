import ActionRow from '../../../components/ActionRow';
import { useSendReminder } from '../useSendReminder';

type Props = { invoiceId: string; number: number };

export default function SendReminderRow({ invoiceId, number }: Props) {
  const { sendReminder, isRunning } = useSendReminder(invoiceId);

  return (
    <ActionRow
      label="Send reminder"
      accessibilityLabel={`Send reminder for invoice ${number}`}
      icon="send"
      isCentered
      isDisabled={isRunning}
      onPress={sendReminder}
    />
  );
}
