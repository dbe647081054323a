import { saveDeviceSettings } from '../operations/deviceSettings';
import { saveSettings } from '../operations/saveSettings';
import {
  findAvailableUndo,
  undoTimerChange,
} from '../operations/system/undoTimerChange';
import { getGeofenceSelection } from '../operations/system/updateGeofences';
import { startBreak } from '../operations/timer/breaks';
import { clockIn } from '../operations/timer/clockIn';
import { clockOut } from '../operations/timer/clockOut';
import { listRecords } from '../storage/records';
import { findActiveTimer } from '../storage/timer/activeTimer';
import { getActiveTimer } from '../operations/timer/timerGuards';
import { resetSync } from '../sync/resetSync';
import { saveRecords } from '../test/createTestContext';
import { buildProject, buildTimeEntry } from '../test/factories';
import { startRuntime } from '../test/renderApp';
import { startSystemRuntime } from '../test/startSystemRuntime';
import {
  HOME,
  STUDIO,
  buildGeofencedProject,
  toTestTimeMs,
} from '../test/systemFactories';
import type { Project } from '../models/records/project';

async function startAtHome(fields: Partial<Project> = {}) {
  const runtime = await startSystemRuntime({
    projects: [
      buildGeofencedProject(fields),
      buildProject({ id: 'other', name: 'Trade Show' }),
    ],
  });
  await runtime.services.geofences.moveTo(HOME);
  return runtime;
}

async function startAtStudio(fields: Partial<Project> = {}) {
  const runtime = await startAtHome(fields);
  await runtime.services.geofences.moveTo(STUDIO);
  return { ...runtime, timerId: getActiveTimer(runtime.database).id };
}

describe('arriving', () => {
  test('clocks in and starts the live status', async () => {
    const { database, services } = await startAtStudio();

    expect(findActiveTimer(database)).toMatchObject({
      projectId: 'project',
      source: 'geofence',
      start: toTestTimeMs('07:00'),
    });
    expect(services.liveStatus.getShownShift()?.startText).toBe(
      'Since 7:00 AM',
    );
  });

  test('only records the first event of a new region', async () => {
    const { database, services } = await startSystemRuntime({
      projects: [buildGeofencedProject()],
    });

    await services.geofences.moveTo(STUDIO);

    expect(findActiveTimer(database)).toBeNull();
  });

  test('only records the first event of a moved region', async () => {
    const { database, services, waitUntilIdle } = await startAtHome();
    saveRecords(database, {
      projects: [buildGeofencedProject({ location: HOME })],
    });
    await waitUntilIdle();

    await services.geofences.moveTo(HOME);

    expect(findActiveTimer(database)).toBeNull();
  });

  test('chooses the most recently worked of two projects on one site', async () => {
    const { database, services } = await startSystemRuntime({
      projects: ['earlier', 'recent'].map(id => buildGeofencedProject({ id })),
      timeEntries: [buildTimeEntry({ projectId: 'recent' })],
    });
    await services.geofences.moveTo(HOME);

    await services.geofences.moveTo(STUDIO);

    expect(findActiveTimer(database)?.projectId).toBe('recent');
  });

  test('leaves the timer of another project running', async () => {
    const runtime = await startAtHome();
    clockIn(runtime, { projectId: 'other' });

    await runtime.services.geofences.moveTo(STUDIO);

    expect(findActiveTimer(runtime.database)?.projectId).toBe('other');
  });

  test('does not undo a clock-out on site when the app starts again', async () => {
    const runtime = await startAtStudio();
    clockOut(runtime);
    runtime.stop();
    const { database, services } = await startRuntime(runtime);

    await services.geofences.moveTo(STUDIO);

    expect(findActiveTimer(database)).toBeNull();
  });

  test('says so when the free period has ended', async () => {
    const runtime = await startSystemRuntime(
      { projects: [buildGeofencedProject()] },
      context => {
        context.services.purchases?.setState({ isUnlockedOnDevice: false });
        saveSettings(context, { freePeriodStartMs: 0 });
      },
    );
    await runtime.services.geofences.moveTo(HOME);

    await runtime.services.geofences.moveTo(STUDIO);

    expect(runtime.services.notifications.listShown()).toMatchObject([
      { title: 'Couldn’t clock in to Northlight Pilot' },
    ]);
  });
});

describe('leaving', () => {
  test('saves the entry and notifies', async () => {
    const { database, services, timerId } = await startAtStudio();
    services.clock.advanceMinutes(510);

    await services.geofences.moveTo(HOME);

    expect(listRecords(database, 'timeEntries')).toMatchObject([
      { source: 'geofence', shift: { endMs: toTestTimeMs('15:30') } },
    ]);
    expect(services.notifications.listShown().at(-1)).toMatchObject({
      title: 'Clocked out of Northlight Pilot',
      body: 'Stopped at 3:30 PM. Saved 8h 30m.',
      undoPath: `undo/${timerId}`,
    });
  });

  test('keeps the timer without auto clock-out', async () => {
    const { database, services } = await startAtStudio({
      geofence: { radiusMeters: 200, isAutoClockOutEnabled: false },
    });

    await services.geofences.moveTo(HOME);

    expect(findActiveTimer(database)?.projectId).toBe('project');
  });

  test('keeps the timer of another project', async () => {
    const runtime = await startAtStudio();
    clockIn(runtime, { projectId: 'other' });

    await runtime.services.geofences.moveTo(HOME);

    expect(findActiveTimer(runtime.database)?.projectId).toBe('other');
  });

  test('points to the end of an entry of 18 hours', async () => {
    const { services, timerId } = await startAtStudio();
    services.clock.advanceMinutes(18 * 60);

    await services.geofences.moveTo(HOME);

    expect(services.notifications.listShown().at(-1)).toMatchObject({
      body: 'Stopped at 1:00 AM. Saved 18h. If you finished earlier, set the real end.',
      path: `projects/project/entries/${timerId}`,
    });
  });

  test('reports the start of a running break as the end', async () => {
    const runtime = await startAtStudio();
    const { clock, geofences, notifications } = runtime.services;
    clock.advanceMinutes(120);
    startBreak(runtime);
    clock.advanceMinutes(30);

    await geofences.moveTo(HOME);

    expect(notifications.listShown().at(-1)?.body).toBe(
      'Stopped at 9:00 AM. Saved 2h.',
    );
  });

  test('asks for a review after more than 24 hours', async () => {
    const { services, timerId } = await startAtStudio();
    services.clock.advanceMinutes(25 * 60);

    await services.geofences.moveTo(HOME);

    expect(services.notifications.listShown().at(-1)).toMatchObject({
      body: 'Stopped at 8:00 AM. Check the end time before it counts toward your pay.',
      path: `projects/project/entries/${timerId}`,
    });
  });
});

describe('undo', () => {
  async function leaveAtNoon() {
    const runtime = await startAtStudio();
    runtime.services.clock.setTimeMs(toTestTimeMs('12:00'));
    await runtime.services.geofences.moveTo(HOME);
    runtime.services.clock.setTimeMs(toTestTimeMs('15:00'));
    return runtime;
  }

  test('of a clock-in leaves no timer and no entry', async () => {
    const runtime = await startAtStudio();
    runtime.services.clock.advanceMinutes(10);

    undoTimerChange(runtime, runtime.timerId);

    expect(findActiveTimer(runtime.database)).toBeNull();
    expect(listRecords(runtime.database, 'timeEntries')).toEqual([]);
  });

  test('of a clock-in is refused once that timer has stopped', async () => {
    const runtime = await startAtStudio();
    clockIn(runtime, { projectId: 'other' });

    expect(() => undoTimerChange(runtime, runtime.timerId)).toThrow(
      expect.objectContaining({ code: 'undoUnavailable' }),
    );
  });

  test('of a clock-out runs the timer again from its start', async () => {
    const runtime = await leaveAtNoon();

    undoTimerChange(runtime, runtime.timerId);

    expect(findActiveTimer(runtime.database)?.start).toBe(
      toTestTimeMs('07:00'),
    );
    expect(listRecords(runtime.database, 'timeEntries')).toEqual([]);
  });

  test('of a clock-out is unavailable after later work', async () => {
    const runtime = await leaveAtNoon();
    saveRecords(runtime.database, {
      timeEntries: [
        buildTimeEntry({ date: '2027-01-14', start: '13:00', end: '14:00' }),
      ],
    });

    expect(findAvailableUndo(runtime, runtime.timerId)).toBeNull();
  });

  test('of a clock-out is unavailable 24 hours after the start', async () => {
    const runtime = await leaveAtNoon();
    runtime.services.clock.setTimeMs(toTestTimeMs('07:01', 15));

    expect(findAvailableUndo(runtime, runtime.timerId)).toBeNull();
  });
});

describe('monitoring', () => {
  test('takes the 20 most recently worked projects on iOS', async () => {
    const ids = Array.from({ length: 21 }, (_, index) => `day${index + 10}`);
    const runtime = await startSystemRuntime({
      projects: ids.map(id => buildGeofencedProject({ id })),
      timeEntries: ids.map((projectId, index) =>
        buildTimeEntry({ projectId, date: `2026-12-${index + 10}` }),
      ),
    });

    expect(runtime.services.geofences.listRegions()).toHaveLength(20);
    expect(getGeofenceSelection(runtime).unmonitored).toMatchObject([
      { projectId: 'day10' },
    ]);
  });

  test('leaves out an archived project', async () => {
    const { services } = await startAtHome({ isArchived: true });

    expect(services.geofences.listRegions()).toEqual([]);
  });

  test('stops with the switch of this device', async () => {
    const runtime = await startAtHome();

    await saveDeviceSettings(runtime, { isGeofencingEnabled: false });
    await runtime.waitUntilIdle();

    expect(runtime.services.geofences.listRegions()).toEqual([]);
  });

  test('stops when the permission is revoked', async () => {
    const { services, waitUntilIdle } = await startAtHome();

    services.permissions.setStatus('backgroundLocation', 'denied');
    services.appState.setForeground(true);
    await waitUntilIdle();

    expect(services.geofences.listRegions()).toEqual([]);
  });

  test('ignores an arrival after Reset Sync', async () => {
    const runtime = await startAtHome();

    resetSync(runtime);
    await runtime.services.geofences.moveTo(STUDIO);

    expect(findActiveTimer(runtime.database)).toBeNull();
    expect(runtime.services.geofences.listRegions()).toEqual([]);
  });
});
