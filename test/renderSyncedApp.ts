import { runSync } from '../sync/runSync';
import { renderApp } from './renderApp';
import { createPairedDevices, joinDevice } from './syncDevices';
import type { TestContext, TestRecords } from './createTestContext';
import type { FakeConnection } from './fakeBackend';
import type { PairedDevices } from './syncDevices';

/** Routes the requests of `context` through `connection`, at the time of `devices`. */
export function connectContext(
  { services }: TestContext,
  connection: FakeConnection,
  { phone }: PairedDevices,
): void {
  Object.assign(services.http, connection.http);
  services.clock.setTimeMs(phone.services.clock.getTimeMs());
}

type Options = {
  records?: TestRecords;
  /** Runs after pairing, before the app starts. */
  setUp?: (context: TestContext, devices: PairedDevices) => unknown;
};

/** Renders the app on a third device that is paired with `phone` and `tablet`. */
export async function renderSyncedApp({ records, setUp }: Options = {}) {
  const devices = await createPairedDevices(records);
  const connection = devices.backend.createConnection();
  const runtime = await renderApp({
    setUp: async context => {
      connectContext(context, connection, devices);
      await joinDevice(context, devices.phone);
      await setUp?.(context, devices);
      await runSync(context);
    },
  });
  return { ...devices, runtime, connection };
}
