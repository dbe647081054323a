import type { MapServices } from '../../models/services/mapServices';

export function createMapServices(): MapServices {
  return {};
}
