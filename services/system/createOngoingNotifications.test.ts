import notifee, { EventType } from 'react-native-notify-kit';
import type { Event, Notification } from 'react-native-notify-kit';
import { SNAPSHOT_STATES } from '../../test/snapshotStates';
import { toTestTimeMs } from '../../test/systemFactories';
import { createEmitter } from '../../utils/createEmitter';
import { createOngoingNotifications } from './createOngoingNotifications';
import type { StateName } from '../../test/snapshotStates';

// The library reads the platform when it is imported.
jest.mock('react-native-notify-kit', () => {
  Object.assign(jest.requireActual('react-native').Platform, { OS: 'android' });
  return jest.requireActual('react-native-notify-kit');
});

// The library's own validation runs; only the native module behind it is replaced.
const native = {
  getConstants: () => ({ ANDROID_API_LEVEL: 35 }),
  createChannel: jest.fn(async () => {}),
  displayNotification: jest.fn(async (_notification: Notification) => {}),
  createTriggerNotification: jest.fn(
    async (_notification: Notification, _trigger: object) => {},
  ),
  cancelAllNotificationsWithIds: jest.fn(
    async (_type: number, _ids: string[]) => {},
  ),
};
Object.defineProperty(notifee, 'native', { value: native });

async function publishState(state: StateName): Promise<Notification[]> {
  const snapshot = await SNAPSHOT_STATES[state]();
  jest.spyOn(Date, 'now').mockReturnValue(snapshot.frames[0].timeMs);
  await createOngoingNotifications(createEmitter()).publishShift(snapshot);
  return native.displayNotification.mock.calls.map(
    ([notification]) => notification,
  );
}

async function sendEvent(event: Event) {
  const handler = jest.fn();
  const onBackgroundEvent = jest.spyOn(notifee, 'onBackgroundEvent');
  createOngoingNotifications(createEmitter()).setEventHandler(handler);
  await onBackgroundEvent.mock.lastCall?.[0](event);
  return handler.mock.calls.flat();
}

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

describe('the ongoing notification', () => {
  test('counts the time worked and offers Break and Clock Out', async () => {
    expect(await publishState('overtime')).toMatchObject([
      {
        title: 'Northlight Pilot',
        body: 'Overtime 1.5× · Double time at 6:00 PM',
        android: {
          ongoing: true,
          showChronometer: true,
          timestamp: toTestTimeMs('06:00'),
          actions: [{ title: 'Break' }, { title: 'Clock Out' }],
        },
      },
    ]);
  });

  test('counts the break and offers Resume', async () => {
    expect(await publishState('onBreak')).toMatchObject([
      {
        body: 'On break · 6h worked',
        android: {
          timestamp: toTestTimeMs('12:00'),
          actions: [{ title: 'Resume' }, { title: 'Clock Out' }],
        },
      },
    ]);
  });

  test('counts down to the meal', async () => {
    expect((await publishState('mealDue'))[1]).toMatchObject({
      title: 'Meal by 12:00 PM',
      android: {
        chronometerDirection: 'down',
        timestamp: toTestTimeMs('12:00'),
      },
    });
  });

  test('schedules its replacement for the next tier', async () => {
    await publishState('overtime');

    expect(native.createTriggerNotification.mock.lastCall).toMatchObject([
      { id: 'shift', body: 'Double time 2× · Since 6:00 AM' },
      { timestamp: toTestTimeMs('18:00') },
    ]);
  });

  test('is removed off the clock', async () => {
    await publishState('offTheClock');

    expect(native.cancelAllNotificationsWithIds.mock.calls.flat(2)).toEqual(
      expect.arrayContaining(['shift', 'meal']),
    );
  });

  test('passes on a button with its timer', async () => {
    const detail = {
      notification: { data: { timerId: 'timer' } },
      pressAction: { id: 'clockOut' },
    };

    expect(await sendEvent({ type: EventType.ACTION_PRESS, detail })).toEqual([
      { type: 'clockOut', timerId: 'timer' },
    ]);
  });

  test.each([
    [{ isScheduled: 'true' }, [{ type: 'frameDue' }]],
    [{}, []],
  ])(
    'asks for a new snapshot only on a scheduled delivery: %j',
    async (data, expected) => {
      expect(
        await sendEvent({
          type: EventType.DELIVERED,
          detail: { notification: { data } },
        }),
      ).toEqual(expected);
    },
  );
});
