import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { printFontSources } from '../../styles/printFonts';
import type { PrintFont } from '../../styles/print';

/** Reads the font files that the app ships for its screens. */
export function loadPrintFonts(): Promise<PrintFont[]> {
  return Promise.all(
    printFontSources.map(async ({ weight, source }) => {
      const { localUri, uri } = await Asset.fromModule(source).downloadAsync();
      return { weight, base64: await new File(localUri ?? uri).base64() };
    }),
  );
}
