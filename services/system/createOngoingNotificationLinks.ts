import notifee, { EventType } from 'react-native-notify-kit';
import type { Event, Notification } from 'react-native-notify-kit';
import type { SystemServices } from '../../models/services/systemServices';
import type { Emitter } from '../../utils/createEmitter';

function findUrl(notification: Notification | undefined): string | null {
  const url = notification?.data?.url;
  return typeof url === 'string' ? url : null;
}

/** `notificationEvents` has both the foreground and the background events of notify-kit. */
export function createOngoingNotificationLinks(
  notificationEvents: Emitter<Event>,
): SystemServices['liveStatusLinks'] {
  return {
    getInitialUrl: async () =>
      findUrl((await notifee.getInitialNotification())?.notification),
    subscribe: listener =>
      notificationEvents.subscribe(({ type, detail }) => {
        const url = findUrl(detail.notification);
        if (type === EventType.PRESS && url) {
          listener(url);
        }
      }),
  };
}
