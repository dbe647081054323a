import { getPaidMinutes } from '../../data/pay/getPaidMinutes';
import { updateDeviceState } from '../../storage/deviceState';
import { listRecords } from '../../storage/records';
import { findActiveTimer } from '../../storage/timer/activeTimer';
import { saveRecords } from '../../test/createTestContext';
import { buildTimeEntry } from '../../test/factories';
import { createClockContext, lockApp, setClock } from '../../test/timeContext';
import { parseTestTime } from '../../test/timeFactories';
import { saveSettings } from '../saveSettings';
import { endBreak, startBreak } from './breaks';
import { clockIn } from './clockIn';
import { clockOut } from './clockOut';
import { resumeTimer } from './resumeTimer';
import type { ActiveTimer } from '../../models/activeTimer';
import type { TestContext } from '../../test/createTestContext';

let context: TestContext;
let timer: ActiveTimer;

beforeEach(async () => {
  context = await createClockContext('07:00:40');
  ({ timer } = clockIn(context, { projectId: 'project' }));
});

function clockOutAt(time: string, date?: string) {
  setClock(context, time, date);
  clockOut(context);
  return listRecords(context.database, 'timeEntries');
}

test('saves whole minutes under the id of the timer, with the current rounding step', () => {
  saveSettings(context, { roundingMinutes: 15 });

  expect(clockOutAt('15:07:10')).toEqual([
    buildTimeEntry({
      id: timer.id,
      date: '2027-01-14',
      start: '07:00',
      end: '15:07',
      roundingMinutes: 15,
      source: 'timer',
    }),
  ]);
});

test('stops the timer', () => {
  clockOutAt('15:00');

  expect(findActiveTimer(context.database)).toBeNull();
});

test('does nothing a second time', () => {
  clockOutAt('15:00');

  expect(clockOut(context)).toBeNull();
});

test('saves no entry for a timer that ran under a minute', () => {
  expect(clockOutAt('07:01:39')).toEqual([]);
  expect(findActiveTimer(context.database)).toBeNull();
});

test('saves a timer that ran one minute', () => {
  expect(clockOutAt('07:01:40').map(getPaidMinutes)).toEqual([1]);
});

test('subtracts the breaks', () => {
  startBreak(context, { timeMs: parseTestTime('12:00') });
  endBreak(context, { timeMs: parseTestTime('12:30') });

  expect(clockOutAt('15:00').map(getPaidMinutes)).toEqual([450]);
});

test('drops a break that starts and ends in one minute', () => {
  startBreak(context, { timeMs: parseTestTime('12:00:05') });
  endBreak(context, { timeMs: parseTestTime('12:00:09') });

  expect(clockOutAt('15:00')[0]?.shift.breaks).toEqual([]);
});

test('ends the entry where a running break started', () => {
  startBreak(context, { timeMs: parseTestTime('14:00') });

  expect(clockOutAt('23:00')).toMatchObject([
    { shift: { endMs: parseTestTime('14:00'), breaks: [] } },
  ]);
});

test('saves 24 hours for review when a break runs past them', () => {
  startBreak(context, { timeMs: parseTestTime('14:00') });

  expect(clockOutAt('09:00', '2027-01-15')).toMatchObject([
    {
      needsReview: true,
      shift: { endMs: parseTestTime('07:00', '2027-01-15') },
    },
  ]);
});

test('keeps one break when Break is sent twice', () => {
  startBreak(context, { timeMs: parseTestTime('14:00') });
  startBreak(context, { timeMs: parseTestTime('14:30') });

  expect(clockOutAt('15:00').map(getPaidMinutes)).toEqual([420]);
});

test('confirms a timer of exactly 24 hours', () => {
  expect(clockOutAt('07:00:59', '2027-01-15')).toMatchObject([
    { needsReview: false },
  ]);
});

test('saves 24 hours for review when the timer ran longer', () => {
  expect(clockOutAt('09:00', '2027-01-17')).toMatchObject([
    {
      needsReview: true,
      shift: { endMs: parseTestTime('07:00', '2027-01-15') },
    },
  ]);
});

test('saves one minute for review when the clock is before the start', () => {
  expect(clockOutAt('05:00')).toMatchObject([
    { needsReview: true, shift: { endMs: parseTestTime('07:01') } },
  ]);
});

test('saves up to the last break for review when the clock is set back past it', () => {
  startBreak(context, { timeMs: parseTestTime('12:00') });
  endBreak(context, { timeMs: parseTestTime('12:30') });

  expect(clockOutAt('10:00')).toMatchObject([
    { needsReview: true, shift: { endMs: parseTestTime('12:30') } },
  ]);
});

test('ends a forgotten timer in the time zone where it started', () => {
  context.services.clock.setTimeZone('America/New_York');

  expect(clockOutAt('01:00', '2027-01-15')).toMatchObject([
    { shift: { startOffsetMinutes: -480, endOffsetMinutes: -480 } },
  ]);
});

test('pays elapsed time and stores both offsets after a time zone change', () => {
  context.services.clock.setTimeZone('America/New_York');

  const entries = clockOutAt('15:00');

  expect(entries.map(getPaidMinutes)).toEqual([480]);
  expect(entries[0]?.shift).toMatchObject({
    startOffsetMinutes: -480,
    endOffsetMinutes: -300,
  });
});

test('succeeds while the app is paused', () => {
  context.database.write(transaction =>
    updateDeviceState(transaction, { isPaused: true }),
  );

  expect(clockOutAt('15:00')).toHaveLength(1);
});

test('succeeds after the free period has ended', () => {
  lockApp(context);

  expect(clockOutAt('15:00')).toHaveLength(1);
});

test('succeeds when the project is missing', () => {
  context.database.write(transaction =>
    transaction.remove('projects', 'project'),
  );

  expect(clockOutAt('15:00')).toHaveLength(1);
});

test.each([
  ['14:00', '14:00'],
  ['16:00', '15:00'],
])(
  'keeps the earlier end for review when another device stopped it at %s',
  (end, expectedEnd) => {
    const entry = buildTimeEntry({
      id: timer.id,
      date: '2027-01-14',
      start: '07:00',
      end,
    });
    saveRecords(context.database, { timeEntries: [entry] });

    expect(clockOutAt('15:00')).toMatchObject([
      { needsReview: true, shift: { endMs: parseTestTime(expectedEnd) } },
    ]);
  },
);

describe('undo', () => {
  test('removes the entry and runs a new timer from the same start', () => {
    clockOutAt('15:00');

    resumeTimer(context, timer);

    expect(listRecords(context.database, 'timeEntries')).toEqual([]);
    expect(findActiveTimer(context.database)).toEqual({
      ...timer,
      id: expect.not.stringMatching(timer.id),
    });
  });

  test('is refused while another timer runs', () => {
    clockOutAt('15:00');
    clockIn(context, { projectId: 'other' });

    expect(() => resumeTimer(context, timer)).toThrow(
      expect.objectContaining({ code: 'timerAlreadyRunning' }),
    );
  });
});
