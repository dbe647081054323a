// Adds the native modules that the production entry needs and jest-expo lacks.
// Each platform gets only those that it links, so a misplaced call throws as on a device.
import { NativeModules, Platform } from 'react-native';

const EXPO_MODULES = {
  ExpoMlkitOcr: {},
  // jest-expo's version of this one returns no subscription from addListener.
  ExpoNotificationsHandlerModule: {},
  ExpoWidgets: { LiveActivityFactory: jest.fn() },
  ...(Platform.OS === 'android' && {
    ExpoNotificationChannelManager: {},
    ExpoNotificationChannelGroupManager: {},
  }),
};

const ANDROID_TURBO_MODULES = {
  NotifeeApiModule: { addListener: jest.fn(), removeListeners: jest.fn() },
  RNCDatePicker: {},
  RNCTimePicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
};

Object.assign(globalThis.expo.modules, EXPO_MODULES);
Object.assign(NativeModules, {
  RNCAsyncStorage: {},
  RNCWebViewModule: {},
  RNMapsAirModule: {},
  ...(Platform.OS === 'android' && ANDROID_TURBO_MODULES),
});
