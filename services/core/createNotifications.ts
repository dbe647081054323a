import {
  SchedulableTriggerInputTypes,
  cancelScheduledNotificationAsync,
  getAllScheduledNotificationsAsync,
  scheduleNotificationAsync,
  setNotificationHandler,
} from 'expo-notifications';
import type {
  LocalNotification,
  Notifications,
} from '../../models/services/notifications';
import type { NotificationContentInput } from 'expo-notifications';

function toContent({
  title,
  body,
  path,
}: LocalNotification): NotificationContentInput {
  return { title, body, sound: true, data: { path } };
}

export function createNotifications(): Notifications {
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  return {
    show: async notification => {
      await scheduleNotificationAsync({
        identifier: notification.id,
        content: toContent(notification),
        trigger: null,
      });
    },
    replaceScheduled: async (group, notifications) => {
      for (const { identifier } of await getAllScheduledNotificationsAsync()) {
        if (identifier.startsWith(`${group}:`)) {
          await cancelScheduledNotificationAsync(identifier);
        }
      }
      for (const notification of notifications) {
        await scheduleNotificationAsync({
          identifier: `${group}:${notification.id}`,
          content: toContent(notification),
          trigger: {
            type: SchedulableTriggerInputTypes.DATE,
            date: notification.timeMs,
          },
        });
      }
    },
  };
}
