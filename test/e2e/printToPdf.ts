import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { Browser, Page } from 'playwright-core';
import { applyPrintTheme } from '../../styles/print';
import type { PrintDocument } from '../../models/print';
import type { PrintFont } from '../../styles/print';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots/pdf');

function readFont(weight: PrintFont['weight'], name: string): PrintFont {
  const filePath = require.resolve(
    `@expo-google-fonts/mona-sans/${weight}${name}/MonaSans_${weight}${name}.ttf`,
  );
  return { weight, base64: readFileSync(filePath, 'base64') };
}

/** Opens `document` in a new page, styled as the print service styles it. */
export async function openDocument(
  browser: Browser,
  document: PrintDocument,
): Promise<Page> {
  const fonts = [
    readFont(400, 'Regular'),
    readFont(600, 'SemiBold'),
    readFont(700, 'Bold'),
  ];
  const page = await browser.newPage();
  await page.setContent(applyPrintTheme(document.html, fonts));
  await page.evaluate('document.fonts.ready');
  return page;
}

/**
 * Prints `document` with Chromium to `screenshots/pdf/<name>.pdf`, with a PNG
 * of each page. Returns the text of each page, a table row to a line.
 */
export async function printToPdf(
  browser: Browser,
  document: PrintDocument,
  name: string,
): Promise<string[]> {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  const basePath = path.join(OUTPUT_DIRECTORY, name);
  const pdfPath = `${basePath}.pdf`;
  const page = await openDocument(browser, document);
  await page.pdf({ path: pdfPath, preferCSSPageSize: true });
  await page.close();
  execFileSync('pdftoppm', ['-png', '-r', '96', pdfPath, basePath]);
  return execFileSync('pdftotext', ['-layout', pdfPath, '-'])
    .toString()
    .replace(/ +/g, ' ')
    .split('\f')
    .slice(0, -1);
}

/** Waits until the app in `page` has printed, and returns the text of its latest PDF. */
export async function readPrintedPdfText(
  browser: Browser,
  page: Page,
  name: string,
): Promise<string> {
  const handle = await page.waitForFunction(() =>
    window.preview.services.print.listPrinted().at(-1),
  );
  const document = (await handle.jsonValue()) as PrintDocument;
  return (await printToPdf(browser, document, name)).join('\n');
}
