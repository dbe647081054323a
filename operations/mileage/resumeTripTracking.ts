import { findRecordingTrip } from '../../storage/mileage/recordingTrip';
import type { Context } from '../context';

/** Restarts updates that a killed process lost, and stops those that outlived their trip. */
export async function resumeTripTracking({
  database,
  services: { appState, permissions, tripTracker },
}: Context): Promise<void> {
  const isGranted = (await permissions.getStatus('location')) === 'granted';
  if (!findRecordingTrip(database)) {
    await tripTracker.stop();
  } else if (isGranted && appState.isForeground()) {
    await tripTracker.start();
  }
}
