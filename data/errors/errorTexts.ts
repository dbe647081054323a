import { EXPENSE_ERROR_TEXTS } from './expenseErrorTexts';
import { FINANCE_ERROR_TEXTS } from './financeErrorTexts';
import { INVOICE_ERROR_TEXTS } from './invoiceErrorTexts';
import { PROJECT_ERROR_TEXTS } from './projectErrorTexts';
import { SYNC_ERROR_TEXTS } from './syncErrorTexts';
import { SYSTEM_ERROR_TEXTS } from './systemErrorTexts';
import { TIME_ERROR_TEXTS } from './timeErrorTexts';
import { TRANSFER_ERROR_TEXTS } from './transferErrorTexts';

export const ERROR_TEXTS = {
  unexpected: 'Something went wrong. Your records are safe. Try again.',
  storageFull: 'This device is out of storage. Free some space and try again.',
  recordNotFound: 'This was deleted, here or on another device.',
  currencyFixed:
    'Your records are in {currency}, so the currency can’t change.',
  recordBilled:
    'This is on invoice {invoiceNumber}. Void or delete that invoice to change it.',
  ...PROJECT_ERROR_TEXTS,
  ...TIME_ERROR_TEXTS,
  ...INVOICE_ERROR_TEXTS,
  ...EXPENSE_ERROR_TEXTS,
  ...FINANCE_ERROR_TEXTS,
  ...SYNC_ERROR_TEXTS,
  ...SYSTEM_ERROR_TEXTS,
  ...TRANSFER_ERROR_TEXTS,
};

export type ErrorCode = keyof typeof ERROR_TEXTS;
