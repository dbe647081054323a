import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';
import { chromium } from 'playwright-core';
import serveFiles from 'serve-handler';
import type { AddressInfo } from 'node:net';
import type { Browser, Page } from 'playwright-core';

/** Where `npm run build:preview` writes. */
const PREVIEW_DIRECTORY = path.resolve(__dirname, '../../dev/dist');

export const PHONE_VIEWPORT = { width: 390, height: 844 };

export type PreviewOptions = {
  data: 'fresh' | 'demo';
  /** An ISO 8601 instant. */
  now?: string;
  locale?: string;
  fault?: 'migration' | 'rebuild';
  /** Makes the screens' queries stay pending or fail. */
  queries?: 'loading' | 'error';
};

export type PreviewBrowser = {
  browser: Browser;
  /** Opens the app on a new simulated device. */
  openApp: (options: PreviewOptions) => Promise<Page>;
  close: () => Promise<void>;
};

export function launchChromium(): Promise<Browser> {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    (process.env.PATH ?? '')
      .split(path.delimiter)
      .map((directory: string) => path.join(directory, 'chromium'))
      .find(existsSync);
  if (!executablePath) {
    throw new Error('chromium is not on PATH; set CHROMIUM_PATH');
  }
  return chromium.launch({ executablePath });
}

/** Serves the built preview on a free local port and starts Chromium. */
export async function startPreviewBrowser(): Promise<PreviewBrowser> {
  const server = createServer((request, response) =>
    serveFiles(request, response, { public: PREVIEW_DIRECTORY }),
  ).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  const browser = await launchChromium();

  return {
    browser,
    openApp: async ({
      locale = 'en-US',
      now = '2027-01-14T17:42:08-08:00',
      ...parameters
    }) => {
      const page = await browser.newPage({
        viewport: PHONE_VIEWPORT,
        deviceScaleFactor: 2,
        timezoneId: 'America/Los_Angeles',
        locale,
      });
      page.on('pageerror', error => console.error(error));
      const query = new URLSearchParams({ now, ...parameters });
      await page.goto(`http://127.0.0.1:${port}/?${query}`);
      await page
        .getByRole('button')
        .or(page.getByRole('heading'))
        .first()
        .waitFor({ timeout: 90_000 });
      return page;
    },
    close: async () => {
      await browser.close();
      server.close();
    },
  };
}
