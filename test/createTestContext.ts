import { Platform } from 'react-native';
import initSqlJs from 'sql.js';
import { createDeviceMemory } from '../dev/fakes/core/createFakeCoreServices';
import { createSqlJsExecutor } from '../dev/fakes/core/createSqlJsExecutor';
import { createFakeServices } from '../dev/fakes/createFakeServices';
import { openDatabase } from '../storage/database/openDatabase';
import { TEST_TIME_ZONE } from './factories';
import { TEST_LOCALE } from './testFormatter';
import type {
  FakeCoreOptions,
  HostFile,
} from '../dev/fakes/core/createFakeCoreServices';
import type { FakeServices } from '../dev/fakes/createFakeServices';
import type { Collection, RecordOf } from '../models/collections';
import type { Database } from '../storage/database/types';

/** Thursday, January 14, 2027, 5:42 PM. Time passes only when a test advances it. */
const TEST_TIME_MS = Date.parse('2027-01-14T17:42:00-08:00');

export type TestServices = FakeServices & {
  /** Files that left the app, through the share sheet for example. */
  receivedFiles: HostFile[];
  /** Each picker takes the first of these, or is cancelled when there is none. */
  filesToPick: HostFile[];
  loggedErrors: unknown[];
};

export type TestContext = { database: Database; services: TestServices };

export type TestRecords = { [C in Collection]?: RecordOf<C>[] };

/** One simulated device, with real SQLite. */
export async function createTestServices(
  options: Partial<FakeCoreOptions> = {},
): Promise<TestServices> {
  const sqlite = await initSqlJs();
  const receivedFiles: HostFile[] = [];
  const filesToPick: HostFile[] = [];
  const loggedErrors: unknown[] = [];
  const services = createFakeServices({
    executeSql: createSqlJsExecutor(new sqlite.Database()),
    http: { send: async () => ({ outcome: 'unreachable' }) },
    locale: TEST_LOCALE,
    platform: Platform.OS === 'android' ? 'android' : 'ios',
    logError: error => loggedErrors.push(error),
    clock: { timeMs: TEST_TIME_MS, timeZone: TEST_TIME_ZONE, isRunning: false },
    memory: createDeviceMemory(),
    host: {
      pickFile: async () => filesToPick.shift() ?? null,
      receiveFile: file => receivedFiles.push(file),
    },
    ...options,
  });
  return { ...services, receivedFiles, filesToPick, loggedErrors };
}

export function saveRecords(database: Database, records: TestRecords): void {
  database.write(transaction => {
    for (const collection of Object.keys(records) as Collection[]) {
      records[collection]?.forEach(record =>
        transaction.save(collection, record),
      );
    }
  });
}

/** A migrated database holding `records`, with no store and no listeners. */
export async function createTestContext(
  records: TestRecords = {},
  options: Partial<FakeCoreOptions> = {},
): Promise<TestContext> {
  const services = await createTestServices(options);
  const database = await openDatabase(services);
  saveRecords(database, records);
  return { database, services };
}
