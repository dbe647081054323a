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
  const context = ImageManipulator.manipulate(asset.uri);
  if (Math.max(asset.width, asset.height) > MAXIMUM_LOGO_PIXELS) {
    context.resize(
      asset.width > asset.height
        ? { width: MAXIMUM_LOGO_PIXELS }
        : { height: MAXIMUM_LOGO_PIXELS },
    );
  }
  const image = await context.renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.PNG });
  return { uri, extension: 'png' };
}
