import {
  MailComposerStatus,
  composeAsync,
  isAvailableAsync,
} from 'expo-mail-composer';
import { Platform } from 'react-native';
import type { InvoiceServices } from '../../models/services/invoiceServices';

export const mail: InvoiceServices['mail'] = {
  isAvailable: isAvailableAsync,
  compose: async ({ attachmentUris, ...message }) => {
    const { status } = await composeAsync({
      ...message,
      attachments: attachmentUris,
    });
    // Android reports `sent` even when the user cancels.
    if (Platform.OS === 'android') {
      return 'unknown';
    }
    if (status === MailComposerStatus.SENT) {
      return 'sent';
    }
    return status === MailComposerStatus.UNDETERMINED ? 'unknown' : 'cancelled';
  },
};
