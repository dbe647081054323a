import type { Files } from './files';
import type { Http } from './http';
import type { Notifications } from './notifications';
import type { Unsubscribe } from '../../utils/createEmitter';
import type { DeviceLocale } from '../locale';
import type { GetUtcOffset } from '../time';

export type SqlValue = string | number | null;

/** Runs one statement on the app's SQLite database. */
export type ExecuteSql = (
  source: string,
  parameters: SqlValue[],
) => { columnNames: string[]; rows: SqlValue[][]; changeCount: number };

export type Permission =
  'location' | 'backgroundLocation' | 'camera' | 'notifications';

/** A `denied` permission can be granted only in the system settings. */
export type PermissionStatus = 'granted' | 'undetermined' | 'denied';

export type KeyValueStorage = {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
};

export type CoreServices = {
  executeSql: ExecuteSql;
  clock: { getTimeMs: () => number; getUtcOffset: GetUtcOffset };
  /** Returns a cryptographically random UUID. */
  createId: () => string;
  locale: DeviceLocale;
  platform: 'ios' | 'android';
  isDevelopmentBuild: boolean;
  /** Writes to the device's log. Nothing is sent anywhere. */
  logError: (error: unknown) => void;
  appState: {
    isForeground: () => boolean;
    subscribe: (listener: (isForeground: boolean) => void) => Unsubscribe;
  };
  /** Deep links and tapped notifications, as `straighttime://` URLs. */
  links: {
    getInitialUrl: () => Promise<string | null>;
    subscribe: (listener: (url: string) => void) => Unsubscribe;
  };
  deviceStorage: KeyValueStorage;
  /** Readable after the first unlock, and never copied to another device. */
  secureStorage: KeyValueStorage;
  files: Files;
  http: Http;
  notifications: Notifications;
  permissions: {
    getStatus: (permission: Permission) => Promise<PermissionStatus>;
    request: (permission: Permission) => Promise<PermissionStatus>;
    openSystemSettings: () => Promise<void>;
  };
  shareFile: (uri: string, mimeType: string) => Promise<void>;
};
