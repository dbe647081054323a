import type { Page } from 'playwright-core';
import { pressControl } from '../../../test/e2e/actions';
import type { Flow } from '../types';

type QueryState = 'loading' | 'error';

/** The screens that read records: the controls that lead to each, and the one that opens it. */
const SCREEN_GROUPS: Record<string, { path: string[]; controls: string[] }> = {
  tabs: {
    path: [],
    controls: ['Receipts tab', 'Invoices tab', 'Finances tab'],
  },
  projects: { path: [], controls: ['Coffee Spot'] },
  project: {
    path: ['Coffee Spot'],
    controls: ['Edit', 'Add entry', 'Templates', 'Recurring', 'New invoice'],
  },
  finances: {
    path: ['Finances tab'],
    controls: ['Project map', 'Tax records'],
  },
  settings: {
    path: ['Settings tab'],
    controls: ['Clients', 'Export'],
  },
};

/** Makes every later query hang or fail. */
async function breakQueries(page: Page, state: QueryState): Promise<void> {
  // A string, because the page lacks the helper that tsx wraps nested functions in.
  const body =
    state === 'loading'
      ? 'return new Promise(() => {})'
      : 'throw new Error("disk I/O error")';
  await page.evaluate(
    `window.preview.runtime.database.trackReads = () => { ${body} }; undefined`,
  );
}

export const flows: Flow[] = (['loading', 'error'] as const).flatMap(state =>
  Object.entries(SCREEN_GROUPS).map(([group, { path, controls }]) => ({
    name: `states-${state}-${group}`,
    data: 'demo',
    run: async (page, capture) => {
      for (const label of path) {
        await pressControl(page, label);
      }
      await page.waitForTimeout(500);
      await breakQueries(page, state);
      for (const label of controls) {
        await pressControl(page, label);
        await capture(label.toLowerCase().replaceAll(' ', '-'));
        if (!label.endsWith(' tab')) {
          await pressControl(page, /^(Back|Cancel)$/);
        }
      }
    },
  })),
);
