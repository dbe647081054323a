import { readFile } from 'node:fs/promises';

import type { Page } from 'playwright-core';
import { pressButton } from './actions';

/** Presses the button and answers the file picker that it opens. */
export async function chooseFile(
  page: Page,
  buttonName: string,
  content: string | Buffer,
): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (
    await chooser
  ).setFiles({
    name: 'document',
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  });
}

/** Presses the button and returns the file that it shares. */
export async function receiveFile(
  page: Page,
  buttonName: string,
): Promise<Buffer> {
  const download = page.waitForEvent('download');
  await pressButton(page, buttonName);
  return readFile(await (await download).path());
}
