import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { MAXIMUM_LOGO_PIXELS } from '../../styles/print';
import type { PickedImage } from '../../models/services/invoiceServices';

/** Saving as PNG keeps transparency and drops the photo's metadata. */
export async function pickLogo(): Promise<PickedImage | null> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
  const asset = assets?.[0];
  if (!asset) {
    return null;
  }
  // The loader applies the limit, because the picker can report a size of 0.
  const context = ImageManipulator.manipulate(asset.uri, {
    maxWidth: MAXIMUM_LOGO_PIXELS,
    maxHeight: MAXIMUM_LOGO_PIXELS,
  });
  const image = await context.renderAsync();
  try {
    const { uri } = await image.saveAsync({ format: SaveFormat.PNG });
    return { uri, extension: 'png' };
  } finally {
    image.release();
    context.release();
  }
}
