import notifee, {
  AlarmType,
  AndroidImportance,
  EventType,
  TriggerType,
} from 'react-native-notify-kit';
import type { Event, Notification } from 'react-native-notify-kit';
import { toTriggerTimeMs } from '../core/toTriggerTimeMs';
import {
  CHANNEL_ID,
  NOTIFICATION_IDS,
  toMealNotification,
  toShiftNotification,
  toTripNotification,
} from './ongoingNotificationContent';
import { skipRepeats } from './skipRepeats';
import type {
  LiveStatus,
  LiveStatusEvent,
  TimerCommand,
} from '../../models/services/systemServices';
import type { Frame, TripView } from '../../models/snapshot';
import type { Emitter } from '../../utils/createEmitter';

const TIMER_COMMANDS: TimerCommand[] = ['startBreak', 'endBreak', 'clockOut'];

function toLiveStatusEvent({ type, detail }: Event): LiveStatusEvent | null {
  const { timerId, isScheduled } = detail.notification?.data ?? {};
  if (type === EventType.DELIVERED && isScheduled) {
    return { type: 'frameDue' };
  }
  const command = TIMER_COMMANDS.find(id => id === detail.pressAction?.id);
  return type === EventType.ACTION_PRESS &&
    command &&
    typeof timerId === 'string'
    ? { type: command, timerId }
    : null;
}

async function replaceNotification(
  id: string,
  notification: Notification | null,
): Promise<void> {
  if (!notification) {
    // This also cancels a trigger with the id.
    await notifee.cancelNotification(id);
    return;
  }
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: 'Running timer and trip',
    importance: AndroidImportance.DEFAULT,
    vibration: false,
    badge: false,
  });
  await notifee.displayNotification(notification);
}

/**
 * The system replaces the notification with `frame` without the app. Its
 * delivery then wakes the app, which updates the widgets and schedules the next.
 */
async function scheduleFrame(frame: Frame | undefined): Promise<void> {
  if (!frame?.shift) {
    return;
  }
  const notification = toShiftNotification(frame, frame.shift);
  await notifee.createTriggerNotification(
    { ...notification, data: { ...notification.data, isScheduled: 'true' } },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: toTriggerTimeMs(frame.timeMs),
      // Needs no permission for exact alarms.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );
}

/** Passes each of notify-kit's events on to `events`. */
export function createOngoingNotifications(events: Emitter<Event>): LiveStatus {
  const tripPublisher = skipRepeats((trip: TripView | null) =>
    replaceNotification(
      NOTIFICATION_IDS.trip,
      trip && toTripNotification(trip),
    ),
  );
  return {
    setEventHandler: handler => {
      const handleEvent = async (event: Event) => {
        events.emit(event);
        const statusEvent = toLiveStatusEvent(event);
        await (statusEvent && handler(statusEvent));
      };
      notifee.onBackgroundEvent(handleEvent);
      notifee.onForegroundEvent(handleEvent);
    },
    publishShift: async ({ frames: [frame, nextFrame] }) => {
      await replaceNotification(
        NOTIFICATION_IDS.shift,
        frame.shift && toShiftNotification(frame, frame.shift),
      );
      await replaceNotification(
        NOTIFICATION_IDS.meal,
        toMealNotification(frame),
      );
      await scheduleFrame(nextFrame);
    },
    publishTrip: tripPublisher.apply,
  };
}
