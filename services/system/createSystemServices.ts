import { Platform } from 'react-native';
import type { Event } from 'react-native-notify-kit';
import { createEmitter } from '../../utils/createEmitter';
import { createAppIntents } from './createAppIntents';
import { createAppShortcuts } from './createAppShortcuts';
import { createEarlyLinks } from './createEarlyLinks';
import { createGeofences } from './createGeofences';
import { createLauncherLinks } from './createLauncherLinks';
import { createLiveActivities } from './createLiveActivities';
import { createOngoingNotifications } from './createOngoingNotifications';
import { createAndroidWidgets, createIosWidgets } from './createWidgets';
import type { SystemServices } from '../../models/services/systemServices';

function createIosServices(): SystemServices {
  return {
    geofences: createGeofences(),
    liveStatus: createLiveActivities(),
    widgets: createIosWidgets(),
    shortcuts: createAppIntents(),
    launcherLinks: createEarlyLinks(),
  };
}

function createAndroidServices(): SystemServices {
  // notify-kit takes only one background handler.
  const notificationEvents = createEmitter<Event>();
  return {
    geofences: createGeofences(),
    liveStatus: createOngoingNotifications(notificationEvents),
    widgets: createAndroidWidgets(),
    shortcuts: createAppShortcuts(),
    launcherLinks: createLauncherLinks(notificationEvents),
  };
}

export function createSystemServices(): SystemServices {
  return Platform.OS === 'ios' ? createIosServices() : createAndroidServices();
}
