import { restoreReplacedEdit } from '../../operations/sync/restoreReplacedEdit';
import { endBreak, startBreak } from '../../operations/timer/breaks';
import { clockIn } from '../../operations/timer/clockIn';
import { clockOut } from '../../operations/timer/clockOut';
import { discardTimer } from '../../operations/timer/discardTimer';
import { resumeTimer } from '../../operations/timer/resumeTimer';
import { getActiveTimer } from '../../operations/timer/timerGuards';
import { getRecord, listRecords } from '../../storage/records';
import { findActiveTimer } from '../../storage/timer/activeTimer';
import { dropRequest, dropResponse } from '../../test/fakeBackend';
import {
  createPairedDevices,
  editRecord,
  joinDevice,
  syncDevices,
} from '../../test/syncDevices';
import { MS_PER_MINUTE } from '../../utils/duration';
import { runSync } from '../runSync';
import type { PairedDevices, SyncDevice } from '../../test/syncDevices';

function listEntries({ database }: SyncDevice) {
  return listRecords(database, 'timeEntries').map(
    ({ projectId, source, needsReview, shift }) => ({
      projectId,
      source,
      needsReview,
      minutes: (shift.endMs - shift.startMs) / MS_PER_MINUTE,
    }),
  );
}

function findRunningProjectId({ database }: SyncDevice): string | null {
  return findActiveTimer(database)?.projectId ?? null;
}

function countNotifications({ services }: SyncDevice): number {
  return services.notifications.listShown().length;
}

/** Both devices show the phone's timer, which has just started. */
async function shareTimer(): Promise<PairedDevices> {
  const devices = await createPairedDevices();
  clockIn(devices.phone, { projectId: 'project' });
  await syncDevices(devices.phone, devices.tablet);
  return devices;
}

/** Offline, the phone clocks in, and an hour later the tablet. 30 minutes pass. */
async function startCompetingTimers(): Promise<PairedDevices> {
  const devices = await createPairedDevices();
  clockIn(devices.phone, { projectId: 'project' });
  devices.advanceMinutes(60);
  clockIn(devices.tablet, { projectId: 'other' });
  devices.advanceMinutes(30);
  return devices;
}

function expectOneRecoveredEntry({ phone, tablet }: PairedDevices): void {
  for (const device of [phone, tablet]) {
    expect(findRunningProjectId(device)).toBe('project');
    expect(listEntries(device)).toEqual([
      {
        projectId: 'other',
        source: 'recoveredTimer',
        needsReview: true,
        minutes: 30,
      },
    ]);
  }
  const shownIds = tablet.services.notifications
    .listShown()
    .map(({ id }) => id);
  expect(new Set(shownIds).size).toBe(1);
  expect(countNotifications(phone)).toBe(0);
}

describe('one timer', () => {
  test('stops on both devices with one entry', async () => {
    const { phone, tablet, advanceMinutes } = await shareTimer();
    advanceMinutes(480);

    clockOut(tablet);
    await syncDevices(tablet, phone);

    expect(findRunningProjectId(phone)).toBeNull();
    expect(listEntries(phone)).toEqual([
      {
        projectId: 'project',
        source: 'timer',
        needsReview: false,
        minutes: 480,
      },
    ]);
    expect(countNotifications(phone)).toBe(0);
  });

  test('ends a break that the other device started', async () => {
    const { phone, tablet, advanceMinutes } = await shareTimer();
    advanceMinutes(60);
    startBreak(phone);
    await syncDevices(phone, tablet);
    advanceMinutes(30);

    endBreak(tablet);
    await syncDevices(tablet, phone);

    expect(findActiveTimer(phone.database)?.breaks).toEqual([
      {
        startMs: Date.parse('2027-01-14T09:01:00-08:00'),
        endMs: Date.parse('2027-01-14T09:31:00-08:00'),
      },
    ]);
  });

  test('follows a switch to another project', async () => {
    const { phone, tablet, advanceMinutes } = await shareTimer();
    advanceMinutes(60);

    clockIn(phone, { projectId: 'other' });
    await syncDevices(phone, tablet);

    expect(findRunningProjectId(tablet)).toBe('other');
    expect(listEntries(tablet)).toMatchObject([
      { source: 'timer', minutes: 60 },
    ]);
  });

  test('leaves no entry when the other device discards it', async () => {
    const { phone, tablet, advanceMinutes } = await shareTimer();
    advanceMinutes(10);

    discardTimer(phone, getActiveTimer(phone.database).id);
    await syncDevices(phone, tablet);

    expect(findRunningProjectId(tablet)).toBeNull();
    expect(listEntries(tablet)).toEqual([]);
  });

  test('runs again on both devices when a clock-out is undone', async () => {
    const { phone, tablet, advanceMinutes } = await shareTimer();
    advanceMinutes(60);
    const timer = getActiveTimer(phone.database);
    clockOut(phone);
    await syncDevices(phone, tablet);

    resumeTimer(phone, timer);
    await syncDevices(phone, tablet);

    expect(findRunningProjectId(tablet)).toBe('project');
    expect(listEntries(tablet)).toEqual([]);
  });

  test('stops although the stopping device only pushed its entry', async () => {
    const { phone, tablet, advanceMinutes } = await shareTimer();
    advanceMinutes(60);
    clockOut(phone);
    phone.connection.interceptNext('PUT /timer', dropRequest);
    await expect(runSync(phone)).rejects.toThrow();

    await syncDevices(tablet, tablet);

    expect(findRunningProjectId(tablet)).toBeNull();
  });

  test('does not come back through an edit from a device that missed its stop', async () => {
    const { phone, tablet, advanceMinutes } = await shareTimer();
    advanceMinutes(60);
    clockOut(phone);
    advanceMinutes(5);
    startBreak(tablet);

    await syncDevices(phone, tablet, phone);

    expect([phone, tablet].map(findRunningProjectId)).toEqual([null, null]);
    expect(listEntries(phone)).toMatchObject([
      { needsReview: false, minutes: 60 },
    ]);
  });

  test('offers a break that the stopping device never saw', async () => {
    const { phone, tablet, advanceMinutes } = await shareTimer();
    advanceMinutes(60);
    startBreak(tablet);
    advanceMinutes(30);
    endBreak(tablet);
    advanceMinutes(60);
    clockOut(phone);
    await syncDevices(phone, tablet, phone);

    restoreReplacedEdit(
      phone,
      listRecords(phone.database, 'replacedEdits')[0]?.id ?? '',
    );

    expect(listRecords(phone.database, 'timeEntries')).toMatchObject([
      {
        needsReview: true,
        shift: {
          breaks: [{ startMs: Date.parse('2027-01-14T09:01:00-08:00') }],
        },
      },
    ]);
  });

  test('needs review when an offline device stops it without a synced break', async () => {
    const { phone, tablet, advanceMinutes } = await shareTimer();
    advanceMinutes(60);
    startBreak(phone);
    advanceMinutes(30);
    endBreak(phone);
    await syncDevices(phone);
    advanceMinutes(60);

    clockOut(tablet);
    await syncDevices(tablet, phone, tablet);

    expect(listEntries(tablet)).toMatchObject([{ needsReview: true }]);
  });

  test('needs no review when the stopping device adds a break offline', async () => {
    const { phone, tablet, advanceMinutes } = await shareTimer();
    advanceMinutes(60);
    startBreak(tablet);
    advanceMinutes(30);
    endBreak(tablet);
    advanceMinutes(60);

    clockOut(tablet);
    await syncDevices(tablet, phone);

    expect(listEntries(phone)).toMatchObject([{ needsReview: false }]);
  });

  test('needs no review when it is stopped during a synced break', async () => {
    const { phone, tablet, advanceMinutes } = await shareTimer();
    advanceMinutes(60.5);
    startBreak(phone);
    await syncDevices(phone, tablet);
    advanceMinutes(30);

    clockOut(tablet);
    await syncDevices(tablet, phone);

    expect(listEntries(phone)).toMatchObject([{ needsReview: false }]);
  });

  test.each([
    ['unsent', false],
    ['synced', true],
  ])(
    'offers the work after a break whose %s end the stopping device never saw',
    async (_name, isSynced) => {
      const { phone, tablet, advanceMinutes } = await shareTimer();
      advanceMinutes(60);
      startBreak(phone);
      await syncDevices(phone, tablet);
      advanceMinutes(30);
      endBreak(phone);
      await syncDevices(...(isSynced ? [phone] : []));
      advanceMinutes(240);

      clockOut(tablet);
      await syncDevices(tablet, phone);

      expect(listRecords(phone.database, 'replacedEdits')).toMatchObject([
        {
          fields: {
            shift: {
              endMs: Date.parse('2027-01-14T13:31:00-08:00'),
              breaks: [{ endMs: Date.parse('2027-01-14T09:31:00-08:00') }],
            },
          },
        },
      ]);
    },
  );

  test('lists no replaced edit when only its device id differs', async () => {
    const { phone, tablet } = await createPairedDevices();
    for (const device of [phone, tablet]) {
      jest.spyOn(device.services, 'createId').mockReturnValueOnce('timer');
      clockIn(device, { projectId: 'project' });
    }

    await syncDevices(phone, tablet);

    expect(listRecords(tablet.database, 'replacedEdits')).toEqual([]);
  });

  test('lists the older of two concurrent breaks as replaced', async () => {
    const { phone, tablet, advanceMinutes } = await shareTimer();
    advanceMinutes(60);
    startBreak(phone);
    advanceMinutes(10);
    startBreak(tablet);
    await syncDevices(phone, tablet, tablet, phone);

    restoreReplacedEdit(
      phone,
      listRecords(phone.database, 'replacedEdits')[0]?.id ?? '',
    );

    expect(findActiveTimer(phone.database)?.breaks).toEqual([
      { startMs: Date.parse('2027-01-14T09:01:00-08:00'), endMs: null },
    ]);
  });
});

describe('two devices stop one timer', () => {
  test.each([
    ['phone', 'tablet'],
    ['tablet', 'phone'],
  ] as const)(
    'the entry keeps the earlier end for review when the %s syncs first',
    async (firstName, secondName) => {
      const devices = await shareTimer();
      devices.advanceMinutes(480);
      clockOut(devices.phone);
      devices.advanceMinutes(120);
      clockOut(devices.tablet);
      const { [firstName]: first, [secondName]: second } = devices;

      await syncDevices(first, second, first);

      for (const device of [first, second]) {
        expect(listEntries(device)).toMatchObject([
          { needsReview: true, minutes: 480 },
        ]);
        expect(listRecords(device.database, 'replacedEdits')).toMatchObject([
          {
            fields: {
              shift: { endMs: Date.parse('2027-01-14T18:01:00-08:00') },
            },
          },
        ]);
      }
    },
  );

  test('an extension on the other device after a lost response is no second stop', async () => {
    const { phone, tablet, advanceMinutes } = await shareTimer();
    advanceMinutes(60);
    const { id } = getActiveTimer(phone.database);
    clockOut(phone);
    const entry = getRecord(phone.database, 'timeEntries', id);
    phone.connection.interceptNext('POST /sync/push', dropResponse);
    await expect(runSync(phone)).rejects.toThrow();
    await runSync(tablet);

    const endMs = entry.shift.endMs + 30 * MS_PER_MINUTE;
    editRecord(tablet, 'timeEntries', entry.id, {
      shift: { ...entry.shift, endMs },
    });
    await syncDevices(tablet, phone);

    expect(listEntries(phone)).toMatchObject([
      { needsReview: false, minutes: 90 },
    ]);
  });
});

describe('two timers', () => {
  test('the later one is recovered when it reaches the server second', async () => {
    const devices = await startCompetingTimers();

    await syncDevices(devices.phone, devices.tablet, devices.phone);

    expectOneRecoveredEntry(devices);
  });

  test('the later one is recovered when it reaches the server first', async () => {
    const devices = await startCompetingTimers();

    await syncDevices(
      devices.tablet,
      devices.phone,
      devices.tablet,
      devices.phone,
    );

    expectOneRecoveredEntry(devices);
  });

  test('the notification names the project and opens the entry, once', async () => {
    const { phone, tablet } = await startCompetingTimers();
    const timerId = findActiveTimer(tablet.database)?.id;

    await syncDevices(phone, tablet, tablet);

    expect(tablet.services.notifications.listShown()).toEqual([
      {
        id: `recoveredTimer:${timerId}`,
        title: 'Timer saved as an entry',
        body: 'Another device clocked in first. Your time on Juniper Spot is saved and waiting for your review.',
        path: `projects/other/entries/${timerId}`,
      },
    ]);
  });

  test('a timer that loses within its first minute still leaves an entry', async () => {
    const { phone, tablet, advanceMinutes } = await createPairedDevices();
    clockIn(phone, { projectId: 'project' });
    advanceMinutes(1);
    clockIn(tablet, { projectId: 'other' });

    await syncDevices(phone, tablet);

    expect(listEntries(tablet)).toMatchObject([
      { source: 'recoveredTimer', minutes: 1 },
    ]);
  });

  test('equal starts leave one timer and one entry', async () => {
    const { phone, tablet, advanceMinutes } = await createPairedDevices();
    clockIn(phone, { projectId: 'project' });
    clockIn(tablet, { projectId: 'other' });
    advanceMinutes(10);

    await syncDevices(phone, tablet, phone, tablet);

    expect(findRunningProjectId(phone)).toBe(findRunningProjectId(tablet));
    expect(listEntries(tablet)).toMatchObject([{ minutes: 10 }]);
  });

  test('a third device that recovers the timer first adds no entry or notification', async () => {
    const devices = await startCompetingTimers();
    const { phone, tablet } = devices;
    const spare = await devices.addDevice('spare');
    await runSync(tablet);
    await joinDevice(spare, tablet);

    await syncDevices(phone, spare, tablet, phone);

    expectOneRecoveredEntry(devices);
    expect(countNotifications(spare)).toBe(0);
  });

  test('a clock-out during the losing request keeps its ordinary entry', async () => {
    const { phone, tablet } = await startCompetingTimers();
    await runSync(phone);
    tablet.connection.interceptNext('PUT /timer', forward => {
      clockOut(tablet);
      return forward();
    });

    await syncDevices(tablet);

    expect(listEntries(tablet)).toMatchObject([
      { source: 'timer', minutes: 30 },
    ]);
    expect(findRunningProjectId(tablet)).toBe('project');
    expect(countNotifications(tablet)).toBe(0);
  });

  test('a clock-out during the starting request is not undone by its response', async () => {
    const { phone, tablet, advanceMinutes } = await createPairedDevices();
    clockIn(phone, { projectId: 'project' });
    advanceMinutes(5);
    phone.connection.interceptNext('PUT /timer', forward => {
      clockOut(phone);
      return forward();
    });

    await syncDevices(phone, phone, tablet);

    expect([phone, tablet].map(findRunningProjectId)).toEqual([null, null]);
  });

  test('a clock-in that overtakes the other device’s clock-out loses no time', async () => {
    const { phone, tablet, advanceMinutes } = await createPairedDevices();
    clockIn(phone, { projectId: 'project' });
    await runSync(phone);
    advanceMinutes(60);
    clockOut(phone);
    clockIn(tablet, { projectId: 'other' });
    advanceMinutes(20);

    await syncDevices(tablet, phone, tablet);

    expect(
      listEntries(tablet)
        .map(({ minutes }) => minutes)
        .sort(),
    ).toEqual([20, 60]);
    expect([phone, tablet].map(findRunningProjectId)).toEqual([null, null]);
  });

  test('a clock-in after the other device’s clock-out has arrived keeps running', async () => {
    const { phone, tablet, advanceMinutes } = await createPairedDevices();
    clockIn(phone, { projectId: 'project' });
    await runSync(phone);
    advanceMinutes(60);
    clockOut(phone);
    clockIn(tablet, { projectId: 'other' });

    await syncDevices(phone, tablet, phone);

    expect([phone, tablet].map(findRunningProjectId)).toEqual([
      'other',
      'other',
    ]);
  });

  test.each(['GET /sync/pull', 'PUT /timer', 'POST /sync/push'])(
    'a lost response to %s is replayed to the same result',
    async route => {
      const devices = await startCompetingTimers();
      const { phone, tablet } = devices;
      await runSync(phone);
      tablet.connection.interceptNext(route, dropResponse);
      await expect(runSync(tablet)).rejects.toThrow();

      await syncDevices(tablet, phone);

      expectOneRecoveredEntry(devices);
    },
  );

  test('a failure at any write or commit is replayed to the same result', async () => {
    let hasFailed = true;
    let statementNumber = 0;
    while (hasFailed) {
      statementNumber += 1;
      const devices = await startCompetingTimers();
      const { phone, tablet } = devices;
      await runSync(phone);
      const endFault = tablet.failStep(statementNumber, /^(insert|commit)/);
      await syncDevices(tablet).catch(() => undefined);
      hasFailed = endFault();

      await syncDevices(tablet, phone);

      expectOneRecoveredEntry(devices);
    }
    expect(statementNumber).toBeGreaterThan(15);
  });
});
