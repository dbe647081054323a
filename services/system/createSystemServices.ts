import { Platform } from 'react-native';
import type { Event } from 'react-native-notify-kit';
import { createEmitter } from '../../utils/createEmitter';
import { createAppIntents } from './createAppIntents';
import { createGeofences } from './createGeofences';
import { createLiveActivities } from './createLiveActivities';
import { createOngoingNotificationLinks } from './createOngoingNotificationLinks';
import { createOngoingNotifications } from './createOngoingNotifications';
import { createAndroidWidgets, createIosWidgets } from './createWidgets';
import type { SystemServices } from '../../models/services/systemServices';

function createIosServices(): SystemServices {
  return {
    geofences: createGeofences(),
    liveStatus: createLiveActivities(),
    widgets: createIosWidgets(),
    shortcuts: createAppIntents(),
    // A Live Activity opens an ordinary link.
    liveStatusLinks: {
      getInitialUrl: async () => null,
      subscribe: () => () => undefined,
    },
  };
}

function createAndroidServices(): SystemServices {
  // notify-kit takes only one background handler.
  const notificationEvents = createEmitter<Event>();
  return {
    geofences: createGeofences(),
    liveStatus: createOngoingNotifications(notificationEvents),
    widgets: createAndroidWidgets(),
    // The shortcuts of plugins/withAndroidShortcuts.js open links, so nothing is queued.
    shortcuts: {
      setQueueHandler: () => undefined,
      listQueuedActions: async () => [],
      removeQueuedAction: async () => undefined,
      publish: async () => undefined,
    },
    liveStatusLinks: createOngoingNotificationLinks(notificationEvents),
  };
}

export function createSystemServices(): SystemServices {
  return Platform.OS === 'ios' ? createIosServices() : createAndroidServices();
}
