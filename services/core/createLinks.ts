import {
  addNotificationResponseReceivedListener,
  clearLastNotificationResponse,
  dismissNotificationAsync,
  getLastNotificationResponse,
} from 'expo-notifications';
import { Linking } from 'react-native';
import type { NotificationResponse } from 'expo-notifications';
import { LINK_PREFIX } from '../../models/links';
import { UNDO_ACTION_ID } from './createNotifications';
import type { CoreServices } from '../../models/services/coreServices';

/** Clears the response, so that a later start does not open it again. */
async function takeNotificationUrl(
  response: NotificationResponse | null,
): Promise<string | null> {
  if (!response) {
    return null;
  }
  clearLastNotificationResponse();
  const { identifier, content } = response.notification.request;
  const isUndo = response.actionIdentifier === UNDO_ACTION_ID;
  if (isUndo) {
    // Android leaves a notification up after a press on its button.
    await dismissNotificationAsync(identifier);
  }
  const path = content.data?.[isUndo ? 'undoPath' : 'path'];
  return typeof path === 'string' ? LINK_PREFIX + path : null;
}

/**
 * JavaScript can be running before any screen is, as after a launch for a
 * geofence. A widget's URL then arrives as an event, and is kept for the first screen.
 */
export function createLinks(): CoreServices['links'] {
  const listeners = new Set<(url: string) => void>();
  let pendingUrl: string | null = null;
  Linking.addEventListener('url', ({ url }) => {
    pendingUrl = listeners.size === 0 ? url : null;
    listeners.forEach(listener => listener(url));
  });
  return {
    getInitialUrl: async () => {
      const eventUrl = pendingUrl;
      pendingUrl = null;
      return (
        (await takeNotificationUrl(getLastNotificationResponse())) ??
        eventUrl ??
        (await Linking.getInitialURL()) ??
        null
      );
    },
    subscribe: listener => {
      listeners.add(listener);
      const subscription = addNotificationResponseReceivedListener(
        async response => {
          const url = await takeNotificationUrl(response);
          if (url) {
            listener(url);
          }
        },
      );
      return () => {
        listeners.delete(listener);
        subscription.remove();
      };
    },
  };
}
