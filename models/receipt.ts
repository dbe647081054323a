import type { Amount } from './money';
import type { ExpenseCategory } from './records/expense';
import type { CalendarDate } from './time';

/** A run of text with its bounding box in pixels from the image's top left. */
export type RecognizedLine = {
  text: string;
  left: number;
  top: number;
  width: number;
  height: number;
};

/** A field is `null` when the receipt does not show it clearly. */
export type ReceiptFields = {
  /** Negative for a refund. */
  amount: Amount | null;
  date: CalendarDate | null;
  merchant: string | null;
  category: ExpenseCategory | null;
};
