import { applyVoiceActions } from '../operations/system/applyVoiceActions';
import { clockIn } from '../operations/timer/clockIn';
import { listRecords } from '../storage/records';
import { findActiveTimer } from '../storage/timer/activeTimer';
import { resetSync } from '../sync/resetSync';
import { createTestContext } from '../test/createTestContext';
import { buildProject, buildTimeEntry } from '../test/factories';
import { startRuntime } from '../test/renderApp';
import { startSystemRuntime } from '../test/startSystemRuntime';
import { toTestTimeMs } from '../test/systemFactories';

const PROJECTS = [
  buildProject(),
  buildProject({ id: 'other', name: 'Trade Show' }),
];
const NIGHT_ENTRY = { projectId: 'project', start: '22:00', end: '06:00' };

test('clocks in to the most recently worked project', async () => {
  const { database, services } = await startSystemRuntime({
    projects: PROJECTS,
    timeEntries: [
      buildTimeEntry({ date: '2027-01-04' }),
      buildTimeEntry({ projectId: 'other', date: '2027-01-05' }),
    ],
  });

  await services.shortcuts.speak('clockIn');

  expect(findActiveTimer(database)).toMatchObject({
    projectId: 'other',
    source: 'voice',
  });
});

test('uses the times at which queued actions were spoken', async () => {
  const context = await createTestContext({ projects: PROJECTS });
  const { clock, shortcuts } = context.services;
  clock.setTimeMs(toTestTimeMs('07:00'));
  shortcuts.queueAction('clockIn', { projectId: 'project' });
  clock.setTimeMs(toTestTimeMs('15:30'));
  shortcuts.queueAction('clockOut');
  clock.setTimeMs(toTestTimeMs('09:00', 16));

  const { database } = await startRuntime(context);

  expect(listRecords(database, 'timeEntries')).toMatchObject([
    {
      source: 'voice',
      shift: { startMs: toTestTimeMs('07:00'), endMs: toTestTimeMs('15:30') },
    },
  ]);
});

test('runs an action once when it is delivered twice', async () => {
  const context = await createTestContext({ projects: PROJECTS });
  context.services.shortcuts.queueAction('addEntry', NIGHT_ENTRY);

  await Promise.all([applyVoiceActions(context), applyVoiceActions(context)]);

  expect(listRecords(context.database, 'timeEntries')).toHaveLength(1);
});

test('keeps an action queued when the database fails', async () => {
  const context = await createTestContext({ projects: PROJECTS });
  context.services.shortcuts.queueAction('addEntry', NIGHT_ENTRY);
  context.services.executeSql('drop table "outbox"', []);

  await expect(applyVoiceActions(context)).rejects.toThrow();

  expect(await context.services.shortcuts.listQueuedActions()).toHaveLength(1);
});

test.each(['clockIn', 'clockOut'])(
  'refuses a %s spoken before the running timer started',
  async name => {
    const context = await createTestContext({ projects: PROJECTS });
    const { clock, shortcuts, dialogs } = context.services;
    shortcuts.queueAction(name, { projectId: 'project' });
    clock.advanceMinutes(60);
    clockIn(context, { projectId: 'other' });

    await applyVoiceActions(context);

    expect(findActiveTimer(context.database)?.projectId).toBe('other');
    expect(dialogs.getOpenDialog()?.message).toBe(
      'Another timer has started since then, and it’s still running.',
    );
  },
);

test('dates an overnight entry to the evening before', async () => {
  const { services } = await startSystemRuntime();

  await services.shortcuts.speak('addEntry', {
    ...NIGHT_ENTRY,
    breakMinutes: '30',
  });

  expect(services.notifications.listShown()).toMatchObject([
    { title: 'Added 7h 30m to Northlight Pilot', body: '10:00 PM – 6:00 AM' },
  ]);
  expect(services.shortcuts.getShownFrame()?.hours.days[2]).toMatchObject({
    name: 'Wednesday',
    text: '7h 30m',
  });
});

test('warns when an added entry overlaps another', async () => {
  const { services } = await startSystemRuntime({
    projects: PROJECTS,
    timeEntries: [buildTimeEntry({ date: '2027-01-04' })],
  });

  await services.shortcuts.speak('addEntry', {
    date: '2027-01-04',
    start: '16:00',
    end: '18:00',
  });

  expect(services.notifications.listShown()[0]?.body).toBe(
    '4:00 PM – 6:00 PM. It overlaps other work.',
  );
});

test.each([
  ['clockOut', {}, 'You’re not clocked in.'],
  [
    'addEntry',
    { start: '09:00', end: '09:00' },
    'The end must be a different time from the start.',
  ],
  [
    'addEntry',
    { start: '09:00', end: '10:00', breakMinutes: '60' },
    'The break must be shorter than the entry.',
  ],
  [
    'addEntry',
    { start: '25:00', end: '10:00' },
    'The shortcut sent details that can’t be read.',
  ],
  ['retiredAction', {}, 'The shortcut sent details that can’t be read.'],
])('reports and drops %s with %j', async (name, parameters, body) => {
  const { services } = await startSystemRuntime();

  await services.shortcuts.speak(name, parameters);

  expect(services.notifications.listShown()).toMatchObject([{ body }]);
  expect(await services.shortcuts.listQueuedActions()).toEqual([]);
});

test('holds an action after Reset Sync until the app is reopened', async () => {
  const runtime = await startSystemRuntime();
  const { database, services } = runtime;
  resetSync(runtime);
  await services.shortcuts.speak('clockIn');
  expect(findActiveTimer(database)).toBeNull();

  services.clock.advanceMinutes(20);
  services.appState.setForeground(true);
  await runtime.waitUntilIdle();

  expect(findActiveTimer(database)?.start).toBe(toTestTimeMs('07:00'));
});
