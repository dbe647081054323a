import { getDistanceMeters } from '../../utils/geodesy';
import type { Project } from '../../models/records/project';
import type { GeofenceRegion } from '../../models/services/systemServices';

/** How many regions each system monitors for one app. */
export const REGION_LIMITS = { ios: 20, android: 100 };

export type ProjectRegion = GeofenceRegion & {
  projectId: string;
  projectName: string;
};

export type GeofenceSelection = {
  monitored: ProjectRegion[];
  unmonitored: ProjectRegion[];
};

/** `projects` are in order of priority. A moved or resized region gets a new id. */
export function selectGeofences(
  projects: Project[],
  regionLimit: number,
): GeofenceSelection {
  const regions = projects.flatMap(({ id, name, location, geofence }) => {
    if (!location || !geofence) {
      return [];
    }
    const { latitude, longitude } = location;
    const { radiusMeters } = geofence;
    return {
      id: [id, latitude.toFixed(6), longitude.toFixed(6), radiusMeters].join(),
      projectId: id,
      projectName: name,
      latitude,
      longitude,
      radiusMeters,
    };
  });
  return {
    monitored: regions.slice(0, regionLimit),
    unmonitored: regions.slice(regionLimit),
  };
}

/** Two pins for one site are rarely closer than this. */
const PIN_TOLERANCE_METERS = 50;

/** Whether entering `inner` also means entering `outer`. */
export function isRegionWithin(
  inner: GeofenceRegion,
  outer: GeofenceRegion,
): boolean {
  const extentMeters = getDistanceMeters(inner, outer) + inner.radiusMeters;
  return extentMeters <= outer.radiusMeters + PIN_TOLERANCE_METERS;
}
