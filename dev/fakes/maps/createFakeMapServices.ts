import FakeMapView from './FakeMapView';
import type { MapServices } from '../../../models/services/mapServices';

export function createFakeMapServices(): MapServices {
  return {
    MapView: FakeMapView,
    getCurrentLocation: async () => ({
      latitude: 34.0928,
      longitude: -118.3287,
    }),
  };
}
