import { get, set } from 'idb-keyval';
import initSqlJs from 'sql.js';
import sqlWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';
import { http } from '../../services/core/http';
import { openSocket } from '../../services/sync/openSocket';
import { createDeviceMemory } from '../fakes/core/createFakeCoreServices';
import { createSqlJsExecutor } from '../fakes/core/createSqlJsExecutor';
import { createFakeServices } from '../fakes/createFakeServices';
import { browserHost } from './browserHost';
import type { DeviceLocale } from '../../models/locale';
import type { DeviceMemory } from '../fakes/core/createFakeCoreServices';
import type { FakeServices } from '../fakes/createFakeServices';

const SNAPSHOT_KEY = 'device';

type Snapshot = { databaseBytes: Uint8Array; memory: DeviceMemory };

function getBrowserLocale(): DeviceLocale {
  const { language, region } = new Intl.Locale(navigator.language).maximize();
  const languageTag = `${language}-${region}`;
  const timeFormat = new Intl.DateTimeFormat(languageTag, { hour: 'numeric' });
  return {
    languageTag,
    regionCode: region ?? null,
    currencyCode: null,
    uses24HourClock: !timeFormat.resolvedOptions().hour12,
  };
}

/** `saveSnapshot` keeps the simulated device in the browser for the next page load. */
export async function createPreviewServices(options: {
  isReset: boolean;
  timeMs: number;
}): Promise<{ services: FakeServices; saveSnapshot: () => Promise<void> }> {
  const sqlite = await initSqlJs({ locateFile: () => sqlWasmUrl });
  const snapshot = options.isReset ? null : await get<Snapshot>(SNAPSHOT_KEY);
  const connection = new sqlite.Database(snapshot?.databaseBytes);
  const memory = snapshot?.memory ?? createDeviceMemory();
  return {
    services: {
      ...createFakeServices({
        executeSql: createSqlJsExecutor(connection),
        http,
        locale: getBrowserLocale(),
        platform: 'ios',
        logError: console.error,
        clock: {
          timeMs: options.timeMs,
          timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
          isRunning: true,
        },
        memory,
        host: browserHost,
      }),
      openSocket,
    },
    saveSnapshot: () =>
      set(SNAPSHOT_KEY, { databaseBytes: connection.export(), memory }),
  };
}
