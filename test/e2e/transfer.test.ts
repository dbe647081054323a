import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import type { Page } from 'playwright-core';
import { openTab, pressButton, waitForText } from './actions';
import { startPreviewBrowser } from './startPreviewBrowser';
import { chooseFile, receiveFile } from './transferActions';

import type { PreviewBrowser } from './startPreviewBrowser';

let preview: PreviewBrowser;

before(async () => {
  preview = await startPreviewBrowser();
});

after(() => preview.close());

async function exportLedger(page: Page): Promise<string> {
  await openTab(page, 'Settings');
  await pressButton(page, 'Export');
  const journal = await receiveFile(page, 'Ledger (hledger)');
  await pressButton(page, 'Back');
  return journal.toString();
}

test('a new device restored from a backup exports the same ledger', async () => {
  const oldPhone = await preview.openApp({ data: 'demo' });
  const expectedLedger = await exportLedger(oldPhone);
  await pressButton(oldPhone, 'Backup and restore');
  const backup = await receiveFile(oldPhone, 'Back up now');
  const newPhone = await preview.openApp({ data: 'fresh' });

  await pressButton(newPhone, 'I already use Straight Time');
  await pressButton(newPhone, 'Restore from a backup');
  await chooseFile(newPhone, 'Choose backup file', backup);
  await pressButton(newPhone, 'Restore backup');
  await pressButton(newPhone, 'Go to Projects');
  await waitForText(newPhone, 'Northlight Pilot');

  assert.match(expectedLedger, /assets:receivable:Harbor Light Films/);
  assert.equal(await exportLedger(newPhone), expectedLedger);
});
