import { openTab, pressButton, fillField, waitForText } from '../../test/e2e/actions';
import { createFakeBackend, FAKE_SERVER_ADDRESS } from '../../test/fakeBackend';
import type { HttpRequest } from '../../models/services/http';
import type { FakeBackend, FakeConnection } from '../../test/fakeBackend';
import type { Page } from 'playwright-core';

const SERVER_TIME_MS = Date.parse('2027-01-14T17:42:08-08:00');

export function createPreviewBackend(): FakeBackend {
  return createFakeBackend(() => SERVER_TIME_MS);
}

/** Answers the page's sync requests from `backend`, so that none reaches a network. */
export async function connectPage(page: Page, backend: FakeBackend): Promise<FakeConnection> {
  const connection = backend.createConnection();
  await page.exposeFunction('sendFakeRequest', connection.http.send);
  await page.evaluate(() => {
    const { services } = window.preview;
    services.http.send = Reflect.get(window, 'sendFakeRequest') as (
      request: HttpRequest,
    ) => ReturnType<typeof services.http.send>;
    // An expression, because the script runner adds a helper to each named function.
    Object.assign(services, { openSocket: window.eval('() => ({ send() {}, close() {} })') });
  });
  return connection;
}

export async function openSync(page: Page): Promise<void> {
  await openTab(page, 'Settings');
  await pressButton(page, 'Sync');
}

/** Starts on the Sync screen while sync is off. */
export async function turnOnSync(page: Page): Promise<void> {
  await pressButton(page, 'Turn on sync');
  await fillField(page, 'Server address', FAKE_SERVER_ADDRESS);
  await pressButton(page, 'Start syncing');
  await waitForText(page, 'Everything is up to date.');
}
