import { toTimerValues } from '../../data/timer/timerForm';
import { createClockContext, setClock } from '../../test/timeContext';
import {
  buildClockInterval,
  parseMinuteOfDay,
  parseTestTime,
} from '../../test/timeFactories';
import { endBreak, startBreak } from './breaks';
import { clockIn } from './clockIn';
import { clockOut } from './clockOut';
import { continuePreviousShift, editTimer } from './editTimer';
import { getActiveTimer } from './timerGuards';
import type { TimerValues } from '../../data/timer/timerForm';
import type { ActiveTimer } from '../../models/activeTimer';
import type { TestContext } from '../../test/createTestContext';

let context: TestContext;

beforeEach(async () => {
  context = await createClockContext('07:00:40');
  clockIn(context, { projectId: 'project' });
  setClock(context, '14:00:30');
});

function applyEdit(fields: Partial<TimerValues>): ActiveTimer {
  const timer = getActiveTimer(context.database);
  const values = toTimerValues(timer, context.services.clock.getUtcOffset);
  editTimer(context, { timerId: timer.id, values: { ...values, ...fields } });
  return getActiveTimer(context.database);
}

test('moves the start', () => {
  const timer = applyEdit({ startMinuteOfDay: parseMinuteOfDay('06:15') });

  expect(timer.start).toBe(parseTestTime('06:15'));
});

test('moves the work date with a start on the previous date', () => {
  const timer = applyEdit({
    date: '2027-01-13',
    startMinuteOfDay: parseMinuteOfDay('23:00'),
  });

  expect(timer).toMatchObject({
    start: parseTestTime('23:00', '2027-01-13'),
    workDate: '2027-01-13',
  });
});

test('reads a new start in the time zone where the timer started', () => {
  context.services.clock.setTimeZone('Asia/Tokyo');

  const timer = applyEdit({ startMinuteOfDay: parseMinuteOfDay('06:15') });

  expect(timer.start).toBe(parseTestTime('06:15'));
});

test('keeps the seconds of the start and the breaks when notes are added', () => {
  startBreak(context, { timeMs: parseTestTime('12:00:10') });
  endBreak(context, { timeMs: parseTestTime('12:30:50') });
  const original = getActiveTimer(context.database);

  expect(applyEdit({ notes: 'Stage 4' })).toEqual({
    ...original,
    notes: 'Stage 4',
  });
});

test('adds a forgotten break before the one that is running', () => {
  startBreak(context);

  const timer = applyEdit({ breaks: [buildClockInterval('10:00', '10:15')] });

  expect(timer.breaks).toEqual([
    { startMs: parseTestTime('10:00'), endMs: parseTestTime('10:15') },
    { startMs: parseTestTime('14:00:30'), endMs: null },
  ]);
});

test.each<[string, Partial<TimerValues>]>([
  ['timerStartInFuture', { startMinuteOfDay: parseMinuteOfDay('14:01') }],
  ['timerStartTooEarly', { date: '2027-01-13' }],
  ['breakOutsideTimer', { breaks: [buildClockInterval('13:45', '14:15')] }],
  ['breakEmpty', { breaks: [buildClockInterval('12:00', '12:00')] }],
])('refuses an edit with %s', (code, fields) => {
  expect(() => applyEdit(fields)).toThrow(expect.objectContaining({ code }));
});

test.each<[string, Partial<TimerValues>]>([
  ['timerStartInFuture', { startMinuteOfDay: parseMinuteOfDay('14:01') }],
  ['timerStartAfterBreak', { startMinuteOfDay: parseMinuteOfDay('13:01') }],
  [
    'breakAfterRunningBreak',
    { breaks: [buildClockInterval('12:45', '13:15')] },
  ],
])('refuses an edit with %s during a break', (code, fields) => {
  startBreak(context, { timeMs: parseTestTime('13:00') });

  expect(() => applyEdit(fields)).toThrow(expect.objectContaining({ code }));
});

test('refuses a future break in the first minute of a timer', () => {
  setClock(context, '07:00:50');

  expect(() =>
    applyEdit({ breaks: [buildClockInterval('12:00', '12:30')] }),
  ).toThrow(expect.objectContaining({ code: 'breakOutsideTimer' }));
});

test('refuses an edit of a timer that has been replaced', () => {
  const timer = getActiveTimer(context.database);
  const values = toTimerValues(timer, context.services.clock.getUtcOffset);
  clockIn(context, { projectId: 'other' });

  expect(() => editTimer(context, { timerId: timer.id, values })).toThrow(
    expect.objectContaining({ code: 'recordNotFound' }),
  );
});

test('saves a continued timer on the previous work date', () => {
  continuePreviousShift(context);

  expect(clockOut(context)?.entry?.shift.workDate).toBe('2027-01-13');
});
