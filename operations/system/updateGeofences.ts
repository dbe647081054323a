import {
  REGION_LIMITS,
  selectGeofences,
} from '../../data/system/selectGeofences';
import { getDeviceState } from '../../storage/deviceState';
import { replaceStoredRegions } from '../../storage/system/geofenceRegions';
import { listRecentProjects } from '../../storage/system/listRecentProjects';
import { sortBy } from '../../utils/collections';
import { loadDeviceSettings } from '../deviceSettings';
import type { GeofenceSelection } from '../../data/system/selectGeofences';
import type { Context } from '../context';

export function getGeofenceSelection({
  database,
  services,
}: Context): GeofenceSelection {
  return selectGeofences(
    listRecentProjects(database),
    REGION_LIMITS[services.platform],
  );
}

/** A region that is no longer monitored forgets its state, which would go out of date. */
export async function updateGeofences(context: Context): Promise<void> {
  const { database, services } = context;
  const { isGeofencingEnabled } = await loadDeviceSettings(context);
  const status = await services.permissions.getStatus('backgroundLocation');
  const isActive =
    isGeofencingEnabled &&
    status === 'granted' &&
    !getDeviceState(database).isPaused;
  // In order of id, so that a change of priority alone registers nothing again.
  const regions = isActive
    ? sortBy(getGeofenceSelection(context).monitored, ({ id }) => id)
    : [];
  replaceStoredRegions(database, regions);
  await services.geofences.replaceRegions(regions);
}
