// Usage: npm run screenshots [-- FLOW_NAME_PREFIX...]
import { readdirSync } from 'node:fs';
import path from 'node:path';
import type { Page, ViewportSize } from 'playwright-core';
import {
  PHONE_VIEWPORT,
  startPreviewBrowser,
} from '../../test/e2e/startPreviewBrowser';
import type { Capture, Flow } from './types';

const FLOW_DIRECTORY = path.join(__dirname, 'flows');
const TRANSITION_MS = 500;
const TALL_VIEWPORT = { ...PHONE_VIEWPORT, height: 1700 };
const SMALL_VIEWPORT = { width: 320, height: 568 };
const TABLET_VIEWPORT = { width: 1024, height: 1366 };

function createCapture(page: Page, flowName: string): Capture {
  async function saveImage(
    name: string,
    colorScheme: 'light' | 'dark',
    viewport: ViewportSize,
  ): Promise<void> {
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(TRANSITION_MS);
    await page.screenshot({ path: `screenshots/${flowName}/${name}.png` });
  }

  return async (name, { isMainScreen = false, isTall = false } = {}) => {
    const viewport = isTall ? TALL_VIEWPORT : PHONE_VIEWPORT;
    await saveImage(`${name}-dark`, 'dark', viewport);
    await saveImage(`${name}-light`, 'light', viewport);
    if (isMainScreen) {
      await saveImage(`${name}-small`, 'light', SMALL_VIEWPORT);
      await saveImage(`${name}-tablet`, 'light', TABLET_VIEWPORT);
    }
    await page.setViewportSize(PHONE_VIEWPORT);
  };
}

async function loadFlows(prefixes: string[]): Promise<Flow[]> {
  const modules: { flows: Flow[] }[] = await Promise.all(
    readdirSync(FLOW_DIRECTORY).map(
      name => import(path.join(FLOW_DIRECTORY, name)),
    ),
  );
  return modules
    .flatMap(({ flows }) => flows)
    .filter(
      ({ name }) =>
        prefixes.length === 0 ||
        prefixes.some(prefix => name.startsWith(prefix)),
    );
}

async function takeScreenshots(): Promise<void> {
  const flows = await loadFlows(process.argv.slice(2));
  const preview = await startPreviewBrowser();
  for (const { name, run, ...options } of flows) {
    const page = await preview.openApp(options);
    try {
      await run(page, createCapture(page, name));
      console.log(`screenshots/${name}/`);
    } catch (error) {
      await page.screenshot({ path: `screenshots/${name}/failure.png` });
      console.error(`Flow ${name} failed:`, error);
      process.exitCode = 1;
    }
    await page.close();
  }
  await preview.close();
}

takeScreenshots().catch((error: unknown) => {
  console.error(error);
  process.exit(1);
});
