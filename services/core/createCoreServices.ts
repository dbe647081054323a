import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { shareAsync } from 'expo-sharing';
import { AppState, Platform } from 'react-native';
import { createExecuteSql } from './createExecuteSql';
import { createGetUtcOffset } from './createGetUtcOffset';
import { createLinks } from './createLinks';
import { createNotifications } from './createNotifications';
import { files } from './files';
import { getDeviceLocale } from './getDeviceLocale';
import { http } from './http';
import { permissions } from './permissions';
import { secureStorage } from './secureStorage';
import type { CoreServices } from '../../models/services/coreServices';

export function createCoreServices(): CoreServices {
  return {
    executeSql: createExecuteSql(),
    clock: {
      getTimeMs: Date.now,
      getUtcOffset: createGetUtcOffset(),
    },
    createId: randomUUID,
    locale: getDeviceLocale(),
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    isDevelopmentBuild: __DEV__,
    // eslint-disable-next-line no-console -- The console is the device's log.
    logError: console.error,
    appState: {
      // iOS is `inactive` while a system dialog covers the app.
      isForeground: () => AppState.currentState !== 'background',
      subscribe: listener => {
        const subscription = AppState.addEventListener('change', state => {
          if (state !== 'inactive') {
            listener(state === 'active');
          }
        });
        return () => subscription.remove();
      },
    },
    links: createLinks(),
    deviceStorage: AsyncStorage,
    secureStorage,
    files,
    http,
    notifications: createNotifications(),
    permissions,
    shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
  };
}
