import { Camera } from 'expo-camera';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';
import type { PermissionResponse } from 'expo';
import type {
  CoreServices,
  Permission,
  PermissionStatus,
} from '../../models/services/coreServices';

type PermissionApi = Record<
  'get' | 'request',
  () => Promise<PermissionResponse>
>;

const PERMISSION_APIS: Record<Permission, PermissionApi> = {
  location: {
    get: Location.getForegroundPermissionsAsync,
    request: Location.requestForegroundPermissionsAsync,
  },
  backgroundLocation: {
    get: Location.getBackgroundPermissionsAsync,
    // Both systems grant background location only after foreground location.
    request: async () => {
      const foreground = await Location.requestForegroundPermissionsAsync();
      return foreground.granted
        ? Location.requestBackgroundPermissionsAsync()
        : foreground;
    },
  },
  camera: {
    get: Camera.getCameraPermissionsAsync,
    request: Camera.requestCameraPermissionsAsync,
  },
  notifications: {
    get: Notifications.getPermissionsAsync,
    request: Notifications.requestPermissionsAsync,
  },
};

function toStatus(response: PermissionResponse): PermissionStatus {
  if (response.granted) {
    return 'granted';
  }
  return response.canAskAgain ? 'undetermined' : 'denied';
}

export const permissions: CoreServices['permissions'] = {
  getStatus: permission => PERMISSION_APIS[permission].get().then(toStatus),
  request: permission => PERMISSION_APIS[permission].request().then(toStatus),
  openSystemSettings: () => Linking.openSettings(),
};
