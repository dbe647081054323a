import { strToU8 } from 'fflate';
import { layOutReceipt, RECEIPT_LAYOUT } from './sampleReceipt';
import type { ReceiptRow } from './sampleReceipt';

const BLANK_JPEG_BASE64 =
  '/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDAP//////////////////////////////////////////////////////////////////////////////////////wAALCAAIAAgBAREA/8QAFAABAAAAAAAAAAAAAAAAAAAAA//EABQQAQAAAAAAAAAAAAAAAAAAAAD/2gAIAQEAAD8AR//Z';

type Draw = (context: OffscreenCanvasRenderingContext2D) => void;

/** Jest has no canvas. */
function hasCanvas(): boolean {
  return typeof OffscreenCanvas !== 'undefined';
}

async function drawJpeg(
  width: number,
  height: number,
  draw: Draw,
): Promise<Uint8Array> {
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (context) {
    draw(context);
  }
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 });
  return new Uint8Array(await blob.arrayBuffer());
}

/** Returns a JPEG of `rows` as a printed receipt, or a blank one without a canvas. */
export async function drawReceipt(rows: ReceiptRow[]): Promise<Uint8Array> {
  if (!hasCanvas()) {
    return strToU8(atob(BLANK_JPEG_BASE64), true);
  }
  const { width, margin, rowHeight, textHeight } = RECEIPT_LAYOUT;
  const height = 2 * margin + rows.length * rowHeight;
  return drawJpeg(width, height, context => {
    Object.assign(context, { fillStyle: '#F7F4EC', textBaseline: 'top' });
    context.fillRect(0, 0, width, height);
    layOutReceipt(rows).forEach((line, index) => {
      const weight = index === 0 ? 'bold' : 'normal';
      Object.assign(context, {
        fillStyle: '#2B2B2B',
        font: `${weight} ${textHeight}px monospace`,
      });
      context.fillText(line.text, line.left, line.top, line.width);
    });
  });
}

/** Re-encodes an image as JPEG, turned by a multiple of 90 degrees. */
export async function redrawImage(
  bytes: Uint8Array,
  rotationDegrees: number,
): Promise<Uint8Array> {
  if (!hasCanvas()) {
    return bytes;
  }
  const image = await createImageBitmap(new Blob([bytes.slice()]));
  const [width, height] =
    rotationDegrees % 180 === 0
      ? [image.width, image.height]
      : [image.height, image.width];
  return drawJpeg(width, height, context => {
    context.translate(width / 2, height / 2);
    context.rotate((rotationDegrees * Math.PI) / 180);
    context.drawImage(image, -image.width / 2, -image.height / 2);
  });
}
