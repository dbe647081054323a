import type { Browser, Page } from 'playwright-core';
import { fillField, pressButton, waitForText } from './actions';
import { readPrintedPdfText } from './printToPdf';

/** From the invoice builder, previews and sends. Returns the text of the attached PDF. */
export async function sendInvoiceAsPdf(
  browser: Browser,
  page: Page,
  name: string,
  /** Answers the question that a device without a business name asks. */
  businessName?: string,
): Promise<string> {
  await pressButton(page, 'Preview');
  await pressButton(page, 'Send');
  if (businessName) {
    await fillField(page, 'Name', businessName);
    await pressButton(page, 'Save and continue');
  }
  await waitForText(page, 'Record payment');
  return readPrintedPdfText(browser, page, name);
}
