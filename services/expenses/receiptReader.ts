import { recognizeText } from 'expo-mlkit-ocr';
import type { ReceiptReader } from '../../models/services/expenseServices';

/** Apple Vision on iOS and ML Kit on Android, both on the device. */
export const receiptReader: ReceiptReader = {
  readLines: async imageUri => {
    const { blocks } = await recognizeText(imageUri);
    return (
      blocks
        .flatMap(block => block.lines)
        // Android reports an empty object for a line without a box.
        .filter(({ boundingBox }) => boundingBox.height > 0)
        .map(({ text, boundingBox: { x, y, width, height } }) => ({
          text,
          left: x,
          top: y,
          width,
          height,
        }))
    );
  },
};
