import { saveSettings } from '../operations/saveSettings';
import { openDatabase } from '../storage/database/openDatabase';
import { findRecord } from '../storage/records';
import { loadCredentials } from '../sync/credentials';
import { pairDevice } from '../sync/pairDevice';
import { runSync } from '../sync/runSync';
import { notifyRecoveredTimers } from '../sync/timer/notifyRecoveredTimers';
import { turnOnSync } from '../sync/turnOnSync';
import { MS_PER_MINUTE } from '../utils/duration';
import { createTestServices, saveRecords } from './createTestContext';
import { buildClient, buildProject } from './factories';
import { createFakeBackend, FAKE_SERVER_ADDRESS } from './fakeBackend';
import { injectFaults } from './faults';
import type { TestContext, TestRecords } from './createTestContext';
import type { FakeBackend, FakeConnection } from './fakeBackend';
import type { FailStep } from './faults';
import type { Collection, RecordOf } from '../models/collections';

const START_TIME_MS = Date.parse('2027-01-14T08:00:00-08:00');

export type SyncDevice = TestContext & {
  connection: FakeConnection;
  failStep: FailStep;
};

/** A server and its devices. Time starts on January 14, 2027 at 8:00 AM. */
export type SyncNetwork = {
  backend: FakeBackend;
  /** `name` is the device id. Sync is off. */
  addDevice: (name: string) => Promise<SyncDevice>;
  /** Advances the clocks of the server and of every device. */
  advanceMinutes: (minutes: number) => void;
};

export function createSyncNetwork(): SyncNetwork {
  let timeMs = START_TIME_MS;
  const backend = createFakeBackend(() => timeMs);
  const devices: SyncDevice[] = [];

  async function addDevice(name: string): Promise<SyncDevice> {
    const connection = backend.createConnection();
    const base = await createTestServices({ http: connection.http });
    const services = { ...base, openSocket: connection.openSocket };
    const failStep = injectFaults(services);
    services.clock.setTimeMs(timeMs);
    await services.secureStorage.setItem('deviceId', name);
    const device: SyncDevice = {
      database: await openDatabase(services),
      services,
      connection,
      failStep,
    };
    devices.push(device);
    return device;
  }

  return {
    backend,
    addDevice,
    advanceMinutes: minutes => {
      timeMs += minutes * MS_PER_MINUTE;
      devices.forEach(({ services }) => services.clock.advanceMinutes(minutes));
    },
  };
}

/** Syncs each device in turn, and shows its notifications. */
export async function syncDevices(...devices: SyncDevice[]): Promise<void> {
  for (const device of devices) {
    await runSync(device);
    await notifyRecoveredTimers(device);
  }
}

export async function joinDevice(
  device: TestContext,
  pairedDevice: SyncDevice,
): Promise<void> {
  await pairDevice(device, await loadCredentials(pairedDevice));
  await runSync(device);
}

export type PairedDevices = SyncNetwork &
  Record<'phone' | 'tablet', SyncDevice>;

/** Two devices in sync, sharing a client, two projects and `records`. */
export async function createPairedDevices(
  records: TestRecords = {},
): Promise<PairedDevices> {
  const network = createSyncNetwork();
  const phone = await network.addDevice('phone');
  const tablet = await network.addDevice('tablet');
  saveSettings(phone, { isOnboarded: true });
  saveRecords(phone.database, {
    clients: [buildClient()],
    projects: [
      buildProject(),
      buildProject({ id: 'other', name: 'Juniper Spot' }),
    ],
    ...records,
  });
  await turnOnSync(phone, FAKE_SERVER_ADDRESS);
  await runSync(phone);
  await joinDevice(tablet, phone);
  network.advanceMinutes(1);
  return { ...network, phone, tablet };
}

export function editRecord<C extends Collection>(
  { database }: TestContext,
  collection: C,
  id: string,
  fields: Partial<RecordOf<C>>,
): void {
  database.write(transaction => transaction.update(collection, id, fields));
}

export function deleteRecord(
  { database }: TestContext,
  collection: Collection,
  id: string,
): void {
  database.write(transaction => transaction.remove(collection, id));
}

export function readRecord<C extends Collection>(
  { database }: TestContext,
  collection: C,
  id: string,
): RecordOf<C> | null {
  return findRecord(database, collection, id);
}

/** Returns the requests of `device` to `path`, oldest first. */
export function listRequests({ connection }: SyncDevice, path: string) {
  return connection.requests.filter(
    ({ url }) => new URL(url).pathname === path,
  );
}
