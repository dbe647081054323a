import { AndroidCategory, AndroidVisibility } from 'react-native-notify-kit';
import type {
  Notification,
  NotificationAndroid,
} from 'react-native-notify-kit';
import { LINK_PREFIX, RECORDING_TRIP_PATH } from '../../models/links';
import { lightColors } from '../../styles/colors';
import type { TimerCommand } from '../../models/services/systemServices';
import type { Frame, ShiftView, TripView } from '../../models/snapshot';

export const CHANNEL_ID = 'liveStatus';
export const NOTIFICATION_IDS = { shift: 'shift', meal: 'meal', trip: 'trip' };

const ONGOING: NotificationAndroid = {
  channelId: CHANNEL_ID,
  // The expo-notifications plugin generates this drawable.
  smallIcon: 'notification_icon',
  color: lightColors.primary,
  category: AndroidCategory.STATUS,
  visibility: AndroidVisibility.PUBLIC,
  ongoing: true,
  autoCancel: false,
  onlyAlertOnce: true,
  pressAction: { id: 'default' },
};

function createAction(id: TimerCommand, title: string) {
  return { title, pressAction: { id } };
}

/** The chronometer counts the time worked, or the break while one runs. */
export function toShiftNotification(
  { titleHtml, url }: Frame,
  shift: ShiftView,
): Notification {
  const originMs = shift.ticking?.startMs ?? shift.breakStartMs;
  const detail = shift.ticking
    ? (shift.tierChangeTexts[0] ?? shift.startText)
    : `${shift.workedText} worked`;
  const lateMeal = shift.meal?.isLate ? [shift.meal.text] : [];
  return {
    id: NOTIFICATION_IDS.shift,
    title: titleHtml,
    body: [shift.label, detail, ...lateMeal].join(' · '),
    data: { url, timerId: shift.timerId },
    android: {
      ...ONGOING,
      ...(originMs !== null && { showChronometer: true, timestamp: originMs }),
      actions: [
        shift.state === 'break'
          ? createAction('endBreak', 'Resume')
          : createAction('startBreak', 'Break'),
        createAction('clockOut', 'Clock Out'),
      ],
    },
  };
}

/** Separate, because a notification has one chronometer. */
export function toMealNotification({
  titleHtml,
  url,
  timeMs,
  shift,
}: Frame): Notification | null {
  if (!shift?.meal || shift.meal.isLate) {
    return null;
  }
  const { text, deadlineMs } = shift.meal;
  return {
    id: NOTIFICATION_IDS.meal,
    title: text,
    body: titleHtml,
    data: { url },
    android: {
      ...ONGOING,
      showChronometer: true,
      chronometerDirection: 'down',
      timestamp: deadlineMs,
      timeoutAfter: deadlineMs - timeMs,
    },
  };
}

export function toTripNotification(trip: TripView): Notification {
  return {
    id: NOTIFICATION_IDS.trip,
    title: `${trip.distanceText} · ${trip.amountText}`,
    body: trip.titleHtml,
    data: { url: LINK_PREFIX + RECORDING_TRIP_PATH },
    android: { ...ONGOING, showChronometer: true, timestamp: trip.startMs },
  };
}
