import { startTrip } from '../operations/mileage/startTrip';
import { startListeners } from '../operations/listeners';
import { SYSTEM_LISTENERS } from '../operations/system/systemListeners';
import { clockIn } from '../operations/timer/clockIn';
import { clockOut } from '../operations/timer/clockOut';
import { listRecords } from '../storage/records';
import { findActiveTimer } from '../storage/timer/activeTimer';
import { resetSync } from '../sync/resetSync';
import { buildProject } from '../test/factories';
import { startSystemRuntime } from '../test/startSystemRuntime';
import { createPairedDevices, syncDevices } from '../test/syncDevices';
import { buildCrewProject, toTestTimeMs } from '../test/systemFactories';
import type { TestRuntime } from '../test/renderApp';

async function startShift(project = buildProject()) {
  const runtime = await startSystemRuntime({ projects: [project] });
  const { timer } = clockIn(runtime, { projectId: 'project' });
  await runtime.waitUntilIdle();
  return { ...runtime, timerId: timer.id };
}

function listAlerts({ services }: TestRuntime): [string, number][] {
  return services.notifications
    .listScheduled('shiftAlerts')
    .map(({ title, timeMs }) => [title, timeMs]);
}

describe('buttons', () => {
  test('Break and Resume move the next tier by the length of the break', async () => {
    const { services, timerId } = await startShift();

    await services.liveStatus.sendEvent({ type: 'startBreak', timerId });
    services.clock.advanceMinutes(30);
    await services.liveStatus.sendEvent({ type: 'endBreak', timerId });

    expect(services.liveStatus.getShownShift()?.tierChangeTexts).toEqual([
      'Overtime at 3:30 PM',
      'Double time at 7:30 PM',
    ]);
  });

  test('Clock Out saves the entry and clears the status and the alerts', async () => {
    const runtime = await startShift();
    const { database, services, timerId } = runtime;
    services.clock.advanceMinutes(60);

    await services.liveStatus.sendEvent({ type: 'clockOut', timerId });

    expect(listRecords(database, 'timeEntries')).toMatchObject([
      { id: timerId },
    ]);
    expect(services.liveStatus.getShownShift()).toBeNull();
    expect(listAlerts(runtime)).toEqual([]);
  });

  test('a button of an earlier timer changes nothing', async () => {
    const { database, services, timerId } = await startShift();

    await services.liveStatus.sendEvent({
      type: 'clockOut',
      timerId: 'earlier',
    });

    expect(findActiveTimer(database)?.id).toBe(timerId);
  });
});

describe('alerts', () => {
  test('cover the tiers, the meal and a forgotten timer', async () => {
    expect(listAlerts(await startShift(buildCrewProject()))).toEqual([
      ['Overtime has started', toTestTimeMs('15:00')],
      ['Double time has started', toTestTimeMs('19:00')],
      ['Meal due in 30 minutes', toTestTimeMs('12:30')],
      ['Meal due in 5 minutes', toTestTimeMs('12:55')],
      ['Still working?', toTestTimeMs('21:00')],
      ['Your timer has run for 24 hours', toTestTimeMs('07:00', 15)],
    ]);
  });

  test('cover only a forgotten break while one runs', async () => {
    const runtime = await startShift(buildCrewProject());

    await runtime.services.liveStatus.sendEvent({
      type: 'startBreak',
      timerId: runtime.timerId,
    });

    expect(listAlerts(runtime)).toEqual([
      ['Still on break?', toTestTimeMs('08:30')],
      ['Your timer has run for 24 hours', toTestTimeMs('07:00', 15)],
    ]);
  });

  test('are scheduled even when the live status fails', async () => {
    const runtime = await startSystemRuntime();
    runtime.services.liveStatus.publishShift = () =>
      Promise.reject(new Error('injected failure'));

    clockIn(runtime, { projectId: 'project' });
    await runtime.waitUntilIdle();

    expect(listAlerts(runtime)).toHaveLength(4);
  });
});

test('updates the widgets when a frame is due', async () => {
  const { services } = await startShift();
  services.clock.advanceMinutes(67);

  await services.liveStatus.sendEvent({ type: 'frameDue' });

  expect(services.widgets.getShownFrame()?.shift?.workedText).toBe('1h 07m');
});

test('shows a recording trip', async () => {
  const runtime = await startSystemRuntime();

  await startTrip(runtime, { projectId: null, purpose: 'Props <& lights>' });
  await runtime.waitUntilIdle();

  expect(runtime.services.liveStatus.getShownTrip()).toMatchObject({
    titleHtml: 'Props &#60;&#38; lights&#62;',
    distanceText: '0.0 mi',
  });
});

test('follows a timer that another device starts and stops', async () => {
  const { phone, tablet, advanceMinutes } = await createPairedDevices();
  const { waitUntilIdle } = startListeners(phone, SYSTEM_LISTENERS);
  const syncTitle = async () => {
    await syncDevices(tablet, phone);
    await waitUntilIdle();
    return phone.services.widgets.getShownFrame()?.title;
  };

  clockIn(tablet, { projectId: 'other' });
  expect(await syncTitle()).toBe('Juniper Spot');
  advanceMinutes(60);
  clockOut(tablet);
  expect(await syncTitle()).toBe('Off the clock');
});

test('pauses on Reset Sync and resumes when the app is reopened', async () => {
  const runtime = await startShift();
  const { liveStatus, widgets, appState } = runtime.services;

  resetSync(runtime);
  await runtime.waitUntilIdle();
  expect([
    liveStatus.getShownShift(),
    widgets.getShownFrame()?.title,
    listAlerts(runtime),
  ]).toEqual([null, 'Paused', []]);

  appState.setForeground(true);
  await runtime.waitUntilIdle();
  expect(liveStatus.getShownShift()?.startText).toBe('Since 7:00 AM');
});
