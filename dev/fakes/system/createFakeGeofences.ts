import { getDistanceMeters } from '../../../utils/geodesy';
import type { Coordinates } from '../../../models/coordinates';
import type {
  GeofenceEvent,
  GeofenceRegion,
} from '../../../models/services/systemServices';

export function createFakeGeofences() {
  let handleEvent: (event: GeofenceEvent) => Promise<void> = async () => {};
  let regions: GeofenceRegion[] = [];
  return {
    setEventHandler: (handler: typeof handleEvent) => {
      handleEvent = handler;
    },
    replaceRegions: async (newRegions: GeofenceRegion[]) => {
      regions = newRegions;
    },
    listRegions: () => regions,
    /** Reports every region's state at `position`, changed or not, as a registration does. */
    moveTo: async (position: Coordinates) => {
      for (const region of regions) {
        const meters = getDistanceMeters(position, region);
        await handleEvent({
          regionId: region.id,
          isInside: meters <= region.radiusMeters,
        });
      }
    },
  };
}
