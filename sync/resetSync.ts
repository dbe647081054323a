import { AppError } from '../data/errors/AppError';
import { refreshSync } from '../operations/sync/refreshSync';
import { getDeviceState, updateDeviceState } from '../storage/deviceState';
import { findRecordingTrip } from '../storage/mileage/recordingTrip';
import { queueFullSync } from '../storage/sync/queueFullSync';
import { updateSyncState } from '../storage/sync/syncState';
import type { Context } from '../operations/context';

/** Pauses the app. Once it is reopened, everything is pulled and pushed again. */
export function resetSync(context: Context): void {
  const { database, services } = context;
  database.write(transaction => {
    const trip = findRecordingTrip(transaction);
    if (trip) {
      throw new AppError('syncResetDuringTrip', `trip ${trip.id} is recording`);
    }
    queueFullSync(transaction);
    updateSyncState(transaction, { sessionId: services.createId() });
    updateDeviceState(transaction, { isPaused: true });
  });
  refreshSync(context);
}

export function resumeAfterReset({ database }: Context): void {
  if (getDeviceState(database).isPaused) {
    database.write(transaction =>
      updateDeviceState(transaction, { isPaused: false }),
    );
  }
}
