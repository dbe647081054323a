import type { Browser, Page } from 'playwright-core';
import { pressButton, waitForText } from './actions';
import { readPrintedPdfText } from './printToPdf';

/** From the invoice builder, previews and sends. Returns the text of the attached PDF. */
export async function sendInvoiceAsPdf(
  browser: Browser,
  page: Page,
  name: string,
): Promise<string> {
  await pressButton(page, 'Preview');
  await pressButton(page, 'Send');
  await waitForText(page, 'Record payment');
  return readPrintedPdfText(browser, page, name);
}
