import { useState } from 'react';
import { showToast } from '../../components/showToast';
import { useServices } from '../../context/useServices';
import { useRequestUndeterminedPermissionMutation } from '../../store/coreApi';
import {
  useEmailInvoiceMutation,
  useMarkInvoiceSentMutation,
  useShareInvoiceMutation,
} from '../../store/invoicesApi';
import { useAction } from '../shared/useAction';
import { MARK_AS_SENT, NO_MAIL_ACCOUNT, WAS_INVOICE_SENT } from './dialogTexts';
import type { BusinessNameSheetProps } from './BusinessNameSheet';
import type { InvoiceDetail } from '../../models/invoiceSummary';
import type { Delivery } from '../../models/records/invoice';
import type { ConfirmationRequest } from '../../models/services/uiServices';

/** Resolves to whether the invoice was sent. */
type Send = () => Promise<boolean>;

type SendActions = {
  email: () => void;
  share: () => void;
  markAsSent: () => void;
  isRunning: boolean;
  /** Set while sending waits for the business name. */
  nameSheetProps: BusinessNameSheetProps | null;
};

/** The ways in which an invoice leaves the app. `onSent` runs once it has. */
export function useSendInvoice(
  { invoice, snapshot, state }: InvoiceDetail,
  onSent?: () => void,
): SendActions {
  const { dialogs, haptics } = useServices();
  const [emailInvoice] = useEmailInvoiceMutation();
  const [shareInvoice] = useShareInvoiceMutation();
  const [markInvoiceSent] = useMarkInvoiceSentMutation();
  const [requestPermission] = useRequestUndeterminedPermissionMutation();
  const { run, isRunning } = useAction();
  const [pending, setPending] = useState<{ send: Send } | null>(null);

  async function confirmSent(
    question: ConfirmationRequest,
    delivery?: Delivery,
  ): Promise<boolean> {
    if (state.status !== 'draft' || !(await dialogs.confirm(question))) {
      return false;
    }
    await markInvoiceSent({ invoiceId: invoice.id, delivery }).unwrap();
    return true;
  }

  async function sendByShareSheet(): Promise<boolean> {
    const delivery = await shareInvoice(invoice.id).unwrap();
    return confirmSent(WAS_INVOICE_SENT, delivery);
  }

  async function sendByMail(): Promise<boolean> {
    const result = await emailInvoice(invoice.id).unwrap();
    switch (result.outcome) {
      case 'noAccount':
        return (await dialogs.confirm(NO_MAIL_ACCOUNT)) && sendByShareSheet();
      case 'unknown':
        return confirmSent(WAS_INVOICE_SENT, result.delivery);
      default:
        return result.outcome === 'sent';
    }
  }

  const runSending = (send: Send): Promise<boolean> =>
    run(send, {
      errorTitle: 'Couldn’t send the invoice',
      onSuccess: isSent => {
        if (isSent) {
          haptics.play('success');
          showToast(`Invoice ${invoice.number} sent`);
          // Payment reminders are notifications.
          if (invoice.reminderDays.length > 0) {
            requestPermission('notifications');
          }
          onSent?.();
        }
      },
    });

  const startSending = (send: Send): void => {
    if (state.status === 'draft' && snapshot.business.name === '') {
      setPending({ send });
    } else {
      runSending(send);
    }
  };

  return {
    email: () => startSending(sendByMail),
    share: () => startSending(sendByShareSheet),
    markAsSent: () => startSending(() => confirmSent(MARK_AS_SENT)),
    isRunning,
    nameSheetProps: pending && {
      onSaved: () => runSending(pending.send),
      onClose: () => setPending(null),
    },
  };
}
