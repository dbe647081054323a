export const TRANSFER_ERROR_TEXTS = {
  purchaseRequired:
    'Your free period has ended. Unlock Straight Time in Settings to add new entries and invoices.',
  purchaseFailed:
    'The store couldn’t complete the purchase. Check your connection and payment method, then try again.',
  storeUnreachable:
    'The store didn’t answer. Check your connection and try again.',

  fileMissing: 'That file is no longer there. Choose it again.',
  notEnoughSpace:
    'This device is out of storage. Free at least {megabytes} MB and try again.',
  notABackup:
    'This isn’t a Straight Time backup. Look for a file named like straight-time-backup-2027-01-14.zip.',
  backupIncomplete:
    'This backup is cut short. It may not have finished copying, so download it again or choose another.',
  backupDamaged:
    'This backup is damaged: its contents aren’t what was saved. Choose another copy.',
  backupTooNew:
    'This backup uses format version {version}, and this app reads up to version {supportedVersion}. Update Straight Time, then try again.',
  backupTooLarge:
    'This is past the limit for one backup: 4 GB, 60,000 files or 200 MB of records.',
  backupUnsafePath:
    'This backup names a file outside the app’s own folder, so it can’t be trusted.',
  backupCurrencyDiffers:
    'This backup is in {backupCurrency} and your records are in {currency}, so they can’t be merged.',
  restoreWhileClockedIn:
    'You’re clocked in. Clock out first, so that the shift goes into the safety copy.',
  restoreInterrupted:
    'Your records changed while the safety copy was being made. Try again.',

  exportEmpty: 'There’s nothing to export for that period.',
  exportInvoiceTooLong:
    'Invoice {invoiceNumber} has more than the {rowLimit} lines that QuickBooks takes in one file. Choose a period without it.',

  importTooLarge:
    'This file is past the limit of 25 MB or 100,000 rows. Export one year at a time.',
  importNotText:
    'This isn’t a UTF-8 CSV file. Choose the CSV that the other app exported, or save your spreadsheet as “CSV UTF-8”.',
  importUnknownColumns:
    'It needs a date column, and hours or an end time. Export the detailed report, not the summary, with the other app set to English.',
  importDuplicateColumn:
    'The column “{name}” appears twice. Remove one and try again.',
  importBrokenQuotes:
    'Row {rowNumber} has a quotation mark that isn’t closed, so the rows after it can’t be read. Fix that row or export the file again.',
  importEmpty: 'This file has column names but no entries.',
  importBilled:
    'Some of these entries are on invoice {invoiceNumber}. Void or delete that invoice to undo the import.',
  importRowNoDate: 'It has no date.',
  importRowDate: '“{value}” can’t be read as a date.',
  importRowTime: '“{value}” can’t be read as a time.',
  importRowDuration: '“{value}” can’t be read as hours. Write 1:30 or 1.5.',
  importRowNoHours:
    'It has no hours, and they can’t be worked out from its times.',
  importRowMismatch: 'Its duration, {value}, doesn’t match its start and end.',
  importRowEndBeforeStart: 'It ends before it starts.',
  importRowTooLong: 'It’s longer than 24 hours. Split it into days.',
  importRowAmount: '“{value}” isn’t an amount of zero or more.',
  importRowAmbiguousAmount:
    '“{value}” could be thousands or decimals. Write it with two decimals.',
  importRowAmountWithoutHours:
    'It has an amount, {value}, but no hours. Add it as a flat-rate item.',
  importRowFlag: '“{value}” should be Yes or No.',
  importRowText: '“{value}” is too long.',
  importRowExtraCells:
    'It has more cells than there are columns. A comma may be missing its quotation marks.',
  importRowNeedsReview: 'It was still waiting for review when it was exported.',
};
