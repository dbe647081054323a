import { createSnapshot } from '../../data/system/createSnapshot';
import { describeTrip } from '../../data/system/describeTrip';
import { listShiftAlerts } from '../../data/system/listShiftAlerts';
import { findRecordingTrip } from '../../storage/mileage/recordingTrip';
import { getClockFormatter } from './getClockFormatter';
import { loadSnapshotState } from './loadSnapshot';
import type { Context } from '../context';

/** A surface that fails does not block the others. */
export async function publishSnapshot(context: Context): Promise<void> {
  const { widgets, liveStatus, shortcuts, notifications, logError } =
    context.services;
  const state = loadSnapshotState(context);
  const formatter = getClockFormatter(context);
  const snapshot = createSnapshot(state, formatter);
  const alerts =
    state.status && !state.isPaused
      ? listShiftAlerts(state.status, state.nowMs, formatter)
      : [];
  await Promise.all([
    liveStatus.publishShift(snapshot).catch(logError),
    widgets.publish(snapshot).catch(logError),
    shortcuts.publish(snapshot).catch(logError),
    notifications.replaceScheduled('shiftAlerts', alerts).catch(logError),
  ]);
}

/** Separate from the snapshot, because a trip changes every few seconds. */
export function publishTrip(context: Context): Promise<void> {
  const trip = findRecordingTrip(context.database);
  return context.services.liveStatus.publishTrip(
    trip && describeTrip(trip, getClockFormatter(context)),
  );
}
