import Constants from 'expo-constants';
import { Accuracy, getCurrentPositionAsync } from 'expo-location';
import { Platform } from 'react-native';
import NativeMapView from './NativeMapView';
import type { MapServices } from '../../models/services/mapServices';

export function createMapServices(): MapServices {
  // Google Maps crashes the app when it is drawn without a key.
  const isMapAvailable =
    Platform.OS === 'ios' ||
    Constants.expoConfig?.extra?.hasGoogleMapsKey === true;
  return {
    MapView: isMapAvailable ? NativeMapView : null,
    getCurrentLocation: async () => {
      const { coords } = await getCurrentPositionAsync({
        accuracy: Accuracy.High,
      });
      return { latitude: coords.latitude, longitude: coords.longitude };
    },
  };
}
