import {
  DEFAULT_ACTION_IDENTIFIER,
  addNotificationResponseReceivedListener,
  clearLastNotificationResponse,
  getLastNotificationResponse,
} from 'expo-notifications';
import { Linking } from 'react-native';
import { LINK_PREFIX } from '../../models/links';
import type { CoreServices } from '../../models/services/coreServices';
import type { NotificationResponse } from 'expo-notifications';

/** Clears the response, so that a later start does not open it again. */
function takeNotificationUrl(
  response: NotificationResponse | null,
): string | null {
  if (response?.actionIdentifier !== DEFAULT_ACTION_IDENTIFIER) {
    return null;
  }
  clearLastNotificationResponse();
  const path = response.notification.request.content.data?.path;
  return typeof path === 'string' ? LINK_PREFIX + path : null;
}

export const links: CoreServices['links'] = {
  getInitialUrl: async () =>
    takeNotificationUrl(getLastNotificationResponse()) ??
    (await Linking.getInitialURL()) ??
    null,
  subscribe: listener => {
    const subscriptions = [
      Linking.addEventListener('url', ({ url }) => listener(url)),
      addNotificationResponseReceivedListener(response => {
        const url = takeNotificationUrl(response);
        if (url) {
          listener(url);
        }
      }),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  },
};
