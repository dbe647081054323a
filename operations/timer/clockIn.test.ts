import { openDatabase } from '../../storage/database/openDatabase';
import { updateDeviceState } from '../../storage/deviceState';
import { listRecords } from '../../storage/records';
import { sumWorkedMinutes } from '../../storage/time/sumWorkedMinutes';
import { findActiveTimer } from '../../storage/timer/activeTimer';
import { saveRecords } from '../../test/createTestContext';
import { buildProject, buildTimeEntry } from '../../test/factories';
import { createClockContext, lockApp, setClock } from '../../test/timeContext';
import { parseTestTime } from '../../test/timeFactories';
import { clockIn } from './clockIn';
import { discardTimer } from './discardTimer';
import { undoSwitch } from './resumeTimer';
import type { TestContext } from '../../test/createTestContext';

let context: TestContext;

beforeEach(async () => {
  context = await createClockContext('07:00');
});

test('dates the timer to the local date of its start', () => {
  setClock(context, '23:30');

  expect(clockIn(context, { projectId: 'project' }).timer.workDate).toBe(
    '2027-01-14',
  );
});

test('keeps the timer when the process restarts', async () => {
  const { timer } = clockIn(context, { projectId: 'project' });

  expect(findActiveTimer(await openDatabase(context.services))).toEqual(timer);
});

test('keeps the first start when the running project is clocked in again', () => {
  clockIn(context, { projectId: 'project' });
  setClock(context, '09:00');

  expect(clockIn(context, { projectId: 'project' }).timer.start).toBe(
    parseTestTime('07:00'),
  );
});

test('saves the running timer up to the start of the next project', () => {
  clockIn(context, { projectId: 'project' });
  setClock(context, '09:00');

  const { timer } = clockIn(context, { projectId: 'other' });

  expect(timer).toMatchObject({
    projectId: 'other',
    start: parseTestTime('09:00'),
  });
  expect(listRecords(context.database, 'timeEntries')).toMatchObject([
    { projectId: 'project', shift: { endMs: parseTestTime('09:00') } },
  ]);
});

test.each<[string, () => void]>([
  [
    'timersPaused',
    () =>
      context.database.write(transaction =>
        updateDeviceState(transaction, { isPaused: true }),
      ),
  ],
  ['purchaseRequired', () => lockApp(context)],
  [
    'clockInOnArchivedProject',
    () =>
      saveRecords(context.database, {
        projects: [buildProject({ id: 'other', isArchived: true })],
      }),
  ],
  [
    'recordNotFound',
    () =>
      context.database.write(transaction =>
        transaction.remove('projects', 'other'),
      ),
  ],
])(
  'leaves the running timer alone when a switch fails with %s',
  (code, setUp) => {
    const { timer } = clockIn(context, { projectId: 'project' });
    setUp();

    expect(() => clockIn(context, { projectId: 'other' })).toThrow(
      expect.objectContaining({ code }),
    );
    expect(findActiveTimer(context.database)).toEqual(timer);
  },
);

test('runs the first timer on, with no entry, when a switch is undone', () => {
  const previous = clockIn(context, { projectId: 'project' }).timer;
  setClock(context, '09:00');
  const { timer } = clockIn(context, { projectId: 'other' });

  undoSwitch(context, { timerId: timer.id, previous });

  expect(findActiveTimer(context.database)).toMatchObject({
    projectId: 'project',
    start: parseTestTime('07:00'),
  });
  expect(listRecords(context.database, 'timeEntries')).toEqual([]);
});

test('discards a timer without an entry', () => {
  const { timer } = clockIn(context, { projectId: 'project' });
  setClock(context, '09:00');

  discardTimer(context, timer.id);

  expect(findActiveTimer(context.database)).toBeNull();
  expect(listRecords(context.database, 'timeEntries')).toEqual([]);
});

test('does not discard a timer that replaced the named one', () => {
  const first = clockIn(context, { projectId: 'project' }).timer;
  const second = clockIn(context, { projectId: 'other' }).timer;

  discardTimer(context, first.id);

  expect(findActiveTimer(context.database)).toEqual(second);
});

test('adds the running timer to the confirmed hours of its date range', () => {
  saveRecords(context.database, {
    timeEntries: [
      buildTimeEntry({ date: '2027-01-10' }),
      buildTimeEntry({ date: '2027-01-11', isBillable: false }),
      buildTimeEntry({ date: '2027-01-12', needsReview: true }),
    ],
  });
  clockIn(context, { projectId: 'project' });
  const week = { from: '2027-01-11', to: '2027-01-17' };

  expect(
    sumWorkedMinutes(context.database, week, parseTestTime('08:30:59')),
  ).toBe(570);
});
