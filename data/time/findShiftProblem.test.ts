import { buildTimeEntry } from '../../test/factories';
import { buildClockInterval } from '../../test/timeFactories';
import { findShiftProblem } from './findShiftProblem';
import { suggestBreak } from './suggestBreak';

function findBreakProblem(...intervals: string[]) {
  const breaks = intervals.map(text => ({
    start: text.slice(0, 5),
    end: text.slice(6),
  }));
  return findShiftProblem(
    buildTimeEntry({ start: '09:00', end: '17:00', breaks }).shift,
  );
}

test('refuses equal start and end times', () => {
  const { shift } = buildTimeEntry({ start: '09:00', end: '09:00' });

  expect(findShiftProblem(shift)).toEqual({
    code: 'shiftEmpty',
    breakIndex: null,
  });
});

test('accepts exactly 24 hours', () => {
  const { shift } = buildTimeEntry({
    date: '2026-10-31',
    start: '09:00',
    end: '08:00',
  });

  expect(findShiftProblem(shift)).toBeNull();
});

test('refuses 24 hours and a minute', () => {
  const { shift } = buildTimeEntry({
    date: '2026-10-31',
    start: '09:00',
    end: '08:01',
  });

  expect(findShiftProblem(shift)?.code).toBe('shiftTooLong');
});

test.each([
  ['starts before the entry', '08:45-09:15', 'breakOutsideShift'],
  ['ends after the entry', '16:45-17:15', 'breakOutsideShift'],
  ['is empty', '12:00-12:00', 'breakEmpty'],
  ['ends before it starts', '13:00-12:00', 'breakEmpty'],
])('refuses a break that %s', (_, interval, code) => {
  expect(findBreakProblem(interval)).toEqual({ code, breakIndex: 0 });
});

test('names the later of two overlapping breaks', () => {
  expect(findBreakProblem('12:00-13:00', '12:30-12:45')).toEqual({
    code: 'breaksOverlap',
    breakIndex: 1,
  });
});

test('accepts breaks that touch each other and the ends of the entry', () => {
  expect(
    findBreakProblem('09:00-09:30', '09:30-10:00', '16:30-17:00'),
  ).toBeNull();
});

test.each([
  ['09:00', '17:00', '13:00', '13:30'],
  ['07:00', '20:07', '13:00', '13:30'],
  ['22:00', '06:00', '02:00', '02:30'],
  ['09:00', '09:20', '09:00', '09:10'],
])('suggests a break inside %s–%s', (start, end, breakStart, breakEnd) => {
  expect(
    suggestBreak({ ...buildClockInterval(start, end), breaks: [] }),
  ).toEqual(buildClockInterval(breakStart, breakEnd));
});
