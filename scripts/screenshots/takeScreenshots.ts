// Usage: npm run screenshots [-- [--mode large-text|small] [--jobs COUNT] FLOW_NAME_PREFIX...]
import { readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { startPreviewBrowser } from '../../test/e2e/startPreviewBrowser';
import { FLOW_DEVICES, getCaptureDevices } from './devices';
import type { PreviewBrowser } from '../../test/e2e/startPreviewBrowser';
import type { Device, Mode } from './devices';
import type { Capture, Flow } from './types';

const FLOW_DIRECTORY = path.join(__dirname, 'flows');
const TRANSITION_MS = 500;

const optionsSchema = z.object({
  mode: z.enum(['default', 'large-text', 'small']).default('default'),
  jobs: z.coerce
    .number()
    .int()
    .positive()
    .default(Math.ceil(availableParallelism() / 2)),
});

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

async function runFlow(
  preview: PreviewBrowser,
  { name: flowName, run, ...options }: Flow,
  mode: Mode,
): Promise<void> {
  const directory = `screenshots/${flowName}`;
  const page = await preview.openApp(options);
  const session = await page.context().newCDPSession(page);

  async function emulateDevice(device: Device): Promise<void> {
    const { width, height, insets, fontScale, colorScheme } = device;
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.setViewportSize({ width, height });
    await page.emulateMedia({ colorScheme });
    await page.evaluate(scale => window.setFontScale(scale), fontScale);
  }

  const capture: Capture = async (name, captureOptions = {}) => {
    const devices = getCaptureDevices(mode, captureOptions);
    for (const [suffix, device] of Object.entries(devices)) {
      await emulateDevice(device);
      await page.waitForTimeout(TRANSITION_MS);
      await page.screenshot({ path: `${directory}/${name}-${suffix}.png` });
    }
    await emulateDevice(FLOW_DEVICES[mode]);
  };

  try {
    await emulateDevice(FLOW_DEVICES[mode]);
    await run(page, capture);
    console.log(`${directory}/`);
  } catch (error) {
    await page.screenshot({ path: `${directory}/failure.png` });
    console.error(`Flow ${flowName} failed:`, error);
    process.exitCode = 1;
  }
  await page.close();
}

async function takeScreenshots(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { mode: { type: 'string' }, jobs: { type: 'string' } },
    allowPositionals: true,
  });
  const { mode, jobs } = optionsSchema.parse(values);
  // One iterator for all workers, so that each flow runs once.
  const pendingFlows = (await loadFlows(positionals)).values();
  const preview = await startPreviewBrowser();
  await Promise.all(
    Array.from({ length: jobs }, async () => {
      for (const flow of pendingFlows) {
        await runFlow(preview, flow, mode);
      }
    }),
  );
  await preview.close();
}

takeScreenshots().catch((error: unknown) => {
  console.error(error);
  process.exit(1);
});
