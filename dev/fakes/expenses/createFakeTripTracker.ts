import type { GpsPoint } from '../../../models/recordingTrip';

type PointHandler = (points: GpsPoint[]) => Promise<void>;

export function createFakeTripTracker() {
  let handlePoints: PointHandler | null = null;
  let isStarted = false;
  let isLocationEnabled = true;
  return {
    setPointHandler: (handler: PointHandler) => {
      handlePoints = handler;
    },
    isLocationEnabled: async () => isLocationEnabled,
    start: async () => {
      isStarted = true;
    },
    stop: async () => {
      isStarted = false;
    },
    isStarted: () => isStarted,
    setLocationEnabled: (value: boolean) => {
      isLocationEnabled = value;
    },
    /** Like the system, delivers nothing while updates are stopped. */
    deliverPoints: async (points: GpsPoint[]) => {
      if (isStarted) {
        await handlePoints?.(points);
      }
    },
  };
}
