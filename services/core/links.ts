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

export const links: CoreServices['links'] = {
  getInitialUrl: async () =>
    (await takeNotificationUrl(getLastNotificationResponse())) ??
    (await Linking.getInitialURL()) ??
    null,
  subscribe: listener => {
    const subscriptions = [
      Linking.addEventListener('url', ({ url }) => listener(url)),
      addNotificationResponseReceivedListener(async response => {
        const url = await takeNotificationUrl(response);
        if (url) {
          listener(url);
        }
      }),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  },
};
