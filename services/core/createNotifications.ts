import {
  AndroidImportance,
  SchedulableTriggerInputTypes,
  cancelScheduledNotificationAsync,
  getAllScheduledNotificationsAsync,
  scheduleNotificationAsync,
  setNotificationCategoryAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Platform } from 'react-native';
import type { NotificationContentInput } from 'expo-notifications';
import { toTriggerTimeMs } from './toTriggerTimeMs';
import type {
  LocalNotification,
  NotificationGroup,
  Notifications,
} from '../../models/services/notifications';

/** Identifies both the category and its one button. */
export const UNDO_ACTION_ID = 'undo';

/** Android's settings list these, so that the user can silence each. */
const CHANNEL_NAMES = {
  updates: 'Timer and sync updates',
  shiftAlerts: 'Overtime and meal alerts',
  invoiceReminders: 'Invoice reminders',
} satisfies Record<NotificationGroup | 'updates', string>;

async function createChannel(id: keyof typeof CHANNEL_NAMES): Promise<void> {
  if (Platform.OS === 'android') {
    await setNotificationChannelAsync(id, {
      name: CHANNEL_NAMES[id],
      importance: AndroidImportance.HIGH,
    });
  }
}

function toContent({
  title,
  body,
  ...data
}: LocalNotification): NotificationContentInput {
  return {
    title,
    body,
    data,
    sound: true,
    ...(data.undoPath && { categoryIdentifier: UNDO_ACTION_ID }),
  };
}

/**
 * Android can deliver an alarm minutes late. While its group stays in use, a
 * notification that is already due is left to arrive.
 */
async function cancelGroup(
  group: NotificationGroup,
  isDueKept: boolean,
): Promise<void> {
  const requests = await getAllScheduledNotificationsAsync();
  for (const { identifier, content } of requests) {
    const isKept = isDueKept && Number(content.data?.timeMs) <= Date.now();
    if (identifier.startsWith(`${group}:`) && !isKept) {
      await cancelScheduledNotificationAsync(identifier);
    }
  }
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
      await createChannel('updates');
      await setNotificationCategoryAsync(UNDO_ACTION_ID, [
        {
          identifier: UNDO_ACTION_ID,
          buttonTitle: 'Undo',
          options: { opensAppToForeground: true },
        },
      ]);
      await scheduleNotificationAsync({
        identifier: notification.id,
        content: toContent(notification),
        trigger: Platform.OS === 'android' ? { channelId: 'updates' } : null,
      });
    },
    replaceScheduled: async (group, notifications) => {
      await cancelGroup(group, notifications.length > 0);
      await createChannel(group);
      for (const notification of notifications) {
        await scheduleNotificationAsync({
          identifier: `${group}:${notification.id}`,
          content: toContent(notification),
          trigger: {
            type: SchedulableTriggerInputTypes.DATE,
            date: toTriggerTimeMs(notification.timeMs),
            channelId: group,
          },
        });
      }
    },
  };
}
