import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';
import type { ReceiptImages } from '../../models/services/expenseServices';

/** Keeps the small print of a long receipt legible. */
const MAXIMUM_SIDE_PIXELS = 2400;
const JPEG_QUALITY = 0.7;

export const receiptImages: ReceiptImages = {
  pick: async source => {
    const launch =
      source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    const { assets } = await launch({ mediaTypes: 'images', quality: 1 });
    return assets?.[0]?.uri ?? null;
  },
  // Loading applies the EXIF orientation, and saving encodes only the pixels.
  clean: async (imageUri, rotationDegrees) => {
    const context = ImageManipulator.manipulate(imageUri, {
      maxWidth: MAXIMUM_SIDE_PIXELS,
      maxHeight: MAXIMUM_SIDE_PIXELS,
    });
    const image = await context.rotate(rotationDegrees).renderAsync();
    try {
      const { uri } = await image.saveAsync({
        format: SaveFormat.JPEG,
        compress: JPEG_QUALITY,
      });
      return uri;
    } finally {
      image.release();
      context.release();
    }
  },
};
