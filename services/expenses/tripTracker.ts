import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { lightColors } from '../../styles/colors';
import type { GpsPoint } from '../../models/recordingTrip';
import type { TripTracker } from '../../models/services/expenseServices';

const TASK_NAME = 'tripLocation';
const UNKNOWN_ACCURACY = -1;

// Updates started in the foreground need only the while-in-use permission.
const UPDATE_OPTIONS: Location.LocationTaskOptions = {
  accuracy: Location.Accuracy.Highest,
  activityType: Location.ActivityType.AutomotiveNavigation,
  timeInterval: 1000,
  // The odometer needs the speeds of slowing down and pulling away.
  distanceInterval: 0,
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  foregroundService: {
    notificationTitle: 'Recording your trip',
    notificationBody: 'Open Straight Time to end it.',
    notificationColor: lightColors.primary,
    killServiceOnDestroy: false,
  },
};

function toGpsPoint({ timestamp, coords }: Location.LocationObject): GpsPoint {
  return {
    timeMs: Math.round(timestamp),
    latitude: coords.latitude,
    longitude: coords.longitude,
    accuracyMeters: coords.accuracy ?? UNKNOWN_ACCURACY,
    metersPerSecond: coords.speed ?? undefined,
  };
}

export const tripTracker: TripTracker = {
  setPointHandler: handler =>
    defineTask<{ locations: Location.LocationObject[] }>(
      TASK_NAME,
      async ({ data, error }) => {
        // An error is a temporary loss of position, which the filter treats as a gap.
        if (!error) {
          await handler(data.locations.map(toGpsPoint));
        }
      },
    ),
  isLocationEnabled: Location.hasServicesEnabledAsync,
  start: () => Location.startLocationUpdatesAsync(TASK_NAME, UPDATE_OPTIONS),
  stop: async () => {
    if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(TASK_NAME);
    }
  },
};
