import { printToFileAsync } from 'expo-print';
import { PAPER_DIMENSIONS } from '../../models/print';
import { applyPrintTheme } from '../../styles/print';
import { memoizeAsync } from '../../utils/memoizeAsync';
import { files } from '../core/files';
import { createDocumentPreview } from './createDocumentPreview';
import { loadPrintFonts } from './loadPrintFonts';
import { mail } from './mail';
import { pickLogo } from './pickLogo';
import type { InvoiceServices } from '../../models/services/invoiceServices';

export function createInvoiceServices(): InvoiceServices {
  const loadFonts = memoizeAsync(loadPrintFonts);
  return {
    print: {
      writePdf: async ({ html, paperSize }, targetUri) => {
        // Without its fonts, a document prints in the system's.
        const fonts = await loadFonts().catch(() => []);
        const { uri } = await printToFileAsync({
          html: applyPrintTheme(html, fonts),
          ...PAPER_DIMENSIONS[paperSize],
          // Android would otherwise apply the system's font scale.
          textZoom: 100,
        });
        await files.move(uri, targetUri);
      },
    },
    mail,
    pickLogo,
    DocumentPreview: createDocumentPreview(loadFonts),
  };
}
