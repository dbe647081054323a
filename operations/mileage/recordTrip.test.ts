import {
  generateDrive,
  SAMPLE_DRIVE,
} from '../../dev/fakes/expenses/generateDrive';
import { updateDeviceState } from '../../storage/deviceState';
import { findRecordingTrip } from '../../storage/mileage/recordingTrip';
import { sampleTripPoints } from '../../storage/mileage/tripPoints';
import { listRecords } from '../../storage/records';
import { createTestContext } from '../../test/createTestContext';
import { startRuntime } from '../../test/renderApp';
import { saveSettings } from '../saveSettings';
import { discardTrip, endTrip } from './endTrip';
import { startTrip } from './startTrip';
import type { GpsPoint } from '../../models/recordingTrip';
import type { TestRuntime } from '../../test/renderApp';

const DETAILS = { projectId: 'project', purpose: 'Drive to set' };

async function setUp(currency = 'USD'): Promise<TestRuntime> {
  const context = await createTestContext();
  saveSettings(context, { isOnboarded: true, currency });
  return startRuntime(context);
}

/** Starts a trip and returns the points of an exact 18.4-mile drive. */
async function startDrive(runtime: TestRuntime): Promise<GpsPoint[]> {
  await startTrip(runtime, DETAILS);
  const startMs = runtime.services.clock.getTimeMs();
  return generateDrive(SAMPLE_DRIVE, { startMs, accuracyMeters: 1 });
}

test('saves the drive as a priced, billable trip', async () => {
  const runtime = await setUp();
  await runtime.services.tripTracker.deliverPoints(await startDrive(runtime));

  await endTrip(runtime);

  expect(listRecords(runtime.database, 'trips')).toMatchObject([
    {
      ...DETAILS,
      date: '2027-01-14',
      mileage: { milesTenths: 18_4, ratePerMile: 7650, amount: 14_08 },
      isReimbursable: true,
    },
  ]);
});

test('a recording trip is not a synced record', async () => {
  const runtime = await setUp();

  await runtime.services.tripTracker.deliverPoints(await startDrive(runtime));

  expect(listRecords(runtime.database, 'trips')).toEqual([]);
});

test.each([
  ['ending', endTrip],
  ['discarding', discardTrip],
])(
  '%s a trip stops location updates and deletes its points',
  async (_name, finishTrip) => {
    const runtime = await setUp();
    await runtime.services.tripTracker.deliverPoints(await startDrive(runtime));

    await finishTrip(runtime);

    expect(runtime.services.tripTracker.isStarted()).toBe(false);
    expect(sampleTripPoints(runtime.database, 10)).toEqual([]);
  },
);

test('a killed process loses no distance, and the next one resumes updates', async () => {
  const runtime = await setUp();
  const { tripTracker } = runtime.services;
  const points = await startDrive(runtime);
  await tripTracker.deliverPoints(points.slice(0, 400));
  runtime.stop();
  await tripTracker.stop();

  const nextRuntime = await startRuntime(runtime);
  await tripTracker.deliverPoints(points.slice(400));

  expect(findRecordingTrip(nextRuntime.database)?.mileage.milesTenths).toBe(
    18_4,
  );
});

test('reports the distance driven while the process was killed as a gap', async () => {
  const runtime = await setUp();
  const { tripTracker } = runtime.services;
  const points = await startDrive(runtime);
  await tripTracker.deliverPoints(points.slice(0, 30));
  runtime.stop();
  const nextRuntime = await startRuntime(runtime);
  await tripTracker.deliverPoints(points.slice(79, 80));

  const trip = await endTrip(nextRuntime);

  expect(trip).toMatchObject({
    mileage: { milesTenths: 1_1 },
    gapMilesTenths: 7,
  });
});

test('stops updates that outlived their trip', async () => {
  const context = await createTestContext();
  await context.services.tripTracker.start();

  await startRuntime(context);

  expect(context.services.tripTracker.isStarted()).toBe(false);
});

test('ignores positions cached before the trip started', async () => {
  const runtime = await setUp();
  await startTrip(runtime, DETAILS);

  await runtime.services.tripTracker.deliverPoints(
    generateDrive(SAMPLE_DRIVE, { startMs: 0 }),
  );

  expect(findRecordingTrip(runtime.database)?.mileage.milesTenths).toBe(0);
});

test('refuses a second trip', async () => {
  const runtime = await setUp();
  await startTrip(runtime, DETAILS);

  await expect(startTrip(runtime, DETAILS)).rejects.toMatchObject({
    code: 'tripAlreadyRecording',
  });
});

test.each<[string, (runtime: TestRuntime) => void]>([
  [
    'tripLocationDenied',
    ({ services }) => services.permissions.setStatus('location', 'denied'),
  ],
  [
    'tripLocationDisabled',
    ({ services }) => services.tripTracker.setLocationEnabled(false),
  ],
  [
    'tripPaused',
    ({ database }) =>
      database.write(transaction =>
        updateDeviceState(transaction, { isPaused: true }),
      ),
  ],
])('refuses to start with %s', async (code, blockStart) => {
  const runtime = await setUp();
  blockStart(runtime);

  await expect(startTrip(runtime, DETAILS)).rejects.toMatchObject({ code });
});

test('asks for a rate in another currency', async () => {
  await expect(startTrip(await setUp('EUR'), DETAILS)).rejects.toMatchObject({
    code: 'mileageRateMissing',
  });
});

test('leaves no trip when updates fail to start', async () => {
  const runtime = await setUp();
  runtime.services.tripTracker.start = () =>
    Promise.reject(new Error('service unavailable'));

  await expect(startTrip(runtime, DETAILS)).rejects.toThrow(
    'service unavailable',
  );

  expect(findRecordingTrip(runtime.database)).toBeNull();
});
