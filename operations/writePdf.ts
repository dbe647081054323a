import type { Context } from './context';
import type { PrintDocument } from '../models/print';

export const PDF_MIME_TYPE = 'application/pdf';
const MAXIMUM_FILE_NAME_LENGTH = 60;

/** Returns a URI in the cache directory whose name recipients see. */
export function getPdfUri({ services }: Context, title: string): string {
  const words = title.match(/[\p{L}\p{N}]+/gu) ?? [];
  const name = [...words.join('-')].slice(0, MAXIMUM_FILE_NAME_LENGTH).join('');
  return services.files.getUri('cache', `${name}.pdf`);
}

/** Prints `document` to a file named after its title, and returns the URI. */
export async function writePdf(
  context: Context,
  document: PrintDocument,
): Promise<string> {
  const uri = getPdfUri(context, document.title);
  await context.services.print.writePdf(document, uri);
  return uri;
}

export async function sharePdf(
  context: Context,
  document: PrintDocument,
): Promise<void> {
  const uri = await writePdf(context, document);
  await context.services.shareFile(uri, PDF_MIME_TYPE);
}
