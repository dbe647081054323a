import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import type { Page } from 'playwright-core';
import { fillField, openTab, pressButton, waitForText } from './actions';
import { startPreviewBrowser } from './startPreviewBrowser';
import { startServer } from './startServer';
import type { PreviewBrowser } from './startPreviewBrowser';
import type { RunningServer } from './startServer';

let server: RunningServer;
let preview: PreviewBrowser;
let phone: Page;
let tablet: Page;

function readMediaHashes(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const { files } = window.preview.services;
    return Promise.all(
      files
        .listNames('media')
        .sort()
        .map(name => files.computeSha256(files.getUri('media', name))),
    );
  });
}

// The demo data's clock is not the server's, so this also corrects a clock.
before(async () => {
  [server, preview] = await Promise.all([startServer(), startPreviewBrowser()]);
  phone = await preview.openApp({ data: 'demo' });
  tablet = await preview.openApp({ data: 'fresh' });

  await openTab(phone, 'Settings');
  await pressButton(phone, 'Sync');
  await pressButton(phone, 'Turn on sync');
  await fillField(phone, 'Server address', server.address);
  await pressButton(phone, 'Start syncing');
  await waitForText(phone, 'Everything is up to date.');
  await pressButton(phone, 'Pair another device');
  const code = await phone.getByText(/^straighttime-sync:/).innerText();

  await pressButton(tablet, 'I already use Straight Time');
  await pressButton(tablet, 'Pair with my other device');
  await fillField(tablet, 'Pairing code', code);
  await pressButton(tablet, 'Pair');
  await pressButton(tablet, 'Done');

  await waitForText(phone, 'Your devices are paired');
  await pressButton(phone, 'Done');
  await pressButton(phone, 'Back');
  await openTab(phone, 'Projects');
});

after(() => Promise.all([preview?.close(), server?.stop()]));

test('the paired device receives every file unchanged', async () => {
  const expectedHashes = await readMediaHashes(phone);

  assert.notEqual(expectedHashes.length, 0);
  assert.deepEqual(await readMediaHashes(tablet), expectedHashes);
});

test('a shift clocked on one device appears on the other', async () => {
  await pressButton(phone, 'Clock in on Brand Refresh');
  await pressButton(tablet, 'Open timer for Brand Refresh');

  await phone.evaluate(() => window.preview.services.clock.advanceMinutes(137));
  await pressButton(phone, 'Clock Out');

  // 2 hours 17 minutes round to 2 hours 15 minutes, at $95.
  await waitForText(tablet, '$213.75');
  await tablet.getByRole('button', { name: 'Clock In', exact: true }).waitFor();
});

test('per diem rates refresh from the sync server', async () => {
  await openTab(phone, 'Settings');
  await pressButton(phone, 'Per diem rates');

  await pressButton(phone, 'Refresh rates');

  await waitForText(phone, 'You have your server’s latest rates');
});
