import { createLiveActivity } from 'expo-widgets';
import { AppState } from 'react-native';
import type { LiveActivityFactory } from 'expo-widgets';
import {
  CURRENT_SHIFT_PATH,
  LINK_PREFIX,
  RECORDING_TRIP_PATH,
} from '../../models/links';
import { activityTheme } from '../../styles/widgets';
import { toShiftActivityContent } from '../../widgets/layoutProps';
import ShiftActivity from '../../widgets/ShiftActivity';
import TripActivity from '../../widgets/TripActivity';
import { skipRepeats } from './skipRepeats';
import type { LiveStatus } from '../../models/services/systemServices';

const DISABLED_CODE = 'ERR_LIVE_ACTIVITIES_NOT_SUPPORTED';

type Content<Props> = { props: Props; staleDate?: Date };

/**
 * iOS ends an activity 8 hours after its start, and starts one only in the
 * foreground. The first content after each return to the app therefore replaces it.
 */
function createPublisher<Props extends object>(
  factory: LiveActivityFactory<Props>,
  path: string,
): (content: Content<Props> | null) => Promise<void> {
  let isRenewalDue = true;

  function startActivity({ props, staleDate }: Content<Props>): void {
    try {
      factory.start(props, LINK_PREFIX + path, staleDate);
    } catch (error) {
      // The user has turned Live Activities off.
      if ((error as { code?: string }).code !== DISABLED_CODE) {
        throw error;
      }
    }
  }

  const publisher = skipRepeats(async (content: Content<Props> | null) => {
    const activities = factory.getInstances();
    const isStarting =
      AppState.currentState !== 'background' &&
      (isRenewalDue || activities.length === 0);
    if (content && !isStarting) {
      await Promise.all(
        activities.map(it => it.update(content.props, content.staleDate)),
      );
      return;
    }
    if (content) {
      startActivity(content);
      isRenewalDue = false;
    }
    await Promise.all(activities.map(it => it.end('immediate')));
  });

  AppState.addEventListener('change', state => {
    isRenewalDue ||= state === 'background';
    publisher.reset();
  });
  return publisher.apply;
}

export function createLiveActivities(): LiveStatus {
  const publishShift = createPublisher(
    createLiveActivity('ShiftActivity', ShiftActivity),
    CURRENT_SHIFT_PATH,
  );
  const publishTrip = createPublisher(
    createLiveActivity('TripActivity', TripActivity),
    RECORDING_TRIP_PATH,
  );
  return {
    // An activity has no buttons, because expo-widgets drops a press while JavaScript is not running.
    setEventHandler: () => undefined,
    publishShift: snapshot =>
      publishShift(toShiftActivityContent(snapshot, activityTheme)),
    publishTrip: trip =>
      publishTrip(trip && { props: { ...activityTheme, trip } }),
  };
}
