import { AppState } from 'react-native';
import type { AppStateStatus } from 'react-native';
import { SNAPSHOT_STATES } from '../../test/snapshotStates';
import { createLiveActivities } from './createLiveActivities';

type Props = { shift: { label: string } };
type Activity = { url: string; label: string };

/** ActivityKit as expo-widgets' LiveActivityFactory.swift exposes it. */
const mockSystem = {
  activities: [] as Activity[],
  startCount: 0,
  isEnabled: true,
};

jest.mock('expo-widgets', () => ({
  createLiveActivity: () => ({
    start: ({ shift }: Props, url: string) => {
      if (!mockSystem.isEnabled) {
        throw Object.assign(new Error('not supported'), {
          code: 'ERR_LIVE_ACTIVITIES_NOT_SUPPORTED',
        });
      }
      mockSystem.startCount += 1;
      mockSystem.activities.push({ url, label: shift.label });
    },
    getInstances: () =>
      mockSystem.activities.map(activity => ({
        update: async ({ shift }: Props) =>
          Object.assign(activity, { label: shift.label }),
        end: async () => {
          mockSystem.activities = mockSystem.activities.filter(
            it => it !== activity,
          );
        },
      })),
  }),
}));

function setAppState(state: AppStateStatus): void {
  Object.assign(AppState, { currentState: state });
  jest
    .mocked(AppState.addEventListener)
    .mock.calls.forEach(([, listener]) => listener(state));
}

async function startActivity(appState: AppStateStatus = 'active') {
  Object.assign(mockSystem, { activities: [], startCount: 0, isEnabled: true });
  const liveStatus = createLiveActivities();
  setAppState(appState);
  const publishState = async (state: keyof typeof SNAPSHOT_STATES) =>
    liveStatus.publishShift(await SNAPSHOT_STATES[state]());
  await publishState('regular');
  return publishState;
}

test('updates the running activity in place', async () => {
  const publish = await startActivity();

  await publish('onBreak');

  expect(mockSystem).toMatchObject({
    startCount: 1,
    activities: [{ url: 'straighttime://shift', label: 'On break' }],
  });
});

test('replaces the activity on a return to the app, which restarts its 8 hours', async () => {
  const publish = await startActivity();

  setAppState('background');
  setAppState('active');
  await publish('regular');

  expect(mockSystem).toMatchObject({
    startCount: 2,
    activities: [{ label: 'Regular' }],
  });
});

test('waits for the foreground after a clock-in in the background', async () => {
  const publish = await startActivity('background');
  expect(mockSystem.activities).toEqual([]);

  setAppState('active');
  await publish('regular');

  expect(mockSystem.activities).toHaveLength(1);
});

test('ends the activity in the background', async () => {
  const publish = await startActivity();

  setAppState('background');
  await publish('offTheClock');

  expect(mockSystem.activities).toEqual([]);
});

test('does not fail when the user has turned Live Activities off', async () => {
  const publish = await startActivity('background');
  mockSystem.isEnabled = false;
  setAppState('active');

  await expect(publish('regular')).resolves.toBeUndefined();
});
