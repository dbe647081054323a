import { readFile } from 'node:fs/promises';
import type { Page } from 'playwright-core';
import {
  fillField,
  openTab,
  pressButton,
  pressControl,
  waitForText,
} from '../../../test/e2e/actions';
import { chooseFile, receiveFile } from '../../../test/e2e/transferActions';

import type { Flow } from '../types';

const SAMPLE_CSV = `User,Client,Project,Description,Billable,Start date,Start time,End date,End time,Duration,Amount (EUR)
Sam,Alder & Finch,Brand Refresh,Sketches,Yes,03/04/2026,09:00,03/04/2026,12:30,3:30:00,332.50
Sam,Juniper Market,Autumn Catalog,Shoot,Yes,03/05/2026,08:00,03/05/2026,17:00,9:00:00,1234567.00
Sam,Juniper Market,Autumn Catalog,Retouching,Yes,04/06/2026,10:00,04/06/2026,14:00,4:00:00,360.00
Sam,Northern Coastal Heritage and Maritime Preservation Society,Permanent Exhibition Wayfinding and Interpretive Signage Plan,Call,Yes,04/07/2026,10:00,04/07/2026,10:30,0:30:00,
Sam,Juniper Market,Autumn Catalog,,Yes,04/08/2026,10:00,04/08/2026,10:00,0:00:00,
Sam,Juniper Market,Autumn Catalog,Timer left on,Yes,04/09/2026,10:00,04/11/2026,10:00,48:00:00,
`;
const REPEATED_CSV = `Client,Project,Start date,Start time,Duration
Alder & Finch,Brand Refresh,2026-03-04,09:00,3:30:00
`;
const BACKUP_PATH = 'test/fixtures/backupVersion1.zip';

async function openSetting(page: Page, name: string): Promise<void> {
  await openTab(page, 'Settings');
  await pressButton(page, name);
}

/** Makes a task stay in progress at its next file write. */
function stallFileWrites(page: Page): Promise<void> {
  return page.evaluate(() => {
    window.preview.services.files.write = () => Promise.race([]);
  });
}

/** Starts the free period if it has not begun, and lets 18 days of it pass. */
function advanceFreePeriod(page: Page): Promise<void> {
  return page.evaluate(async () => {
    const { services, runtime } = window.preview;
    services.purchases?.setState({ isUnlockedOnDevice: false });
    services.appState.setForeground(true);
    await runtime.waitUntilIdle();
    services.clock.advanceMinutes(18 * 24 * 60);
  });
}

export const flows: Flow[] = [
  {
    name: 'transfer-backup',
    data: 'demo',
    run: async (page, capture) => {
      await openSetting(page, 'Backup and restore');
      await capture('none-yet', { isMainScreen: true });
      const backup = await receiveFile(page, 'Back up now');
      await capture('made');
      await pressButton(page, 'Done');
      await page.evaluate(() =>
        window.preview.runtime.database.write(
          ({ update, remove, executeSql }) => {
            const entryId = String(
              executeSql(
                'select id from "timeEntries" order by startMs desc',
                [],
              ).rows[0]?.[0],
            );
            update('projects', 'brand', { name: 'Brand Launch' });
            remove('timeEntries', entryId);
            update('settings', 'settings', { roundingMinutes: 5 });
          },
        ),
      );
      await pressButton(page, 'Restore from a backup');
      await chooseFile(page, 'Choose backup file', backup.subarray(0, 500));
      await capture('refused');
      await chooseFile(page, 'Choose another file', backup);
      await waitForText(page, 'Merge or replace?');
      await capture('mode');
      await pressButton(page, 'Continue');
      await capture('merge');
      await pressButton(page, 'Back');
      await pressControl(page, 'Replace');
      await pressButton(page, 'Continue');
      await capture('clocked-in');
      await page.evaluate(() =>
        window.preview.runtime.database.write(({ executeSql }) =>
          executeSql('delete from "activeTimer"', []),
        ),
      );
      await capture('replace', { isMainScreen: true });
      await pressButton(page, 'Replace my records');
      await capture('confirm-replace');
      await pressButton(page, 'Replace');
      await waitForText(page, 'Backup restored');
      await capture('restored');
      await pressButton(page, 'Go to Projects');
      await openSetting(page, 'Backup and restore');
      await capture('last-backup');
      await pressButton(page, 'Restore from a backup');
      await capture('safety-copies');
      await pressButton(page, /^Jan 14, 2027/);
      await capture('safety-copy-actions');
      await pressButton(page, 'Cancel');
      await pressButton(page, 'Back');
      await page.evaluate(() => {
        window.preview.services.files.getFreeBytes = () => 0;
      });
      await pressButton(page, 'Back up now');
      await capture('no-space');
      await page.evaluate(() => {
        window.preview.services.files.getFreeBytes = () => Infinity;
      });
      await stallFileWrites(page);
      await pressButton(page, 'Try again');
      await capture('progress', { isMainScreen: true });
    },
  },
  {
    name: 'transfer-new-install',
    data: 'fresh',
    run: async (page, capture) => {
      await pressButton(page, 'I already use Straight Time');
      await pressButton(page, 'Restore from a backup');
      await capture('start', { isMainScreen: true });
      await chooseFile(page, 'Choose backup file', await readFile(BACKUP_PATH));
      await waitForText(page, 'Ready to restore');
      await capture('ready');
    },
  },
  {
    name: 'transfer-export',
    data: 'demo',
    run: async (page, capture) => {
      await openSetting(page, 'Export');
      await capture('formats', { isMainScreen: true, isTall: true });
      await pressButton(page, 'Xero invoices');
      await pressButton(page, 'Export for Xero');
      await capture('xero');
      await pressButton(page, 'Back');
      await pressButton(page, 'Period');
      await capture('periods');
      await pressControl(page, 'Choose dates');
      await fillField(page, 'To', '2026-12-01');
      await capture('empty');
      await pressButton(page, 'Show everything');
      await stallFileWrites(page);
      await pressButton(page, 'Time entries');
      await capture('progress');
      await pressButton(page, 'Xero invoices');
      await fillField(page, 'Sales account code', '400');
      await pressButton(page, 'Export for Xero');
      await capture('xero-progress');
    },
  },
  {
    name: 'transfer-import',
    data: 'demo',
    run: async (page, capture) => {
      await openSetting(page, 'Import from another app');
      await capture('start', { isMainScreen: true });
      await chooseFile(page, 'Choose CSV file', 'Project,Duration\n');
      await capture('refused');
      await chooseFile(page, 'Choose another file', SAMPLE_CSV);
      await pressControl(page, 'Mar 4, 2026');
      await capture('date-order');
      await pressButton(page, 'Continue');
      await pressControl(page, 'Read the amounts as USD');
      await capture('currency');
      await pressButton(page, 'Continue');
      await capture('rates', { isMainScreen: true });
      await pressButton(page, 'Continue');
      await pressControl(page, 'Up to a date');
      await fillField(page, 'Last date billed', '2026-03-31');
      await capture('billed');
      await pressButton(page, 'Continue');
      await pressControl(page, 'Yes, it was paid');
      await capture('paid');
      await pressButton(page, 'Continue');
      await capture('summary', { isMainScreen: true, isTall: true });
      await pressButton(page, 'Import 4 entries');
      await waitForText(page, '4 entries imported');
      await capture('done');
      await pressButton(page, 'Go to Projects');
      await openSetting(page, 'Import from another app');
      await capture('earlier-imports');
      await chooseFile(page, 'Choose CSV file', REPEATED_CSV);
      await capture('nothing-new');
      await pressButton(page, 'Back');
      await pressButton(page, 'Undo the import from Toggl Track');
      await capture('undo');
      await pressButton(page, 'Undo import');
      await capture('undone');
    },
  },
  {
    name: 'transfer-unlock',
    data: 'demo',
    run: async (page, capture) => {
      await advanceFreePeriod(page);
      await openSetting(page, 'One-time unlock');
      await capture('days-left', { isMainScreen: true });
      await pressButton(page, 'Close');
      await advanceFreePeriod(page);
      await pressButton(page, 'One-time unlock');
      for (const buyOutcome of ['cancelled', 'failed'] as const) {
        await page.evaluate(
          state => window.preview.services.purchases?.setState(state),
          { buyOutcome, isOwned: true },
        );
        await pressButton(page, 'Unlock Straight Time');
        await capture(buyOutcome);
      }
      await pressButton(page, 'Restore purchase');
      await capture('restored');
      await pressButton(page, 'Done');
      await page.evaluate(() => {
        window.preview.services.purchases = null;
      });
      await pressButton(page, 'One-time unlock');
      await capture('not-for-sale');
    },
  },
];
