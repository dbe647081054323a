import { showToast } from '../../components/showToast';
import { useServices } from '../../context/useServices';
import {
  useEmailReminderMutation,
  useMarkReminderSentMutation,
  useShareInvoiceMutation,
} from '../../store/invoicesApi';
import { useAction } from '../shared/useAction';
import { NO_MAIL_ACCOUNT, WAS_REMINDER_SENT } from './dialogTexts';

/** `onSent` runs once the reminder has been sent. */
export function useSendReminder(
  invoiceId: string,
  onSent?: () => void,
): { sendReminder: () => void; isRunning: boolean } {
  const { dialogs } = useServices();
  const [emailReminder] = useEmailReminderMutation();
  const [shareInvoice] = useShareInvoiceMutation();
  const [markReminderSent] = useMarkReminderSentMutation();
  const { run, isRunning } = useAction();

  // Each step resolves to whether the reminder was sent.

  async function confirmSent(): Promise<boolean> {
    const isSent = await dialogs.confirm(WAS_REMINDER_SENT);
    if (isSent) {
      await markReminderSent(invoiceId).unwrap();
    }
    return isSent;
  }

  async function sendByShareSheet(): Promise<boolean> {
    await shareInvoice(invoiceId).unwrap();
    return confirmSent();
  }

  async function sendByMail(): Promise<boolean> {
    const { outcome } = await emailReminder(invoiceId).unwrap();
    if (outcome === 'noAccount') {
      return (await dialogs.confirm(NO_MAIL_ACCOUNT)) && sendByShareSheet();
    }
    return outcome === 'unknown' ? confirmSent() : outcome === 'sent';
  }

  const sendReminder = (): void => {
    run(sendByMail, {
      errorTitle: 'Couldn’t send the reminder',
      onSuccess: isSent => {
        if (isSent) {
          showToast('Reminder sent');
          onSent?.();
        }
      },
    });
  };

  return { sendReminder, isRunning };
}
