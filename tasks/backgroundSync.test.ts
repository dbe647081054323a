import { clockIn } from '../operations/timer/clockIn';
import { clockOut } from '../operations/timer/clockOut';
import { listRecords } from '../storage/records';
import { findActiveTimer } from '../storage/timer/activeTimer';
import { dropRequest } from '../test/fakeBackend';
import { startRuntime } from '../test/renderApp';
import { createPairedDevices, syncDevices } from '../test/syncDevices';
import {
  HOME,
  STUDIO,
  buildGeofencedProject,
  toTestTimeMs,
} from '../test/systemFactories';

/** The phone is in the background at `position` from 8:01 AM. */
async function startInBackground(position: typeof HOME) {
  const devices = await createPairedDevices({
    projects: [buildGeofencedProject()],
  });
  const { appState, geofences, permissions } = devices.phone.services;
  appState.setForeground(false);
  permissions.setStatus('backgroundLocation', 'granted');
  const runtime = await startRuntime(devices.phone);
  await geofences.moveTo(position);
  return { ...devices, runtime };
}

/** The phone clocks in, and the tablet clocks out at 10:01 AM. It is now 11:01 AM. */
async function stopTimerOnTablet(position: typeof HOME) {
  const devices = await startInBackground(position);
  const { runtime, tablet, advanceMinutes } = devices;
  clockIn(runtime, { projectId: 'project' });
  await runtime.waitUntilIdle();
  await syncDevices(tablet);
  advanceMinutes(120);
  clockOut(tablet);
  await syncDevices(tablet);
  advanceMinutes(60);
  return devices.phone;
}

afterEach(() => jest.useRealTimers());

describe('after another device has stopped the timer', () => {
  test('arriving clocks in', async () => {
    const { database, services } = await stopTimerOnTablet(HOME);

    await services.geofences.moveTo(STUDIO);

    expect(findActiveTimer(database)?.start).toBe(toTestTimeMs('11:01'));
  });

  test('leaving does not stop it again', async () => {
    const { database, services } = await stopTimerOnTablet(STUDIO);

    await services.geofences.moveTo(HOME);

    expect(listRecords(database, 'timeEntries')).toMatchObject([
      { needsReview: false, shift: { endMs: toTestTimeMs('10:01') } },
    ]);
  });

  test('a spoken clock-in starts a new one', async () => {
    const { database, services } = await stopTimerOnTablet(HOME);

    await services.shortcuts.speak('clockIn');

    expect(findActiveTimer(database)?.start).toBe(toTestTimeMs('11:01'));
  });

  test('the next frame removes the live status', async () => {
    const { services } = await stopTimerOnTablet(HOME);

    await services.liveStatus.sendEvent({ type: 'frameDue' });

    expect(services.liveStatus.getShownShift()).toBeNull();
  });
});

test('leaving stops a timer that another device started', async () => {
  const { phone, tablet, advanceMinutes } = await startInBackground(STUDIO);
  clockIn(tablet, { projectId: 'project' });
  await syncDevices(tablet);
  advanceMinutes(120);

  await phone.services.geofences.moveTo(HOME);

  expect(listRecords(phone.database, 'timeEntries')).toMatchObject([
    { shift: { endMs: toTestTimeMs('10:01') } },
  ]);
});

test('arriving clocks in while the server is unreachable', async () => {
  const { phone } = await startInBackground(HOME);
  phone.connection.interceptAll(dropRequest);

  await phone.services.geofences.moveTo(STUDIO);

  expect(findActiveTimer(phone.database)?.source).toBe('geofence');
});

test('arriving clocks in after 3 seconds without a response', async () => {
  const { phone } = await startInBackground(HOME);
  phone.connection.interceptAll(() => new Promise(() => {}));
  jest.useFakeTimers({ doNotFake: ['queueMicrotask'] });

  phone.services.geofences.moveTo(STUDIO);
  await jest.advanceTimersByTimeAsync(3000);

  expect(findActiveTimer(phone.database)?.source).toBe('geofence');
});

test('a queued voice action does not extend the 3 seconds', async () => {
  const { phone } = await startInBackground(STUDIO);
  phone.connection.interceptAll(() => new Promise(() => {}));
  phone.services.shortcuts.queueAction('clockIn');
  jest.useFakeTimers({ doNotFake: ['queueMicrotask'] });

  phone.services.geofences.moveTo(HOME);
  await jest.advanceTimersByTimeAsync(3000);

  expect(await phone.services.shortcuts.listQueuedActions()).toEqual([]);
});

describe('when the clock advances during the sync', () => {
  async function startWithSlowPull() {
    const { phone, advanceMinutes } = await startInBackground(HOME);
    phone.connection.interceptNext('GET /sync/pull', forward => {
      advanceMinutes(1);
      return forward();
    });
    return phone;
  }

  test('an arrival keeps its own time', async () => {
    const { database, services } = await startWithSlowPull();

    await services.geofences.moveTo(STUDIO);

    expect(findActiveTimer(database)?.start).toBe(toTestTimeMs('08:01'));
  });

  test('a voice action keeps its own time', async () => {
    const { database, services } = await startWithSlowPull();

    await services.shortcuts.speak('clockIn');

    expect(findActiveTimer(database)?.start).toBe(toTestTimeMs('08:01'));
  });
});
