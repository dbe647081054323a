import { formatCount } from '../format/text';
import type { SyncConflict } from '../../models/sync';

export function describeConflict({ kind, invoices, records }: SyncConflict): {
  title: string;
  message: string;
  dismissLabel: string;
} {
  const number = invoices[0]?.number;
  const items = formatCount(records.length, 'item');
  const draft = invoices.find(({ isSent }) => !isSent);
  const repricingAdvice = draft
    ? `Edit and save draft ${draft.number} to correct it.`
    : 'Void one and bill its work again to correct it.';
  switch (kind) {
    case 'duplicateNumber':
      return {
        title: `Number ${number} was used twice`,
        message:
          'These invoices were sent from different devices. Give one a new number and send it again, or void it.',
        dismissLabel: 'Keep both numbers',
      };
    case 'doubleBilling':
      return {
        title: `${records.length > 0 ? items : 'Work'} billed twice`,
        message:
          'These invoices were sent from different devices and bill the same work. Open one and void it, so that your client pays once.',
        dismissLabel: 'Keep both invoices',
      };
    case 'repeatedCharge':
      return {
        title: 'A day was charged twice',
        message: `These invoices each charge the same day’s day rate, overtime, premiums, fees or per diem. ${repricingAdvice}`,
        dismissLabel: 'Keep both invoices',
      };
    case 'billedRecordChanged':
      return {
        title: `${items} changed after billing`,
        message: invoices[0]?.isSent
          ? `Invoice ${number} is unchanged. To bill the change, void it and make a new one.`
          : `Draft ${number} is unchanged. To bill the change, edit and save it.`,
        dismissLabel: 'Keep the invoice as it is',
      };
    case 'paidVoidInvoice':
      return {
        title: `Void invoice ${number} has a payment`,
        message:
          'It was voided on one device and paid on another. Remove the payment, and record it on the invoice that replaces this one.',
        dismissLabel: 'Keep the payment here',
      };
  }
}
