import { GeofencingEventType, GeofencingRegionState } from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { createGeofences } from './createGeofences';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

async function sendExit(state: GeofencingRegionState) {
  const handler = jest.fn();
  createGeofences().setEventHandler(handler);
  await jest.mocked(defineTask).mock.lastCall?.[1]({
    data: {
      eventType: GeofencingEventType.Exit,
      region: { identifier: 'stage', state },
    },
    error: null,
    executionInfo: { eventId: 'event', taskName: 'projectGeofences' },
  });
  return handler.mock.calls.flat();
}

test('reports an exit from a region', async () => {
  expect(await sendExit(GeofencingRegionState.Outside)).toEqual([
    { regionId: 'stage', isInside: false },
  ]);
});

test('ignores an exit whose region state is unknown', async () => {
  expect(await sendExit(GeofencingRegionState.Unknown)).toEqual([]);
});
