import type { ConfirmationRequest } from '../../models/services/uiServices';

export const NO_MAIL_ACCOUNT: ConfirmationRequest = {
  title: 'No mail account on this device',
  message: 'You can send the PDF with another app instead.',
  confirmLabel: 'Share PDF',
};

/** Neither Android's composer nor the share sheet reports whether anything was sent. */
export const WAS_INVOICE_SENT: ConfirmationRequest = {
  title: 'Did you send the invoice?',
  message: 'A sent invoice can’t be edited, and counts as owed to you.',
  confirmLabel: 'Yes, it’s sent',
  cancelLabel: 'Not yet',
};

export const WAS_REMINDER_SENT: ConfirmationRequest = {
  title: 'Did you send the reminder?',
  confirmLabel: 'Yes, it’s sent',
  cancelLabel: 'Not yet',
};

export const MARK_AS_SENT: ConfirmationRequest = {
  title: 'Mark as sent?',
  message: WAS_INVOICE_SENT.message,
  confirmLabel: 'Mark as sent',
};
