import type { RecognizedLine } from '../../../models/receipt';
import type { CalendarDate } from '../../../models/time';

/** Centered text, or a label with its amount at the right margin. */
export type ReceiptRow = string | [label: string, amount: string];

export const RECEIPT_LAYOUT = {
  width: 600,
  margin: 48,
  rowHeight: 44,
  textHeight: 28,
  characterWidth: 17,
};

export function formatReceiptDate(date: CalendarDate): string {
  const [year, month, day] = date.split('-');
  return `${month}/${day}/${year}`;
}

export function createSampleReceipt(date: CalendarDate): ReceiptRow[] {
  return [
    'SUNSET GRILL',
    '1200 Example Blvd',
    'Burbank, CA 91505',
    `${formatReceiptDate(date)} 12:41 PM`,
    '',
    ['2 Club sandwich', '29.00'],
    ['1 Side salad', '6.00'],
    ['2 Iced tea', '7.00'],
    '',
    ['Subtotal', '42.00'],
    ['Tax', '3.47'],
    ['Tip', '8.00'],
    ['TOTAL', '53.47'],
    ['Cash', '60.00'],
    ['Change', '6.53'],
    '',
    'Thank you!',
  ];
}

/** Returns the lines that a reader would recognize on the printed `rows`. */
export function layOutReceipt(rows: ReceiptRow[]): RecognizedLine[] {
  const { width, margin, rowHeight, textHeight, characterWidth } =
    RECEIPT_LAYOUT;
  return rows.flatMap((row, index) => {
    const createLine = (text: string, alignment: number) => {
      const textWidth = text.length * characterWidth;
      return {
        text,
        left: margin + (width - 2 * margin - textWidth) * alignment,
        top: margin + index * rowHeight,
        width: textWidth,
        height: textHeight,
      };
    };
    return typeof row === 'string'
      ? [createLine(row, 0.5)].filter(line => line.text !== '')
      : [createLine(row[0], 0), createLine(row[1], 1)];
  });
}
