import { buildTimeEntry } from '../../test/factories';
import { testFormatter } from '../../test/testFormatter';
import { countMinutes } from '../pay/getPaidMinutes';
import { explainClockChange, explainPaidTime, formatShift } from './shiftTexts';

test('ends on the next date when the end is before the start on the clock', () => {
  const { shift } = buildTimeEntry({
    date: '2027-01-04',
    start: '22:00',
    end: '06:00',
  });

  expect(shift.endMs).toBe(Date.parse('2027-01-05T06:00-08:00'));
  expect(shift.workDate).toBe('2027-01-04');
});

test('puts a break after midnight on the next date', () => {
  const { shift } = buildTimeEntry({
    start: '22:00',
    end: '06:00',
    breaks: [{ start: '02:00', end: '02:30' }],
  });

  expect(shift.breaks[0]?.startMs).toBe(Date.parse('2027-01-05T02:00-08:00'));
});

test.each([
  [
    '2026-10-31',
    540,
    'Clocks went back 1h during this shift, so it lasted 9h.',
  ],
  [
    '2027-03-13',
    420,
    'Clocks went forward 1h during this shift, so it lasted 7h.',
  ],
  ['2027-01-04', 480, null],
])(
  '22:00–06:00 on %s lasts %i minutes and says why',
  (date, minutes, explanation) => {
    const { shift } = buildTimeEntry({ date, start: '22:00', end: '06:00' });

    expect(countMinutes(shift)).toBe(minutes);
    expect(explainClockChange(shift)).toBe(explanation);
  },
);

test('moves a start that clocks skip forward with them', () => {
  const { shift } = buildTimeEntry({
    date: '2027-03-14',
    start: '02:30',
    end: '08:00',
  });

  expect(formatShift(testFormatter, shift)).toBe('3:30 AM – 8:00 AM');
});

test.each([
  { end: '15:00', breaks: [], expected: null },
  { end: '15:08', breaks: [], expected: '8h 08m rounded to 8h 15m' },
  {
    end: '15:00',
    breaks: [{ start: '12:00', end: '13:00' }],
    expected: '8h, less 1h break',
  },
])('explains the paid time as $expected', ({ expected, ...times }) => {
  const entry = buildTimeEntry({
    start: '07:00',
    roundingMinutes: 15,
    ...times,
  });

  expect(explainPaidTime(entry)).toBe(expected);
});
