import { createEmitter } from '../../../utils/createEmitter';
import { createFakeClock } from './createFakeClock';
import { createFakeFiles } from './createFakeFiles';
import type { FakeClockOptions } from './createFakeClock';
import type {
  CoreServices,
  KeyValueStorage,
  Permission,
  PermissionStatus,
} from '../../../models/services/coreServices';
import type {
  LocalNotification,
  NotificationGroup,
  ScheduledNotification,
} from '../../../models/services/notifications';

export type HostFile = { name: string; mimeType: string; bytes: Uint8Array };

/** What a phone keeps outside the database. Reuse it to simulate a restart. */
export type DeviceMemory = {
  files: Map<string, Uint8Array>;
  deviceStorage: Map<string, string>;
  secureStorage: Map<string, string>;
  permissions: Map<Permission, PermissionStatus>;
};

export function createDeviceMemory(): DeviceMemory {
  return {
    files: new Map(),
    deviceStorage: new Map(),
    secureStorage: new Map(),
    permissions: new Map(),
  };
}

/** The browser or the test that the stand-ins exchange files with. */
export type Host = {
  /** `accept` is a list of MIME types. Returns `null` when the user cancels. */
  pickFile: (accept: string) => Promise<HostFile | null>;
  receiveFile: (file: HostFile) => void;
};

export type FakeCoreOptions = Pick<
  CoreServices,
  'executeSql' | 'http' | 'locale' | 'platform' | 'logError'
> & { clock: FakeClockOptions; memory: DeviceMemory; host: Host };

function createFakeStorage(items: Map<string, string>): KeyValueStorage {
  return {
    getItem: async key => items.get(key) ?? null,
    setItem: async (key, value) => {
      items.set(key, value);
    },
    removeItem: async key => {
      items.delete(key);
    },
  };
}

function createFakeAppState() {
  const changes = createEmitter<boolean>();
  let isForeground = true;
  return {
    isForeground: () => isForeground,
    subscribe: changes.subscribe,
    setForeground: (value: boolean) => {
      isForeground = value;
      changes.emit(value);
    },
  };
}

function createFakeLinks() {
  const urls = createEmitter<string>();
  const links = {
    initialUrl: null as string | null,
    getInitialUrl: async (): Promise<string | null> => links.initialUrl,
    subscribe: urls.subscribe,
    open: urls.emit,
  };
  return links;
}

function createFakeNotifications() {
  const shown: LocalNotification[] = [];
  const scheduled = new Map<NotificationGroup, ScheduledNotification[]>();
  return {
    listShown: () => shown,
    listScheduled: (group: NotificationGroup) => scheduled.get(group) ?? [],
    show: async (notification: LocalNotification) => {
      shown.push(notification);
    },
    replaceScheduled: async (
      group: NotificationGroup,
      notifications: ScheduledNotification[],
    ) => {
      scheduled.set(group, notifications);
    },
  };
}

/** Grants each request, unless the permission was set to `denied`. */
function createFakePermissions(statuses: DeviceMemory['permissions']) {
  return {
    setStatus: (permission: Permission, status: PermissionStatus) => {
      statuses.set(permission, status);
    },
    getStatus: async (permission: Permission) =>
      statuses.get(permission) ?? 'undetermined',
    request: async (permission: Permission): Promise<PermissionStatus> => {
      const status =
        statuses.get(permission) === 'denied' ? 'denied' : 'granted';
      statuses.set(permission, status);
      return status;
    },
    openSystemSettings: async () => undefined,
  };
}

export function createFakeCoreServices({
  clock,
  memory,
  host,
  ...suppliedServices
}: FakeCoreOptions) {
  const files = createFakeFiles(memory.files);
  return {
    ...suppliedServices,
    clock: createFakeClock(clock),
    createId: (): string => crypto.randomUUID(),
    isDevelopmentBuild: true as boolean,
    appState: createFakeAppState(),
    links: createFakeLinks(),
    deviceStorage: createFakeStorage(memory.deviceStorage),
    secureStorage: createFakeStorage(memory.secureStorage),
    files,
    notifications: createFakeNotifications(),
    permissions: createFakePermissions(memory.permissions),
    shareFile: async (uri: string, mimeType: string) => {
      const name = uri.slice(uri.lastIndexOf('/') + 1);
      host.receiveFile({ name, mimeType, bytes: await files.readBytes(uri) });
    },
  } satisfies CoreServices;
}

/** What the stand-ins of each area are built from. */
export type FakeEnvironment = {
  core: ReturnType<typeof createFakeCoreServices>;
  host: Host;
};
