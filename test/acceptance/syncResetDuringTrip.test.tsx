import { screen } from '@testing-library/react-native';
import { getDeviceState } from '../../storage/deviceState';
import {
  findRecordingTrip,
  insertRecordingTrip,
} from '../../storage/mileage/recordingTrip';
import { buildRecordingTrip } from '../expenseFactories';
import { openTab, pressButton } from '../renderApp';
import { renderSyncedApp } from '../renderSyncedApp';

test('blocks Reset Sync while a trip is recording, and asks to end the trip', async () => {
  const { runtime } = await renderSyncedApp({
    setUp: ({ database }) =>
      database.write(transaction =>
        insertRecordingTrip(transaction, buildRecordingTrip()),
      ),
  });
  await openTab('Settings');
  await pressButton('Sync');

  await pressButton('Reset Sync');

  expect(
    await screen.findByText(
      'A trip is being recorded. End the trip first, then reset sync.',
    ),
  ).toBeVisible();
  expect(getDeviceState(runtime.database).isPaused).toBe(false);
  expect(findRecordingTrip(runtime.database)).not.toBeNull();
});
