import { addListener, initial } from 'expo-quick-actions';
import notifee, { EventType } from 'react-native-notify-kit';
import type { Event, Notification } from 'react-native-notify-kit';
import { LINK_PREFIX } from '../../models/links';
import type { SystemServices } from '../../models/services/systemServices';
import type { Emitter } from '../../utils/createEmitter';

function findUrl(notification: Notification | undefined): string | null {
  const url = notification?.data?.url;
  return typeof url === 'string' ? url : null;
}

/** `notificationEvents` has both the foreground and the background events of notify-kit. */
export function createLauncherLinks(
  notificationEvents: Emitter<Event>,
): SystemServices['launcherLinks'] {
  // Taken once, because the process can outlive the activity that it launched.
  let shortcutUrl = initial ? LINK_PREFIX + initial.id : null;
  return {
    getInitialUrl: async () => {
      const url = shortcutUrl;
      shortcutUrl = null;
      return (
        url ?? findUrl((await notifee.getInitialNotification())?.notification)
      );
    },
    subscribe: listener => {
      const subscription = addListener(({ id }) => listener(LINK_PREFIX + id));
      const unsubscribe = notificationEvents.subscribe(({ type, detail }) => {
        const url = findUrl(detail.notification);
        if (type === EventType.PRESS && url) {
          listener(url);
        }
      });
      return () => {
        subscription.remove();
        unsubscribe();
      };
    },
  };
}
