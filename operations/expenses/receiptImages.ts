import { AppError } from '../../data/errors/AppError';
import { addMedia } from '../media';
import { requestPermission } from '../permissions';
import type { PhotoSource } from '../../models/services/expenseServices';
import type { Context } from '../context';

const QUARTER_TURN_DEGREES = 90;

async function addCleanImage(
  context: Context,
  imageUri: string,
  rotationDegrees: number,
): Promise<string> {
  const { receiptImages, files } = context.services;
  const cleanUri = await receiptImages
    .clean(imageUri, rotationDegrees)
    .catch((error: unknown) => {
      throw new AppError(
        'receiptImageInvalid',
        `imageUri ${imageUri} could not be processed: ${String(error)}`,
      );
    });
  const mediaId = await addMedia(context, cleanUri, 'jpg');
  files.remove(cleanUri);
  return mediaId;
}

/** Returns the media id. Removes the temporary photo, which may hold a location. */
export async function addReceiptImage(
  context: Context,
  photoUri: string,
): Promise<string> {
  const mediaId = await addCleanImage(context, photoUri, 0);
  context.services.files.remove(photoUri);
  return mediaId;
}

/** Returns the media id, or `null` when the user cancels. */
export async function pickReceiptImage(
  context: Context,
  source: PhotoSource,
): Promise<string | null> {
  if (
    source === 'camera' &&
    (await requestPermission(context, 'camera')) !== 'granted'
  ) {
    throw new AppError('cameraDenied', 'camera permission is not granted');
  }
  const photoUri = await context.services.receiptImages.pick(source);
  return photoUri && addReceiptImage(context, photoUri);
}

/** Media files are immutable, so this returns the id of a new one. */
export function rotateReceiptImage(
  context: Context,
  mediaId: string,
): Promise<string> {
  const imageUri = context.services.files.getUri('media', mediaId);
  return addCleanImage(context, imageUri, QUARTER_TURN_DEGREES);
}
