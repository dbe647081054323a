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

/** Neither system monitors a geofence with approximate location, which only its settings can change. */
async function getBackgroundLocationPermission(): Promise<PermissionResponse> {
  const { ios, android } = await Location.getForegroundPermissionsAsync();
  const response = await Location.getBackgroundPermissionsAsync();
  const isApproximate =
    ios?.accuracy === 'reduced' || android?.accuracy === 'coarse';
  return response.granted && isApproximate
    ? { ...response, granted: false, canAskAgain: false }
    : response;
}

const PERMISSION_APIS: Record<Permission, PermissionApi> = {
  location: {
    get: Location.getForegroundPermissionsAsync,
    request: Location.requestForegroundPermissionsAsync,
  },
  backgroundLocation: {
    get: getBackgroundLocationPermission,
    // Both systems grant background location only after foreground location.
    request: async () => {
      const foreground = await Location.requestForegroundPermissionsAsync();
      if (!foreground.granted) {
        return foreground;
      }
      const response = await Location.requestBackgroundPermissionsAsync();
      return response.granted ? getBackgroundLocationPermission() : response;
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
