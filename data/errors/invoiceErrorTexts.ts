export const INVOICE_ERROR_TEXTS = {
  invoiceEmpty:
    'There is nothing on this invoice yet. Select some work or add a line.',
  invoiceTotalNegative:
    'The refunds on this invoice exceed its charges. Add work to it, or keep a refund for the next one.',
  invoiceRecordUnavailable:
    'Something you selected was billed or deleted in the meantime. Check the list and try again.',
  invoicePerDiemRateMissing:
    'Enter a daily per diem amount for {projectName} first.',
  invoiceNotDraft:
    'Invoice {invoiceNumber} is no longer a draft. To correct it, void it and reissue it.',
  invoiceNotSent: 'Send invoice {invoiceNumber} first, or mark it as sent.',
  invoiceVoid: 'Invoice {invoiceNumber} is void.',
  invoiceHasPayments:
    'Invoice {invoiceNumber} has payments. Remove them first.',
  invoiceNotAwaitingPayment: 'Nothing is due on invoice {invoiceNumber}.',
  invoiceNumberInUse:
    'Invoice {invoiceNumber} already exists. Choose a number that isn’t in use.',
  invoicePdfMissing:
    'The PDF that was sent hasn’t reached this device. Share the current one instead.',
};
