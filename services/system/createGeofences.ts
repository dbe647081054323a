import {
  GeofencingEventType,
  GeofencingRegionState,
  startGeofencingAsync,
} from 'expo-location';
import {
  defineTask,
  isTaskRegisteredAsync,
  unregisterTaskAsync,
} from 'expo-task-manager';
import { AppState } from 'react-native';
import { skipRepeats } from './skipRepeats';
import type {
  GeofenceRegion,
  Geofences,
} from '../../models/services/systemServices';

const TASK_NAME = 'projectGeofences';

type TaskData = {
  eventType: GeofencingEventType;
  region: { identifier: string; state: GeofencingRegionState };
};

async function registerRegions(regions: GeofenceRegion[]): Promise<void> {
  if (regions.length > 0) {
    await startGeofencingAsync(
      TASK_NAME,
      regions.map(({ id, latitude, longitude, radiusMeters }) => ({
        identifier: id,
        latitude,
        longitude,
        radius: radiusMeters,
      })),
    );
  } else if (await isTaskRegisteredAsync(TASK_NAME)) {
    // On Android, stopGeofencingAsync throws once the permission is revoked.
    await unregisterTaskAsync(TASK_NAME);
  }
}

export function createGeofences(): Geofences {
  const registration = skipRepeats(registerRegions);
  // Android drops its geofences when location is turned off, so each foreground registers again.
  AppState.addEventListener('change', registration.reset);
  return {
    setEventHandler: handler =>
      defineTask<TaskData>(TASK_NAME, async ({ data, error }) => {
        // iOS reports a region whose state it cannot determine as an exit.
        if (!error && data.region.state !== GeofencingRegionState.Unknown) {
          await handler({
            regionId: data.region.identifier,
            isInside: data.eventType === GeofencingEventType.Enter,
          });
        }
      }),
    replaceRegions: registration.apply,
  };
}
