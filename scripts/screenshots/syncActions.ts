import type { Page } from 'playwright-core';
import { fillField, openTab, pressButton } from '../../test/e2e/actions';
import { createFakeBackend, FAKE_SERVER_ADDRESS } from '../../test/fakeBackend';
import type { Collection, RecordOf } from '../../models/collections';
import type { Envelope } from '../../models/envelope';
import type { PermissionStatus } from '../../models/services/coreServices';
import type { HttpRequest } from '../../models/services/http';
import type { FakeBackend, FakeConnection } from '../../test/fakeBackend';

const SERVER_TIME = '2027-01-15T01:42:08Z';

export function createPreviewBackend(): FakeBackend {
  return createFakeBackend(() => Date.parse(SERVER_TIME));
}

/** Answers the page's sync requests from `backend`, so that none reaches a network. */
export async function connectPage(
  page: Page,
  backend = createPreviewBackend(),
): Promise<FakeConnection> {
  const connection = backend.createConnection();
  // A WebSocket route applies only to a document loaded after it.
  await page.routeWebSocket(/sync\.example\.com/, () => undefined);
  await page.goto(new URL(`/?now=${SERVER_TIME}`, page.url()).href);
  await page.getByRole('button').first().waitFor({ timeout: 90_000 });
  await page.route(`${FAKE_SERVER_ADDRESS}/**`, async route => {
    const request = route.request();
    const headers = request.headers();
    const isJson = headers['content-type'] === 'application/json';
    const result = await connection.http.send({
      method: request.method() as HttpRequest['method'],
      url: request.url(),
      headers: { Authorization: headers.authorization ?? '' },
      body:
        (isJson ? request.postData() : request.postDataBuffer()) ?? undefined,
      responseType: 'text',
      timeoutMs: Infinity,
    });
    await (result.outcome === 'response'
      ? route.fulfill({ ...result, body: Buffer.from(result.body) })
      : route.abort());
  });
  return connection;
}

/** Pushes `records` as a second device, which the server then counts. */
export function pushRecords(backend: FakeBackend, records: Envelope[]): void {
  backend.handleRequest({
    method: 'POST',
    url: `${FAKE_SERVER_ADDRESS}/sync/push`,
    headers: { Authorization: `Bearer ${backend.listKeys()[0]}` },
    body: JSON.stringify({
      deviceId: 'tablet',
      cursor: '0',
      acknowledgement: '0',
      records,
    }),
    responseType: 'text',
    timeoutMs: 0,
  });
}

/** Holds the second request to `route` until `capture` has resolved. */
export function captureSecondRequest(
  connection: FakeConnection,
  route: string,
  capture: () => Promise<void>,
): Promise<void> {
  return new Promise(resolve => {
    connection.interceptNext(route, forwardFirst => {
      connection.interceptNext(route, async forwardSecond => {
        await capture();
        resolve();
        return forwardSecond();
      });
      return forwardFirst();
    });
  });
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
}

export function saveRecords<C extends Collection>(
  page: Page,
  collection: C,
  records: RecordOf<C>[],
): Promise<void> {
  return page.evaluate(
    json => {
      const [name, values] = JSON.parse(json) as [C, RecordOf<C>[]];
      window.preview.runtime.database.write(transaction =>
        values.forEach(value => transaction.save(name, value)),
      );
    },
    JSON.stringify([collection, records]),
  );
}

/** As if the user had come back from the system settings. */
export function setCameraPermission(
  page: Page,
  status: PermissionStatus,
): Promise<void> {
  return page.evaluate(value => {
    const { appState, permissions } = window.preview.services;
    permissions.setStatus('camera', value);
    appState.setForeground(true);
  }, status);
}
