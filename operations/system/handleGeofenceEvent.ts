import { isRegionWithin } from '../../data/system/selectGeofences';
import { getDeviceState } from '../../storage/deviceState';
import { findRecord } from '../../storage/records';
import {
  findRegion,
  updateRegionState,
} from '../../storage/system/geofenceRegions';
import { findActiveTimer } from '../../storage/timer/activeTimer';
import { reportRefusal } from './reportRefusal';
import {
  clockInUnattended,
  clockOutUnattended,
  getProjectName,
} from './unattendedTimer';
import { getGeofenceSelection } from './updateGeofences';
import type { LocalNotification } from '../../models/services/notifications';
import type { GeofenceEvent } from '../../models/services/systemServices';
import type { Context } from '../context';

type Crossing = { projectId: string; isInside: boolean; timeMs: number };

/** Projects on one site report in no particular order, so the most recently worked is chosen. */
function chooseArrivalProject(context: Context, projectId: string): string {
  const { monitored } = getGeofenceSelection(context);
  const entered = monitored.find(region => region.projectId === projectId);
  const chosen = monitored.find(
    region =>
      region === entered ||
      (entered &&
        isRegionWithin(entered, region) &&
        findRegion(context.database, region.id)?.isInside === false),
  );
  return chosen?.projectId ?? projectId;
}

function applyCrossing(
  context: Context,
  { projectId, isInside, timeMs }: Crossing,
): LocalNotification | null {
  const timer = findActiveTimer(context.database);
  if (isInside) {
    return timer
      ? null
      : clockInUnattended(context, {
          projectId: chooseArrivalProject(context, projectId),
          source: 'geofence',
          timeMs,
        });
  }
  const project = findRecord(context.database, 'projects', projectId);
  return timer?.projectId === projectId &&
    project?.geofence?.isAutoClockOutEnabled
    ? clockOutUnattended(context, timeMs)
    : null;
}

/**
 * Each registration repeats a region's state as an ordinary event, so only an
 * event that differs from the stored state is a crossing.
 */
export async function handleGeofenceEvent(
  context: Context,
  { regionId, isInside, timeMs }: GeofenceEvent & { timeMs: number },
): Promise<void> {
  const { database, services } = context;
  const region = findRegion(database, regionId);
  if (
    !region ||
    region.isInside === isInside ||
    getDeviceState(database).isPaused
  ) {
    return;
  }
  const { projectId } = region;
  const saveState = () =>
    database.write(transaction =>
      updateRegionState(transaction, regionId, isInside),
    );

  let notification: LocalNotification | null;
  try {
    notification = database.write(() => {
      saveState();
      return region.isInside === null
        ? null
        : applyCrossing(context, { projectId, isInside, timeMs });
    });
  } catch (error) {
    const verb = isInside ? 'in to' : 'out of';
    const title = `Couldn’t clock ${verb} ${getProjectName(context, projectId)}`;
    await reportRefusal(context, { id: 'geofenceRefusal', title, error });
    // The rollback undid it, and the next registration must not count as an arrival.
    saveState();
    return;
  }
  if (notification) {
    await services.notifications.show(notification);
  }
}
